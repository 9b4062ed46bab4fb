import type { AskRequest } from '@va/contract/ask'
import type { AskEvent } from '@va/contract/events'
import type { ReadFiles } from '../tools/readFiles'
import { withSourceNumbers } from '../tools/searchWeb'
import type { Toolbox } from '../tools/toolbox'
import type { Cut } from '../tools/toolDefinitions'
import { askLimits } from './askLimits'
import type { ToolCall, ToolResult } from './provider'

/** A toolbox that keeps to the turn's budget, and tells the app what it is doing. */
export type TurnTools = Toolbox & {
  mayRun: () => boolean
  /** Runs the calls of one round side by side. Every call gets a result, as both APIs demand. */
  runRound: (calls: ToolCall[]) => Promise<ToolResult[]>
  showWorking: () => void
  /** Has the Working say what the model's last call was not shown of a file or page. */
  noteCuts: (cuts?: Cut[]) => void
}

const overBudget = { content: 'Not run: no more tool calls are allowed. Answer now with what you have.', failed: true }

export function turnTools(
  toolbox: Toolbox,
  { can }: AskRequest,
  emit: (event: AskEvent) => void,
  files?: ReadFiles,
): TurnTools {
  const deadline = performance.now() + askLimits.toolsUntilMs
  let rounds = 0
  let cuts: Cut[] = []

  const mayRun = (): boolean => rounds < askLimits.toolRounds && performance.now() < deadline

  function showWorking(): void {
    const working = { ...toolbox.working(cuts), ...(files && { files: files.account(cuts) }) }
    const { steps = [] } = working
    // The first release skips an event with a step that it does not know, and so keeps this one.
    const known = steps.filter(({ tool }) => tool !== 'read_page')
    if (!can && known.length < steps.length) emit({ type: 'working', working: { ...working, steps: known } })
    if (steps.length > 0 || files) emit({ type: 'working', working })
  }

  function noteCuts(latest: Cut[] = []): void {
    cuts = latest
    if (cuts.length > 0) showWorking()
  }

  async function runRound(calls: ToolCall[]): Promise<ToolResult[]> {
    const allowed = calls.slice(0, mayRun() ? askLimits.callsPerRound : 0)
    rounds += 1
    for (const step of new Set(allowed.map(({ name }) => toolbox.stepOf(name)))) emit({ type: 'status', step })
    const results = await Promise.all(
      calls.map(async ({ id, name, arguments: written }, i) => ({
        id,
        ...(i < allowed.length ? await toolbox.call(name, written).finally(showWorking) : overBudget),
      })),
    )
    // Only when a round is over does each source have its place for good.
    const { sources } = toolbox.working()
    return results.map((result) => ({ ...result, content: withSourceNumbers(result.content, sources) }))
  }

  const forecastFor: Toolbox['forecastFor'] = (place) => toolbox.forecastFor(place).finally(showWorking)

  return { ...toolbox, forecastFor, mayRun, runRound, showWorking, noteCuts }
}
