import Activity from 'lucide-react-native/icons/activity'
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Bell from 'lucide-react-native/icons/bell'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import PiggyBank from 'lucide-react-native/icons/piggy-bank'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import Undo from 'lucide-react-native/icons/undo-2'
import UserRound from 'lucide-react-native/icons/user-round'
import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import type { ProposalLine, Standing } from '../../data/proposals/proposal'
import { Panel } from '../../kit/Panel'
import { Button } from '../../ui/Button'
import { EmblemIcon, emblemOf, type Emblem } from '../../ui/Emblem'
import { Icon } from '../../ui/Icon'
import { Gradual } from '../../ui/later'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { inset, size, space, themedStyles } from '../../ui/theme'

const emblems: Partial<Record<ProposalLine['shape'], Emblem>> = {
  refund: [Undo, 'green'],
  income: [ArrowDownLeft, 'green'],
  transfer: [ArrowLeftRight, 'grey'],
  plan: [CalendarCheck, 'blue'],
  measurement: [Activity, 'teal'],
  reminder: [Bell, 'orange'],
  note: [StickyNote, 'gold'],
  budget: [PiggyBank, 'green'],
  fact: [UserRound, 'purple'],
}

function Line({
  line,
  isTicked,
  onOpen,
}: {
  line: ProposalLine
  isTicked: boolean
  onOpen?: () => void
}): ReactElement {
  const { shape, title, detail, value, category, problem } = line
  const styles = useStyles()
  const content = (
    <>
      <EmblemIcon of={isTicked ? [CircleCheck, 'green'] : (emblems[shape] ?? emblemOf(category))} />
      <View style={styles.words}>
        <View style={styles.pair}>
          <Text style={styles.title}>{title}</Text>
          {value && (
            <Text variant="secondary" strong tabular>
              {value}
            </Text>
          )}
        </View>
        <Text variant="footnote" tone={problem ? 'danger' : 'muted'}>
          {problem ?? (isTicked ? `Saved · ${detail}` : detail)}
        </Text>
      </View>
    </>
  )
  if (!onOpen) return <View style={styles.line}>{content}</View>
  return (
    <Press
      label={['Open', title, value, problem ?? detail].filter(Boolean).join(', ')}
      style={styles.line}
      onPress={onOpen}
    >
      {content}
    </Press>
  )
}

type Props = PropsWithChildren<{
  /** The model's own. All else on the card is the device's. */
  label: string
  standing: Standing
  onAccept: (how?: { keepsEarlier: boolean }) => void
  onEdit: (line?: ProposalLine) => void
  onUndo: () => void
}>

/** Undo takes the place of Edit and never of the main button, so a double tap cannot reach it. */
export function ProposalCard({ label, standing, onAccept, onEdit, onUndo, children }: Props): ReactElement {
  const { lines, total, note, done, earlier, apply, undo } = standing
  const styles = useStyles()
  const notes = [earlier && `Replaces what you saved here before: ${earlier.words}.`, note].filter(Boolean)
  return (
    <Panel flush style={styles.card}>
      <Gradual first={12}>
        {lines.map((line, i) => (
          <Line
            key={i}
            line={line}
            isTicked={!done && line.editor !== undefined && 'id' in line.editor}
            onOpen={line.editor && (done || lines.length > 1) ? () => onEdit(line) : undefined}
          />
        ))}
      </Gradual>
      <View style={styles.foot}>
        {total && (
          <View style={[styles.pair, styles.total]}>
            <Text variant="secondary" tone="muted" style={styles.title}>
              {lines.length} records
            </Text>
            <Text strong tabular>
              {total}
            </Text>
          </View>
        )}
        {notes.length > 0 && (
          <Text variant="footnote" tone="muted">
            {notes.join(' ')}
          </Text>
        )}
        {done ? (
          <View style={styles.actions}>
            <View style={styles.done}>
              <Icon of={CircleCheck} tone="success" />
              <Text variant="secondary" strong tone="success" style={styles.words}>
                {done}
              </Text>
            </View>
            {undo && <Button small kind="plain" label="Undo" style={styles.side} onPress={onUndo} />}
          </View>
        ) : (
          <View style={styles.actions}>
            <Button small label={label} style={styles.main} onPress={() => (apply ? onAccept() : onEdit())} />
            <Button small kind="tinted" label="Edit" style={styles.side} onPress={() => onEdit()} />
          </View>
        )}
        {earlier && apply && (
          <Button small kind="plain" label="Keep both" onPress={() => onAccept({ keepsEarlier: true })} />
        )}
        {children}
      </View>
    </Panel>
  )
}

const useStyles = themedStyles((colors) => ({
  card: { paddingTop: space.xs },
  line: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: inset,
    paddingVertical: space.s,
    outlineOffset: -2,
  },
  words: { flex: 1 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.m },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(88) },
  foot: { gap: space.s, paddingHorizontal: inset, paddingTop: space.xs, paddingBottom: space.m },
  total: { paddingTop: space.s, borderTopWidth: 1, borderColor: colors.hairline },
  actions: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.s },
  main: { flex: 1 },
  side: { minWidth: scalable(64) },
  done: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.s, paddingStart: 9 },
}))
