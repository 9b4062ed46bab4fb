import { isFields } from '@va/contract/json'
import { decodeXML } from 'entities'
import { XMLParser } from 'fast-xml-parser'
import { RefusedFile } from '../../files/files'
import { damaged, type Transaction } from './table'

const parser = new XMLParser({
  ignoreAttributes: (name) => name !== 'Ccy',
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
})

// The start or end of an account or an entry, with any prefix: `<Ntry>`, `</ns2:Acct>`.
const boundary = /<(\/?)(?:\w{1,20}:)?(Acct|Ntry)(?:\s[^<>]*)?>/g

/** Reads an ISO 20022 statement. Each entry is parsed by itself, so that a long file never holds up the screen. */
export function* readCamt(text: string): Generator<Transaction> {
  if (/<!(DOCTYPE|ENTITY)/i.test(text))
    throw new RefusedFile('This file declares XML entities, which no bank statement does. Download it again.')
  if (!/<\/(\w{1,20}:)?BkToCstmr/.test(text)) throw damaged('CAMT')
  let account: Transaction = {}
  let start = 0
  for (const { 0: tag, 1: closes, 2: name = '', index } of text.matchAll(boundary)) {
    if (!closes) {
      start = index
      continue
    }
    const [node] = nodesAt(parse(text.slice(start, index + tag.length)), name)
    start = index + tag.length
    if (name === 'Acct')
      account = { account: numberOf(node), accountName: textAt(node, 'Nm'), holder: textAt(node, 'Ownr/Nm') }
    else
      for (const transaction of transactionsOf(node))
        yield Object.assign(transaction, account, { holder: account.holder ?? transaction.holder })
  }
}

function parse(xml: string): unknown {
  try {
    return parser.parse(xml)
  } catch {
    throw damaged('CAMT')
  }
}

function nodesAt(node: unknown, path: string): unknown[] {
  if (Array.isArray(node)) return node.flatMap((each) => nodesAt(each, path))
  if (!path) return node === undefined ? [] : [node]
  const end = `${path}/`.indexOf('/')
  return isFields(node) ? nodesAt(node[path.slice(0, end)], path.slice(end + 1)) : []
}

/** The text at the first of the paths that has some. */
function textAt(node: unknown, ...paths: string[]): string | undefined {
  for (const path of paths) {
    const texts = nodesAt(node, path).map((each) => (isFields(each) ? each['#text'] : each))
    if (texts.length === 0) continue
    const text = decodeXML(texts.join(' ')).replace(/\s+/g, ' ').trim()
    if (text) return text
  }
  return undefined
}

const numberOf = (account: unknown): string | undefined => textAt(account, 'Id/IBAN', 'Id/Othr/Id')
const amountOf = (node: unknown): string | undefined => textAt(node, 'Amt', 'AmtDtls/TxAmt/Amt')

/** A batch gives a transaction for each of its payments, provided that they add up to it. */
function transactionsOf(entry: unknown): Transaction[] {
  const details = nodesAt(entry, 'NtryDtls/TxDtls')
  const rest = details.reduce((left: number, each) => left - Number(amountOf(each)), Number(amountOf(entry)))
  const isBatch = details.length > 1 && Math.abs(rest) < 1e-4
  const isDebit = textAt(entry, 'CdtDbtInd') === 'DBIT'
  // In a reversal the parties keep the roles that they had in the payment.
  const other = isDebit !== (textAt(entry, 'RvslInd') === 'true') ? 'Cdtr' : 'Dbtr'
  const id = textAt(entry, 'AcctSvcrRef')
  const status = textAt(entry, 'Sts/Cd', 'Sts')

  return (isBatch ? details : [details.length === 1 ? details[0] : undefined]).map((detail, index) => {
    const [parties] = nodesAt(detail, 'RltdPties')
    const [whole, fraction = ''] = amountOf(isBatch ? detail : entry)?.split('.') ?? ['?']
    const remark = textAt(entry, 'AddtlNtryInf')
    const note = textAt(detail, 'RmtInf/Ustrd', 'AddtlTxInf') ?? remark
    return {
      date: textAt(entry, 'BookgDt/Dt', 'BookgDt/DtTm', 'ValDt/Dt', 'ValDt/DtTm')?.slice(0, 10),
      title: textAt(parties, `${other}/Nm`, `${other}/Pty/Nm`, `Ultmt${other}/Nm`, `Ultmt${other}/Pty/Nm`),
      note,
      // Four decimals cannot be taken for thousands.
      amount: `${isDebit ? '-' : ''}${whole}.${fraction.padEnd(fraction.length > 2 ? 4 : 2, '0')}`,
      currency: textAt(entry, 'Amt/@_Ccy'),
      type: (remark !== note && remark) || textAt(entry, 'BkTxCd/Domn/Fmly/SubFmlyCd'),
      status: status === 'PDNG' ? 'Pending' : status === 'INFO' || status === 'FUTR' ? 'Scheduled' : undefined,
      id: id && isBatch ? `${id}/${index + 1}` : (id ?? textAt(detail, 'Refs/AcctSvcrRef')),
      holder: other === 'Cdtr' ? textAt(parties, 'Dbtr/Nm', 'Dbtr/Pty/Nm') : undefined,
      counterparty: numberOf(nodesAt(parties, `${other}Acct`)[0]),
    }
  })
}
