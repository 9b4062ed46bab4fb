import { isFields, parseJson, type Fields } from '@va/contract/json'

/** Servers refuse a conversation that holds broken arguments, even though their own model wrote them. */
export function parseArguments(written: string): Fields {
  const value = parseJson(written)
  return isFields(value) ? value : {}
}
