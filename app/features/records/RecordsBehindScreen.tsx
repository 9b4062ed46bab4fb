import type { ReactElement } from 'react'
import { Page } from '../../ui/Page'

export function RecordsBehindScreen(): ReactElement {
  return <Page title="Records" />
}
