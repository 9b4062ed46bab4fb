import type { ComponentType } from '@va/contract/kit'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useAbout } from '../../../host/context'
import { glyphOf } from '../../../kit/glyphOf'
import { Chip } from '../../../ui/Chip'
import { Group } from '../../../ui/Group'
import { Icon } from '../../../ui/Icon'
import { Notice } from '../../../ui/Notice'
import { layout } from '../../../ui/Page'
import { Row } from '../../../ui/Row'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'
import { useAsk } from '../askContext'
import { Badge } from './ThreadRow'

/** A line from whoever runs the relay, such as that its answers are scripted. */
function RelayNotice(): ReactElement | null {
  const notice = useAbout()?.notice
  return notice ? <Notice text={notice.text} /> : null
}

type Suggestion = { text: string; shape?: ComponentType }

const ownSuggestions: Suggestion[] = [
  { text: 'Best viewpoints in Edinburgh', shape: 'map' },
  { text: 'A quick chickpea dinner', shape: 'recipe' },
  { text: 'Heat pump or gas boiler?', shape: 'comparison' },
  { text: 'Where did my money go lately?', shape: 'chart' },
  { text: 'Five clever heist films', shape: 'carousel' },
]

/** Home before the first question. */
export function Invitation({ today, notice }: Record<'today' | 'notice', ReactElement>): ReactElement {
  const { send } = useAsk()
  const suggestions = useAbout()?.suggestions?.map((text): Suggestion => ({ text })) ?? ownSuggestions
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[layout.column, styles.content]}>
      <View>
        {today}
        <Text variant="section" tone="muted">
          Ask anything — the answer comes back as a screen.
        </Text>
      </View>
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
      {notice}
    </ScrollView>
  )
}

/** What the relay says and suggests stays within reach after the first question. */
export function SuggestionStrip(): ReactElement | null {
  const { send } = useAsk()
  const { notice, suggestions } = useAbout() ?? {}
  if (!notice && !suggestions) return null
  return (
    // In a browser the list's header is no flex box, so the column needs one to be centred in.
    <View>
      <View style={[layout.column, styles.strip]}>
        <RelayNotice />
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.chips}>
          {suggestions?.map((text) => (
            <Chip key={text} label={text} onPress={() => send({ text, photo: null })} />
          ))}
        </ScrollView>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { gap: space.xl, paddingBottom: space.l },
  strip: { gap: space.xs, paddingBottom: space.s },
  chips: { gap: space.s },
})
