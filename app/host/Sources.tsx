import { parseLink } from '@va/contract/link'
import type { Source } from '@va/contract/working'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import Globe from 'lucide-react-native/icons/globe'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatCount } from '../format/numbers'
import type { Links } from '../ports'
import { Chip } from '../ui/Chip'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Row'
import { Sheet } from '../ui/Sheet'
import { space } from '../ui/theme'
import { toast } from '../ui/toast'
import { usePorts } from './context'

/** Opens an `https:` address, and nothing else. */
export function openLink(links: Links, url: string): void {
  const link = parseLink(url)
  if (link) links.open(link.href).catch(() => toast.failed(`Couldn't open ${link.host}.`))
}

export function SourceList({ sources }: { sources: Source[] }): ReactElement {
  const { links } = usePorts()
  return (
    <View>
      {sources.map(({ title, url }, i) => {
        const link = parseLink(url)
        return (
          <Row
            key={i}
            title={title || (link?.host ?? 'Untitled page')}
            detail={link?.href ?? url}
            lines={2}
            style={styles.row}
            {...(link && {
              role: 'link',
              trailing: <Icon of={ArrowUpRight} tone="accent" size={18} />,
              onPress: () => openLink(links, url),
            })}
          />
        )
      })}
    </View>
  )
}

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

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: space.s },
  chip: { alignSelf: 'flex-start' },
})
