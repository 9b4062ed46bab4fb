import type { RecordKind } from '@va/contract/ask'
import Activity from 'lucide-react-native/icons/activity'
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import Receipt from 'lucide-react-native/icons/receipt-text'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import Undo from 'lucide-react-native/icons/undo-2'
import { emblemOf, type Emblem } from '../../ui/Emblem'
import type { Glyph } from '../../ui/Icon'

type Wording = Record<'tab' | 'name' | 'saved' | 'example' | 'empty' | 'hint', string> & { icon: Glyph }

const spending: Wording = {
  icon: Receipt,
  tab: 'Spending',
  name: 'Spending',
  saved: 'Record saved',
  example: 'What was it for?',
  empty: 'No spending yet',
  hint: 'Tap + to log what you spend, or bring in a file from your bank.',
}

export const kinds: Record<RecordKind, Wording> = {
  spending,
  refund: { ...spending, icon: Undo, tab: 'Refunds', name: 'Refund', example: 'Who paid you back?' },
  income: { ...spending, icon: ArrowDownLeft, tab: 'Income', name: 'Income', example: 'Who paid you?' },
  transfer: {
    ...spending,
    icon: ArrowLeftRight,
    tab: 'Transfers',
    name: 'Transfer',
    example: 'Between which of your accounts?',
  },
  plan: {
    icon: CalendarCheck,
    tab: 'Plans',
    name: 'Plan',
    saved: 'Plan saved',
    example: 'What are you planning?',
    empty: 'No plans yet',
    hint: 'Tap + to keep a trip, a goal or something to do.',
  },
  note: {
    icon: StickyNote,
    tab: 'Notes',
    name: 'Note',
    saved: 'Note saved',
    example: 'What is it about?',
    empty: 'No notes yet',
    hint: 'Tap + to write something down, and ask about it later.',
  },
  measurement: {
    icon: Activity,
    tab: 'Trackers',
    name: 'Measurement',
    saved: 'Measurement saved',
    example: 'Weight, Sleep, Stretches…',
    empty: 'Nothing tracked yet',
    hint: 'Tap + to log a weight, a run or a habit. Or just say “I weigh 78.9 kg”.',
  },
}

/** Purchases show their category. Each other kind has a shape of its own. */
export const emblemFor = (kind: RecordKind, category?: string | null): Emblem =>
  kind === 'spending' ? emblemOf(category ?? '') : [kinds[kind].icon, kind === 'transfer' ? 'grey' : 'green']
