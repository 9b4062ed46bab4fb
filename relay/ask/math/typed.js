// @ts-check
import { TEXCLASS } from '@mathjax/src/js/core/MmlTree/MmlNode.js'

/** @import { AbstractMmlTokenNode, MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js' */

/**
 * A formula as someone would type it in a message: "x = (−b ± √(b² − 4ac))/(2a)".
 * @param {MmlNode} node
 */
export const typed = (node) =>
  write(node)
    .replace(/\u2061(?=[([{|])|[\u200B\u2062-\u2064]/g, '')
    .replace(/[\s\u2061]+/g, ' ')
    .replace(/ (?=[)\],])/g, '')
    .trim()

/** @type {(node: MmlNode) => string} */
function write(node) {
  if (node.isToken) return writeToken(/** @type {AbstractMmlTokenNode} */ (node))
  const children = node.childNodes.filter(Boolean)
  const parts = children.map(write)
  const [first = '', second = '', third = ''] = parts.map((part) => part.trim())
  // The limits of a sum are set off from what is summed.
  const end = /^([∑∏∫-∳⋀-⋃]|lim|max|min)$/.test(first) ? ' ' : ''
  switch (node.kind) {
    case 'mfrac':
      if (String(node.attributes.get('linethickness')) === '0') return `${first} choose ${second}`
      return `${group(first)}/${group(second)}`
    case 'msqrt':
      return `√${group(first)}`
    case 'mroot':
      return `${script(second, '^')}√${group(first)}`
    case 'msub':
    case 'munder':
    case 'msup':
    case 'mover':
    case 'msubsup':
    case 'munderover': {
      const isAbove = /^m(sup|over)$/.test(node.kind) || !node.childNodes[1]
      const [below, above] = isAbove ? ['', second] : [second, third]
      const accent = node.kind.endsWith('over') && accents[above]
      if (accent) return [...first].map((letter) => letter + accent).join('')
      if (/^[⏞⏟]$/.test(second)) return `(${first})`
      const isCompound = first.includes('/') || (above && shifted['^'].includes(first.at(-1) ?? ' '))
      const base = isCompound && !/[)\]|]$/.test(first) ? `(${first})` : first
      const whole = base + script(below, '_') + script(above, '^') + end
      return parts[0]?.startsWith(' ') ? ` ${whole} ` : whole
    }
    case 'mtable':
      return parts.map((row) => row.trim()).join('; ')
    case 'mtr': {
      const isAligned = String(node.attributes.get('columnalign')).startsWith('right')
      return isAligned ? parts.join(' ') : parts.map((cell) => cell.trim().replace(/,$/, '')).join(', ')
    }
    case 'mphantom':
      return ''
    default:
      return parts
        .map((part, i) => (needsBrackets(children[i], parts[i - 1], parts[i + 1]) ? `(${part})` : part))
        .join('')
  }
}

/**
 * Beside a factor, a fraction or root would read as something else: "1/2x", "√2x".
 * @type {(node: MmlNode | undefined, before?: string, after?: string) => boolean}
 */
function needsBrackets(node, before = '', after = '') {
  while (node && /^(TeXAtom|menclose|mstyle|mrow|inferredMrow)$/.test(node.kind) && node.childNodes.length === 1)
    node = node.childNodes[0]
  const isFollowed = /^[\p{L}\p{N}(√!]/u.test(after)
  if (node?.kind === 'mfrac') return isFollowed || /[\p{L}\p{N})/\u2061]$|÷ $/u.test(before)
  return /^m(sqrt|root)$/.test(node?.kind ?? '') && isFollowed
}

/** @param {AbstractMmlTokenNode} node */
function writeToken(node) {
  if (node.kind === 'mspace') return parseFloat(String(node.attributes.get('width'))) > 0 ? ' ' : ''
  const text = chemicalSigns[node.getText()] ?? node.getText()
  if (node.kind !== 'mo') return text
  const siblings = node.parent?.childNodes ?? []
  const before = siblings[siblings.indexOf(node) - 1]
  const isBinary = node.texClass === TEXCLASS.BIN && before && (before.kind !== 'mo' || /[)\]|!%]/.test(write(before)))
  if (isBinary || node.texClass === TEXCLASS.REL) return ` ${text} `
  return text === ',' && siblings.length > 1 ? ', ' : text
}

/** @type {Record<string, string | undefined>} */
const accents = {
  '¯': '\u0304',
  '―': '\u0305',
  '^': '\u0302',
  '~': '\u0303',
  '→': '\u20D7',
  '˙': '\u0307',
  '¨': '\u0308',
}

/**
 * mhchem draws its arrows from the font's private range.
 * @type {Record<string, string | undefined>}
 */
const chemicalSigns = {
  '\uE428': '←',
  '\uE429': '→',
  '\uE42A': '↔',
  '\uE42B': '⇄',
  '\uE408': '⇌',
  '\uE409': '⇌',
  '\uE40A': '⇌',
}

/** One number, letter, differential or bracket, with any raised or lowered digits: "3.5", "x²", "dx", "(a + b)". */
const oneTerm = /^([\d.,]+|[d∂Δ]?\p{L}\p{M}?|\([^()]*\))[²³¹⁰-₎]*$/u
const group = (/** @type {string} */ text) => (oneTerm.test(text) ? text : `(${text})`)

const level = '0123456789+−=()ni'
const shifted = { '^': '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾ⁿⁱ', _: '₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎ₙᵢ' }

/** @type {(text: string, sign: '^' | '_') => string} */
function script(text, sign) {
  if (/^[′″‴∘∗]+$/.test(text)) return text.replace('∘', '°')
  const small = [...text.replaceAll(' ', '')].map((character) => shifted[sign][level.indexOf(character)])
  return small.every(Boolean) ? small.join('') : `${sign}${group(text)} `
}
