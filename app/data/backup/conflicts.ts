import { parseJson } from '@va/contract/json'
import { formatAmount } from '@va/contract/money'
import { capitalised } from '@va/contract/text'
import { type } from 'arktype'
import { eq } from 'drizzle-orm'
import { formatMeasure } from '../../format/measure'
import { describeRepeat, nameDay } from '../../format/time'
import type { Stores } from '../account/openStores'
import { EachField, UserRecord } from '../ledger/userRecord'
import { threads } from '../turns/turn'
import { backupItems } from './backupItems'
import { endRivalry, listRivalries, type Rivalry, type Subject } from './history'
import { recordFields } from './tracked'

type Option = { text: string; choose: () => Promise<unknown> }

/** A field that two devices set differently. Only the first option counts, in totals too, until the user chooses. */
export type Conflict = { key: string; title: string; field: string; options: Option[] }

/** `offer` checks a value, which may come from any file, and gives nothing for one that cannot be stored. */
type Disputed = { title: string; shown: string; offer: (value: string) => Option | undefined }
type Reader = (stores: Stores, rivalry: Rivalry) => Promise<Disputed | undefined>

const fieldNames: Record<string, string> = {
  body: 'note',
  text: 'wording',
  accountId: 'account',
  homeTown: 'home town',
}

const ifValid = <Item>(checked: Item | type.errors, option: (item: Item) => Option): Option | undefined =>
  checked instanceof type.errors ? undefined : option(checked)

const readRecord: Reader = async ({ records, ledger }, { id, field }) => {
  const record = await records.get(id)
  if (!record || !(field in recordFields)) return undefined
  const name = field as keyof typeof recordFields
  const accounts = name === 'accountId' ? await ledger.accounts() : []

  function describe(copy: UserRecord): string | undefined {
    if (name === 'amount') return copy.amount && formatAmount(copy.amount, copy.currency ?? '')
    if (name === 'accountId') return accounts.find((account) => account.id === copy.accountId)?.name
    if (name === 'value') return formatMeasure(copy)
    if (name === 'date') return nameDay(copy.date)
    if (name === 'repeat') return describeRepeat(copy)
    return name === 'kind' ? capitalised(copy.kind) : copy[name]
  }
  return {
    title: `${record.title}, ${nameDay(record.date)}`,
    shown: describe(record) || 'None',
    offer(value) {
      const parts = [parseJson(value)].flat()
      const changed = Object.fromEntries(recordFields[name].map((part, i) => [part, parts[i] ?? undefined]))
      const copy = Object.fromEntries(
        Object.entries({ ...record, ...changed }).filter(([, part]) => part !== undefined),
      )
      return ifValid(UserRecord(copy), (valid) => ({
        text: describe(valid) || 'None',
        // Another of its fields may have been settled meanwhile.
        choose: async () => records.save(id, { ...EachField.assert(await records.get(id)), ...changed }),
      }))
    },
  }
}

const readers: Partial<Record<Subject, Reader>> = {
  records: readRecord,
  async accounts({ ledger }, { id }) {
    const account = (await ledger.accounts()).find((each) => each.id === id)
    const offer = (text: string): Option => ({ text, choose: () => ledger.renameAccount(id, text) })
    return account && { title: 'An account', shown: account.name, offer }
  },
  async rules({ ledger }, { id, field }) {
    const rule = (await ledger.rules()).find((each) => each.id === id)
    if (!rule || (field !== 'name' && field !== 'category' && field !== 'kind')) return undefined
    const offer = (text: string): Option | undefined =>
      ifValid(backupItems.rules({ ...rule, [field]: text }), (valid) => ({
        text,
        choose: () => ledger.applyRules([{ payee: rule.payee, [field]: valid[field] }]),
      }))
    return { title: `The rule for ${rule.payee}`, shown: rule[field] ?? 'None', offer }
  },
  async budgets({ budgets }, { id }) {
    const budget = (await budgets.list()).find((each) => each.id === id)
    if (!budget) return undefined
    const offer = (value: string): Option | undefined =>
      ifValid(backupItems.budgets({ ...budget, amount: Number(value) }), (valid) => ({
        text: formatAmount(valid.amount, valid.currency),
        choose: () => budgets.save(valid),
      }))
    const title = `The budget for ${budget.category || 'all spending'}`
    return { title, shown: formatAmount(budget.amount, budget.currency), offer }
  },
  async facts({ facts }, { id }) {
    const fact = (await facts.list()).find((each) => each.id === id)
    const offer = (text: string): Option | undefined =>
      ifValid(backupItems.facts({ ...fact, text }), () => ({ text, choose: () => facts.save(id, text) }))
    return fact && { title: 'About me', shown: fact.text, offer }
  },
  async threads(stores, { id }) {
    const [thread] = await stores.database.read((db) => db.select().from(threads).where(eq(threads.id, id)))
    const offer = (text: string): Option => ({ text, choose: () => stores.threads.rename(id, text) })
    return thread && !thread.isHidden ? { title: 'A conversation', shown: thread.title, offer } : undefined
  },
  settings: async ({ settings }, { id }) => ({
    title: 'Weather',
    shown: settings.getState().homeTown || 'None',
    offer: (homeTown) =>
      ifValid(backupItems.settings({ id, homeTown }), () => ({
        text: homeTown,
        choose: () => settings.update({ homeTown }),
      })),
  }),
}

/** The conflicts that restores have left, up to so many. */
export async function listConflicts(stores: Stores, most = Infinity): Promise<Conflict[]> {
  const conflicts: Conflict[] = []
  for (const rivalry of await stores.database.read(listRivalries)) {
    if (conflicts.length >= most) break
    const { subject, id, field, rivals } = rivalry
    const disputed = await readers[subject]?.(stores, rivalry)
    const others = rivals
      .flatMap((value) => disputed?.offer(value) ?? [])
      .filter(({ text }) => text !== disputed?.shown)
    if (!disputed || others.length === 0) continue
    const end = (): Promise<void> => stores.database.write(['records'], (db) => endRivalry(db, rivalry))
    conflicts.push({
      key: `${subject} ${id} ${field}`,
      title: disputed.title,
      field: capitalised(fieldNames[field] ?? field),
      options: [
        { text: disputed.shown, choose: end },
        ...others.map(({ text, choose }) => ({ text, choose: () => choose().then(end) })),
      ],
    })
  }
  return conflicts
}
