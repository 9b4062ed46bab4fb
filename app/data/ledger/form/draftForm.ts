import { RecordKind } from '@va/contract/ask'
import { isFields, omit, parseJson, type Fields } from '@va/contract/json'
import { limits } from '@va/contract/limits'
import { parseAmount, plainAmount } from '@va/contract/money'
import { truncate } from '@va/contract/text'
import { isMoney } from '../userRecord'
import { fieldNames, type RecordForm } from './recordForm'

const unit = /^(?:\p{Sc}|[A-Z]{3})|(?:\p{Sc}|[A-Z]{3})$/u

/** The first line is the title. Whatever does not fit there is kept whole in the body. */
function titled(text: string, body: string): Pick<RecordForm, 'title' | 'body'> {
  const title = truncate((text || body).split('\n', 1).join().trim(), limits.recordTitleCharacters)
  return { title, body: title === text ? body : `${text}\n${body}`.trim() }
}

/** An amount is shown as it will be stored, or else as it was written. Of the signs, only € names one currency. */
function priced(written: string, named: string): Pick<RecordForm, 'amount' | 'currency'> {
  const currency = named === '€' ? 'EUR' : named.toUpperCase()
  const reading = parseAmount(written, { currency })
  return { amount: 'amount' in reading ? plainAmount(reading.amount, currency) : written, currency }
}

/** What a model wrote for a field, as text. */
export const textIn = (fields: Fields, name: string): string =>
  [fields[name]]
    .flat()
    .filter((value) => typeof value === 'string' || typeof value === 'number')
    .join('\n')
    .trim()

function scheduled(fields: Fields): Pick<RecordForm, 'time' | 'repeat'> {
  const time = textIn(fields, 'time') || (/[T ](?!00:00)(\d\d:\d\d)/.exec(textIn(fields, 'date'))?.[1] ?? '')
  const repeat = textIn(fields, 'repeat')
    .toLowerCase()
    .replace(/^(none|never|once)$/, '')
  return { time, repeat }
}

const onlyFor: Record<string, RecordKind> = { time: 'plan', repeat: 'plan', value: 'measurement', unit: 'measurement' }

/** Fills a blank form from a proposal's payload. Nothing is judged here: the editor shows what is wrong. */
export function draftForm(payload: string, blank: RecordForm): RecordForm {
  const draft = parseJson(payload)
  const fields = isFields(draft) ? draft : {}
  const textOf = (name: string): string => textIn(fields, name)
  const named = textOf('kind').toLowerCase().replace(/s$/, '').replace('reminder', 'plan')
  const amount = textOf('amount')
  if (!named && !amount && !textOf('title') && !textOf('body'))
    return { ...blank, kind: 'note', ...titled(payload.trim(), '') }

  const kind = RecordKind.allows(named) ? named : amount ? 'spending' : 'note'
  // What a record has no field for, such as a plan's place, goes into its details.
  const own = [...fieldNames.filter((name) => kind === (onlyFor[name] ?? kind)), isMoney(kind) ? 'payee' : '']
  const others = Object.keys(omit(fields, 'id', 'type', 'kind', ...own)).filter(textOf)
  const details = [textOf('body'), ...others.map((name) => `${name}: ${textOf(name)}`)]
  return {
    ...blank,
    kind,
    ...titled(textOf('title'), details.filter(Boolean).join('\n')),
    ...priced(amount.replace(unit, '').trim(), textOf('currency') || unit.exec(amount)?.[0] || blank.currency),
    ...(kind === 'plan' && scheduled(fields)),
    ...(isMoney(kind) && { payee: truncate(textOf('payee'), limits.recordTitleCharacters) }),
    ...(kind === 'measurement' && { amount: '', value: textOf('value') || amount, unit: textOf('unit') }),
    category: textOf('category'),
    date: textOf('date').replace(/[T ]\d\d:\d\d.*/, '') || blank.date,
  }
}
