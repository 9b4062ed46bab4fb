import { limits } from '@va/contract/limits'
import { describeAmountProblem, formatAmount, parseAmount, parseCurrency } from '@va/contract/money'
import { countCharacters } from '@va/contract/text'
import { eq, inArray, sql } from 'drizzle-orm'
import { formatCount } from '../../format/numbers'
import { readJson } from '../db/database'
import { budgetId, budgets, listBudgets, mergeBudgets, type Budget } from '../ledger/budgets'
import { isChange, storeChanges } from '../ledger/changes'
import { textIn } from '../ledger/form/draftForm'
import { planRules, putRules, type RuleChange } from '../ledger/ledgerStore'
import { among, recordsById } from '../ledger/records'
import { readRules } from '../ledger/rules'
import { setByUser } from '../ledger/userRecord'
import { categoryKey } from '../../format/words'
import { payeeKey } from '../payees/payees'
import { payeesCalled } from '../query/names'
import { currencyTotals } from '../query/sums'
import { factProblem, facts, factsAreFull, findFact, listFacts, mergeFacts, putFact, tidyFact } from '../sharing/facts'
import type { FormField, ProposalKind, ProposalLine, PutBack } from './proposal'
import { readReceipt, setReceipt, type BudgetReceipt, type RuleReceipt } from './receipts'

const firstProblem = (form: FormField[]): string | undefined => form.find(({ problem }) => problem)?.problem

const ifTooLong = (words: string, most: number): string | undefined =>
  countCharacters(words) > most ? `Use at most ${most} characters.` : undefined

const proposeBudget: ProposalKind = async ({ db, id, draft, now, currency: lastUsed = '' }) => {
  const all = await listBudgets(db)
  const lineOf = (category: string, budget?: Budget): ProposalLine => ({
    shape: 'budget',
    title: category || 'All spending',
    detail: 'Budget for each month',
    value: budget && formatAmount(budget.amount, budget.currency),
  })
  async function put(place: string, budget?: Budget): Promise<void> {
    await db.delete(budgets).where(eq(budgets.id, place))
    if (budget) await mergeBudgets(db, [{ ...budget, updatedAt: now.toISOString() }])
  }

  const receipt = await readReceipt<BudgetReceipt>(db, id)
  if (receipt && all.some((each) => each.id === receipt.set.id && each.amount === receipt.set.amount)) {
    const { set, before } = receipt
    const undo = (): Promise<undefined> => put(set.id, before).then(() => setReceipt(db, id))
    return { lines: [lineOf(set.category, set)], done: 'Budget set', undo }
  }

  const [category, written, code] = [
    textIn(draft, 'category'),
    textIn(draft, 'amount'),
    textIn(draft, 'currency') || ((await currencyTotals(db, {}))[0]?.currency ?? lastUsed),
  ]
  const currency = parseCurrency(code)
  const reading = parseAmount(written, { currency })
  const unread = 'problem' in reading ? describeAmountProblem(reading.problem, written, currency) : undefined
  const form: FormField[] = [
    {
      name: 'category',
      label: 'Category',
      value: category,
      problem: ifTooLong(category, limits.recordCategoryCharacters),
    },
    { name: 'amount', label: 'Amount a month', value: written, isNumber: true, problem: unread },
    {
      name: 'currency',
      label: 'Currency',
      value: code,
      problem: currency ? undefined : 'Enter a currency code, such as EUR.',
    },
  ]
  const problem = firstProblem(form)
  if (problem || !currency || 'problem' in reading) return { lines: [{ ...lineOf(category), problem }], form }

  const set = { id: budgetId({ category, currency }), category, currency, ...reading, updatedAt: now.toISOString() }
  const before = all.find((each) => each.id === set.id)
  const lines = [lineOf(category, set)]
  if (before?.amount === set.amount) return { lines, done: 'Budget set' }
  return {
    lines,
    form,
    note: before && `Replaces your budget of ${formatAmount(before.amount, currency)}.`,
    apply: () => put(set.id, set).then(() => setReceipt<BudgetReceipt>(db, id, { set, before })),
  }
}

const namedPayees = 3

const proposeRule: ProposalKind = async ({ db, id, draft, now }) => {
  async function store(wanted: RuleChange[]): Promise<void> {
    const { ids, after, changes } = await planRules(db, wanted)
    await putRules(db, ids, after)
    await storeChanges(db, changes, now)
  }

  const rules = await readRules(db)
  const categoryOf = (payee: string): string | null => rules.get(payeeKey(payee))?.category ?? null
  const receipt = await readReceipt<RuleReceipt>(db, id)
  if (receipt?.before.every(({ payee }) => categoryOf(payee) === receipt.line.category)) {
    const undo = async (): Promise<undefined> => {
      await store(receipt.before)
      const was = new Map(receipt.typed)
      const back = [...(await recordsById(db, [...was.keys()])).values()]
        .filter((record) => !setByUser(record).includes('category'))
        .map((before) => ({ before, after: { ...before, category: was.get(before.id) ?? undefined } }))
      await storeChanges(db, back, now)
      return setReceipt(db, id)
    }
    return { lines: [receipt.line], done: 'Rule saved', undo }
  }

  const [name, category] = [textIn(draft, 'payee'), textIn(draft, 'category')]
  const form: FormField[] = [
    {
      name: 'payee',
      label: 'Payee',
      value: name,
      problem: payeeKey(name) ? ifTooLong(name, limits.recordTitleCharacters) : 'Enter a payee.',
    },
    {
      name: 'category',
      label: 'Category',
      value: category,
      problem: category ? ifTooLong(category, limits.recordCategoryCharacters) : 'Enter a category.',
    },
  ]
  const problem = firstProblem(form)
  if (problem) return { lines: [{ shape: 'rule', title: name || 'Rule', detail: '', problem }], form }

  const known = await readJson<string>(
    db,
    sql`SELECT json_group_array(ifnull(payee, title)) FROM records WHERE seq IN (
      SELECT max(seq) FROM records WHERE payee_key IN ${among(await payeesCalled(db, name))} GROUP BY payee_key)`,
  )
  const payees = known.length > 0 ? known.sort() : [name]
  const wanted = payees.map((payee) => ({ payee, category }))
  const { changes } = await planRules(db, wanted)
  const moved = changes.filter(isChange)
  const kept = changes.filter(
    ({ after }) => categoryKey(after.category) !== categoryKey(category) && setByUser(after).includes('category'),
  )
  const others = payees.length > namedPayees ? ` and ${payees.length - namedPayees} more` : ''
  const line: ProposalLine = {
    shape: 'rule',
    category,
    title: `${payees.slice(0, namedPayees).join(', ')}${others} in ${category}`,
    detail: moved.length > 0 ? `${formatCount(moved.length, 'record')}, and future ones` : 'Future records',
  }
  if (moved.length === 0 && payees.every((payee) => categoryOf(payee) === category))
    return { lines: [line], done: 'Rule saved' }
  const before = payees.map((payee) => ({ payee, category: categoryOf(payee) }))
  const typed = moved.flatMap(({ before: record }): RuleReceipt['typed'] =>
    record.bank ? [] : [[record.id, record.category ?? null]],
  )
  return {
    lines: [line],
    form,
    ...(kept.length > 0 && {
      note: `Leaves out ${formatCount(kept.length, 'record')} whose category you set yourself.`,
    }),
    ...(known.length === 0 && { note: `You have no records from ${name} yet.` }),
    apply: () => store(wanted).then(() => setReceipt<RuleReceipt>(db, id, { line, before, typed })),
  }
}

const proposeFact: ProposalKind = async ({ db, key, id, draft, now }) => {
  const all = await listFacts(db)
  const words = tidyFact(textIn(draft, 'title') || textIn(draft, 'text') || textIn(draft, 'body'))
  const lineOf = (title: string): ProposalLine => ({ shape: 'fact', title, detail: 'About me' })
  async function takeOut(ids: string[]): Promise<PutBack> {
    const removed = await db.delete(facts).where(inArray(facts.id, ids)).returning()
    return (db) => mergeFacts(db, removed)
  }

  const kept = all.find((fact) => fact.id === id) ?? findFact(all, words)
  if (kept) {
    const undo = (): Promise<PutBack | undefined> =>
      takeOut([id]).then((back) => (kept.text === words ? undefined : back))
    return { lines: [lineOf(kept.text)], done: 'Kept in About me', ...(kept.id === id && { undo }) }
  }
  const earlier = all.filter((fact) => fact.id.startsWith(key))
  const problem = factProblem(words, all) ?? (all.length < limits.facts ? undefined : factsAreFull)
  return {
    lines: [{ ...lineOf(words || 'A fact'), problem }],
    form: [{ name: 'title', label: 'Fact', value: words, problem }],
    ...(!problem && { apply: () => putFact(db, id, words, now) }),
    ...(earlier.length > 0 && {
      earlier: {
        words: earlier.map((fact) => fact.text).join('; '),
        remove: () => takeOut(earlier.map((fact) => fact.id)),
      },
    }),
  }
}

/** By the button's `save`. Any other word is for records. */
export const proposalKinds = new Map<string, ProposalKind>([
  ['budget', proposeBudget],
  ['rule', proposeRule],
  ['fact', proposeFact],
])
