import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from '../../ui/Icon'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { scalable, useTextScale } from '../../ui/textScale'
import { radius, size, space, themedStyles, typeScale } from '../../ui/theme'
import { byValueOf } from '../growth'
import { IfChanged } from '../markup/RichText'
import type { Slot } from './daySlots'

type Props = { slot: Slot; timeWidth: number; onPress: (title: string) => void }

export const EventRow = memo(function EventRow({ slot, timeWidth, onPress }: Props): ReactElement {
  const styles = useStyles()
  const isStacked = useTextScale() > 1.3
  const { title, location, period, times, when, gap } = slot
  const clash = slot.clash?.replace(/ (?=\S+$)/, '\u00A0')
  const detail = [location, period].filter(Boolean).join(' · ')
  const column = { width: scalable(timeWidth) }
  return (
    <>
      {gap && (
        <View style={[styles.gap, !isStacked && [styles.inset, { marginLeft: column.width }]]}>
          <Text variant="footnote" tone="muted" style={styles.shrink}>
            {gap}
          </Text>
          <View style={styles.rule} />
        </View>
      )}
      <Press
        label={[when, title, detail, clash].filter(Boolean).join(', ')}
        accessibilityHint="Starts a question about this event"
        style={[styles.row, isStacked && styles.stacked]}
        onPress={() => onPress(title)}
      >
        {isStacked ? (
          <Text variant="footnote" tone="muted" tabular>
            {when}
          </Text>
        ) : (
          <View style={column}>
            <Text variant="cell" tabular style={styles.start}>
              {times[0]}
            </Text>
            {times[1] && (
              <Text variant="axis" tone="muted" tabular>
                {times[1]}
              </Text>
            )}
          </View>
        )}
        <View
          style={[
            styles.block,
            !isStacked && styles.fill,
            slot.isAllDay && styles.allDay,
            slot.isClashing && styles.clashing,
          ]}
        >
          <Text variant="secondary" strong>
            <IfChanged text={title} />
          </Text>
          {detail ? (
            <Text variant="footnote" tone="muted">
              {detail}
            </Text>
          ) : null}
          {clash && (
            <View style={styles.clash}>
              <Icon of={TriangleAlert} size={14} tone="danger" />
              <Text variant="footnote" tone="danger" numberOfLines={3} style={styles.fill}>
                {clash}
              </Text>
            </View>
          )}
        </View>
      </Press>
    </>
  )
}, byValueOf('slot'))

const edge = 3

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    gap: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.thumbnail,
  },
  stacked: { flexDirection: 'column', gap: space.xs, paddingVertical: space.s },
  start: { lineHeight: scalable(typeScale.secondary.line) },
  block: { paddingLeft: space.m, borderLeftWidth: edge, borderColor: colors.accent },
  allDay: { borderColor: colors.outline },
  clashing: { borderColor: colors.danger },
  inset: { paddingLeft: space.s + edge + space.m },
  clash: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  gap: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  rule: { flex: 1, height: 1, backgroundColor: colors.hairline },
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
}))
