import type { ReactElement } from 'react'
import { Page } from '../../ui/Page'

export function CreditsScreen(): ReactElement {
  return <Page title="Credits" />
}
