import { signInCodeMinutes, type Session } from '@va/contract/account'
import { failureWording } from '../../data/relay/failureWording'
import type { Outcome } from '../../data/relay/relayClient'
import { usePorts, useRelay, useSession } from '../../host/context'
import type { AppleSignIn } from '../../ports'
import { storageFailure } from '../../ui/toast'

/** What went wrong, in the user's words, or nothing. */
type Problem = Promise<string | undefined>

type SignIn = {
  /** The address that this device last asked a link for. */
  awaitedEmail: () => Promise<string | undefined>
  sendLink: (email: string) => Problem
  withCode: (email: string, code: string) => Problem
  withApple: (apple: AppleSignIn) => Problem
}

const awaitedKey = 'awaitedEmail'
const wrongCode = `That code is wrong, used or older than ${signInCodeMinutes} minutes. Check it, or ask for a new one.`
const appleFailed = "Apple couldn't sign you in. Try again, or use your email."
const notStored = storageFailure('save your sign-in')

export function useSignIn(): SignIn {
  const { secureStore } = usePorts()
  const relay = useRelay()
  const session = useSession()

  async function begin(outcome: Outcome<Session>, refused: string, email?: string): Problem {
    if (outcome.failure) return outcome.failure === 'unauthorized' ? refused : failureWording[outcome.failure]
    return secureStore
      .remove(awaitedKey)
      .then(() => session.begin({ ...outcome.value, email }))
      .then(
        () => undefined,
        () => notStored,
      )
  }

  return {
    awaitedEmail: () => secureStore.get(awaitedKey),
    async sendLink(email) {
      // Without the stored address the link still works: the form asks for it.
      await secureStore.set(awaitedKey, email).catch(() => {})
      const { failure } = await relay.sendSignInLink(email)
      return failure && failureWording[failure]
    },
    withCode: async (email, code) => begin(await relay.signInWithCode(email, code), wrongCode, email),
    async withApple(apple) {
      const issued = await relay.appleNonce()
      if (issued.failure) return failureWording[issued.failure]
      const credential = await apple.signIn(issued.value.nonce).catch(() => undefined)
      if (credential === 'cancelled') return undefined
      return credential ? begin(await relay.signInWithApple(credential), appleFailed) : appleFailed
    },
  }
}
