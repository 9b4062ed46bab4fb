import { codeInLink } from '@va/contract/account'
import type { Links, Ports, Unsubscribe } from '../../ports'

export const isDomError = (error: unknown, name: string): boolean =>
  error instanceof DOMException && error.name === name

async function open(url: string): Promise<void> {
  if (new URL(url, location.href).origin === location.origin) location.assign(url)
  else window.open(url, '_blank', 'noopener,noreferrer')
}

function hideSignInCode(): void {
  if (codeInLink(location.href)) history.replaceState(history.state, '', location.pathname + location.search)
}

/** Call this before the navigator mounts and rewrites the address. */
export function links(): Links {
  const launchUrl = location.href
  hideSignInCode()
  addEventListener('hashchange', hideSignInCode)

  return {
    onOpened(listener) {
      const onChange = ({ newURL }: HashChangeEvent): void => listener(newURL)
      addEventListener('hashchange', onChange)
      listener(launchUrl)
      return () => removeEventListener('hashchange', onChange)
    },
    open,
    openPlace: ({ lat, lng }) => open(`https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=16/${lat}/${lng}`),
  }
}

export function guardPage(): Unsubscribe {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault()
  addEventListener('beforeunload', ask)
  return () => removeEventListener('beforeunload', ask)
}

const scripts = new Map<string, Promise<unknown>>()

function loadScript(src: string): Promise<unknown> {
  const loading =
    scripts.get(src) ??
    new Promise((onload, reject) => {
      function onerror(): void {
        scripts.delete(src)
        reject(new Error(`${src} didn't load`))
      }
      document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }))
    })
  scripts.set(src, loading)
  return loading
}

/** Loads, side by side, the scripts that the build kept out of the page. */
export async function loadAccountScripts(): Promise<void> {
  const named = document.querySelector<HTMLMetaElement>('meta[name=account-scripts]')?.content.split(' ') ?? []
  await Promise.all(named.map(loadScript))
}

/** Stores the built app for a start with no network. Where a browser refuses, the app still works online. */
export function prepareOfflineStart(): void {
  navigator.serviceWorker
    ?.register('/sw.js')
    // Left to itself, a browser may put off looking for a new build, and then start the old one offline.
    .then((registration) => registration.active && registration.update())
    .catch(console.warn)
}

export async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text })
  } catch (error) {
    // Closing the sheet is no failure.
    if (!isDomError(error, 'AbortError')) throw error
  }
}

/** Windows and some mail apps cut a longer link, or ignore it. */
const longestMailLink = 2000

export const composeMail: Ports['composeMail'] = async ({ subject = '', body }) => {
  const href = `mailto:?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body.replace(/\r?\n/g, '\r\n'))}`
  if (href.length > longestMailLink) return 'too_long'
  // In this tab, a webmail would take the app's place.
  await open(href)
  return 'opened'
}
