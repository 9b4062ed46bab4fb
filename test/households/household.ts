import { shiftDay } from '@va/contract/day'

/** `amount` is in cents and below zero for money out. `label` is a category, `income` or `transfer`. */
export type Row = { date: string; amount: number; balance: number; id: string; cells: string[]; label: string }

/**
 * A household's one or two accounts, each with the layout of its bank's export and its habits, one a line:
 *
 *     m5 -12.99 Subscriptions NETFLIX.COM       on the 5th of each month
 *     x20 -8..90 Groceries LIDL ### | ALDI ##   20 times, on any days, with either text
 *     m9 -300..900 transfer TO CARD => THANKS   and a day later into the other account
 *
 * In a text, `~` parts the cells, `#` is a digit, `^` a letter, and `{dd.mm}` the day of the purchase.
 */
export type Household = {
  locale: string
  currency: string
  accounts: [write: (rows: Row[]) => string | Uint8Array, habits: string][]
}

export const lastDay = '2026-12-31'
const months = ['05', '06', '07', '08', '09', '10', '11', '12']

export const dayAs = (date: string, form: string) =>
  form
    .replace('yyyy', date.slice(0, 4))
    .replace('yy', date.slice(2, 4))
    .replace('mm', date.slice(5, 7))
    .replace('dd', date.slice(8))
export const point = (cents: number) => (cents / 100).toFixed(2)
export const comma = (cents: number) => point(cents).replace('.', ',')
export const grouped = (cents: number, locale: string) =>
  (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 })

export const csv = (head: string, line: (row: Row) => string) => (rows: Row[]) =>
  [head, ...rows.map(line), ''].join('\r\n')
/**
 * A file whose lines follow a pattern: `{dd.mm.yyyy}`, `{id}`, `{0}` for a row's first cell, `{out|in}` for a word of
 * direction, and `{sum}`, `{size}`, `{owed}`, `{debit}`, `{credit}` or `{balance}` as `money` writes them.
 */
export const table = (head: string, pattern: string, money = point) =>
  csv(head, ({ date, amount, balance, id, cells }) => {
    const sums = {
      sum: amount,
      size: Math.abs(amount),
      owed: -amount,
      debit: amount < 0 && -amount,
      credit: amount > 0 && amount,
      balance,
    }
    return pattern.replace(/\{(.+?)\}/g, (_, part) => {
      if (part in sums) return sums[part] === false ? '' : money(sums[part])
      if (part.includes('|')) return part.split('|')[Number(amount > 0)]
      return part === 'id' ? id : /^\d$/.test(part) ? (cells[part] ?? '') : dayAs(date, part)
    })
  })
export const whole = (cents: number) => String(cents / 100)
export const newestFirst = (write: (rows: Row[]) => string) => (rows: Row[]) => write(rows.toReversed())
export const latin1 = (write: (rows: Row[]) => string) => (rows: Row[]) => Buffer.from(write(rows), 'latin1')

export const ofx =
  (currency: string, account: string, isCard = false) =>
  (rows: Row[]) => {
    const [set, statement, from] = isCard ? ['CREDITCARD', 'CCSTMT', 'CC'] : ['BANK', 'STMT', 'BANK']
    const entries = rows.map(
      ({ date, amount, id, cells: [name, memo] }) =>
        `<STMTTRN><TRNTYPE>${amount < 0 ? 'DEBIT' : 'CREDIT'}<DTPOSTED>${dayAs(date, 'yyyymmdd')}120000[0:GMT]<TRNAMT>${point(amount)}<FITID>${id}${name && `<NAME>${name}`}${memo ? `<MEMO>${memo}` : ''}</STMTTRN>`,
    )
    return `OFXHEADER:100\nDATA:OFXSGML\nVERSION:102\nENCODING:UTF-8\n\n<OFX><${set}MSGSRSV1><${statement}TRNRS><${statement}RS><CURDEF>${currency}
<${from}ACCTFROM><ACCTID>${account}</${from}ACCTFROM><BANKTRANLIST>\n${entries.join('\n').replaceAll('&', '&amp;')}
</BANKTRANLIST></${statement}RS></${statement}TRNRS></${set}MSGSRSV1></OFX>`
  }

export const camt = (currency: string, iban: string) => (rows: Row[]) => {
  const entries = rows.map(({ date, amount, id, cells: [info, name, purpose] }) => {
    const party = amount < 0 ? 'Cdtr' : 'Dbtr'
    return `<Ntry><Amt Ccy="${currency}">${point(Math.abs(amount))}</Amt><CdtDbtInd>${amount < 0 ? 'DBIT' : 'CRDT'}</CdtDbtInd><Sts>BOOK</Sts>
<BookgDt><Dt>${date}</Dt></BookgDt><ValDt><Dt>${date}</Dt></ValDt><AcctSvcrRef>${id}</AcctSvcrRef><NtryDtls><TxDtls>
${name ? `<RltdPties><${party}><Nm>${name}</Nm></${party}></RltdPties>` : ''}${purpose ? `<RmtInf><Ustrd>${purpose}</Ustrd></RmtInf>` : ''}
</TxDtls></NtryDtls><AddtlNtryInf>${info}</AddtlNtryInf></Ntry>`
  })
  return `<?xml version="1.0" encoding="UTF-8"?><Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.02"><BkToCstmrStmt><Stmt>
<Acct><Id><IBAN>${iban}</IBAN></Id><Ccy>${currency}</Ccy></Acct>${entries.join('\n').replaceAll('&', '&amp;')}</Stmt></BkToCstmrStmt></Document>`
}

/** Eight months of each account. No two rows share a day and an amount, so each record's label can be looked up. */
export function liveThrough({ accounts, currency }: Household, seed: number): Row[][] {
  const below = (limit: number) => Math.floor(((seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647) * limit)
  const fill = (text: string, date: string) =>
    text
      .replace(/\\#|#/g, (mark) => (mark === '#' ? String(below(10)) : '#'))
      .replace(/\^/g, () => String.fromCharCode(65 + below(26)))
      .replace(/\{(.+?)\}/g, (_, form) => dayAs(shiftDay(date, -1), form))
  const step = ['JPY', 'KRW', 'CLP', 'HUF', 'VND', 'ISK'].includes(currency) ? 100 : 1
  const lists = accounts.map((): Row[] => [])
  const taken = new Set<string>()
  accounts.forEach(([, habits], account) => {
    for (const habit of habits.trim().split(/\n\s*/)) {
      const [, how, count, sign, least, most = least, label, texts] =
        /^(.)(\d+) (.)(\S+?)(?:\.\.(\S+))? (\S+) (.+)/.exec(habit)!
      const dates =
        how === 'm'
          ? months.map((month) => `2026-${month}-${count.padStart(2, '0')}`)
          : Array.from({ length: +count }, () => shiftDay('2026-05-01', below(243)))
      for (const date of dates) {
        let size = Math.round(+least * 100) + below(((+most - +least) * 100) / step) * step
        while (taken.has(`${date} ${size}`)) size += step
        const choices = texts.split(' | ')
        choices[below(choices.length)].split(' => ').forEach((text, side) => {
          const day = shiftDay(date, side)
          taken.add(`${day} ${size}`)
          lists[(account + side) % 2].push({
            date: day,
            amount: (sign === '-') === (side === 0) ? -size : size,
            balance: 0,
            id: fill('############', day),
            cells: fill(text, day).split('~'),
            label: label.replace('_', ' '),
          })
        })
      }
    }
  })
  for (const rows of lists) {
    rows.sort((a, b) => a.date.localeCompare(b.date))
    rows.reduce((balance, row) => (row.balance = balance + row.amount), 3 * Math.max(...rows.map((row) => row.amount)))
  }
  return lists
}
