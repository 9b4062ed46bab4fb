import type { Stores } from '../../../data/account/openStores'
import type { RuleChange } from '../../../data/ledger/ledgerStore'
import { directionOf, isMoney, payeeOf, type UserRecord } from '../../../data/ledger/userRecord'
import { categoryKey } from '../../../format/words'
import { payeeKey } from '../../../data/payees/payees'
import { formatCount } from '../../../format/numbers'

export const describeRule = ({ name, category, kind }: RuleChange): string =>
  [
    name && `Shown as ${name}`,
    kind && `Counted as ${kind === 'refund' || kind === 'transfer' ? `a ${kind}` : kind}`,
    category,
  ]
    .filter(Boolean)
    .join(' · ')

/** `count` is the corrected record and the others that the rule would change. */
export type RuleOffer = { rule: RuleChange; count: number; label: string }

/** The rule that a correction suggests, once it is stored. `before` is the record as it was. */
export async function ruleOffer(before: UserRecord, { records, ledger }: Stores): Promise<RuleOffer | undefined> {
  const after = await records.get(before.id)
  if (!after || !isMoney(after.kind) || !payeeKey(payeeOf(after))) return undefined
  const { kind, category } = after
  // A rule cannot turn money that went out into money that came in, and gives a transfer no category.
  const setsKind = kind !== before.kind && (kind === 'transfer' || directionOf({ kind }) === directionOf(before))
  const setsCategory = kind !== 'transfer' && category && categoryKey(category) !== categoryKey(before.category)
  if (!setsKind && !setsCategory) return undefined

  const rule = { payee: payeeOf(after), ...(setsKind && { kind }), ...(setsCategory && { category }) }
  const count = (await ledger.reachOf(rule)).changed + 1
  if (count > 1) return { rule, count, label: `Apply to all ${formatCount(count)}, and future ones` }
  return after.bank && { rule, count, label: 'Apply to future ones' }
}
