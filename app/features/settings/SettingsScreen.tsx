import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import type { Choices } from '../../data/sharing/consent'
import { useAbout, useStores } from '../../host/context'
import { useNavigator } from '../../host/routes'
import { Icon } from '../../ui/Icon'
import { Gradual } from '../../ui/later'
import { Page, PageScroll } from '../../ui/Page'
import { Group, Row } from '../../ui/Row'
import { AccountGroup } from './AccountGroup'
import { BackupRows } from './backup/BackupRows'
import { CalendarRow } from './CalendarRow'
import { ChoiceToggle, describeRecipients, sharingChoices } from './consent/ChoiceToggle'
import { TrackingRow } from './consent/measurement'
import { DeleteGroup } from './deleting'
import { LinkRow, reportUnsaved } from './rows'
import { WeatherGroup } from './WeatherGroup'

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
