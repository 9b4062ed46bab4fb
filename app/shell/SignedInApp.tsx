import type { User } from '@va/contract/account'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { usePorts } from '../host/context'
import type { Ports } from '../ports'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Page, PageScroll } from '../ui/Page'
import { useColors } from '../ui/theme'

const stops = {
  crashed: { title: 'Something went wrong', hint: 'Your records and saved screens are safe.' },
  no_storage: {
    title: "This window can't keep your data",
    hint: 'The app keeps everything on your device, which a private window does not allow. Open its HTTPS address in an ordinary window, with site data allowed.',
  },
  open_elsewhere: {
    title: 'Already open in another tab',
    hint: 'Your data can be open in only one tab at a time. Carry on there, or close that one and try again.',
  },
  no_room: {
    title: 'Not enough space',
    hint: "Nothing has been changed or deleted. Free some space on this device, but don't clear this app's own data. Then try again.",
  },
  too_new: {
    title: 'Update the app',
    hint: 'A newer version has opened your data, and this one cannot read it. Nothing has been changed or deleted.',
  },
  failed: {
    title: "Couldn't open your data",
    hint: 'Nothing has been changed or deleted. Try again, or close the app and open it again.',
  },
}
type Stop = keyof typeof stops

/** Stands in for the whole app when it cannot go on. */
export function StoppedPage({ reason, onRetry }: { reason: Stop; onRetry: () => void }): ReactElement {
  return (
    <Page title="Visual Assistant">
      <PageScroll>
        <EmptyState icon={CircleAlert} {...stops[reason]}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </PageScroll>
    </Page>
  )
}

/** The code of all that follows sign-in, which a browser fetches as a script of its own. */
async function loadAccountCode(ports: Ports): Promise<typeof import('./OpenAccount')> {
  await ports.expectAccount?.()
  const code = await import('./OpenAccount')
  code.prepareHome()
  return code
}

/** Gets ready for an account that is about to open. Whatever fails here is tried again then. */
export const expectAccount = (ports: Ports): void => void loadAccountCode(ports).catch(() => {})

type Opened = { screens: ReactElement; close: () => Promise<void> } | Stop

async function openAccount(ports: Ports, user: User): Promise<Opened> {
  const opening = ports.openStorage(user.authProviderId)
  const [code] = await Promise.allSettled([loadAccountCode(ports), opening])
  try {
    const storage = await opening
    if (typeof storage === 'string') return storage
    if (code.status === 'rejected') throw code.reason
    return await code.value.openScreens(storage, user, ports)
  } catch (error) {
    // A database that will not open is left exactly as it is.
    await opening.then((storage) => (typeof storage === 'string' ? undefined : storage.close())).catch(() => {})
    return code.status === 'rejected' ? 'failed' : code.value.reasonFor(error)
  }
}

/** Blank for the usual moment. A slow connection or a large upgrade gets a sign of life. */
function Opening(): ReactElement {
  const { muted } = useColors()
  const [isSlow, setSlow] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), 1500)
    return () => clearTimeout(timer)
  }, [])
  return (
    <Page>
      {isSlow && <ActivityIndicator aria-label="Opening your data" color={muted} style={StyleSheet.absoluteFill} />}
    </Page>
  )
}

/** Holds the account's storage open for as long as it is mounted. */
export function SignedInApp({ user }: { user: User }): ReactElement {
  const ports = usePorts()
  const [account, setAccount] = useState<Opened>()
  const [attempt, setAttempt] = useState(0)
  const open = useEffectEvent(() => openAccount(ports, user))
  useEffect(() => {
    const opening = open()
    void opening.then(setAccount)
    return () => void opening.then((opened) => (typeof opened === 'string' ? undefined : opened.close()))
  }, [attempt])

  function retry(): void {
    setAccount(undefined)
    setAttempt(attempt + 1)
  }
  if (!account) return <Opening />
  return typeof account === 'string' ? <StoppedPage reason={account} onRetry={retry} /> : account.screens
}
