import { formatAmount, toAmount } from '@va/contract/money'
import { expect, test } from 'vitest'
import { layouts } from '../../../test/fixtures/layouts'
import { statementOf } from '../../../test/support/statementOf'
import type { ImportChoices } from './statement'

/** The money that went out, what is asked, and the numbers of all other rows. */
async function read(content: string | Uint8Array, choices: ImportChoices = {}) {
  const { rows, skipped, asks } = await statementOf(content, { choices })
  const out = rows.filter(({ direction }) => direction === 'out')
  const income = rows.filter(({ direction }) => direction === 'in').map(({ source }) => source)
  const totalIn = (currency: string) => {
    const amounts = out.flatMap((row) => (row.currency === currency ? row.amount : []))
    return `${amounts.length} for ${formatAmount(toAmount(amounts.reduce((a, b) => a + b, 0)), currency)}`
  }
  return {
    found: [...new Set(out.map(({ currency }) => currency))].map(totalIn).join(', '),
    first: out[0] && `${out[0].date} ${out[0].payee}`,
    asks,
    skips: Object.entries({ ...skipped, ...(income[0] && { income }) })
      .sort(([, a], [, b]) => a[0]!.number - b[0]!.number)
      .map(([reason, rows]) => `${reason} ${rows.map(({ number }) => number)}`)
      .join('; '),
  }
}

test.each(Object.entries(layouts))('reads %s', async (_, [content, expected]) => {
  expect(await read(content)).toMatchObject({ asks: '', ...expected })
})

test('an answer or a chosen column replaces the guess', async () => {
  const file = 'Date;Shop;Note;Amount\n03/04/2026;Souk;Dates;1,250\n03/05/2026;Bank;Back;-2,000'
  expect((await read(file)).asks).toBe('dateOrder,outflow,currency,decimalMark')
  expect(
    await read(file, {
      dateOrder: 'dayFirst',
      outflow: { sign: '' },
      currency: 'KWD',
      decimalMark: ',',
      columns: { title: 2 },
    }),
  ).toMatchObject({ found: '1 for 1.250 KWD', first: '2026-04-03 Dates' })
})

test('fees in a column of their own count unless declined, also with no amount beside them', async () => {
  const file =
    'Date,Title,Amount,Fee\n2026-03-02,Plan,£0.00,7.99\n2026-03-03,Cash,-£200.00,4.00\n2026-03-04,Tea,-£3.00,0'
  expect(await read(file)).toMatchObject({ found: '4 for 214.99 GBP', asks: 'fee' })
  expect(await read(file, { columns: { fee: null } })).toMatchObject({ found: '2 for 203.00 GBP' })
  expect(await read(file.replace('Amount', 'Net amount'))).toMatchObject({ found: '2 for 203.00 GBP', asks: 'fee' })
})

test('of 300 rows, two with bad dates are listed, and the last row settles the order of day and month', async () => {
  const dates = Array.from(
    { length: 300 },
    (_, i) => ({ 9: 'soon', 99: '31/02/2026', 299: '04/13/2026' })[i] ?? '04/03/2026',
  )
  expect(await read(['Date,Title,Amount', ...dates.map((date) => `${date},Tea,-€1.00`)].join('\n'))).toEqual({
    found: '298 for 298.00 EUR',
    first: '2026-04-03 Tea',
    asks: '',
    skips: 'bad_date 11,101',
  })
})

test('a merchant’s town is not taken for its name', async () => {
  const rows = [
    '2026-05-13,-12.50,Manor,St. Gallen',
    '2026-05-14,-8.00,Volg,Winterthur',
    '2026-05-15,20.50,,St. Gallen',
  ]
  expect((await read(['Date,Amount,MerchantName,MerchantPlace', ...rows].join('\n'))).first).toBe('2026-05-13 Manor')
})
