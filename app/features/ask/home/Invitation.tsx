import type { ComponentType } from '@va/contract/kit'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useAbout } from '../../../host/context'
import { glyphOf } from '../../../kit/glyphOf'
import { Group } from '../../../ui/Group'
import { Icon } from '../../../ui/Icon'
import { layout } from '../../../ui/Page'
import { Row } from '../../../ui/Row'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'
import { useAsk } from '../askContext'
import { Badge } from './Badge'
import { RelayNotice } from './RelayNotice'

type Suggestion = { text: string; shape?: ComponentType }

const ownSuggestions: Suggestion[] = [
  { text: 'Best viewpoints in Edinburgh', shape: 'map' },
  { text: 'A quick chickpea dinner', shape: 'recipe' },
  { text: 'Heat pump or gas boiler?', shape: 'comparison' },
  { text: 'Where did my money go lately?', shape: 'chart' },
  { text: 'Five clever heist films', shape: 'carousel' },
]

/** Home before the first question. */
export function Invitation(): ReactElement {
  const { send } = useAsk()
  const suggestions = useAbout()?.suggestions?.map((text): Suggestion => ({ text })) ?? ownSuggestions
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[layout.column, styles.content]}>
      <Text variant="section" tone="muted">
        Ask anything — the answer comes back as a screen.
      </Text>
      <RelayNotice />
      <Group title="Try one">
        {suggestions.map(({ text, shape }) => (
          <Row
            key={text}
            title={text}
            leading={shape && <Badge icon={glyphOf(shape)} />}
            trailing={<Icon of={ArrowUpRight} tone="muted" size={18} />}
            onPress={() => send({ text, photo: null })}
          />
        ))}
      </Group>
    </ScrollView>
  )
}

const styles = StyleSheet.create({ content: { gap: space.xl, paddingBottom: space.l } })
