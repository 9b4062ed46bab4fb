import type { ReactElement } from 'react'
import { useAbout } from '../../../host/context'
import { Notice } from '../../../ui/Notice'

/** A line from whoever runs the relay, such as that its answers are scripted. */
export function RelayNotice(): ReactElement | null {
  const notice = useAbout()?.notice
  return notice ? <Notice text={notice.text} /> : null
}
