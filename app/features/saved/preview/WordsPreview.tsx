import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../../ui/Text'
import { useTextScale } from '../../../ui/textScale'
import { space } from '../../../ui/theme'

type Props = { symbol: ReactNode; figure?: string; lines: string[] }

/** A symbol over a figure or the first few lines. A lone line may wrap. */
export function WordsPreview({ symbol, figure, lines }: Props): ReactElement {
  const room = Math.floor(3.3 / useTextScale()) - (figure ? 2 : 0)
  return (
    <View style={styles.preview}>
      {symbol}
      <View>
        {figure ? (
          <Text variant={figure.length > 6 ? 'section' : 'title'} numberOfLines={1}>
            {figure}
          </Text>
        ) : null}
        {lines.slice(0, Math.max(0, room)).map((text, i) => (
          <Text key={i} variant="axis" tone="muted" numberOfLines={lines.length === 1 ? room : 1}>
            {text.slice(0, 200)}
          </Text>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({ preview: { flex: 1, justifyContent: 'space-between', padding: space.m } })
