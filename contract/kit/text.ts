import { type } from 'arktype'
import { defineComponent } from './defineComponent'
import { Words } from './fields'

export const text = defineComponent({
  description: 'One to three plain sentences.',
  usage: [{ text: 'Yes, it freezes well.' }],
  props: type({ '+': 'delete', text: Words }),
  expand: (text) => ({ text }),
  shorten: ({ text }) => [text],
  example: { text: 'The sauce keeps for three days in the fridge. Add the eggs when you reheat it.' },
  toText: ({ text }) => text,
})
