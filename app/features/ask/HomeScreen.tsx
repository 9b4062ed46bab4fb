import type { ReactElement } from 'react'
import { AboveKeyboard } from '../../ui/keyboard'
import { Page } from '../../ui/Page'
import { AskBar } from './bar/AskBar'
import { ThreadList } from './home/ThreadList'

export function HomeScreen(): ReactElement {
  return (
    <Page title="Ask">
      <AboveKeyboard>
        <ThreadList />
        <AskBar />
      </AboveKeyboard>
    </Page>
  )
}
