import type { WorkingStep } from '@va/contract/working'
import CloudSun from 'lucide-react-native/icons/cloud-sun'
import Code from 'lucide-react-native/icons/code'
import Search from 'lucide-react-native/icons/search'
import { useState, type ReactElement } from 'react'
import { Platform, View } from 'react-native'
import { formatCount } from '../format/numbers'
import { Button } from '../ui/Button'
import { Icon, type Glyph } from '../ui/Icon'
import { Text } from '../ui/Text'
import { radius, space, themedStyles } from '../ui/theme'

const glyphs: Record<WorkingStep['tool'], Glyph> = { search: Search, run_code: Code, forecast: CloudSun }

function describe(step: WorkingStep): string {
  if (step.tool === 'search') return `Searched for “${step.query}”`
  return step.tool === 'forecast' ? `Looked up the forecast for ${step.place}` : 'Ran code'
}

export function WorkingStepView({ step }: { step: WorkingStep }): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.step}>
      <View style={styles.head}>
        <Icon of={glyphs[step.tool]} tone={step.failure ? 'danger' : 'muted'} size={18} />
        <View style={styles.words}>
          <Text variant="secondary" selectable>
            {describe(step)}
          </Text>
          {step.failure ? (
            <Text variant="footnote" tone="danger">
              Failed: {step.failure}
            </Text>
          ) : (
            step.tool === 'search' && (
              <Text variant="footnote" tone="muted">
                {step.results > 0 ? formatCount(step.results, 'result') : 'No results'}
              </Text>
            )
          )}
        </View>
      </View>
      {step.tool === 'run_code' && <Listing label="JavaScript" text={step.code} />}
      {step.tool === 'run_code' && step.output !== '' && <Listing label="Output" text={step.output} />}
    </View>
  )
}

const foldedLines = 24
const foldedCharacters = 2000

function Listing({ label, text }: { label: string; text: string }): ReactElement {
  const styles = useStyles()
  const [isWhole, setWhole] = useState(false)
  const start = text.slice(0, foldedCharacters).split('\n', foldedLines).join('\n')
  return (
    <View style={styles.listing}>
      <Text variant="axis" strong tone="muted">
        {label}
      </Text>
      <Text variant="footnote" selectable style={styles.code}>
        {isWhole ? text : start}
      </Text>
      {start.length < text.trimEnd().length && (
        <Button small kind="plain" label={isWhole ? 'Show less' : 'Show the rest'} onPress={() => setWhole(!isWhole)} />
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  step: { gap: space.s },
  head: { flexDirection: 'row', gap: space.s },
  words: { flex: 1 },
  listing: { gap: space.xs, padding: space.m, borderRadius: radius.control, backgroundColor: colors.page },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), writingDirection: 'ltr' },
}))
