import type { RecordKind } from '@va/contract/ask'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import Receipt from 'lucide-react-native/icons/receipt-text'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import type { Glyph } from '../../ui/Icon'

type Wording = Record<'tab' | 'one' | 'saved' | 'example' | 'empty' | 'hint', string> & { icon: Glyph }

const spending: Wording = {
  icon: Receipt,
  tab: 'Spending',
  one: 'spending',
  saved: 'Record saved',
  example: 'What was it for?',
  empty: 'No spending yet',
  hint: 'Tap + to log what you spend, or bring in a file from your bank.',
}

export const kinds: Record<RecordKind, Wording> = {
  spending,
  refund: { ...spending, one: 'refund' },
  income: { ...spending, one: 'income' },
  transfer: { ...spending, one: 'transfer' },
  plan: {
    icon: CalendarCheck,
    tab: 'Plans',
    one: 'plan',
    saved: 'Plan saved',
    example: 'What are you planning?',
    empty: 'No plans yet',
    hint: 'Tap + to keep a trip, a goal or something to do.',
  },
  note: {
    icon: StickyNote,
    tab: 'Notes',
    one: 'note',
    saved: 'Note saved',
    example: 'What is it about?',
    empty: 'No notes yet',
    hint: 'Tap + to write something down, and ask about it later.',
  },
}
