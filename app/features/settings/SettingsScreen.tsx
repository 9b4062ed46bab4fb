import { limits } from '@va/contract/limits'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import LogIn from 'lucide-react-native/icons/log-in'
import LogOut from 'lucide-react-native/icons/log-out'
import UserX from 'lucide-react-native/icons/user-x'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { connectCalendar } from '../../data/calendar/calendar'
import type { Choices } from '../../data/sharing/consent'
import {
  InstallContext,
  useAbout,
  useIsOnline,
  usePorts,
  useProvided,
  useSession,
  useStores,
  useTemperatureUnit,
} from '../../host/context'
import { useNavigator } from '../../host/routes'
import { unitOptions } from '../../kit/weather/describeDay'
import { ConfirmSheet } from '../../ui/ConfirmSheet'
import { Field } from '../../ui/Field'
import { Icon } from '../../ui/Icon'
import { Gradual } from '../../ui/later'
import { Page, PageScroll } from '../../ui/Page'
import { Group, Row } from '../../ui/Row'
import { Segmented } from '../../ui/Segmented'
import { Text } from '../../ui/Text'
import { space } from '../../ui/theme'
import { toast } from '../../ui/toast'
import { BackupRows } from './backup/BackupRows'
import { ChoiceToggle, describeRecipients, sharingChoices } from './consent/ChoiceToggle'
import { TrackingRow } from './consent/measurement'
import { DeleteAccount, DeleteGroup } from './deleting'
import { ActionRow, ConfirmedRow, LinkRow, reportUnsaved, usePermission } from './rows'

export function SettingsScreen(): ReactElement {
  const { consent } = useStores()
  const navigator = useNavigator()
  const about = useAbout()
  const choices = useStore(consent)
  const choose = (change: Partial<Choices>): void => void consent.choose(change).catch(reportUnsaved)

  return (
    <Page title="Settings">
      <PageScroll>
        <Gradual first={3} step={6}>
          <Group title="What the AI may read" footer={describeRecipients(about)}>
            {sharingChoices.map((name) => (
              <ChoiceToggle key={name} name={name} choices={choices} onChange={choose} />
            ))}
          </Group>
          <Group>
            <Row
              label="Facts about you"
              title="Facts about you"
              detail="Read and edit what About me holds."
              trailing={<Icon of={ChevronRight} tone="muted" size={18} />}
              onPress={() => navigator.navigate('AboutMe')}
            />
          </Group>

          <Group title="Calendar">
            <CalendarRow />
          </Group>
          <WeatherGroup />
          <Group title="Measurement">
            <ChoiceToggle name="analytics" choices={choices} onChange={choose} />
            <TrackingRow />
          </Group>
          <BackupRows />
          <DeleteGroup />
          <AccountGroup />
          <Group title="About">
            <Row
              label="Credits"
              title="Credits"
              detail={`Film data${about ? `: ${about.films.name}` : ''}. Stock photography.`}
              trailing={<Icon of={ChevronRight} tone="muted" size={18} />}
              onPress={() => navigator.navigate('Credits')}
            />
            {about?.privacyUrl && <LinkRow title="Privacy policy" url={about.privacyUrl} />}
          </Group>
        </Gradual>
      </PageScroll>
    </Page>
  )
}

function CalendarRow(): ReactElement {
  const ports = usePorts()
  const stores = useStores()
  const { permission, refresh } = usePermission('calendar')
  const wasConnected = useStore(stores.settings, (settings) => settings.calendarConnected)

  async function connect(): Promise<void> {
    const outcome = await connectCalendar({ stores, ports }).catch(reportUnsaved)
    if (outcome === 'denied' && permission !== 'blocked') toast.failed('Calendar access is off')
    refresh()
  }

  if (permission === 'unavailable')
    return <ActionRow icon={CalendarOff} title="Not connected" detail="Connecting a calendar needs the phone app." />
  if (wasConnected && permission === 'granted')
    return (
      <ActionRow
        icon={CalendarOff}
        title="Disconnect calendar"
        detail="Connected. Events are read on this device when an answer needs them."
        onPress={() => stores.settings.update({ calendarConnected: false }).catch(reportUnsaved)}
      />
    )
  return (
    <ActionRow
      icon={CalendarPlus}
      title="Connect calendar"
      detail={
        permission === 'blocked'
          ? 'Not connected. Opens system settings, where you can allow it.'
          : 'Not connected. Lets answers show your real agenda.'
      }
      onPress={connect}
    />
  )
}

function WeatherGroup(): ReactElement {
  const { settings } = useStores()
  const homeTown = useStore(settings, (state) => state.homeTown)
  return (
    <Group title="Weather">
      <View style={styles.units}>
        <Text>Units</Text>
        <Segmented
          label="Units"
          options={unitOptions}
          value={useTemperatureUnit()}
          onChange={(temperature) => settings.update({ temperature }).catch(reportUnsaved)}
        />
      </View>
      <View style={styles.town}>
        <Field
          label="Home town"
          placeholder="Optional"
          hint="Sent with your questions, to answer “the weather here”."
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={limits.homeTownCharacters}
          value={homeTown}
          onChangeText={(text) => settings.update({ homeTown: text }).catch(reportUnsaved)}
        />
      </View>
    </Group>
  )
}

const signOutFailed = "Couldn't sign out. Try again."

function AccountGroup(): ReactElement {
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

const styles = StyleSheet.create({
  units: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  town: { padding: space.l },
})
