import type { PropsOf } from '@va/contract/kit'
import { calculate, describeCalculation, formatInput, type CalculatorInput } from '@va/contract/kit/calculator'
import { plainText } from '@va/contract/markup/plainText'
import { formatResult } from '@va/contract/numbers'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { memo, useCallback, useDeferredValue, type ReactElement } from 'react'
import { View } from 'react-native'
import { decimalMarkOf } from '../../format/numbers'
import { IconButton } from '../../ui/Button'
import { BigFigure } from '../../ui/Figures'
import { Gradual } from '../../ui/later'
import { directionOf, useContentWidth } from '../../ui/layout'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { inset, space, themedStyles, typeScale } from '../../ui/theme'
import { CurvePlot } from '../chart/CurvePlot'
import type { Host, Shown, ViewProps } from '../host'
import { RichText, usePlainText } from '../markup/RichText'
import { Panel } from '../Panel'
import { readViewState, useViewState } from '../viewState'
import { InputControl } from './InputControl'
import { entryOf, readInputs, State, type Entry } from './readEntry'

export function CalculatorView({ id, props, host }: ViewProps<'calculator'>): ReactElement {
  const styles = useStyles()
  const plain = usePlainText()
  const [width, onLayout] = useContentWidth()
  const { title, inputs, outputs } = props
  const [state, change] = useViewState(host, id, State)
  const { entries = {} } = state
  // The slider and the result are drawn first, and a slow phone skips the curves that it has no time for.
  const plotted = useDeferredValue(state.entries)
  const isChanged = inputs.some((input) => entryOf(entries, input) !== undefined)
  const mark = decimalMarkOf(host.locale)
  const values = calculate(props, readInputs(props, state, host.locale).entered)
  const [main, ...others] = outputs.map(({ name, label, unit }) => ({
    label,
    figure: formatResult(values?.get(name) ?? NaN, unit && plain(unit)),
  }))

  const enter = useCallback(
    ({ name }: CalculatorInput, entry: Entry): void =>
      host.viewState.set(id, { entries: { ...readViewState(host, id, State).entries, [name]: entry } }),
    [host, id],
  )

  return (
    <Panel flush title={title}>
      <View style={styles.results}>
        {main && (
          <View style={directionOf(main.label)}>
            <View aria-live="polite" style={styles.main}>
              <RichText text={main.label} variant="footnote" strong tone="accent" />
              <View style={[styles.figure, directionOf(main.label)]}>
                <BigFigure text={main.figure} />
              </View>
            </View>
            <IconButton
              label="Reset"
              icon={RotateCcw}
              kind={isChanged ? 'plain' : 'quiet'}
              disabled={!isChanged}
              onPress={() => change({ entries: {} })}
            />
          </View>
        )}
        {others.map(({ label, figure }, i) => (
          <View key={i} style={[styles.other, directionOf(label)]}>
            <RichText text={label} variant="cell" tone="soft" style={styles.words} />
            <Text variant="cell" strong tabular style={styles.words}>
              {figure}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.controls}>
        {props.plot ? <ResultCurve props={props} entries={plotted} host={host} /> : null}
        <View style={[styles.inputs, directionOf(inputs[0]?.label ?? '')]} onLayout={onLayout}>
          <Gradual first={8}>
            {inputs.map((input) => (
              <InputControl
                key={input.name}
                input={input}
                entry={entryOf(entries, input)}
                mark={mark}
                width={width}
                onEnter={enter}
              />
            ))}
          </Gradual>
        </View>
      </View>
    </Panel>
  )
}

type CurveProps = { props: PropsOf<'calculator'>; entries?: Record<string, Entry>; host: Host }

/** The main result over the whole of one slider, with a dot where the slider stands. */
const ResultCurve = memo(function ResultCurve({ props, entries = {}, host }: CurveProps): ReactElement | null {
  const index = props.inputs.findIndex(({ name }) => name === props.plot)
  const [input, main] = [props.inputs[index], props.outputs[0]]
  if (!input || !main) return null
  const { entered } = readInputs(props, { entries }, host.locale)
  const curve = (x: number): number =>
    calculate(
      props,
      entered.map((value, i) => (i === index ? x : value)),
    )?.get(main.name) ?? NaN
  const here = entered.slice(index, index + 1).filter((x) => Number.isFinite(x + curve(x)))
  const graph = {
    curves: [curve],
    // A typed value may lie beyond the slider's ends.
    from: Math.min(input.min ?? 0, ...here),
    to: Math.max(input.max ?? 0, ...here),
    marks: here.map((x) => ({ x, y: curve(x), label: formatInput(x, input) })),
  }
  const name = `${main.label} by ${input.label}`
  return <CurvePlot isInset {...{ graph, name, host }} names={[main.label]} unit={main.unit} xUnit={input.label} />
})

CalculatorView.drawsMarkup = true

CalculatorView.toText = ({ id, props, host, screen }: Shown<'calculator'>): string => {
  // A choice is stored by its label as the model wrote it, markup and all.
  const written = screen.filter((each) => each.type === 'calculator').find((each) => each.id === id)
  const { entered, shown } = readInputs(written?.props ?? props, host.viewState.get(id), host.locale)
  const clean = shown.map((words) => (written?.marked ? plainText(words, written) : words))
  return describeCalculation(props, clean, calculate(props, entered))
}

const useStyles = themedStyles((colors) => ({
  results: { gap: 2, paddingHorizontal: inset, paddingVertical: space.m, backgroundColor: colors.accentTint },
  main: { flex: 1 },
  // It holds its height as a longer figure steps down in size, so the slider below stays under the finger.
  figure: { minHeight: scalable(typeScale.display.line), alignItems: 'center' },
  other: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.m },
  words: { maxWidth: '100%' },
  controls: { gap: space.s, paddingHorizontal: inset, paddingVertical: space.m },
  inputs: { flexWrap: 'wrap', columnGap: space.l, rowGap: 10 },
}))
