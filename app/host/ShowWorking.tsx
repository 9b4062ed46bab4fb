import { isFields, omit, parseJson } from '@va/contract/json'
import { alternativesOf } from '@va/contract/text'
import type { Working, WorkingStep } from '@va/contract/working'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import CloudSun from 'lucide-react-native/icons/cloud-sun'
import Code from 'lucide-react-native/icons/code'
import Globe from 'lucide-react-native/icons/globe'
import Search from 'lucide-react-native/icons/search'
import Wallet from 'lucide-react-native/icons/wallet'
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { formatCount } from '../format/numbers'
import { Button } from '../ui/Button'
import { Card, Divider } from '../ui/Card'
import { Icon, type Glyph } from '../ui/Icon'
import { useIsLargeText } from '../ui/layout'
import { Press } from '../ui/Press'
import { Text } from '../ui/Text'
import { useTextScale } from '../ui/textScale'
import { radius, size, space, themedStyles } from '../ui/theme'
import { SourceList } from './Sources'

const glyphs: Record<WorkingStep['tool'], Glyph> = {
  search: Search,
  run_code: Code,
  forecast: CloudSun,
  read_records: Wallet,
  read_page: Globe,
}

function describe(step: WorkingStep): string {
  if (step.tool === 'search') return `Searched for “${step.query}”`
  if (step.tool === 'read_page') return `${step.failure ? 'Tried to read' : 'Read'} ${step.url}`
  if (step.tool === 'read_records') return `Asked for your records: ${describeQuery(step.query)}`
  return step.tool === 'forecast' ? `Looked up the forecast for ${step.place}` : 'Ran code'
}

/** The shorthand reads well without its punctuation: "spending last month, by category". */
function describeQuery(written: string): string {
  const query = parseJson(written)
  if (!isFields(query)) return written
  const terms = Object.entries(omit(query, 'card', 'chart', 'table', 'title')).map(([key, value]) => {
    const words = ['spending', 'when', 'vs'].includes(key) ? describePeriod(String(value)) : String(value)
    if (key === 'match') return `matching “${alternativesOf(words).join('” or “')}”`
    return key === 'list' || key === 'when' ? words : `${key} ${words}`
  })
  return terms.join(', ')
}

const describePeriod = (period: string): string =>
  period === 'all' ? 'of all time' : /^[a-z]/.test(period) ? period.replaceAll('-', ' ') : period

function describeResult(step: WorkingStep): string | undefined {
  if (step.tool === 'search') return step.results > 0 ? formatCount(step.results, 'result') : 'No results'
  if (step.tool === 'read_page') return step.extent && formatCount(step.extent.total, step.extent.unit)
  if (step.tool !== 'read_records') return undefined
  const { totals, records } = step
  const read = [totals > 0 && formatCount(totals, 'total'), records > 0 && formatCount(records, 'record')]
  return `Got ${read.filter(Boolean).join(' and ') || 'none'}`
}

function WorkingStepView({ step }: { step: WorkingStep }): ReactElement {
  const result = step.failure ? `Failed: ${step.failure}` : describeResult(step)
  const styles = useStyles()
  return (
    <View style={styles.step}>
      <View style={styles.head}>
        <Icon of={glyphs[step.tool]} tone={step.failure ? 'danger' : 'muted'} size={18} />
        <View style={styles.words}>
          <Text variant="secondary" selectable>
            {describe(step)}
          </Text>
          {result && (
            <Text variant="footnote" tone={step.failure ? 'danger' : 'muted'}>
              {result}
            </Text>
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

type Props = PropsWithChildren<{
  working?: Working | null
  /** The screen's other actions, which share its row. */
  actions?: ReactNode
  onOpen?: () => void
  /** The device lost touch before the answer ended. */
  isPartial?: boolean
}>

/** Where the actions leave only this much, "Show working" stays beside them, a word to a line. */
const twoLinesWidth = 72

/** A disclosure of what the relay did for an answer. Its children follow inside it, and mount only once it is open. */
export function ShowWorking({ working, actions, onOpen, isPartial, children }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false)
  const scale = useTextScale()
  const isLargeText = useIsLargeText()
  const toggle = (): void => {
    setOpen(!isOpen)
    if (!isOpen) onOpen?.()
  }
  return (
    <View>
      <View style={styles.row}>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
        <View style={Boolean(actions) && !isLargeText && [styles.rest, { flexBasis: twoLinesWidth * scale }]}>
          <Press label="Show working" aria-expanded={isOpen} style={styles.toggle} onPress={toggle}>
            <Text variant="footnote" tone="muted" style={styles.label}>
              Show working
            </Text>
            <Icon of={isOpen ? ChevronDown : ChevronRight} tone="muted" size={14} />
          </Press>
        </View>
      </View>
      {isOpen && (
        <Card style={styles.card}>
          <Steps working={working ?? { sources: [] }} isPartial={isPartial} />
          {children ? <Divider /> : null}
          {children}
        </Card>
      )}
    </View>
  )
}

const stepsOf = ({ steps, code, codeOutput = '' }: Working): WorkingStep[] =>
  steps ?? (code ? [{ tool: 'run_code', code, output: codeOutput }] : [])

function Steps({ working, isPartial }: { working: Working; isPartial?: boolean }): ReactElement {
  const steps = stepsOf(working)
  const hasSources = working.sources.length > 0
  return (
    <>
      {steps.map((step, i) => (
        <WorkingStepView key={i} step={step} />
      ))}
      {hasSources && (
        <View>
          <Text heading={3} variant="secondary" strong>
            Sources
          </Text>
          <SourceList sources={working.sources} />
        </View>
      )}
      {isPartial && (
        <Text variant="secondary" tone="muted">
          The connection was lost, so any search or code after that is not listed.
        </Text>
      )}
      {!isPartial && !hasSources && !steps.some(({ tool }) => tool === 'search') && (
        <Text variant="secondary" tone="muted">
          {steps.length > 0 ? 'No web search was used.' : 'No web search or code was used for this answer.'}
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, marginStart: -space.m },
  rest: { flexGrow: 1, alignItems: 'flex-end' },
  label: { flexShrink: 1, textAlign: 'right' },
  toggle: {
    minHeight: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    borderRadius: radius.thumbnail,
  },
  card: { gap: space.l },
})

const useStyles = themedStyles((colors) => ({
  step: { gap: space.s },
  head: { flexDirection: 'row', gap: space.s },
  words: { flex: 1 },
  listing: { gap: space.xs, padding: space.m, borderRadius: radius.control, backgroundColor: colors.page },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), writingDirection: 'ltr' },
}))
