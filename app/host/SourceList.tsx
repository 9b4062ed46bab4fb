import { parseLink } from '@va/contract/link'
import type { Source } from '@va/contract/working'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Row'
import { space } from '../ui/theme'
import { usePorts } from './context'
import { openLink } from './openLink'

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

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, paddingVertical: space.s } })
