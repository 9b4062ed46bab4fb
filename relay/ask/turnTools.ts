import type { AskEvent } from '@va/contract/events'
import type { Toolbox } from '../tools/toolbox'
import { askLimits } from './askLimits'
import type { ToolCall, ToolResult } from './provider'

/** A toolbox that keeps to the turn's budget, and tells the app what it is doing. */
export type TurnTools = Toolbox & {
  mayRun: () => boolean
  /** Runs the calls of one round side by side. Every call gets a result, as both APIs demand. */
  runRound: (calls: ToolCall[]) => Promise<ToolResult[]>
  showWorking: () => void
}

const overBudget = { content: 'Not run: no more tool calls are allowed. Answer now with what you have.', failed: true }

export function turnTools(toolbox: Toolbox, emit: (event: AskEvent) => void): TurnTools {
  const deadline = performance.now() + askLimits.toolsUntilMs
  let rounds = 0

  const mayRun = (): boolean => rounds < askLimits.toolRounds && performance.now() < deadline

  function showWorking(): void {
    const working = toolbox.working()
    if (working.steps?.length) emit({ type: 'working', working })
  }

  async function runRound(calls: ToolCall[]): Promise<ToolResult[]> {
    const allowed = calls.slice(0, mayRun() ? askLimits.callsPerRound : 0)
    rounds += 1
    for (const step of new Set(allowed.map(({ name }) => toolbox.stepOf(name)))) emit({ type: 'status', step })
    return Promise.all(
      calls.map(async ({ id, name, arguments: written }, i) => ({
        id,
        ...(i < allowed.length ? await toolbox.call(name, written).finally(showWorking) : overBudget),
      })),
    )
  }

  const forecastFor: Toolbox['forecastFor'] = (place) => toolbox.forecastFor(place).finally(showWorking)

  return { ...toolbox, forecastFor, mayRun, runRound, showWorking }
}
