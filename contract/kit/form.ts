import { type } from 'arktype'
import { mapItems } from '../json'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, validItems, withoutAbsentEnd, Words } from './fields'

const FormField = type({ '+': 'delete', label: Words, 'hint?': Cell, 'choices?': validItems(Words, 20) })
export type FormField = typeof FormField.infer

function toField(written: unknown): unknown {
  if (typeof written === 'string') return { label: written }
  if (!Array.isArray(written)) return written
  const [label, ...hints]: unknown[] = written.flat()
  return hints.length > 1 ? { label, choices: hints } : { label, hint: hints[0] }
}

export const form = defineComponent({
  description: '1-3 questions (a hint, or choices), only if you cannot answer well without them.',
  usage: [
    {
      form: [
        ['Budget', 'e.g. $500'],
        ['Use', 'Work', 'Games'],
      ],
      submit: 'Narrow it down',
    },
  ],
  props: type({ '+': 'delete', 'title?': Cell, fields: validItems(FormField, 12), 'submit?': Cell }).narrow(
    ({ fields }) => fields.length > 0,
  ),
  expand: (head, rest) => ({ ...rest, fields: mapItems(head, toField) }),
  shorten: ({ fields, ...rest }) => [
    fields.map(({ label, hint, choices = [hint] }) => withoutAbsentEnd([label, ...choices])),
    rest,
  ],
  example: {
    title: 'Want an exact portion?',
    fields: [
      { label: 'Age', hint: 'e.g. 2 years' },
      { label: 'Weight', hint: 'e.g. 4 kg' },
      { label: 'Lifestyle', choices: ['Indoor', 'Outdoor', 'Both'] },
    ],
    submit: 'Work it out',
  },
  toText: ({ title, fields }) =>
    joinLines(title, ...fields.map(({ label, choices }) => (choices ? `${label} (${choices.join(', ')})` : label))),
})
