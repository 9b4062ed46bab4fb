import { type } from 'arktype'
import { mapItems } from '../json'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, validItems, withoutAbsentEnd, withoutInvalid, Words } from './fields'

const Version = type({ '+': 'delete', 'label?': Cell, text: Words, 'note?': Cell })
export type Version = typeof Version.infer

function toVersion(written: unknown): unknown {
  if (typeof written === 'string') return { text: written }
  if (!Array.isArray(written) || written.length > 3) return written
  const [label, text, note]: unknown[] = written.length === 1 ? ['', written[0]] : written
  return { ...(label !== '' && { label }), text, note }
}

const Props = type({
  '+': 'delete',
  'title?': Cell,
  versions: validItems(Version, 100),
  'subject?': Cell,
  'diff?': 'boolean',
  'speak?': 'string',
}).narrow(({ versions }) => versions.length > 0)

export const draft = defineComponent({
  description:
    'Words to paste (message, rewrite, translation, post), each with Copy; one-liners may be plain strings. Optional: subject; "diff":true marks your changes to the user\'s text; "speak":"fr" reads it aloud.',
  usage: [
    {
      draft: [
        ['Formal', 'Dear [name]', 'optional note'],
        ['Warm', 'Hi'],
      ],
    },
  ],
  props: withoutInvalid<typeof Props.infer>({ diff: type('boolean'), speak: type('string') }, Props),
  expand: (head, rest) => ({ ...rest, versions: mapItems(typeof head === 'string' ? [head] : head, toVersion) }),
  shorten: ({ versions, ...rest }) => [
    versions.map(({ label = '', text, note }) =>
      label === '' && note === undefined ? text : withoutAbsentEnd([label, text, note]),
    ),
    rest,
  ],
  literal: ['speak'],
  example: {
    versions: [
      { label: 'Polite', text: 'Could you send me the figures by [day]? I need them for the report.' },
      { label: 'Direct', text: 'Please send the figures today.', note: 'For someone you have already asked.' },
    ],
  },
  toText: ({ title, subject, versions }) =>
    [
      joinLines(title, subject && `Subject: ${subject}`),
      ...versions.map(({ label, text, note }) => joinLines(label, text, note)),
    ]
      .filter(Boolean)
      .join('\n\n'),
})
