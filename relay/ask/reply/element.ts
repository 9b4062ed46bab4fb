import { isComponentType } from '@va/contract/kit'
import type { Fields } from '@va/contract/kit/fields'
import { limits } from '@va/contract/limits'

/** One object of the component list, while it is being read. */
export type Element = {
  source: string
  /** The closing brackets that it still owes. */
  owed: string[]
  tooDeep: boolean
  /** It has said which type of component it is. */
  named: boolean
  /** A key follows an inner object, so an extra `}` could have moved that key out of its place. */
  fragile: boolean
  /** It began at a key, with no `{`. */
  headless: boolean
}

export const openElement = (firstKey = ''): Element => ({
  source: `{${firstKey}`,
  owed: ['}'],
  tooDeep: false,
  named: false,
  fragile: false,
  headless: firstKey !== '',
})

export const isWord = (token: string): boolean => !'{}[]:,"'.includes(token.charAt(0))

/** Adds a token. `broken` means that it cannot belong here, so a bracket is missing or extra. */
export function extend(element: Element, token: string, previous: string): 'open' | 'closed' | 'broken' {
  const { owed } = element
  const inObject = owed.at(-1) === '}'
  if (token === '{' || token === '[') {
    if (inObject && previous !== ':') return 'broken'
    if (owed.push(token === '{' ? '}' : ']') > limits.nesting) element.tooDeep = true
  } else if (token === '}' || token === ']') {
    if (owed.pop() !== token) return 'broken'
  } else if (token === ':') {
    element.named ||= previous === '"type"' || (owed.length === 1 && isComponentType(previous.slice(1, -1)))
  } else if (token === ',') {
    element.fragile ||= inObject && previous === '}'
  }
  // Without the space, `1 234` would join into a number that nobody wrote.
  element.source += isWord(token) ? `${token} ` : token
  return owed.length > 0 ? 'open' : 'closed'
}

export function parseElement({ source, tooDeep }: Element): Fields | undefined {
  try {
    return tooDeep ? undefined : (JSON.parse(source) as Fields)
  } catch {
    return undefined
  }
}

const textOpening = /^\{(?:"id":[^,]+,)?(?:"type":"text",(?:"id":[^,]+,)?(?:"props":\{)?)?"text":$/

/** The next string is the words of a text component. */
export const awaitsText = ({ source }: Element): boolean => source.length < 120 && textOpening.test(source)
