import { type } from 'arktype'
import { isFields, type Fields } from '../json'
import { limits } from '../limits'
import { parseLink } from '../link'
import { countCharacters } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, validItems, Words } from './fields'

const Draft = type('string.json.parse').to({ kind: 'string' })

function shortenDraft(action: string, payload: string): Fields {
  const draft = Draft(payload)
  if (draft instanceof type.errors) return { action, payload }
  const { kind, ...fields } = draft
  return { save: kind, ...fields }
}

/** An app that knows no `propose` drops it, where it would take a budget or a salary for a purchase. */
function expandDraft(draft: Fields): Fields {
  const isOneRecord =
    !draft.items && (typeof draft.kind !== 'string' || /^(spending|expense|plan|note)s?$/i.test(draft.kind))
  return { action: isOneRecord ? 'saveRecord' : 'propose', payload: JSON.stringify(draft) }
}

export const isProposal = ({ action }: { action: string }): boolean => action === 'saveRecord' || action === 'propose'

const Question = Words.narrow((words) => countCharacters(words) <= limits.questionCharacters)

const One = type({
  '+': 'delete',
  label: Words,
  action: "'ask' | 'openUrl' | 'saveRecord' | 'propose'",
  payload: Words,
}).narrow(({ action, payload }) =>
  action === 'openUrl' ? parseLink(payload) !== undefined : action !== 'ask' || Question(payload) === payload,
)

const mostChoices = 40

const Several = type({ '+': 'delete', choices: validItems(Question), 'title?': Cell })

type Button = Omit<typeof One.infer, 'action'> &
  Partial<typeof Several.infer> & { action: typeof One.infer.action | 'choose' }

/**
 * An app that knows no `choices` shows the first of several follow-ups. One answer to a question would mislead, so
 * those have the action `choose`, which it drops.
 */
const Choices = Several.narrow(({ choices }) => choices.length > 0).pipe(({ choices, title }): Button => {
  const [label = ''] = choices
  const first = { label, payload: label, choices: choices.slice(0, mostChoices) }
  return title?.trim() ? { ...first, action: 'choose', title } : { ...first, action: 'ask' }
})

export const button = defineComponent<Button>({
  description: 'Chips that send their label (with a title, choices); a link; a proposal.',
  usage: [
    { button: ['Make it shorter', 'Quiz me'] },
    { button: 'Timetable', url: 'https://www.cp.pt/' },
    {
      button: 'Save lunch',
      save: 'spending',
      title: 'Lunch',
      amount: '12.50',
      currency: 'EUR',
      category: 'Eating out',
      date: '2027-03-15',
    },
  ],
  props: (written) => (isFields(written) && Array.isArray(written.choices) ? Choices(written) : One(written)),
  expand: (label, { ask, url, save, ...rest }) => {
    if (Array.isArray(label)) return url || save ? {} : { choices: label, title: rest.title }
    if (url) return { label, action: 'openUrl', payload: url }
    if (save) return { label, ...expandDraft(isFields(save) ? save : { kind: save, ...rest }) }
    return { action: 'ask', payload: ask ?? label, ...rest, label }
  },
  shorten: ({ label, action, payload, choices, title }) => {
    if (choices) return [choices, { title }]
    if (isProposal({ action })) return [label, shortenDraft(action, payload)]
    return [label, action === 'openUrl' ? { url: payload } : { ask: payload === label ? undefined : payload }]
  },
  literal: ['payload'],
  example: { label: 'Compare with February', action: 'ask', payload: 'Compare my March spending with February' },
  toText: ({ label, action, payload }) => (action === 'openUrl' ? `${label}: ${payload}` : ''),
})
