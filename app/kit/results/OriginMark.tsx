import { parseLink } from '@va/contract/link'
import type { Origin } from '@va/contract/screen/spec'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import Clapperboard from 'lucide-react-native/icons/clapperboard'
import CloudSun from 'lucide-react-native/icons/cloud-sun'
import Code from 'lucide-react-native/icons/code'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type Glyph } from '../../ui/Icon'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { size, space, typeScale } from '../../ui/theme'
import type { Host } from '../host'
import { describeOrigin, type Filled } from './wording'

const icons: Record<Origin, Glyph> = {
  records: ShieldCheck,
  calendar: CalendarCheck,
  code: Code,
  forecast: CloudSun,
  films: Clapperboard,
}

/** The last line of a filled component. It draws nothing for what a model typed. */
export function OriginMark({ origin, coverage, props, host }: Filled & { host: Host }): ReactElement | null {
  const words = describeOrigin({ origin, coverage, props }, host.now())
  if (!origin || !words) return null
  const link = parseLink(coverage?.credit?.url ?? '')
  const line = (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon of={icons[origin]} size={14} tone="muted" />
      </View>
      <Text variant="footnote" tone={link ? 'accent' : 'muted'} style={styles.words}>
        {words}
      </Text>
      {link && (
        <View style={styles.icon}>
          <Icon of={ArrowUpRight} size={14} tone="accent" />
        </View>
      )}
    </View>
  )
  if (!link) return line
  return (
    <Press role="link" label={`${words}, ${link.host}`} style={styles.link} onPress={() => host.openUrl(link.href)}>
      {line}
    </Press>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6 },
  icon: { height: scalable(typeScale.footnote.line), justifyContent: 'center' },
  words: { flexShrink: 1 },
  link: {
    minHeight: size.target,
    maxWidth: '100%',
    marginVertical: -space.m,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
})
