import { parseLink } from '@va/contract/link'
import type { Links } from '../ports'
import { toast } from '../ui/toast'

/** Opens an `https:` address, and nothing else. */
export function openLink(links: Links, url: string): void {
  const link = parseLink(url)
  if (link) links.open(link.href).catch(() => toast.failed(`Couldn't open ${link.host}.`))
}
