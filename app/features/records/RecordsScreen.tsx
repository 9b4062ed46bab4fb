import type { ReactElement } from 'react'
import { Page } from '../../ui/Page'

export function RecordsScreen(): ReactElement {
  return <Page title="Records" />
}
