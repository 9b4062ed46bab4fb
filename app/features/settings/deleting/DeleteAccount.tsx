import { useRef, type ReactElement } from 'react'
import { failureWording } from '../../../data/relay/failureWording'
import { AccountContext, useProvided, useRelay, useSession } from '../../../host/context'
import { ConfirmSheet } from '../../../ui/ConfirmSheet'
import { toast } from '../../../ui/toast'
import type { ConfirmProps } from './ConfirmedRow'
import { useKeptCounts } from './useKeptCounts'

export function DeleteAccount({ onClose }: ConfirmProps): ReactElement {
  const { erase } = useProvided(AccountContext)
  const relay = useRelay()
  const session = useSession()
  const kept = useKeptCounts()
  // The relay would refuse a second try, since the first one ended the session.
  const isGoneFromRelay = useRef(false)

  async function deleteAccount(): Promise<void> {
    const token = session.getState().current?.token ?? ''
    const failure = isGoneFromRelay.current ? undefined : (await relay.deleteAccount(token)).failure
    if (failure === 'unauthorized') session.expire(token)
    if (failure) throw new Error(`Nothing was deleted. ${failureWording[failure]}`)
    isGoneFromRelay.current = true
    await erase()
      .then(session.end)
      .catch(() =>
        Promise.reject(new Error('Your account is deleted, but its data is still on this device. Try again.')),
      )
    toast.done('Account deleted')
  }

  return (
    <ConfirmSheet
      title="Delete your account?"
      message={`This signs you out everywhere, and removes ${kept.records}, ${kept.saved} and ${kept.threads} from this device, for good.`}
      onConfirm={deleteAccount}
      describeFailure={({ message }) => message}
      onClose={onClose}
    />
  )
}
