const scripts = String.raw`\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Hang}\p{sc=Thai}\p{sc=Laoo}\p{sc=Khmr}\p{sc=Mymr}`

/** A run of a script that is written without spaces, or joins its endings on: "東京タワー". */
const unspaced = new RegExp(String.raw`(?:(?=[\p{L}\p{M}])[${scripts}])+`, 'gu')

/** A figure, a word, or any other sign but punctuation: an emoji says as much as a word. */
const token = /\d+([.,']\d+)+|[\p{L}\p{M}\p{N}]+|[^\s\p{P}\p{Sc}+=|]/gu

/** 1,234.50 and 1.234,5 are both 1234.5. */
const plainFigure = (written: string): string =>
  written.replace(/[.,'](?=\d{3}(\D|$))/g, '').replace(/[.,](\d*[1-9])?0*$/, (_, cents = '') => cents && `.${cents}`)

const endings = `s es ies ed ied ing er ers est ly y e en n em a as o os i x
  а я ы и у ю е о ь ой ей ом ем ов ам ах ый ий ая ое ые ого`.split(/\s+/)

/** A word without case or accents, with and without each ending. A short word loses only "s" or "ing". */
function formsOf(written: string): string[] {
  if (/[.,']/.test(written)) return [plainFigure(written)]
  const word = written
    .toLowerCase()
    .normalize('NFD')
    .replace(/(?<=[a-zα-ω])\p{M}+/gu, '')
    .normalize()
  const cut = endings.filter((end) => word.endsWith(end) && word.length - end.length >= (/^(s|ing)$/.test(end) ? 3 : 4))
  return [word, ...cut.map((end) => word.slice(0, -end.length))]
}

const segmenter = new Intl.Segmenter(undefined, { granularity: 'word' })

/** Each word of a short text, as it is written. */
export const wordsIn = (text: string): string[] =>
  text
    .normalize('NFKC')
    .replace(unspaced, (run) => ` ${Array.from(segmenter.segment(run), ({ segment }) => segment).join(' ')} `)
    .match(token) ?? []

/** Whether a word occurs in some texts, in any inflection. */
export type Vocabulary = (word: string) => boolean

export function vocabularyOf(texts: (string | undefined)[]): Vocabulary {
  const text = texts.join('\n').normalize('NFKC')
  const forms = new Set([...new Set(text.replace(unspaced, ' ').match(token))].flatMap(formsOf))
  return (word) => (word.match(unspaced) ? text.includes(word) : formsOf(word).some((form) => forms.has(form)))
}
