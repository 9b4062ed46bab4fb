import { parseCurrency } from '@va/contract/money'

const signsOf = {
  'USD CAD AUD NZD SGD HKD MXN ARS CLP COP TWD UYU': '$',
  'SEK NOK DKK ISK': 'KR',
  'JPY CNY': '¥',
  'CNY TWD': '元',
  'INR PKR LKR NPR': 'RS',
  AUD: 'A$ AU$',
  BRL: 'R$',
  CAD: 'C$ CA$',
  CHF: 'FR SFR',
  CNY: 'RMB CN¥',
  CZK: 'KČ',
  EUR: '€ EURO EUROS',
  GBP: '£',
  HKD: 'HK$',
  HUF: 'FT',
  IDR: 'RP',
  ILS: '₪',
  INR: '₹',
  JPY: '円 JP¥',
  KRW: '₩ 원',
  MXN: 'MX$',
  MYR: 'RM',
  NGN: '₦',
  NZD: 'NZ$',
  PHP: '₱',
  PLN: 'ZŁ ZL',
  RON: 'LEI',
  RUB: '₽ РУБ RUR',
  SGD: 'S$',
  THB: '฿',
  TRY: '₺ TL',
  TWD: 'NT$',
  UAH: '₴ ГРН',
  USD: 'US$ $US',
  VND: '₫',
  ZAR: 'R',
}

const bySign = new Map(
  Object.entries(signsOf).flatMap(([codes, signs]) => signs.split(' ').map((sign) => [sign, codes.split(' ')])),
)

/** The currencies that a code or a sign may stand for, the likeliest first. */
export function currenciesOf(mark: string): string[] {
  const written = mark.normalize('NFKC').toUpperCase().replace(/[.\s]/g, '')
  const code = parseCurrency(written.replace(/[$£€¥]/, ''))
  return code ? [code] : (bySign.get(written) ?? [])
}

/** The code or sign in a heading such as `Amount (EUR)`, `Betrag in €` or `amount_usd`. */
export const currencyMarkIn = (heading: string): string | undefined =>
  heading.split(/[\s()[\]（）_:/,-]+/).findLast((word) => !/^(r|all)$/i.test(word) && currenciesOf(word).length > 0)

export const hasSharedSign = (code: string): boolean =>
  Object.keys(signsOf).some((codes) => codes !== code && codes.includes(code))
