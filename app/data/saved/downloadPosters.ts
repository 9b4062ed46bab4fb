import type { ScreenSpec } from '@va/contract/screen/spec'
import { withDeadline, type RelayClient } from '../relay/relayClient'

/** Image bytes by `posterUrl`. */
export type Posters = Map<string, Uint8Array>

const patienceMs = 8000

/** The screen's posters, and how many of them could not be had in time. */
export async function downloadPosters(
  { components }: ScreenSpec,
  relay: Pick<RelayClient, 'send'>,
): Promise<{ posters: Posters; missing: number }> {
  const films = components.flatMap((component) => (component.type === 'carousel' ? component.props.items : []))
  const urls = new Set(films.flatMap((film) => film.posterUrl ?? []))
  const posters: Posters = new Map()

  async function download(url: string, signal: AbortSignal): Promise<void> {
    const sent = await relay.send(url, { signal })
    // A Wi-Fi portal answers with a page.
    if (sent.failure || !sent.value.headers.get('content-type')?.startsWith('image/')) return
    posters.set(url, new Uint8Array(await sent.value.arrayBuffer()))
  }

  await withDeadline(patienceMs, (signal) => Promise.allSettled([...urls].map((url) => download(url, signal))))
  return { posters, missing: urls.size - posters.size }
}
