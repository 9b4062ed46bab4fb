import type { ReactElement } from 'react'
import type { ViewProps } from '../host'
import { RichBlocks } from '../markup/RichBlocks'

export function TextView({ props: { text }, host, isOpening }: ViewProps<'text'>): ReactElement {
  return <RichBlocks text={text} leads={isOpening} follows={!isOpening} host={host} />
}

TextView.drawsMarkup = true
