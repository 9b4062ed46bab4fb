import { dayOf, shiftDay, type Day } from '@va/contract/day'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleSlash from 'lucide-react-native/icons/circle-slash'
import Clock from 'lucide-react-native/icons/clock'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import type { ThreadSummary } from '../../../data/turns/listThreads'
import { isInFlight } from '../../../data/turns/turn'
import { localFormat } from '../../../format/time'
import { usePorts } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import { glyphOf } from '../../../kit/glyphOf'
import { byValueOf } from '../../../kit/growth'
import { IconButton } from '../../../ui/Button'
import { CardSlice } from '../../../ui/Card'
import { Icon, type Glyph } from '../../../ui/Icon'
import { layout } from '../../../ui/Page'
import { Row } from '../../../ui/Row'
import { radius, space, themedStyles } from '../../../ui/theme'
import { useAsk } from '../askContext'

function formatMoment(moment: Date, today: Day, locale: string): string {
  const day = dayOf(moment)
  if (day === today) return localFormat(locale, { timeStyle: 'short' }).format(moment)
  if (day === shiftDay(today, -1)) return 'Yesterday'
  const year = day.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric'
  return localFormat(locale, { day: 'numeric', month: 'short', year }).format(moment)
}

export function Badge({ icon, tone = 'accent' }: { icon: Glyph; tone?: 'accent' | 'danger' | 'muted' }): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.badge, styles[tone]]}>
      <Icon of={icon} tone={tone} />
    </View>
  )
}

type Props = {
  thread: ThreadSummary
  today: Day
  isFirst: boolean
  isLast: boolean
  onOptions: (thread: ThreadSummary) => void
}

const answering = { words: 'Answering…', icon: Hourglass, tone: 'muted' } as const
const unanswered = {
  waiting: { words: 'Waiting to send', icon: Clock, tone: 'muted' },
  overdue: { words: 'Not sent yet. Open to send it', icon: Clock, tone: 'muted' },
  sending: answering,
  streaming: answering,
  cancelled: { words: 'Stopped', icon: CircleSlash, tone: 'muted' },
  failed: { words: 'Failed', icon: CircleAlert, tone: 'danger' },
} as const

/** Each write reads the whole list again, and most of its rows are as they were. */
export const ThreadRow = memo(function ThreadRow({ thread, today, isFirst, isLast, onOptions }: Props): ReactElement {
  const navigator = useNavigator()
  const { region } = usePorts()
  const liveState = useStore(useAsk().live, (live) => {
    const { turn, progress } = live[thread.turnId] ?? {}
    return progress?.link === 'waiting' || progress?.link === 'overdue' ? progress.link : turn?.state
  })
  const state = liveState ?? (isInFlight(thread) ? 'failed' : thread.state)
  const { words, ...badge } =
    state === 'done' ? { words: undefined, icon: glyphOf(thread.shape ?? 'text') } : unanswered[state]
  const when = formatMoment(new Date(thread.updatedAt), today, region().locale)
  return (
    <View style={layout.column}>
      <CardSlice isFirst={isFirst} isLast={isLast} dividerInset={64}>
        <View style={styles.line}>
          <Row
            title={thread.title}
            detail={[when, words ?? thread.hint].filter(Boolean).join(' · ')}
            lines={2}
            detailLines={1}
            leading={<Badge {...badge} />}
            style={styles.row}
            onPress={() => navigator.navigate('Answer', { threadId: thread.id })}
            onLongPress={() => onOptions(thread)}
          />
          <IconButton
            label="Options"
            accessibilityHint={thread.title}
            icon={Ellipsis}
            kind="quiet"
            onPress={() => onOptions(thread)}
          />
        </View>
      </CardSlice>
    </View>
  )
}, byValueOf('thread'))

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  row: { flex: 1, paddingEnd: 0 },
})

const useStyles = themedStyles((colors) => ({
  badge: { padding: space.s, borderRadius: radius.control },
  accent: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.dangerTint },
  muted: { backgroundColor: colors.fill },
}))
