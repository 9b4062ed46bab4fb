// These are apart from `day` and `text`, which the app uses before it has loaded arktype.
import { type } from 'arktype'
import { isDay } from './day'
import { countCharacters } from './text'

export const Day = type('string').narrow((text, context) => isDay(text) || context.mustBe('a day, YYYY-MM-DD'))
export type Day = typeof Day.infer

/** A schema for text of at most this many characters, with a message for the user. */
export const textUpTo = (most: number): type<string> =>
  type('string').narrow((text, context) => {
    const count = countCharacters(text)
    return count <= most || context.reject({ message: `Use at most ${most} characters. This has ${count}.` })
  })
