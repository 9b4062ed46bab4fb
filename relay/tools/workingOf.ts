import { joinLines } from '@va/contract/text'
import type { Working } from '@va/contract/working'
import type { Outcome } from './toolDefinitions'
import { uniqueByUrl } from './uniqueByUrl'

export function workingOf(outcomes: Outcome[]): Working {
  const steps = outcomes.map(({ step }) => step)
  const runs = steps.filter((step) => step.tool === 'run_code')
  return {
    sources: uniqueByUrl(outcomes.flatMap(({ sources = [] }) => sources)),
    ...(runs.length > 0 && {
      code: runs.map(({ code }) => code).join('\n\n'),
      codeOutput: runs.map(({ output, failure }) => joinLines(output, failure)).join('\n\n'),
    }),
    steps,
  }
}
