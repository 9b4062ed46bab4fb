import { limits } from '@va/contract/limits'
import type { Turn } from '../../../data/threads/turn'
import type { AnalyticsEvent } from '../../../ports'
import { screenSoFar, slotId, type Progress, type Slot } from './progress'
import type { Ending } from './turnMachine'

type Conclusion = { outcome: Partial<Turn>; events: AnalyticsEvent[] }

function asText(raw: string): Slot {
  const text = raw.trim() || 'The model sent an empty answer. Try asking in other words.'
  return { index: 0, shown: [{ type: 'text', id: slotId(0), props: { text } }] }
}

/** What a turn keeps of its answer. Only a finished one keeps any of the screen. */
export function conclude({ provider, working, title, slots }: Progress, ending: Ending): Conclusion {
  if (ending.type === 'cancel')
    return { outcome: { state: 'cancelled', provider }, events: [{ name: 'turn_cancelled' }] }
  if (ending.type === 'error')
    return { outcome: { state: 'failed', errorCode: ending.error, provider, working }, events: [] }

  const whole = slots.filter(({ draft }) => draft === undefined)
  const isInvalid = whole.every(({ shown }) => shown.length === 0)
  const answered = isInvalid ? [asText(ending.raw ?? whole.map(({ raw }) => raw).join('\n'))] : whole
  const kept = ending.agenda ? [...answered, ending.agenda] : answered
  const screen = screenSoFar({ title, slots: kept })
  const beyondLimit = Math.max(0, kept.flatMap(({ shown }) => shown).length - limits.components)
  const dropped = isInvalid ? 0 : ending.dropped + whole.filter(({ isDamaged }) => isDamaged).length + beyondLimit
  const filling = kept.flatMap((slot) => slot.filling ?? [])
  const types = [...new Set(screen.components.map(({ type }) => type))]
  return {
    outcome: { state: 'done', provider, working, screen, dropped, filling },
    events: [...(isInvalid ? [{ name: 'spec_invalid' } as const] : []), { name: 'screen_rendered', types }],
  }
}
