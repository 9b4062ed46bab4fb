import LogIn from 'lucide-react-native/icons/log-in'
import LogOut from 'lucide-react-native/icons/log-out'
import UserX from 'lucide-react-native/icons/user-x'
import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { InstallContext, useIsOnline, useProvided, useSession } from '../../host/context'
import { useNavigator } from '../../host/routes'
import { ConfirmSheet } from '../../ui/ConfirmSheet'
import { Group } from '../../ui/Row'
import { toast } from '../../ui/toast'
import { DeleteAccount } from './deleting'
import { ActionRow, ConfirmedRow } from './rows'

const signOutFailed = "Couldn't sign out. Try again."

export function AccountGroup(): ReactElement {
  const { signOut } = useProvided(InstallContext).leaving
  const session = useSession()
  const navigator = useNavigator()
  const isOnline = useIsOnline()
  const { current, isExpired } = useStore(session)
  const [isWarning, setWarning] = useState(false)

  return (
    <>
      <Group title="Account" footer="Signing out deletes nothing. Your data is here when you return.">
        {isExpired && (
          <ActionRow
            icon={LogIn}
            title="Sign in again"
            detail="Your session has ended."
            onPress={() => navigator.navigate('SignIn')}
          />
        )}
        <ActionRow
          icon={LogOut}
          title="Sign out"
          detail={current?.email ?? 'Apple account'}
          onPress={() => (isOnline ? signOut().catch(() => toast.failed(signOutFailed)) : setWarning(true))}
        />
      </Group>
      <Group>
        <ConfirmedRow icon={UserX} title="Delete account" Confirm={DeleteAccount} />
      </Group>
      {isWarning && (
        <ConfirmSheet
          title="You're offline"
          message="You will need a connection to sign in again and reach your records."
          confirmLabel="Sign out anyway"
          onConfirm={signOut}
          describeFailure={() => signOutFailed}
          onClose={() => setWarning(false)}
        />
      )}
    </>
  )
}
