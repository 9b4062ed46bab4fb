import { type } from 'arktype'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, Words } from './fields'

export const code = defineComponent({
  description: 'Code, commands and text that must line up, such as chords; lines under 44 characters if you can.',
  usage: [{ lang: 'python', code: 'print(1)' }],
  props: type({ '+': 'delete', code: Words, 'lang?': Cell, 'title?': Cell }),
  expand: (head, rest) => ({ ...rest, code: head }),
  shorten: ({ code: source, ...rest }) => [source, rest],
  literal: ['code', 'lang'],
  example: {
    lang: 'sql',
    code: "-- The five best customers\nSELECT name, SUM(total) AS spent\nFROM orders\nWHERE status = 'paid'\nGROUP BY name\nORDER BY spent DESC\nLIMIT 5;",
  },
  toText: (props) => joinLines(props.title, props.code),
})
