import { createLocalJWKSet, createRemoteJWKSet, errors, type JWTVerifyGetKey } from 'jose'

/** Apple's signing keys: cached, fetched again for a key not seen before, and kept through an outage of their server. */
export function appleKeys(url: URL): JWTVerifyGetKey {
  const remote = createRemoteJWKSet(url, { cooldownDuration: 5000 })
  return async (header, token) => {
    try {
      return await remote(header, token)
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error
      return createLocalJWKSet(remote.jwks() ?? { keys: [] })(header, token).catch(() => {
        // The token may be signed with a key that is newer than ours, so nothing says that it is forged.
        throw new Error("Apple's keys are unavailable", { cause: error })
      })
    }
  }
}
