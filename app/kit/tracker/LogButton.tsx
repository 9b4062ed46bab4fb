import { dayOf } from '@va/contract/day'
import type { Tracked } from '@va/contract/query/findings'
import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { readMeasure, type Measure } from '../../format/measure'
import { decimalMarkOf } from '../../format/numbers'
import { Button } from '../../ui/Button'
import { Field } from '../../ui/Field'
import { Icon } from '../../ui/Icon'
import { Sheet } from '../../ui/Sheet'
import { Text } from '../../ui/Text'
import { size, space } from '../../ui/theme'
import { storageFailure, toast } from '../../ui/toast'
import type { Host } from '../host'

type Props = { name: string; latest?: Tracked['latest']; host: Pick<Host, 'now' | 'locale' | 'logMeasurement'> }

/** Logs today's entry: a habit with one tap, and anything else once its value is typed. */
export function LogButton({ name, latest, host }: Props): ReactElement {
  const [typed, setTyped] = useState({ value: '', unit: latest?.unit ?? '' })
  const [isOpen, setOpen] = useState(false)
  const [error, setError] = useState<string>()
  const [isBusy, setBusy] = useState(false)
  // Until the tracker has been read again, a second tap would log the day twice.
  const [loggedAfter, setLoggedAfter] = useState<Props['latest']>()
  if (loggedAfter && loggedAfter !== latest) setLoggedAfter(undefined)

  function log(measure: Measure, onLogged: () => void, onFailed: (message: string) => void): void {
    setBusy(true)
    void host
      .logMeasurement({ title: name, ...measure })
      .then(onLogged, () => onFailed(storageFailure('log that')))
      .finally(() => setBusy(false))
  }

  if (latest && latest.value === undefined) {
    const isDone = latest.day === dayOf(host.now()) || loggedAfter === latest
    return isDone ? (
      <View style={styles.done}>
        <Icon of={Check} tone="success" size={18} />
        <Text variant="secondary" strong tone="success">
          Done today
        </Text>
      </View>
    ) : (
      <Button
        small
        kind="tinted"
        icon={Plus}
        label="Log today"
        aria-label={`Log today: ${name}`}
        disabled={isBusy}
        onPress={() => log({}, () => setLoggedAfter(latest), toast.failed)}
      />
    )
  }

  function close(): void {
    setTyped({ ...typed, value: '' })
    setOpen(false)
  }

  function save(): void {
    const { problem, ...measure } = readMeasure(typed.value, typed.unit, decimalMarkOf(host.locale) === ',' ? '.' : ',')
    const isMissing = measure.value === undefined && typed.unit.trim() !== ''
    setError(problem ?? (isMissing ? 'Enter a value.' : undefined))
    if (!problem && !isMissing && !isBusy) log(measure, close, setError)
  }

  function open(): void {
    if (typed.value === '') setTyped({ value: '', unit: latest?.unit ?? '' })
    setOpen(true)
  }

  return (
    <>
      <Button small kind="tinted" icon={Plus} label="Log" aria-label={`Log ${name}`} onPress={open} />
      {isOpen && (
        <Sheet title={name} isBusy={isBusy} onClose={() => setOpen(false)}>
          <View style={styles.fields}>
            <View style={styles.value}>
              <Field
                autoFocus
                label="Value"
                inputMode={latest?.value?.startsWith('-') || typed.unit.includes('°') ? 'text' : 'decimal'}
                placeholder={latest?.value ?? 'None for a habit'}
                value={typed.value}
                error={error}
                onChangeText={(value) => setTyped({ ...typed, value })}
                onSubmitEditing={save}
              />
            </View>
            <View style={styles.unit}>
              <Field
                label="Unit"
                autoCapitalize="none"
                autoCorrect={false}
                value={typed.unit}
                onChangeText={(unit) => setTyped({ ...typed, unit })}
                onSubmitEditing={save}
              />
            </View>
          </View>
          <Button label="Log for today" busy={isBusy} onPress={save} />
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  done: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  fields: { flexDirection: 'row', gap: space.m },
  value: { flex: 2 },
  unit: { flex: 1 },
})
