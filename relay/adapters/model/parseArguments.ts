import { isFields, type Fields } from '@va/contract/kit/fields'
import { type } from 'arktype'

const Json = type('string.json.parse')

/** Servers refuse a conversation that holds broken arguments, even though their own model wrote them. */
export function parseArguments(written: string): Fields {
  const value = Json(written)
  return value instanceof type.errors || !isFields(value) ? {} : value
}
