import { parseJson } from '@va/contract/json'

/** The text of a JSON string, or nothing if it is not one. */
export function unquote(quoted: string): string | undefined {
  const text = parseJson(quoted)
  return typeof text === 'string' ? text : undefined
}
