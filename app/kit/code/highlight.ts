import { parse, type ParsedToken } from 'sugar-high/core'
import { lang as canonical, languages } from 'sugar-high/lang'
import type { codeColors } from '../../ui/theme'

export type Token = { text: string; look?: keyof typeof codeColors }

/** Languages that the library lacks, with the one whose comments, strings and keywords are nearest. */
const nearest = new Map(
  Object.entries({
    sql: ['tsql', 't-sql', 'mysql', 'postgres', 'postgresql', 'plsql', 'sqlite', 'excel', 'sheets', 'formula'],
    python: ['r', 'julia', 'gdscript'],
    java: ['dart', 'scala', 'groovy', 'solidity'],
    cpp: ['arduino', 'objc'],
    ruby: ['perl', 'elixir'],
  }).flatMap(([known, others]) => others.map((other) => [other, known] as const)),
)

function lookOf({ type, value }: ParsedToken, next?: ParsedToken): Token['look'] {
  if (type === 'keyword' || type === 'string' || type === 'comment') return type
  if (type === 'sign' || type === 'space' || type === 'jsxliterals') return undefined
  if (/^\d/.test(value)) return 'number'
  return type === 'entity' || next?.value.startsWith('(') ? 'name' : type === 'class' ? 'type' : undefined
}

/** The tokens of each line, or nothing for a language that has no colours. */
export function highlight(code: string, lang: string): Token[][] | undefined {
  const id = canonical(nearest.get(lang.toLowerCase()) ?? lang)
  if (!id || id === 'plaintext') return undefined
  return parse(code, languages.find((language) => language.id === id)?.config).lines.map(({ tokens }) => {
    const runs: Token[] = []
    for (const [i, token] of tokens.entries()) {
      const [look, last] = [lookOf(token, tokens[i + 1]), runs.at(-1)]
      if (last && last.look === look) last.text += token.value
      else runs.push({ text: token.value, look })
    }
    return runs
  })
}
