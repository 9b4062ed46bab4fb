import type { Working, WorkingStep } from '@va/contract/working'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Divider } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Press } from '../ui/Press'
import { Text } from '../ui/Text'
import { radius, size, space } from '../ui/theme'
import { SourceList } from './SourceList'
import { WorkingStepView } from './WorkingStepView'

type Props = PropsWithChildren<{ working?: Working | null; onOpen?: () => void }>

/** A disclosure of what the relay did for an answer. Its children follow inside it, and mount only once it is open. */
export function ShowWorking({ working, onOpen, children }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false)
  const toggle = (): void => {
    setOpen(!isOpen)
    if (!isOpen) onOpen?.()
  }
  return (
    <View>
      <Press label="Show working" aria-expanded={isOpen} style={styles.toggle} onPress={toggle}>
        <Text variant="secondary" strong tone="muted">
          Show working
        </Text>
        <Icon of={isOpen ? ChevronDown : ChevronRight} tone="muted" size={18} />
      </Press>
      {isOpen && (
        <Card style={styles.card}>
          <Steps working={working ?? { sources: [] }} />
          {children ? <Divider /> : null}
          {children}
        </Card>
      )}
    </View>
  )
}

const stepsOf = ({ steps, code, codeOutput = '' }: Working): WorkingStep[] =>
  steps ?? (code ? [{ tool: 'run_code', code, output: codeOutput }] : [])

function Steps({ working }: { working: Working }): ReactElement {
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
      {!hasSources && !steps.some(({ tool }) => tool === 'search') && (
        <Text variant="secondary" tone="muted">
          {steps.length > 0 ? 'No web search was used.' : 'No web search or code was used for this answer.'}
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: size.target,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.thumbnail,
  },
  card: { gap: space.l },
})
