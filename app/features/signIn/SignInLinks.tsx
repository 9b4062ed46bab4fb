import { codeInLink } from '@va/contract/account'
import { createContext, useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactElement } from 'react'
import { usePorts, useSession } from '../../host/context'
import { useSignIn } from './useSignIn'

/** A link that did not sign the user in by itself, for the form to finish or explain. */
export type UnusedLink = { code: string; email?: string; problem?: string }

export const UnusedLinkContext = createContext<UnusedLink | undefined>(undefined)

/** Redeems sign-in links, always with the address that this device asked for: a link never chooses the account. */
export function SignInLinks({ children }: PropsWithChildren): ReactElement {
  const { links } = usePorts()
  const session = useSession()
  const signIn = useSignIn()
  const [unused, setUnused] = useState<UnusedLink>()

  const redeem = useEffectEvent(async (url: string) => {
    const code = codeInLink(url)
    if (!code) return
    const email = await signIn.awaitedEmail()
    const { current, isExpired } = session.getState()
    if (!email) return setUnused(current && !isExpired ? undefined : { code })
    const problem = await signIn.withCode(email, code)
    setUnused(problem ? { code: '', email, problem } : undefined)
  })
  useEffect(() => links.onOpened((url) => void redeem(url)), [links])
  useEffect(() => session.subscribe(() => setUnused(undefined)), [session])

  return <UnusedLinkContext value={unused}>{children}</UnusedLinkContext>
}
