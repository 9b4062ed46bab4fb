import type { ReactElement } from 'react'
import { Page } from '../../ui/Page'

export function RecordEditorScreen(): ReactElement {
  return <Page title="Record" />
}
