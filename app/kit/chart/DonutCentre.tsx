import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { splitUnit } from '../../ui/Figures'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { useTextScale } from '../../ui/textScale'
import type { Readout } from '../results/Readout'

export const fitsInCentre = (figure: string, textScale: number): boolean =>
  textScale < 1.4 && splitUnit(figure).every((part = '') => part.length * textScale <= 11)

/** The readout, set to fit the hole of a donut. */
export function DonutCentre({ caption, figure, onOpenRecords }: ComponentProps<typeof Readout>): ReactElement {
  const [number, unit] = splitUnit(figure)
  const isShort = number.length * useTextScale() <= 8
  const content = (
    <>
      <Text variant="footnote" tone="muted" numberOfLines={1} style={[styles.text, styles.caption]}>
        {caption}
      </Text>
      <View>
        <Text variant={isShort ? 'title' : 'section'} style={styles.text}>
          {number}
        </Text>
        {unit && (
          <Text variant="footnote" strong tone="muted" style={styles.text}>
            {/* The second space balances the unit's own. */}
            {unit}{' '}
          </Text>
        )}
      </View>
    </>
  )
  if (!onOpenRecords) return <View style={[styles.centre, styles.passive]}>{content}</View>
  return (
    <Press label={`${figure}, show records`} style={styles.centre} onPress={onOpenRecords}>
      {content}
    </Press>
  )
}

const styles = StyleSheet.create({
  centre: { maxWidth: 148, alignItems: 'center' },
  passive: { pointerEvents: 'none' },
  text: { textAlign: 'center' },
  caption: { maxWidth: 116 },
})
