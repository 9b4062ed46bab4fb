import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { changesSinceAgreed, type Choices } from '../../data/sharing/consent'
import { useAbout, useStores } from '../../host/context'
import { Button } from '../../ui/Button'
import { Notice } from '../../ui/Notice'
import { layout, Page, PageScroll } from '../../ui/Page'
import { Group } from '../../ui/Row'
import { Text } from '../../ui/Text'
import { space } from '../../ui/theme'
import { storageFailure } from '../../ui/toast'
import { ChoiceToggle, describeRecipients, sharingChoices } from './consent/ChoiceToggle'

type Props = { onSaved: () => void; onBack?: () => void }

export function ConsentScreen({ onSaved, onBack }: Props): ReactElement {
  const { consent } = useStores()
  const about = useAbout()
  const insets = useSafeAreaInsets()
  const [choices, setChoices] = useState<Choices>(consent.getState)
  const [changes] = useState(changesSinceAgreed(consent.getState()))
  const save = useMutation({ mutationFn: consent.agree, onSuccess: () => onSaved() })
  const change = (changed: Partial<Choices>): void => setChoices({ ...choices, ...changed })

  return (
    <Page title="Choose what to share" onBack={onBack}>
      <PageScroll>
        {changes.length > 0 && (
          <Notice text={`Sharing has changed. ${changes.join(' ')} Your choices are as you left them.`} />
        )}
        <Text variant="secondary" tone="muted">
          {describeRecipients(about)}
        </Text>
        <Group>
          {sharingChoices.map((name) => (
            <ChoiceToggle key={name} name={name} choices={choices} onChange={change} />
          ))}
        </Group>
        <Group footer="You can change any of this later in Settings.">
          <ChoiceToggle name="analytics" choices={choices} onChange={change} />
        </Group>
      </PageScroll>
      <View style={[layout.column, styles.footer, { paddingBottom: insets.bottom + space.l }]}>
        {save.isError && <Notice tone="danger" text={storageFailure('save your choices')} />}
        <Button label="Save" busy={save.isPending} onPress={() => save.mutate(choices)} />
        {/* A full disk must not keep the user from reading, backing up or deleting. Asking still needs a save. */}
        {save.isError && !onBack && <Button kind="plain" label="Skip for now" onPress={() => onSaved()} />}
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({ footer: { gap: space.s, paddingTop: space.m } })
