import { type } from 'arktype'
import { parseBlocks, startsBlock, type Block } from './blocks'
import { citedNumbers, mayHoldMarkup, parseInline, type Span } from './inline'
import { findFormula, type Tex, type Typeset } from './typeset'

export const CitedSource = type({ '+': 'delete', number: 'number.integer', title: 'string', url: 'string' })
export type CitedSource = typeof CitedSource.infer

export function sourcesOf({ kind, text }: Span, sources: CitedSource[] = []): CitedSource[] {
  if (kind !== 'cite') return []
  return [...new Set(citedNumbers(text))].flatMap((cited) => sources.find(({ number }) => number === cited) ?? [])
}

export type Reading = {
  /** Citations of these are left out, or named when `aloud`. */
  sources?: CitedSource[] | 'any'
  typeset?: Typeset
  /** Formulas are given as they are said, for a screen reader. */
  aloud?: boolean
  /** Even a single line may be a heading, bullet or quote. Otherwise, as in a table's cell, "> average" is none. */
  asBlocks?: boolean
}

const hasBlocks = (text: string, asBlocks = false): boolean =>
  (asBlocks || text.includes('\n')) && text.split(/\r?\n/).some(startsBlock)

export const texOf = ({ kind, text }: Span): Tex | undefined =>
  kind === 'math' || kind === 'display' ? { tex: text, display: kind === 'display' } : undefined

/** A formula in plain characters, or its source if it could not be set. */
export const plainFormula = (tex: Tex, { typeset, aloud }: Reading): string =>
  findFormula(typeset, tex)?.[aloud ? 'spoken' : 'text'] || tex.tex

function plainCitation(span: Span, { sources, aloud }: Reading): string {
  if (sources === 'any') return ''
  const numbers = sourcesOf(span, sources).map(({ number }) => number)
  if (numbers.length === 0) return span.text
  return aloud ? ` (source ${numbers.join(', ')})` : ''
}

function plainSpan(span: Span, reading: Reading): string {
  if (span.kind === 'cite') return plainCitation(span, reading)
  const tex = texOf(span)
  return tex ? plainFormula(tex, reading) : span.text
}

const plainInline = (text: string, reading: Reading): string =>
  parseInline(text)
    .map((span) => plainSpan(span, reading))
    .join('')

function plainBlock(block: Block, reading: Reading): string {
  if (block.kind === 'code') return block.text
  if (block.kind === 'rule') return '⁂'
  const words = plainInline(block.text, reading)
  return block.kind === 'item' ? `${'  '.repeat(block.depth)}${block.marker} ${words}` : words
}

/** A marked string without its markup, for copying, searching and reading aloud. */
export function plainText(text: string, reading: Reading = {}): string {
  // Most of a table's thousands of cells end here.
  if (!reading.asBlocks && !text.includes('\n') && !mayHoldMarkup.test(text)) return text
  if (!hasBlocks(text, reading.asBlocks)) return plainInline(text, reading)
  return parseBlocks(text)
    .map((block, i, all) => {
      const isClose = block.kind === 'item' || all[i - 1]?.kind === 'heading'
      return (i === 0 ? '' : isClose ? '\n' : '\n\n') + plainBlock(block, reading)
    })
    .join('')
}

export const hasMarkup = (text: string, asBlocks?: boolean): boolean =>
  hasBlocks(text, asBlocks) || plainInline(text, {}) !== text

export const formulasIn = (text: string): Tex[] =>
  parseBlocks(text).flatMap((block) =>
    block.kind === 'code' ? [] : parseInline(block.text).flatMap((span) => texOf(span) ?? []),
  )
