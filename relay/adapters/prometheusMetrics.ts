import Fastify from 'fastify'
import { collectDefaultMetrics, Counter, Histogram, Registry } from 'prom-client'
import type { Metrics } from '../createRelay'

const buckets = [0.01, 0.05, 0.1, 0.25, 0.5, 1, 2, 4, 8, 15, 30, 60]

/** Serves `/metrics` on a port of its own, which only the operator's network should reach. */
export async function prometheusMetrics(address: {
  host: string
  port: number
}): Promise<Metrics & { url: string; close: () => Promise<void> }> {
  const register = new Registry()
  collectDefaultMetrics({ register })
  const count = (name: string, help: string, ...labelNames: string[]): Counter =>
    new Counter({ name: `relay_${name}_total`, help, labelNames, registers: [register] })
  const time = (name: string, help: string, ...labelNames: string[]): Histogram =>
    new Histogram({ name: `relay_${name}_seconds`, help, labelNames, buckets, registers: [register] })

  const requests = time('request', 'Time to the end of a response', 'method', 'route', 'status')
  const answers = time('answer', 'Time to the end of an answer', 'provider', 'outcome')
  const firstComponents = time('first_component', 'Time to the first component of an answer', 'provider')
  const tokens = count('tokens', 'Model tokens; input includes cached', 'provider', 'kind')
  const fallbacks = count('fallbacks', 'Answers passed to the alternate model')
  const components = count('components', 'Components sent')
  const dropped = count('dropped_components', 'Components that a model wrote and that could not be shown')
  const toolCalls = count('tool_calls', 'Searches, forecasts and code runs')
  const failedToolCalls = count('failed_tool_calls', 'Tool calls that failed')

  const server = Fastify().get('/metrics', async (_, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  )

  return {
    url: `${await server.listen(address)}/metrics`,
    close: () => server.close(),
    request: ({ durationMs, ...labels }) => requests.observe(labels, durationMs / 1000),
    answer({ provider, outcome, firstComponentMs, ...facts }) {
      answers.observe({ provider, outcome }, facts.durationMs / 1000)
      if (firstComponentMs !== undefined) firstComponents.observe({ provider }, firstComponentMs / 1000)
      for (const [kind, used] of Object.entries(facts.tokens)) if (used > 0) tokens.inc({ provider, kind }, used)
      if (provider === 'alternate') fallbacks.inc()
      components.inc(facts.components)
      dropped.inc(facts.dropped)
      toolCalls.inc(facts.toolCalls)
      failedToolCalls.inc(facts.failedToolCalls)
    },
  }
}
