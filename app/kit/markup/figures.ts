/** Groups of digits, as in "+44 20 7946 0958" and "(555) 010-0199", or a number or range with a short word or sign: "5.3 nm". */
export const figure =
  /((?:\+\d{1,3} )?(?:\(\d{1,4}\)|\+?\b\d{1,5})(?:[ -]\d{2,8}){1,4}\b(?: [%\p{Sc}])?|\b(?:\d{1,3}–)?\d[\d.,]{0,11}\b (?:[%‰\p{Sc}]|°[CF]?|\p{L}{1,7}(?:\/\p{L}{1,3})?(?![\p{L}\p{M}])))/u

/** A line may break at a space, after a hyphen or dash between letters, and between ideographs. */
const run = /[\u2e80-\ud7af\uff00-\uffef]|[^ \n\u2e80-\ud7af\uff00-\uffef]+/g

/** The parts of a text that `RichText` never breaks across lines, for a view that must leave them room. */
export const unbrokenRuns = (text: string): string[] =>
  text
    .split(figure)
    .map((part, i) => (i % 2 === 0 ? part.replace(/(\p{L}[-–])(?=\p{L})/gu, '$1 ') : part.replaceAll(' ', '\u00A0')))
    .join('')
    .match(run) ?? []
