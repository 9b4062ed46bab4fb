import { isFields, parseJson, type Fields } from '@va/contract/json'
import CRC32 from 'crc-32'
import { desc, isNotNull } from 'drizzle-orm'
import type { Ports } from '../../ports'
import type { Database, Db } from '../db/database'
import { textIn } from '../ledger/form/draftForm'
import { records } from '../ledger/records'
import { proposalKinds } from './kinds'
import type { Proposal, PutBack, Standing } from './proposal'
import { proposeRecords } from './proposeRecords'

type Restore = (() => Promise<unknown>) | undefined

export type ProposalStore = {
  /** Never call the functions in what this gives: they tell only what is possible. */
  read: (proposal: Proposal) => Promise<Standing>
  /** Does it, unless it is done or has a problem. Gives the way back to anything that it replaced. */
  accept: (proposal: Proposal, how?: { typed?: Fields; keepsEarlier?: boolean }) => Promise<Accepted>
  undo: (proposal: Proposal) => Promise<Restore>
}

/** `standing` is from just before. */
type Accepted = { standing: Standing; restore?: Restore }

const markOf = (text: string): string => (CRC32.str(text) >>> 0).toString(36)

export function proposalStore(
  { read, write, erase }: Database,
  { now, region }: Pick<Ports, 'now' | 'region'>,
): ProposalStore {
  async function standingOf(db: Db, { screenId, componentId, payload }: Proposal, typed?: Fields): Promise<Standing> {
    const written = parseJson(payload)
    const draft = { ...(isFields(written) && written), ...typed }
    const kind = proposalKinds.get(textIn(draft, 'kind').toLowerCase()) ?? proposeRecords
    const [last] = await db
      .select({ currency: records.currency })
      .from(records)
      .where(isNotNull(records.currency))
      .orderBy(desc(records.seq))
      .limit(1)
    const key = `${screenId}-${markOf(componentId)}-`
    const currency = last?.currency ?? region().currency
    return kind({ db, key, id: key + markOf(payload), payload, draft, now: now(), currency })
  }

  const restoring = (putBack?: PutBack): Restore => putBack && (() => write(['records'], putBack))

  return {
    read: (proposal) => read((db) => standingOf(db, proposal)),
    accept: (proposal, { typed, keepsEarlier } = {}) =>
      write(['records'], async (db) => {
        const standing = await standingOf(db, proposal, typed)
        const putBack = standing.apply && !keepsEarlier ? await standing.earlier?.remove() : undefined
        await standing.apply?.()
        const swapBack: PutBack = async (db) => {
          await (await standingOf(db, proposal)).undo?.()
          return putBack?.(db)
        }
        return { standing, restore: restoring(putBack && swapBack) }
      }),
    undo: (proposal) => erase(['records'], async (db) => restoring(await (await standingOf(db, proposal)).undo?.())),
  }
}
