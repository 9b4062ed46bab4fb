import LogIn from 'lucide-react-native/icons/log-in'
import ShieldOff from 'lucide-react-native/icons/shield-off'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { useIsOnline, useSession } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import { Button } from '../../../ui/Button'
import { Notice } from '../../../ui/Notice'

/** What stands in the way of asking, and what to do about it. */
export function BarNotices({ hasConsent }: { hasConsent: boolean }): ReactElement {
  const navigator = useNavigator()
  const isOnline = useIsOnline()
  const isExpired = useStore(useSession(), (session) => session.isExpired)
  return (
    <>
      {!isOnline && <Notice icon={WifiOff} text="Offline — saved screens and records still work." />}
      {!hasConsent && (
        <Notice icon={ShieldOff} text="Asking is off, so nothing you type leaves this device.">
          <Button small label="Review consent" onPress={() => navigator.navigate('Consent')} />
        </Notice>
      )}
      {hasConsent && isOnline && isExpired && (
        <Button small kind="tinted" icon={LogIn} label="Sign in again" onPress={() => navigator.navigate('SignIn')} />
      )}
    </>
  )
}
