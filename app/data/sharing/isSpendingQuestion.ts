import { wordsOf } from '../../format/words'

// The patterns read folded words with one space around each: no case, accents, apostrophes or punctuation.
const few = (most: number): string => `(?:\\S+ ){0,${most}}`
const outgoings =
  'spend|spending|spendings|expenses?|expenditures?|outgoings|purchases?|transactions?|budgets?|finances|payments|receipts|subscriptions|charges'
const month = 'january|february|march|april|may|june|july|august|september|october|november|december'
const period = `(?:(?:in|over|for) the )?(?:this|last|past|per|each|by) (?:\\S+ )?(?:days?|weeks?|months?|quarter|year|category)|today|yesterday|so far|lately|recently|in (?:${month})`
/** A request that names nobody is about the asker. */
const request = `^ (?:(?:please|i|want|to|see|can|you|what|whats|is|was|were|are|show|give|list|draw|make|a|pie|bar|line|chart|graph|plot|table|of|compare|summari[sz]e|break|down|breakdown|me|the|all|and|total|recent|latest|this|last|weeks|months|years|top|\\d+|biggest|largest|monthly|weekly|daily|${month}) )*`

/** Each ties money to the asker. A price, a country's budget or someone else's spending fits none. */
const ownSpending = {
  en: [
    ` (?:i|ive|im|we|weve) ${few(2)}(?:over)?(?:spend|spent|spending) `,
    ` (?:my|our) ${few(3)}(?:${outgoings}|costs) `,
    ` (?:did|have|had) (?:i|we) ${few(1)}(?:pay|paid|buy|bought|purchased?|charged) `,
    ` (?:much|what|everything|things|total|amount) ${few(1)}(?:i|ive|we|weve) ${few(1)}(?:paid|bought|purchased) `,
    ` much ${few(1)}(?:do|am|are) (?:i|we) ${few(1)}(?:pay|paying) `,
    ` (?:did|has|have|is|are) ${few(4)}cost(?:ing)? (?:me|us) `,
    ` much (?:did|was|were) (?:my|our) `,
    ` (?:my|our) money ${few(1)}(?:go|goes|going|gone|went) `,
    ` (?:am i|are we) ${few(2)}(?:over|under|within|on) budget `,
    `${request}(?:spending|expenses?|purchases?|transactions?) (?:$|breakdown|summary|chart|report|trend|over time|for |on |from |i |ive |${period})`,
    `${request}(?:\\S+ )?(?:spending|expenses|costs) by (?:day|week|month|category) `,
    `^ how much (?:money )?(?:went )?on ${few(3)}(?:${period}) `,
    ' many (?:purchases|transactions|expenses) (?:do|did|have) (?:i|we) ',
    `^ (?:how much |total )?${few(1)}(?:spent|spend|spending|expenses|purchases|transactions) (?:on \\S+ )?(?:${period}) `,
    `^ (?:whats |what is )?(?:the |my )?total (?:for )?(?:${period}) `,
  ],
  de: [
    ` (?:ich|wir) ${few(8)}(?:ausgegeben|bezahlt|gezahlt) `,
    ` (?:gebe|gab) ich ${few(8)}aus `,
    ` (?:mein|unser)\\S* ${few(2)}\\S*(?:ausgaben?|budget|einkaufe|umsatze|kosten) `,
  ],
  es: [
    ' (?:gaste|gastamos|(?:he|hemos|llevo) (?:gastado|pagado)|estoy gastando|(?:cuanto|que) pague) ',
    ` (?:mis?|nuestros?) ${few(1)}(?:gastos?|presupuesto|compras) `,
    ' cuanto (?:dinero )?gasto (?:en|al|por) ',
  ],
  fr: [
    ` (?:j ai|ai je|je|avons nous|nous avons) ${few(1)}(?:depense|paye) `,
    ` (?:mes|mon|nos|notre) ${few(2)}(?:depenses|budget|achats) `,
  ],
  it: [
    ' (?:(?:ho|abbiamo) (?:speso|pagato)|spendo|spendiamo) ',
    ` (?:mie|miei|mio|nostre) ${few(1)}(?:spese|acquisti|budget) `,
  ],
  pt: [
    ' (?:gastei|paguei|eu gasto|estou gastando) ',
    ` (?:meus?|minhas|nossos|nossas) ${few(1)}(?:gastos|despesas|orcamento|compras) `,
  ],
  nl: [
    ` (?:ik|we|wij) ${few(8)}(?:uitgegeven|betaald) `,
    ` geef ik ${few(6)}uit `,
    ` (?:mijn|onze) ${few(1)}(?:uitgaven|budget) `,
  ],
  pl: [' (?:wydał[ae]m|wydaje na|zapłacił[ae]m) ', ` mo(?:je|ich) ${few(1)}wydatk`],
  tr: [' (?:harcadi[mk]|harciyorum|harcamalarim|giderlerim|odedim)'],
  ru: [
    ` (?:я|мы) ${few(3)}(?:потратил|трачу|тратим|заплатил|витратив|витратила)`,
    ` (?:мои|моих|моі|наши) ${few(1)}(?:расход|трат|покупк|витрат)`,
  ],
  ar: ['انفقت |صرفت |مصاريفي|مصروفاتي|نفقاتي'],
  hi: [` (?:मैंने|मेरा|मेरे|हमने) ${few(6)}खर्च`],
  id: [' pengeluaran(?:ku| saya) '],
  zh: [
    '我(?![国國]).{0,16}(?:花了|花[费費]|支出|[开開][销銷支]|消[费費])',
    '^ (?:[这這上本].?[月周週]|今[天年]|昨天).{0,8}(?:花了|支出|[开開][销銷支])',
  ],
  ja: ['いくら.{0,3}(?:使っ|使い|払っ|払い)', '(?:^ |私の|[今先][月週]の|今年の)(?:支出|出費|食費|家計)'],
  ko: ['얼마나? ?(?:썼|쓴|지출)', '(?:^| 내| 나의| 제|달) 지출'],
}

/** Time is spent too, wages are paid, and advice on what to spend needs no records. */
const otherSenses = [
  ` (?:spend|spent|spending) (?:(?:a|an|the|my|our|some|more|less|too|so|much|all|few|lot|of|free|\\d+|one|two|three|four|five) )*(?:time|hours?|minutes?|days|nights?|weeks|weekend|evening|afternoon|holidays?|vacation|summer|christmas) `,
  ` (?:much time|how long|many (?:hours|minutes|days|nights|weeks)) ${few(5)}spen[dt]`,
  ' (?:where|how) (?:should|can|could) (?:i|we) spend ',
  ' (?:get|got|getting|be|am i) paid | spending limit | (?:apr|interest rate) ',
  ' (?:cuanto tiempo|quanto tempo|сколько времени) |[时時][间間]|多久',
]

const anyOf = (patterns: string[]): RegExp => new RegExp(patterns.join('|'))
const isOwnSpending = anyOf(Object.values(ownSpending).flat())
const isOtherSense = anyOf(otherSenses)

/**
 * Whether a question is about the asker's own spending, and so may carry recent records and totals.
 * It errs towards no: that costs only the model's prose, since charts are filled on the device either way.
 */
export function isSpendingQuestion(question: string): boolean {
  const words = ` ${wordsOf(question).join(' ')} `
  return isOwnSpending.test(words) && !isOtherSense.test(words)
}
