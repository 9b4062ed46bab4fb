import { parseJson } from '@va/contract/json'

/** The text of a JSON string, or nothing if it is not one. */
export function unquote(quoted: string): string | undefined {
  const text = parseJson(repairString(quoted))
  return typeof text === 'string' ? text : undefined
}

/**
 * Escapes what a model left bare in a JSON string: a line break or a tab, and a backslash inside TeX, where JSON would
 * read `\frac` as a form feed and "rac". In prose a formula has marks around it, and code has none.
 */
export function repairString(quoted: string, kind: 'prose' | 'tex' | 'code' = 'prose'): string {
  if (kind === 'tex') quoted = escapeTex(quoted)
  if (kind === 'prose' && quoted.includes('\\')) quoted = quoted.replace(formula, escapeTex)
  return quoted.replace(/[\n\r\t]/g, (bare) => JSON.stringify(bare).slice(1, -1))
}

/** `$x$`, `$ x $`, `$$x$$`, `\(x\)` and `\[x\]`, but not what lies between two prices, as in `$5 or $6` and `5$/6$`. */
const formula =
  /\$\$[^$]+\$\$|(?<![\dA-Z\\])\$(?:(?! )(?:\\\$|[^$])+(?<! )| [^$]+ )\$(?!\d)|\\{1,2}\(.{1,500}?\\\)|\\{1,2}\[.{1,500}?\\\]/gs

/** The commands that JSON would read as a line break, a return or a tab. Any other `\n`, `\r` or `\t` is one. */
const lookAlikes = new RegExp(
  `^(${[
    'nabla natural ncong ne nearrow neg(thinspace|medspace|thickspace)? neq newline nexists n[gl]eq?(q|slant)? ngtr ni nless',
    'nmid nobreakspace nolimits nonumber norm(alsize)? not(ag|in)? n(short)?parallel nshortmid nprec(eq)? nsim nsu[bp]set(eqq?)?',
    'nsucc(eq)? ntriangle[a-z]+ nu n[vV][dD]ash n(w|up|down|[lL]eft|[lL]eftright|[rR]ight)arrow',
    'rangle rank rarr rbrace rbrack rceil ref restriction rfloor rhd rho right([a-z]*(arrow|harpoon|times)[a-z]*)? risingdotseq',
    'rlap rm root rtimes rule r[vV]ert tag tanh? tau tbinom text[a-zA-Z]* tfrac therefore theta thick(approx|sim) thinspace tilde',
    'times tiny to top triangle(down|(left|right)(eq)?|q)? tt twohead(left|right)arrow',
  ]
    .join(' ')
    .replaceAll(' ', '|')})$`,
)

/** Whether a backslash before these letters, or this sign, is TeX's and not JSON's. */
function isCommand(name: string): boolean {
  if (/^[nrt]/.test(name)) return lookAlikes.test(name)
  return !/^(["\\/bf]|u[\da-fA-F]{4})$/.test(name)
}

/** A backslash with what it introduces. `\ne.g.` is a line break before "e.g.". */
const escapeOrCommand = /\\(u[\da-fA-F]{4}|n(?=e\.g|i\.e)|[a-zA-Z]+|.)/gs

const hasCommand = (text: string): boolean =>
  [...text.matchAll(escapeOrCommand)].some(([, name = '']) => isCommand(name))

function escapeTex(tex: string): string {
  if (!hasCommand(tex)) return tex
  // Whoever wrote a command with one backslash also wrote the end of a row with two.
  return tex
    .replace(/(?<!\\)\\\\(?=[\s\d])/g, '$&$&')
    .replace(escapeOrCommand, (written, name: string) => (isCommand(name) ? `\\${written}` : written))
}

const wholeEscapes = /^(?:[^\\]+|\\u.{4}|\\[^u])*/s
// Chinese and Japanese have no spaces, so they are shown a clause at a time.
const wordBreak = /([\s、。，！？；：])/

/** So many characters fit the first line on the narrowest phone. Further on, half a word could jump to the next line. */
export const firstLine = 28
/** Only in a script with capitals, since a number in Chinese is letters too. */
const begunWord = /^[*~“(]*[\p{Lu}\p{Ll}\p{M}’']+$/u

/**
 * Takes the pieces of an open JSON string, and gives the whole words that each piece completes. A figure waits for
 * the word after it, since "1" may go on as "1 200" or "1 million". The words stop at TeX with a lone backslash, which
 * can be read only when the string is whole. If it `opensAtOnce`, words on the first line do not wait for their end.
 */
export function draftWords(opensAtOnce = false): (piece: string) => string {
  let halfEscape = ''
  let held = ''
  let room = opensAtOnce ? firstLine : 0
  let endsInFigure = false
  let mayBeTex = false
  let hasStopped = false

  return (piece) => {
    let text = halfEscape + piece
    mayBeTex ||= text.includes('$')
    if (!hasStopped && text.includes('\\')) {
      const whole = wholeEscapes.exec(mayBeTex ? text.replace(/\\[a-z]{1,20}$/i, '') : text)?.[0] ?? ''
      const unescaped = unquote(`"${whole}"`)
      halfEscape = text.slice(whole.length)
      hasStopped = unescaped === undefined || (mayBeTex && hasCommand(whole))
      text = unescaped ?? ''
    }
    if (hasStopped) return ''
    let ready = ''
    for (const part of text.split(wordBreak)) {
      held += part
      if (/\p{N}/u.test(part)) endsInFigure = true
      else if (/\p{L}/u.test(part)) endsInFigure = false
      else if (wordBreak.test(part) && !endsInFigure) {
        ready += held
        held = ''
      }
    }
    if (held.length <= room - ready.length && begunWord.test(held)) [ready, held] = [ready + held, '']
    room -= ready.length
    return ready
  }
}

/** The same for code, which comes a line at a time: half a command may mean something else. */
export function codeLines(): (piece: string) => string {
  let halfEscape = ''
  let held = ''
  let hasStopped = false

  return (piece) => {
    const written = halfEscape + piece
    const whole = wholeEscapes.exec(written)?.[0] ?? ''
    const text = whole.includes('\\') ? parseJson(repairString(`"${whole}"`, 'code')) : whole
    halfEscape = written.slice(whole.length)
    hasStopped ||= text === undefined
    if (hasStopped || typeof text !== 'string') return ''
    const end = text.lastIndexOf('\n') + 1
    const ready = end > 0 ? held + text.slice(0, end) : ''
    held = end > 0 ? text.slice(end) : held + text
    return ready
  }
}

/** The same for whole paragraphs, in which TeX can be read. A blank line inside a fence or a formula ends none. */
export function paragraphs(): (piece: string) => string {
  let held = ''
  let paragraph = ''
  let recent = ''
  let edges = 0

  return (piece) => {
    const window = recent + piece
    const found = window.lastIndexOf('\\n\\n')
    const end = found < 0 ? 0 : found + 4 - recent.length
    recent = window.slice(-3)
    if (end === 0) {
      paragraph += piece
      return ''
    }
    const ended = paragraph + piece.slice(0, end)
    paragraph = piece.slice(end)
    edges += ended.match(/```|\$\$|\\[[\]]/g)?.length ?? 0
    const whole = held + ended
    held = edges % 2 === 0 ? '' : whole
    return held ? '' : (unquote(`"${whole}"`) ?? '')
  }
}
