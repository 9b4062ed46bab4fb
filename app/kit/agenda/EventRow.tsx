import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from '../../ui/Icon'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { scalable, useTextScale } from '../../ui/textScale'
import { radius, size, space, themedStyles } from '../../ui/theme'
import type { Slot } from './daySlots'

type Props = { slot: Slot; timeWidth: number; onPress: () => void }

export function EventRow({ slot, timeWidth, onPress }: Props): ReactElement {
  const styles = useStyles()
  const isStacked = useTextScale() > 1.3
  const { title, location, period, times, when, gap, clash } = slot
  const detail = [location, period].filter(Boolean).join(' · ')
  const column = { width: scalable(timeWidth) }
  return (
    <>
      {gap && (
        <View style={styles.gap}>
          {!isStacked && <View style={column} />}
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
        onPress={onPress}
      >
        {isStacked ? (
          <Text variant="footnote" tone="muted" tabular>
            {when}
          </Text>
        ) : (
          <View style={[styles.times, column]}>
            <Text variant="secondary" tabular>
              {times[0]}
            </Text>
            {times[1] && (
              <Text variant="footnote" tone="muted" tabular>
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
          <Text strong>{title}</Text>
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
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.s, borderRadius: radius.control },
  stacked: { flexDirection: 'column', gap: space.xs, paddingVertical: space.s },
  times: { paddingTop: space.m },
  block: {
    minHeight: size.target,
    gap: 2,
    paddingVertical: 11,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
  allDay: { backgroundColor: colors.fill },
  clashing: { backgroundColor: colors.dangerTint },
  clash: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  gap: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: 2 },
  rule: { flex: 1, height: 1, backgroundColor: colors.hairline },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
}))
