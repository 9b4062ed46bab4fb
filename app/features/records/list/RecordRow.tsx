import { formatDay, type Day } from '@va/contract/day'
import { formatAmount } from '@va/contract/money'
import { isDoneOn, shownDay } from '@va/contract/plan'
import { truncate } from '@va/contract/text'
import Check from 'lucide-react-native/icons/check'
import { useMemo, type ReactElement } from 'react'
import { View } from 'react-native'
import { isMoney, type UserRecord } from '../../../data/ledger/userRecord'
import { formatMeasure } from '../../../format/measure'
import { describeRepeat } from '../../../format/time'
import { useNavigator } from '../../../host/routes'
import { EmblemIcon, emblemSize } from '../../../ui/Emblem'
import { Icon } from '../../../ui/Icon'
import { Press } from '../../../ui/Press'
import { Text } from '../../../ui/Text'
import { useTextScale } from '../../../ui/textScale'
import { radius, space, themedStyles } from '../../../ui/theme'
import { emblemFor, kinds } from '../kinds'

const previewCharacters = 140

/** Says in words what sets a row apart from a purchase. */
function natureOf({ kind, direction }: UserRecord, account?: string): string | undefined {
  if (kind === 'transfer' && direction && account) return `Transfer ${direction === 'in' ? 'into' : 'from'} ${account}`
  return isMoney(kind) && kind !== 'spending' ? kinds[kind].name : undefined
}

type Wording = { label: string; detail: string; figure?: string; day: string; isDone: boolean; isGain: boolean }

function wordingOf(record: UserRecord, today: Day, account?: string): Wording {
  const { kind, title, amount, currency, category, body, bank, time } = record
  const date = shownDay(record, today)
  const isDone = isDoneOn(record, date)
  const day = formatDay(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM y')
  const isGain = kind === 'income' || kind === 'refund'
  const sign = isGain || (kind === 'transfer' && record.direction === 'in') ? '+' : ''
  const measure = kind === 'measurement' ? formatMeasure(record) : undefined
  const figure = amount && currency ? sign + formatAmount(amount, currency) : measure
  const details = new Set(
    [
      isDone && 'Done',
      time,
      describeRepeat(record),
      bank?.isPending && 'Pending',
      natureOf(record, account),
      category,
      body,
    ].filter(Boolean),
  )
  const detail = truncate([...details].join(' · '), previewCharacters).replace(/\s+/g, ' ')
  return { label: [title, detail, figure, day].filter(Boolean).join(', '), detail, figure, day, isDone, isGain }
}

function Words({ record: { kind, title }, wording }: { record: UserRecord; wording: Wording }): ReactElement {
  const styles = useStyles()
  const scale = useTextScale()
  const { detail, figure, isDone, isGain } = wording
  return (
    <View style={styles.content}>
      <View style={[styles.words, { flexBasis: 88 * scale }]}>
        <Text numberOfLines={2} tone={isDone ? 'muted' : 'text'} style={isDone && styles.struck}>
          {title}
        </Text>
        {detail !== '' && (
          <Text variant="footnote" tone="muted" numberOfLines={kind === 'spending' ? 1 : 2}>
            {detail}
          </Text>
        )}
      </View>
      {figure && (
        <Text
          variant="secondary"
          strong={kind !== 'transfer'}
          tabular
          tone={isGain ? 'success' : kind === 'transfer' ? 'muted' : 'text'}
        >
          {figure}
        </Text>
      )}
    </View>
  )
}

type Props = {
  record: UserRecord
  today: Day
  /** The name of its account. */
  account?: string
  /** Absent unless rows are being selected. */
  isSelected?: boolean
  onSelect?: (id: string) => void
}

export function RecordRow({ record, today, account, isSelected, onSelect }: Props): ReactElement {
  const styles = useStyles()
  const navigator = useNavigator()
  const scale = useTextScale()
  const { id, kind, category, bank } = record
  // Kept, so that selecting leaves the words as they are drawn.
  const wording = useMemo(() => wordingOf(record, today, account), [record, today, account])
  const select = onSelect && ((): void => onSelect(id))
  return (
    <Press
      label={wording.label}
      style={styles.row}
      onPress={() => navigator.navigate('RecordEditor', { id })}
      onLongPress={select}
      {...(isSelected !== undefined && { role: 'checkbox', 'aria-checked': isSelected, onPress: select })}
    >
      <Words record={record} wording={wording} />
      {isSelected === undefined && isMoney(kind) ? (
        <EmblemIcon of={emblemFor(kind, category)} isHollow={bank?.isPending} />
      ) : (
        <View style={[styles.lead, !isMoney(kind) && { minWidth: emblemSize * scale }]}>
          {isSelected !== undefined ? (
            <Tick isOn={isSelected} />
          ) : (
            wording.day.split(' ').map((part, i) => (
              <Text key={i} variant={i === 0 ? 'headline' : 'axis'} tone={i === 0 ? 'text' : 'muted'} tabular>
                {part}
              </Text>
            ))
          )}
        </View>
      )}
    </Press>
  )
}

export function Tick({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.tick, isOn && styles.ticked]}>{isOn && <Icon of={Check} size={16} tone="onAccent" />}</View>
  )
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 62,
    // A plan's or note's day is drawn first and read last.
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: space.m,
    paddingLeft: space.m,
    paddingRight: space.l,
    paddingVertical: 10,
    outlineOffset: -2,
  },
  lead: { minWidth: emblemSize, alignItems: 'center' },
  // The amount drops under the title where the two do not fit side by side.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  struck: { textDecorationLine: 'line-through' },
  tick: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
}))
