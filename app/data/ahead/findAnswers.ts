import { phrasesIn } from '../payees/phrases'
import { mostAnswers, type Finding, type QuickAnswer } from './answer'
import { judgements, personalWords, priceWords, questionOpeners, remarkOpeners } from './lexicon'
import { moneyAnswers } from './moneyAnswers'
import { readQuestion } from './readQuestion'
import { earlierAnswers, savedAnswers, type Screens } from './screenAnswers'
import { anyOf, meaningOf, spellingsOf, tokensOf } from './spelling'
import { trackerAnswers } from './trackerAnswers'
import { transferAnswers } from './transferAnswers'
import { writtenAnswers } from './writtenAnswers'

/** The rows that say all that the words do. */
async function answersTo(words: string[], finding: Finding, screens: Screens): Promise<QuickAnswer[]> {
  const { has } = readQuestion(words, finding.today)
  const trackers = await trackerAnswers(words, finding)
  const written = [...(await writtenAnswers(words, finding)), ...(await savedAnswers(words, finding, screens))]
  const isPaid = has('spend', 'purchase') || /\bcom(e|es|ing) out\b/.test(words.join(' '))
  // "How often did I go to the gym" and "when is the dentist" are not about what those were paid.
  const isAnswered =
    !isPaid &&
    words.length > 1 &&
    (trackers.length > 0 || (written.length > 0 && has('when', 'next') && !has('latest')))
  const money = isAnswered ? [] : [...(await moneyAnswers(words, finding)), ...(await transferAnswers(words, finding))]
  const isMoneyFirst = isPaid || has('much', 'latest') || money.some(({ category }) => category)
  const own = [...trackers, ...(isMoneyFirst ? [...money, ...written] : [...written, ...money])]
  const earlier = await earlierAnswers(words, finding, screens)
  const isRepeated = ({ label, figures }: QuickAnswer): boolean =>
    earlier.some((each) => each.label === label && each.figures.join() === figures.join())
  const others = own.filter((each) => !isRepeated(each)).slice(0, mostAnswers - earlier.length)
  return own[0] && isRepeated(own[0]) ? [...earlier, ...others] : [...others, ...earlier]
}

const judged = judgements.map(([phrases, questions]) => ({ cue: anyOf(phrases), questions: phrasesIn(questions) }))

const [personal, price] = [anyOf(personalWords), anyOf(priceWords)]
const opensQuestion = new RegExp(`^${anyOf(questionOpeners).source}`)
const mostWordsOfName = 3

/** Advice, a reason or a yes is no amount, so the usual figure of each thing that is asked about cannot pass for it. */
function questionsBehind(words: string[], { names, today }: Finding): string[] {
  const text = words.join(' ')
  const { phrases, has } = readQuestion(words, today, names)
  const usual = judged.find(({ cue }) => cue.test(text))?.questions
  if (!usual && (!opensQuestion.test(text) || has('much', 'many', 'total', 'average'))) return []
  const isPersonal = personal.test(text)
  // "Why is my dog sick" is not about what the dog costs.
  if (!usual?.length && !price.test(text) && !has('spend', 'purchase', 'net', 'budget', 'wage')) {
    // To "run out" is no run.
    const meanings = isPersonal ? words.filter((_, i) => words[i + 1] !== 'out').map(meaningOf) : []
    return names.trackers
      .filter(({ inTitle }) => inTitle.length > 0 && inTitle.every((word) => meanings.includes(word)))
      .map(({ title, unit }) => `${title} ${unit ? 'trend' : 'lately'}`)
  }
  const named = phrases
    .filter(({ subjects = [] }) => subjects.some(({ payee, category }) => payee ?? (isPersonal && category)))
    .map((each) => `${each.words.join(' ')} ${has('budget') ? 'budget' : 'per month'}`)
  return named.length > 0 || !isPersonal ? named : has('budget') ? ['budget'] : (usual ?? [])
}

/** For a question that only the model can answer, the rows of the user's own things that it names. */
async function relatedTo(words: string[], finding: Finding, screens: Screens): Promise<QuickAnswer[]> {
  const rows: QuickAnswer[] = []
  for (const question of questionsBehind(words, finding).slice(0, mostAnswers))
    rows.push(
      ...(await answersTo(tokensOf(question), finding, screens))
        .filter(({ figures }) => figures.length > 0)
        .slice(0, 1),
    )
  // "A flight" is any flight.
  const own = words.filter((word, i) => !/^an?$/.test(words[i - 1] ?? '') || /\d/.test(word))
  const asksAmount = rows.length === 0 && readQuestion(words, finding.today).has('spend', 'refunds')
  const isOwn = words.length <= mostWordsOfName || personal.test(words.join(' '))
  if (isOwn && !asksAmount)
    rows.push(...(await writtenAnswers(own, finding, true)), ...(await savedAnswers(own, finding, screens, true)))
  return [...new Map(rows.map((row) => [`${row.kind} ${row.label}`, row])).values()].slice(0, mostAnswers)
}

/** From "feels like" on, or from the start of a second question. */
const remark = new RegExp(`\\s${anyOf(remarkOpeners).source}.*|[,.?!;] +(?:is|has|was) (?:that|it)\\b.*`, 'i')

/** The answers to the whole text, or else to the question before a remark, or else the things that it names. */
export async function findAnswers(text: string, finding: Finding, screens: Screens): Promise<QuickAnswer[]> {
  const dictionaries = [finding.names.dictionary, screens.dictionary]
  const plain = text.replace(/['’]/g, '')
  const readings = (remark.test(plain) ? [text, plain.replace(remark, ' ')] : [text]).flatMap((each) =>
    spellingsOf(each, dictionaries),
  )
  for (const words of readings) {
    const answers = await answersTo(words, finding, screens)
    if (answers.length > 0) return answers
  }
  // The space says that the last word is whole.
  const [mended = []] = spellingsOf(`${text} `, dictionaries)
  // One word is enough here, so a short one is left as it is: "ready" is not "read".
  const words = tokensOf(text).map((word, i) => (word.length > 5 && mended[i]) || word)
  return relatedTo(words, finding, screens)
}
