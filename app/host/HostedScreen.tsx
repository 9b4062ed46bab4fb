import type { Working } from '@va/contract/working'
import type { ReactElement } from 'react'
import { ScreenView, type ScreenViewProps } from '../kit/ScreenView'
import { SourceCount } from './SourceCount'
import { useHost, type Hosting } from './useHost'

type Props = Hosting & Omit<ScreenViewProps, 'host'> & { working?: Working | null }

/** A screen whose components can act: ask, open, remember and refill. */
export function HostedScreen({ working, isNew, underTitle, placeholders, children, ...hosting }: Props): ReactElement {
  const host = useHost(hosting)
  const sources = working?.sources ?? []
  return (
    <ScreenView
      screen={hosting.screen}
      host={host}
      isNew={isNew}
      placeholders={placeholders}
      underTitle={
        (sources.length > 0 || underTitle) && (
          <>
            {sources.length > 0 && <SourceCount sources={sources} />}
            {underTitle}
          </>
        )
      }
    >
      {children}
    </ScreenView>
  )
}
