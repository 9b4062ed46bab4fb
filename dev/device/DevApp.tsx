import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState, type ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { useStore } from 'zustand'
import type { Ports } from '../../app/ports'
import { App } from '../../app/shell/App'
import { Icon } from '../../app/ui/Icon'
import { Notice } from '../../app/ui/Notice'
import { Press } from '../../app/ui/Press'
import { Text } from '../../app/ui/Text'
import { space, themedStyles } from '../../app/ui/theme'
import { PhonePanel } from './PhonePanel'
import { sampleRecords, samplesLabels } from './sampleRecords'
import { simulatedPhone } from './simulatedPhone'
import { typedSpeech } from './typedSpeech'
import { withStandIns } from './withStandIns'

/** The app under a strip that opens the simulated phone's settings. The panel takes its own room, and covers nothing. */
export function DevApp({ real }: { real: Ports }): ReactElement {
  const styles = useStyles()
  const [isOpen, setOpen] = useState(false)
  const [phone] = useState(simulatedPhone)
  const [speech] = useState(() => typedSpeech(phone))
  const [samples] = useState(() => sampleRecords(real))
  const [ports] = useState<Ports>(() => ({
    ...withStandIns(real, phone),
    speech,
    openStorage: samples.openStorage,
    links: { ...real.links, openSystemSettings: async () => setOpen(true) },
  }))
  const isListening = useStore(speech.script, (script) => script.isListening)
  const { status, failure } = useStore(samples.state)
  const samplesLabel = samplesLabels[status]

  return (
    <View style={styles.fill}>
      <View role="complementary" aria-label="Development" style={styles.panel}>
        <View style={styles.strips}>
          <Press label="Simulated phone" aria-expanded={isOpen} style={styles.strip} onPress={() => setOpen(!isOpen)}>
            <Text variant="axis" tone="muted">
              Simulated phone{isListening && ' · recording'}
            </Text>
            <Icon of={isOpen ? ChevronUp : ChevronDown} size={14} tone="muted" />
          </Press>

          {samplesLabel && (
            <Press label={samplesLabel} style={styles.strip} onPress={samples.toggle}>
              <Text variant="axis" tone="accent">
                {samplesLabel}
              </Text>
            </Press>
          )}

          <Press role="link" label="Gallery" style={styles.strip} onPress={() => location.assign('/gallery')}>
            <Text variant="axis" tone="accent">
              Gallery
            </Text>
          </Press>
        </View>
        {failure && <Notice text={failure} />}
        {isOpen && <PhonePanel phone={phone} speech={speech} />}
      </View>
      {status === 'changing' ? (
        <ActivityIndicator aria-label="Changing the records" style={styles.waiting} />
      ) : (
        <App ports={ports} />
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  waiting: { flex: 1, backgroundColor: colors.page },
  panel: { maxHeight: '45%', backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.hairline },
  strips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.l },
  strip: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    outlineOffset: -2,
  },
}))
