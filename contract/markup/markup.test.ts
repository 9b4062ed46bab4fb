import fc from 'fast-check'
import { expect, test } from 'vitest'
import { mutationsOf, propertyRuns } from '../../test/support/propertyRuns'
import { withResult } from '../screen/stored'
import { componentToText, parseComponent } from '../screen/spec'
import { parseBlocks } from './blocks'
import { parseInline, replaceCitations } from './inline'
import { hasMarkup, plainText } from './plainText'

const looksOf = ({ kind, bold, italic, struck }) =>
  [bold && 'b', italic && 'i', struck && 's', kind !== 'words' && kind].filter(Boolean).join('+')
const shown = (text) =>
  parseInline(text)
    .map((span) => (looksOf(span) ? `‹${looksOf(span)} ${span.text}›` : span.text))
    .join('')

test.each([
  ['**Yes.** It *is* ~~not~~ `a*b*c`', '‹b Yes.› It ‹i is› ‹s not› ‹code a*b*c›'],
  ['***both*** and **bold *inner***', '‹b+i both› and ‹b bold ›‹b+i inner›'],
  ['**Use `DELETE` on $x$**', '‹b Use ›‹b+code DELETE›‹b  on ›‹b+math x›'],
  ['`` a`b ``', '‹code a`b›'],
  ['这是**“重点”**内容，*请注意*。', '这是‹b “重点”›内容，‹i 请注意›。'],
  ['用Python**写代码**吧', '用Python‹b 写代码›吧'],
  ['**「東京」**は**서울(Seoul)**과', '‹b 「東京」›は‹b 서울(Seoul)›과'],
  ['برّد **الصلصة** و*احفظها*', 'برّد ‹b الصلصة› و‹i احفظها›'],
  ['(**50%**), “*Dune*”, **Note:**text', '(‹b 50%›), “‹i Dune›”, ‹b Note:›text'],
  ['*Cognition, 3*(4), 341', '‹i Cognition, 3›(4), 341'],
  ['habl**amos**, **un**real', 'habl‹b amos›, ‹b un›real'],
  ['**$5** or **$6**', '‹b $5› or ‹b $6›'],
  ['**2*3*4 = 24**', '‹b 2*3*4 = 24›'],
  ['$a*b*c$, the $n$th, $5$, $2x + 1$', '‹math a*b*c›, the ‹math n›th, ‹math 5›, ‹math 2x + 1›'],
  ['It costs $5 ($x$ each)', 'It costs $5 (‹math x› each)'],
  ['At $5 each, $n=4$ cost $20', 'At $5 each, ‹math n=4› cost $20'],
  ['\\(x\\), $ y^2 $, $$z$$, \\[w\\]', '‹math x›, ‹math y^2›, ‹display z›, ‹display w›'],
  ['设$x$为$\\$5$', '设‹math x›为‹math \\$5›'],
  ['\\$5 and \\*stars\\*', '$5 and *stars*'],
  ['**open and *shut*', '**open and ‹i shut›'],
])('%s', (text, expected) => expect(shown(text)).toBe(expected))

test.each([
  ...['$5 or $6', '$5-$6', '$5/$6', '5$ or 6$', 'US$5, R$ 6', '$5或$6', '5 $ ou 6 $', '$ 5 or $ 6', '$5 (US$)'],
  ...['$$ or $$$', '$–$$', '$, $$ or $$$', '$$ to $$', 'Price ($) and tax ($)', '$5k–$.5m', '$X or $Y'],
  ...['$HOME/$USER', '$A$1:$B$2', '$A1:$B2', '${a}${b}'],
  ...['2*3*4', '2 * 3 * 4', 'a*b*c', '(a+b)*(c+d)*(e)', '2**3**4', 'x**y**z', 'x**2 + y**2', '*args, **kwargs'],
  ...[
    '*.js,*.ts',
    'src/**/a/**/*.ts',
    'COUNT(*) or SUM(*)',
    'f*** and s**t',
    '**** 1234',
    '4* or 5* hotels',
    'C:\\*.txt',
  ],
  ...['snake_case_name', '__init__', 'Fill in ____ here', '~5 to ~10'],
  ...['<b>x</b> &amp;', '![a](https://example.com/a.png)', '[a](https://example.com/?$top=1&$skip=2)'],
  ...['> 5 kg\n> $20', '# of guests\n#hashtag', '1969. A year\n-5 °C'],
])('%s stays as written', (text) => {
  expect([plainText(text, { asBlocks: true }), hasMarkup(text, true)]).toEqual([text, false])
})

test('blocks nest by indent, keep their numbers and line breaks, and copy cleanly', () => {
  const text =
    '## Plan\nOne\ntwo\n\n3. **Pack**\n   - socks\n     warm\n\t\t* wool\n4) Go\n> Wise\n---\n```sh\n# ls *a*\n```'
  expect(parseBlocks(text)).toEqual([
    { kind: 'heading', level: 2, text: 'Plan' },
    { kind: 'paragraph', text: 'One\ntwo' },
    { kind: 'item', marker: '3.', depth: 0, text: '**Pack**' },
    { kind: 'item', marker: '•', depth: 1, text: 'socks\nwarm' },
    { kind: 'item', marker: '•', depth: 2, text: 'wool' },
    { kind: 'item', marker: '4)', depth: 0, text: 'Go' },
    { kind: 'paragraph', quoted: true, text: 'Wise' },
    { kind: 'rule', text: '' },
    { kind: 'code', lang: 'sh', text: '# ls *a*' },
  ])
  expect(plainText(text)).toBe('Plan\nOne\ntwo\n3. Pack\n  • socks\nwarm\n    • wool\n4) Go\n\nWise\n\n⁂\n\n# ls *a*')
})

test('only a marked component is parsed, and never its code or what the device filled in', () => {
  const list = { type: 'list', id: 'c1', props: { title: '**Notes**', items: ['> average'] } }
  expect(componentToText(list)).toContain('**Notes**')
  expect(componentToText({ ...list, marked: true })).toMatch(/^Notes\n.*> average$/)
  const code = { type: 'code', id: 'c1', marked: true, props: { title: '`a.md`', code: '**a** $b$' } }
  expect(componentToText(code)).toBe('a.md\n**a** $b$')
  const result = { origin: 'records', parts: [{ values: { items: ['pin **12**'] }, coverage: {} }] }
  expect(componentToText(withResult({ ...list, marked: true }, result)[0])).toMatch(/^Notes\n.*pin \*\*12\*\*$/)
})

test('paths that are not valid cost only themselves', () => {
  const math = { type: 'math', id: 'c1', props: { tex: 'x' } }
  for (const typeset of [{ formulas: [], shapes: { a: 'url(#a)' } }, { formulas: [{ tex: 'x' }], shapes: {} }, 1])
    expect(parseComponent({ ...math, typeset }).component).toEqual(math)
})

const signs = ['*', '**', '***', '~~', '`', '``', '```', '$', '$$', '\\(', '\\)', '\\[', '\\', '> ', '- ', '## ']
const soup = fc.array(fc.constantFrom(...signs, ' ', '  ', '\n', 'a', 'bc', '1', '语', 'ب', '.'), { maxLength: 40 })
const lettersOf = (text) => text.replace(/[^\p{L}\p{N}]/gu, '')

const slipped = mutationsOf(
  [
    '## Plan\n1. **Pack *light*** for ~~two~~ days [1][2]\n   - a `usb_c` lead, $5 or $6\n\t* ``a`b``\n\n> > So \\(a^2\\) is $b_1$.',
    'Run:\r\n```\r\nrm *.log $HOME\r\n```\r\n---\n$$\n\\frac{1}{2}\n$$\n\\[ x \\] costs \\$3 [^1], **重点**，2*3*4 [1-3]',
  ],
  [...signs, '\\]', '[1]', '1) ', '\n', '\r', '\t', '😀'],
)

test('no markup loses, adds or moves a letter', () => {
  const texts = fc.oneof(
    slipped,
    soup.map((parts) => parts.join('')),
  )
  fc.assert(
    fc.property(texts, (written) => {
      // The name of a fence's language is not part of the text.
      const text = written.replace(/```+[\w+#.-]+/g, '```')
      for (const asBlocks of [true, false]) expect(lettersOf(plainText(text, { asBlocks }))).toBe(lettersOf(text))
      expect(replaceCitations(text, (citation) => citation.text)).toBe(text)
    }),
    propertyRuns(2000),
  )
})

// At this size, a quadratic scan would take minutes.
test.each([...signs, '**a ', '*a* ', '$a ', '$$a', '`a``', '\\(a', '\\[a', '> >', ' ', '\n - a', '$\\'])(
  'a whole reply of %j is read',
  (unit) => {
    const text = unit.repeat(200_000 / unit.length)
    expect(lettersOf(plainText(text, { asBlocks: true }))).toBe(lettersOf(text))
  },
)

test('bullets stop nesting at the fourth level', () => {
  const text = Array.from({ length: 8 }, (_, i) => `${'  '.repeat(i)}- a`).join('\n')
  expect(parseBlocks(text).map(({ depth }) => depth)).toEqual([0, 1, 2, 3, 3, 3, 3, 3])
})
