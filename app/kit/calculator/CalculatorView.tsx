import { calculate, describeCalculation, type CalculatorInput } from '@va/contract/kit/calculator'
import { formatResult } from '@va/contract/numbers'
import { type } from 'arktype'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { decimalMarkOf } from '../../format/numbers'
import { IconButton } from '../../ui/Button'
import { Card, CardTitle } from '../../ui/Card'
import { ValueLine } from '../../ui/Figures'
import { directionOf } from '../../ui/layout'
import { space, themedStyles } from '../../ui/theme'
import type { Shown, ViewProps } from '../host'
import { Readout } from '../results/Readout'
import { readViewState, useViewState } from '../viewState'
import { InputControl } from './InputControl'
import { readEntry, type Entry } from './readEntry'

const State = type({ 'entries?': 'Record<string, string | number>' })

/** A model names the inputs, and "constructor" is a possible name. */
const entryOf = (entries: Record<string, Entry>, { name }: CalculatorInput): Entry | undefined =>
  Object.hasOwn(entries, name) ? entries[name] : undefined

export function CalculatorView({ id, props, host }: ViewProps<'calculator'>): ReactElement {
  const styles = useStyles()
  const { title, inputs, outputs } = props
  const [{ entries = {} }, change] = useViewState(host, id, State)
  const isChanged = inputs.some((input) => entryOf(entries, input) !== undefined)
  const mark = decimalMarkOf(host.locale)
  const results = calculate(
    props,
    inputs.map((input) => readEntry(input, entryOf(entries, input), mark)[0]),
  )
  const [main, ...others] = outputs.map(({ label, unit }, i) => ({
    name: label,
    figure: formatResult(results?.[i] ?? NaN, unit),
  }))

  const enter = (changed: CalculatorInput, entry: Entry): void => {
    const before = readViewState(host, id, State).entries
    host.viewState.set(id, { entries: { ...before, [changed.name]: entry } })
  }

  return (
    <Card>
      <View style={styles.results}>
        <CardTitle title={title} />
        <View style={[styles.main, directionOf(main?.name ?? '')]}>
          <View aria-live="polite" style={styles.readout}>
            {main && <Readout caption={main.name} figure={main.figure} wraps />}
          </View>
          <IconButton
            label="Reset"
            icon={RotateCcw}
            kind={isChanged ? 'plain' : 'quiet'}
            disabled={!isChanged}
            onPress={() => change({ entries: {} })}
          />
        </View>
        {others.map((result, i) => (
          <ValueLine key={i} {...result} tone="muted" />
        ))}
      </View>
      {inputs.map((input) => (
        <InputControl key={input.name} input={input} entry={entryOf(entries, input)} mark={mark} onEnter={enter} />
      ))}
    </Card>
  )
}

CalculatorView.toText = ({ id, props, host }: Shown<'calculator'>): string => {
  const { entries = {} } = readViewState(host, id, State)
  const read = props.inputs.map((input) => readEntry(input, entryOf(entries, input), decimalMarkOf(host.locale)))
  const [values, shown] = [read.map(([value]) => value), read.map(([, words]) => words)]
  return describeCalculation(props, shown, calculate(props, values))
}

const useStyles = themedStyles((colors) => ({
  results: {
    gap: space.s,
    margin: -space.l,
    marginBottom: space.xs,
    padding: space.l,
    backgroundColor: colors.accentTint,
  },
  main: { alignItems: 'flex-end', gap: space.s },
  readout: { flex: 1 },
}))
