import { type } from 'arktype'
import { defineComponent } from './defineComponent'
import { Words } from './fields'

export const text = defineComponent({
  description: 'Short paragraphs; also "- " bullets and "> " quotes.',
  usage: [{ text: '## Heading\nProse.' }],
  props: type({ '+': 'delete', text: Words }),
  expand: (text, { title }) => ({
    text: typeof text === 'string' && typeof title === 'string' && title.trim() ? `## ${title}\n${text}` : text,
  }),
  shorten: ({ text }) => [text],
  example: { text: 'The sauce keeps for three days in the fridge. Add the eggs when you reheat it.' },
  toText: ({ text }) => text,
})
