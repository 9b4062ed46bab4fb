import { type } from 'arktype'
import { isFields, type Fields } from '../json'
import { limits } from '../limits'
import { parseLink } from '../link'
import { countCharacters } from '../text'
import { defineComponent } from './defineComponent'
import { Words } from './fields'

const Draft = type('string.json.parse').to({ kind: 'string' })

function shortenDraft(payload: string): Fields {
  const draft = Draft(payload)
  if (draft instanceof type.errors) return { action: 'saveRecord', payload }
  const { kind, ...fields } = draft
  return { save: kind, ...fields }
}

export const button = defineComponent({
  description:
    'Sends its label as the user\'s next question (or "ask", if the label is too short for that), opens a link, or drafts a record.',
  usage: [
    { button: 'Make it vegan' },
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
  props: type({ '+': 'delete', label: Words, action: "'ask' | 'openUrl' | 'saveRecord'", payload: Words }).narrow(
    ({ action, payload }) => {
      if (action === 'openUrl') return parseLink(payload) !== undefined
      return action !== 'ask' || countCharacters(payload) <= limits.questionCharacters
    },
  ),
  expand: (label, { ask, url, save, ...rest }) => {
    if (url) return { label, action: 'openUrl', payload: url }
    if (save)
      return { label, action: 'saveRecord', payload: JSON.stringify(isFields(save) ? save : { kind: save, ...rest }) }
    return { action: 'ask', payload: ask ?? label, ...rest, label }
  },
  shorten: ({ label, action, payload }) => {
    if (action === 'saveRecord') return [label, shortenDraft(payload)]
    return [label, action === 'openUrl' ? { url: payload } : { ask: payload === label ? undefined : payload }]
  },
  literal: ['payload'],
  example: { label: 'Compare with February', action: 'ask', payload: 'Compare my March spending with February' },
  toText: ({ label, action, payload }) => (action === 'openUrl' ? `${label}: ${payload}` : ''),
})
