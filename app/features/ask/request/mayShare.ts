import type { Stores } from '../../../data/openStores'
import { isConsented, type Reads } from '../../../data/threads/reads'

/** Whether something made from these sources may still leave: each is shared, and none of the records is deleted. */
export const mayShare = async (reads: Reads, { consent, records }: Stores): Promise<boolean> =>
  isConsented(reads, consent.getState()) && !(reads.records && (await records.anyDeleted(reads.records)))
