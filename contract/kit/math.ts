import { type } from 'arktype'
import { mapItems } from '../json'
import { plainFormula } from '../markup/plainText'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, validItems, Words } from './fields'

/** `$x$`, `$$x$$`, `\(x\)` and `\[x\]`: the marks that a formula needs only in prose. */
const enclosed = /^(?:\$\$?|\\[([])((?:[^$\\]|\\[^])+?)(?:\$\$?|\\[)\]])$/

const Tex = Words.pipe((tex) => enclosed.exec(tex.trim())?.[1]?.trim() || tex.trim())

/** A step may be a remark alone, or a formula that needs no reason. */
const Step = type({ '+': 'delete', 'why?': Cell, 'tex?': Tex }).narrow(({ why, tex }) => Boolean(why?.trim() || tex))

function toStep(step: unknown): unknown {
  if (typeof step === 'string') return { tex: step }
  if (!Array.isArray(step) || step.length > 2) return step
  const [why, tex]: unknown[] = step.length === 1 ? ['', step[0]] : step
  return { ...(why !== '' && { why }), ...(tex !== '' && { tex }) }
}

export const math = defineComponent({
  description: 'A formula, or worked steps.',
  usage: [{ math: 'E=mc^2', body: 'What the symbols mean.' }, { math: [['Halve both sides', 'x=\\frac{7}{2}']] }],
  props: type({ '+': 'delete', 'title?': Cell, 'tex?': Tex, 'steps?': validItems(Step), 'body?': Cell }).narrow(
    ({ tex, steps }) => (steps ? tex === undefined && steps.length > 0 && steps.length <= 100 : tex !== undefined),
  ),
  expand: (head, rest) => (Array.isArray(head) ? { ...rest, steps: mapItems(head, toStep) } : { ...rest, tex: head }),
  shorten: ({ tex, steps, ...rest }) => [tex ?? steps?.map((step) => [step.why ?? '', step.tex ?? '']), rest],
  literal: ['tex'],
  formulas: ({ tex, steps = [] }) => [tex, ...steps.map((step) => step.tex)].filter((each) => each !== undefined),
  example: {
    title: 'Solve 2x + 3 = 10',
    steps: [
      { why: 'Take 3 from both sides', tex: '2x=7' },
      { why: 'Halve both sides', tex: 'x=\\frac{7}{2}' },
    ],
  },
  toText: ({ title, tex, steps = [], body }, typeset) => {
    const plain = (source?: string): string | undefined =>
      source && plainFormula({ tex: source, display: true }, { typeset })
    const worked = steps.map((step, i) => `${i + 1}. ${[step.why, plain(step.tex)].filter(Boolean).join('\n   ')}`)
    return joinLines(title, plain(tex), ...worked, body)
  },
})
