import type { ReactElement } from 'react'
import { Page } from '../../ui/Page'

export function SavedAnswerScreen(): ReactElement {
  return <Page title="Saved" />
}
