import type { RecordKind } from '@va/contract/ask'
import { describeAmountProblem, parseAmount, plainAmount } from '@va/contract/money'
import { Repeat } from '@va/contract/schemas'
import { type } from 'arktype'
import { readMeasure } from '../../../format/measure'
import { EachField, isMoney, type RecordFields } from '../userRecord'
import { isFarOff, typedDay, typedTime, type DateHabits } from './typedDay'

export const fieldNames = [
  'title',
  'amount',
  'currency',
  'value',
  'unit',
  'category',
  'date',
  'time',
  'repeat',
  'body',
] as const
export type FieldName = (typeof fieldNames)[number]

/** A record as the text in the editor's fields. */
export type RecordForm = Record<FieldName, string> & {
  kind: RecordKind
  accountId: string
  done: string
  /** Only a draft brings one, such as a receipt's shop. */
  payee?: string
  /** A day that needs no questioning, however far off it is. */
  sureOf: string
}
export type FormReading = { fields: RecordFields } | { errors: Partial<Record<FieldName, string>> }

/** How this user writes numbers and dates. */
export type Habits = DateHabits & { groupMark?: string }

export function toForm({
  kind,
  title,
  amount,
  currency = '',
  value = '',
  unit = '',
  category = '',
  date,
  body = '',
  accountId = '',
  time = '',
  repeat,
  done = '',
}: RecordFields): RecordForm {
  return {
    kind,
    title,
    amount: amount ? plainAmount(amount, currency) : '',
    currency,
    value,
    unit,
    category,
    date,
    body,
    accountId,
    time,
    repeat: repeat ?? '',
    done,
    sureOf: date,
  }
}

/** A model's draft follows nobody's locale, so the user's habits apply only to what they typed themselves. */
export const habitsFor = (form: RecordForm, initial: RecordForm, { today, locale, groupMark }: Habits): Habits => ({
  today,
  ...(form.date !== initial.date && { locale }),
  ...((form.amount !== initial.amount || form.value !== initial.value) && { groupMark }),
})

/** The record that a form describes, or what is wrong with each field. */
export function readForm(form: RecordForm, habits: Habits): FormReading {
  const currency = form.currency.normalize('NFKC').trim().toUpperCase()
  const hasMoney = isMoney(form.kind) || form.amount.trim() !== ''
  const money = hasMoney ? parseAmount(form.amount, { currency, groupMark: habits.groupMark }) : undefined
  const date = typedDay(form.date, form.kind, habits)
  const { time, problem: badTime } = typedTime(form.time)
  const { problem, ...measure } =
    form.kind === 'measurement' ? readMeasure(form.value, form.unit, habits.groupMark) : {}
  const fields = EachField({
    kind: form.kind,
    title: form.title.trim(),
    date: date.day,
    ...(money && { ...money, currency }),
    ...measure,
    ...(form.category.trim() && { category: form.category.trim() }),
    ...(form.body.trim() && { body: form.body.trim() }),
    ...(form.accountId && { accountId: form.accountId }),
    ...(form.payee && { payee: form.payee }),
    ...(time && { time }),
    ...(form.repeat && { repeat: form.repeat }),
    ...(form.done && { done: form.done }),
  })
  const unread = {
    ...(money && 'problem' in money && { amount: describeAmountProblem(money.problem, form.amount, currency) }),
    ...(date.day &&
      date.day !== form.sureOf &&
      isFarOff(date.day, form.kind, habits.today) && {
        date: `Is the year really ${Number(date.day.slice(0, 4))}? Correct it, or confirm it below.`,
      }),
    ...(problem && { value: problem }),
    ...(date.problem && { date: date.problem }),
    ...(badTime && { time: badTime }),
    ...(form.repeat &&
      !Repeat.allows(form.repeat) && { repeat: `A plan cannot repeat “${form.repeat}”. Choose how it should.` }),
  }
  if (!(fields instanceof type.errors)) return Object.keys(unread).length > 0 ? { errors: unread } : { fields }
  return { errors: { ...Object.fromEntries(fields.issues.map(({ path, message }) => [path[0], message])), ...unread } }
}
