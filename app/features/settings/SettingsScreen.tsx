import type { ReactElement } from 'react'
import { Page } from '../../ui/Page'

export function SettingsScreen(): ReactElement {
  return <Page title="Settings" />
}
