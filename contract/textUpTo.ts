import { type } from 'arktype'
import { countCharacters } from './characters'

/** A schema for text of at most this many characters, with a message for the user. */
export const textUpTo = (most: number): type<string> =>
  type('string').narrow((text, context) => {
    const count = countCharacters(text)
    return count <= most || context.reject({ message: `Use at most ${most} characters. This has ${count}.` })
  })
