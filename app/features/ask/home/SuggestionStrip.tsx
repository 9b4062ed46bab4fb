import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useAbout } from '../../../host/context'
import { Chip } from '../../../ui/Chip'
import { layout } from '../../../ui/Page'
import { space } from '../../../ui/theme'
import { useAsk } from '../askContext'
import { RelayNotice } from './RelayNotice'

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

const styles = StyleSheet.create({ strip: { gap: space.xs, paddingBottom: space.s }, chips: { gap: space.s } })
