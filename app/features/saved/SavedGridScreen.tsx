import type { ReactElement } from 'react'
import { Page } from '../../ui/Page'

export function SavedGridScreen(): ReactElement {
  return <Page title="Saved" />
}
