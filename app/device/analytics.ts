import type { Analytics } from '../ports'
import type { postHogSender } from './postHogSender'

/** PostHog's code is not even loaded until analytics are turned on. With no key it never is. */
export function analytics({ key, host }: { key?: string; host?: string }): Analytics {
  let running: { optOut: AbortController; sender: Promise<ReturnType<typeof postHogSender> | undefined> } | undefined

  return {
    setEnabled(enabled) {
      if (!enabled) {
        running?.optOut.abort()
        running = undefined
      } else if (key && !running) {
        const optOut = new AbortController()
        const sender = import('./postHogSender').then(
          ({ postHogSender }) => postHogSender({ key, host, optOut: optOut.signal }),
          // Offline, the code may not load. The events could not have been sent either.
          () => undefined,
        )
        running = { optOut, sender }
      }
    },
    track: (event) => void running?.sender.then((send) => send?.(event)),
  }
}
