import type { ReactElement } from 'react'
import { Page } from '../../ui/Page'

export function HomeScreen(): ReactElement {
  return <Page title="Home" />
}
