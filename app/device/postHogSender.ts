import { PostHog } from 'posthog-react-native'
import type { AnalyticsEvent } from '../ports'

type Options = { key: string; host?: string; optOut: AbortSignal }

const allowed: Record<AnalyticsEvent['name'], true> = {
  question_sent: true,
  screen_rendered: true,
  turn_cancelled: true,
  spec_invalid: true,
}
const keptProperties = ['types', '$lib', '$lib_version', '$geoip_disable', '$process_person_profile']

/** The client hears this at once, so that it lets go of a batch whether the service takes it, refuses or hangs. */
const delivered = { status: 200, text: async () => '', json: async () => ({}) }

/** Queues events in memory, under a random id that lasts for this launch. */
export function postHogSender({ key, host, optOut }: Options): (event: AnalyticsEvent) => void {
  const client = new PostHog(key, {
    host,
    persistence: 'memory',
    maxQueueSize: 100,
    fetchRetryCount: 0,
    // It would send the link that launched the app, with its sign-in code.
    captureAppLifecycleEvents: false,
    preloadFeatureFlags: false,
    disableRemoteFeatureFlags: true,
    disableSurveys: true,
    disableGeoip: true,
    personProfiles: 'never',
    before_send(capture) {
      if (!capture || !Object.hasOwn(allowed, capture.event)) return null
      const kept = Object.entries(capture.properties ?? {}).filter(([name]) => keptProperties.includes(name))
      return { ...capture, properties: Object.fromEntries(kept) }
    },
  })

  // No option stops the client from loading remote configuration, or from keeping a batch that it could not send.
  client.fetch = async (url, request) => {
    if (url.endsWith('/batch/') && !optOut.aborted) fetch(url, { ...request, signal: optOut }).catch(() => {})
    return delivered
  }
  optOut.addEventListener('abort', () => void client.shutdown())

  return ({ name, ...properties }) => client.capture(name, properties)
}
