import type { ReactElement } from 'react'
import { Page } from '../../ui/Page'

export function AnswerScreen(): ReactElement {
  return <Page title="Answer" />
}
