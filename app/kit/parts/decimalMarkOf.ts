import type { DecimalMark } from '@va/contract/money'

export const decimalMarkOf = (locale: string): DecimalMark => ((1.5).toLocaleString(locale).includes(',') ? ',' : '.')
