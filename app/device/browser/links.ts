import { codeInLink } from '@va/contract/account'
import type { Links } from '../../ports'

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
