import { creatorCode, type Referral } from '@va/contract/account'
import { Mutex } from 'async-mutex'
import type { Ports } from '../../ports'

const creatorKey = 'creator'
const attributedKey = 'attributed'

/** Failures are ignored: attribution is never worth a message. */
export type Attribution = {
  /** Keeps, on the device, the creator's code from the first link that has one. */
  notice: (link: string) => Promise<void>
  /** Tells the relay of this install, once ever. Call it only with tracking permission. */
  report: () => Promise<void>
}

export function createAttribution(
  { secureStore, referral, newId }: Pick<Ports, 'secureStore' | 'referral' | 'newId'>,
  platform: Referral['platform'],
): Attribution {
  const steps = new Mutex()
  const untilReported = (step: () => Promise<void>): Promise<void> =>
    steps.runExclusive(async () => ((await secureStore.get(attributedKey)) ? undefined : step())).catch(() => {})

  return {
    notice: (link) =>
      untilReported(async () => {
        const code = new URL(link).searchParams.get('ref')
        if (code && creatorCode.test(code) && !(await secureStore.get(creatorKey)))
          await secureStore.set(creatorKey, code)
      }),
    report: () =>
      untilReported(async () => {
        const code = await secureStore.get(creatorKey)
        await secureStore.set(attributedKey, 'yes')
        await secureStore.remove(creatorKey)
        await referral({ installId: newId(), platform, ...(code && { code }) })
      }),
  }
}
