import type { Source } from '@va/contract/working'
import Globe from 'lucide-react-native/icons/globe'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatCount } from '../format/numbers'
import { Chip } from '../ui/Chip'
import { Sheet } from '../ui/Sheet'
import { SourceList } from './SourceList'

export function SourceCount({ sources }: { sources: Source[] }): ReactElement {
  const [isOpen, setOpen] = useState(false)
  const label = formatCount(sources.length, 'source')
  return (
    <>
      <Chip label={label} icon={Globe} style={styles.chip} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Found by searching" onClose={() => setOpen(false)}>
          <SourceList sources={sources} />
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start' } })
