/** Why a row is not imported, the faults first. */
export const skipWording = {
  bad_date: 'Unreadable date',
  bad_amount: 'Unreadable amount',
  bad_currency: 'Unknown currency',
  too_large: 'Over the limit of 1,000,000',
  too_precise: 'More than 2 decimal places',
  misaligned: 'More cells than the other rows',
  bad_record: 'Not a valid record',
  duplicate: 'Already imported',
  income: 'Income or refund',
  failed: 'Declined or cancelled',
  held: 'Held or scheduled, not paid',
  no_amount: 'No amount',
  summary: 'Heading or summary',
} as const

export type SkipReason = keyof typeof skipWording

export const skipReasons = Object.keys(skipWording) as SkipReason[]
