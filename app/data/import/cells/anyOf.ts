import { fold } from '../../../format/words'

const longestLabel = 160

/** Words without case, accents or punctuation, so that `Débit_EUR` and `debitEur` are both ` debit eur `. */
const spaced = (text: string): string =>
  ` ${fold(text.slice(0, longestLabel).replace(/([a-z])([A-Z])/g, '$1 $2'))} `.replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')

/** A test for any of a comma-separated list of words. `*` stands for the rest of a word, `^` and `$` for the text's ends. */
export function anyOf(list: string): (text: string) => boolean {
  const patterns = list.split(',').map((entry) =>
    ` ${fold(entry.trim())} `
      .replace(/^ \*|\* $/g, '')
      .replace(/^ \^/, '^ ')
      .replace(/\$ $/, ' $'),
  )
  const pattern = new RegExp(patterns.join('|'))
  return (text) => pattern.test(spaced(text))
}
