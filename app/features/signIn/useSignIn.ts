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
  /** `hasMail` says that a mail is waiting, even if this one was not sent. */
  sendLink: (email: string) => Promise<{ problem?: string; hasMail: boolean }>
  withCode: (email: string, code: string) => Problem
  withApple: (apple: AppleSignIn) => Problem
}

const awaitedKey = 'awaitedEmail'
const wrongCode = `That code is wrong, used or older than ${signInCodeMinutes} minutes. Check it, or ask for a new one.`
const appleFailed = "Apple couldn't sign you in. Try again, or use your email."
const appleNotInvited = `${failureWording.not_invited} If it is there already, sign in by email, since Apple may have hidden it.`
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
      const remember = (address?: string): Promise<void> =>
        (address ? secureStore.set(awaitedKey, address) : secureStore.remove(awaitedKey)).catch(() => {})
      const before = await secureStore.get(awaitedKey).catch(() => undefined)
      await remember(email)
      const { failure } = await relay.sendSignInLink(email)
      const hasMail = !failure || failure === 'already_mailed'
      // With no answer at all, the mail may still have gone.
      if (!hasMail && failure !== 'network') await remember(before)
      return { problem: failure && failureWording[failure], hasMail }
    },
    withCode: async (email, code) => begin(await relay.signInWithCode(email, code), wrongCode, email),
    async withApple(apple) {
      const issued = await relay.appleNonce()
      if (issued.failure) return failureWording[issued.failure]
      const credential = await apple.signIn(issued.value.nonce).catch(() => undefined)
      if (credential === 'cancelled') return undefined
      if (!credential) return appleFailed
      const outcome = await relay.signInWithApple(credential)
      return outcome.failure === 'not_invited' ? appleNotInvited : begin(outcome, appleFailed)
    },
  }
}
