/** Blocks are flat: a nested bullet has a `depth`, and what stands in a quote is `quoted`. */
export type Block = { text: string; quoted?: true } & (
  | { kind: 'paragraph' | 'rule' }
  | { kind: 'heading'; level: number }
  /** `marker` is "•" or a number as it was written, such as "3." */
  | { kind: 'item'; marker: string; depth: number }
  | { kind: 'code'; lang: string }
)

/** A phone has room for no more. Deeper bullets stand at this depth. */
const deepest = 3

/** "> Words", but not "> 5 kg". */
const quote = /^ {0,3}(?:> ?){0,8}>(?: (?!\p{Sc}?\d+(?![\d.)])|\p{Sc}?\d+\.\d)|$)/u
/** "## Words", but not "# of guests". */
const heading = /^ {0,3}(#{2,6}|#(?! \p{Ll})) +(?=\S)/u
/** "- Words" or "2. Words". A year that ends a sentence has more digits. */
const item = /^([ \t]{0,40})([-*•]|\d{1,3}[.)]) +(?=\S)/
const rule = /^ {0,3}(?:-{3,}|\*{3,}|\* \* \*) *$/
const fence = /^ {0,8}```([\w+#.-]*) *$/

/** A formula with lines of its own: "$$x$$", or the "$$" before and after one. */
const display = /^ *(?:\$\$[^$]+\$\$|\\\[.+\\\]) *$/
const displayEdge = /^ *(?:\$\$|\\[[\]]) *$/

export const startsBlock = (line: string): boolean => [quote, heading, item, rule, fence].some((it) => it.test(line))

/** Splits a string into blocks, whose text is for `parseInline`. A single line break is kept, as a poem needs. */
export function parseBlocks(text: string): Block[] {
  const blocks: Block[] = []
  let indents: number[] = []
  let open: Block | undefined
  let isInFormula = false

  for (const written of text.split(/\r?\n/)) {
    if (open?.kind === 'code') {
      if (fence.test(written)) open = undefined
      else open.text += open.text ? `\n${written}` : written
      continue
    }
    const line = written.replace(quote, '')
    const quoted = line === written ? undefined : true
    const add = (block: Block): Block => {
      blocks.push(Object.assign(block, quoted && { quoted }))
      if (block.kind !== 'item') indents = []
      return block
    }
    let found: RegExpExecArray | null
    if (line.trim() === '') {
      open = undefined
      isInFormula = false
    } else if (open && isInFormula) {
      open.text += `\n${line}`
      isInFormula = !displayEdge.test(line)
      if (!isInFormula) open = undefined
    } else if (display.test(line) || displayEdge.test(line)) {
      isInFormula = displayEdge.test(line)
      const formula = add({ kind: 'paragraph', text: line })
      open = isInFormula ? formula : undefined
    } else if ((found = fence.exec(written))) open = add({ kind: 'code', lang: found[1] ?? '', text: '' })
    else if (rule.test(line)) {
      add({ kind: 'rule', text: '' })
      open = undefined
    } else if ((found = heading.exec(line))) {
      add({ kind: 'heading', level: found[1]?.length ?? 1, text: line.slice(found[0].length).trimEnd() })
      open = undefined
    } else if ((found = item.exec(line))) {
      const [prefix, spaces = '', sign = ''] = found
      const indent = spaces.replaceAll('\t', '    ').length
      indents = [...indents.filter((outer) => outer + 1 < indent), indent]
      const depth = Math.min(indents.length - 1, deepest)
      open = add({
        kind: 'item',
        marker: /\d/.test(sign) ? sign : '•',
        depth,
        text: line.slice(prefix.length).trimEnd(),
      })
    } else if (open && open.quoted === quoted && (open.kind === 'paragraph' || /^\s/.test(line)))
      open.text += `\n${open.kind === 'item' ? line.trim() : line.trimEnd()}`
    else open = add({ kind: 'paragraph', text: line.trimEnd() })
  }
  return blocks
}
