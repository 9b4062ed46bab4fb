import { parseCurrency } from '@va/contract/money'

const signsOf = {
  'USD CAD AUD NZD SGD HKD MXN ARS CLP COP TWD UYU': '$',
  'SEK NOK DKK ISK': 'KR',
  'JPY CNY': '¥',
  'CNY TWD': '元',
  'INR PKR LKR NPR': 'RS',
  'AED MAD': 'DH DHS',
  AED: 'دإ',
  AUD: 'A$ AU$',
  BDT: '৳',
  BGN: 'ЛВ',
  BHD: 'دب BD',
  BRL: 'R$',
  CAD: 'C$ CA$',
  CHF: 'FR SFR',
  CNY: 'RMB CN¥',
  CZK: 'KČ',
  EGP: 'جم E£',
  EUR: '€ EURO EUROS',
  GBP: '£',
  GEL: '₾',
  HKD: 'HK$',
  HUF: 'FT',
  IDR: 'RP',
  ILS: '₪',
  INR: '₹',
  IQD: 'دع',
  JOD: 'دا دأ JD',
  JPY: '円 JP¥',
  KES: 'KSH',
  KRW: '₩ 원',
  KWD: 'دك KD',
  KZT: '₸',
  MAD: 'دم',
  MXN: 'MX$',
  MYR: 'RM',
  NGN: '₦',
  NZD: 'NZ$',
  OMR: 'رع',
  PEN: 'S/',
  PHP: '₱',
  PLN: 'ZŁ ZL',
  QAR: 'رق QR',
  RON: 'LEI',
  RUB: '₽ РУБ RUR',
  SAR: 'رس SR',
  SGD: 'S$',
  THB: '฿',
  TND: 'دت',
  TRY: '₺ TL',
  TWD: 'NT$',
  UAH: '₴ ГРН',
  USD: 'US$ $US',
  VND: '₫ Đ VNĐ',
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
