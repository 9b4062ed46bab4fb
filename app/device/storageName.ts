import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto'

/** A hash is a safe file name whatever the identity holds, and shows no e-mail address. */
export const storageName = (authProviderId: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, authProviderId)
