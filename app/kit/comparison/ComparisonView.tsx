import { alignRows, isSame, pickedSide, sidesOf } from '@va/contract/kit/comparison'
import { type } from 'arktype'
import { useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Divider } from '../../ui/Card'
import { Press } from '../../ui/Press'
import { ShowAll } from '../../ui/ShowAll'
import { SwitchMark } from '../../ui/SwitchMark'
import { Text } from '../../ui/Text'
import { inset, size, space } from '../../ui/theme'
import { useGrowingFold, useIsGrowing } from '../growth'
import type { ViewProps } from '../host'
import { Panel } from '../Panel'
import { Grid } from '../table/Grid'
import { useViewState } from '../viewState'

const State = type({ 'differencesOnly?': 'boolean' })

export function ComparisonView({ id, props, host }: ViewProps<'comparison'>): ReactElement {
  const [{ differencesOnly = false }, change] = useViewState(host, id, State)
  const { titles, rows, different } = useMemo(() => {
    const aligned = alignRows(props)
    return {
      titles: ['', ...sidesOf(props).map(({ title }) => title)],
      rows: aligned.map(({ key, values }) => [key, ...values.map((value) => value ?? '')]),
      different: aligned.flatMap((row, i) => (isSame(row) ? [] : i)),
    }
  }, [props])
  const order = differencesOnly ? different : [...rows.keys()]
  const fold = useGrowingFold(order.length, 12, 30)
  const pick = pickedSide(props)
  const isGrowing = useIsGrowing()

  return (
    <Panel flush title={props.title}>
      <Grid
        isComparison
        label={`${titles[1]} compared with ${titles.slice(2).join(' and ')}`}
        titles={titles}
        rows={rows}
        order={order.slice(0, fold.shown)}
        picked={pick === undefined ? undefined : pick + 1}
      />
      <View style={styles.inset}>
        {order.length === 0 && (
          <Text variant="cell" tone="muted" style={styles.note}>
            {titles.length === 3 ? 'The two are' : 'They are'} the same in every row.
          </Text>
        )}
        <ShowAll fold={fold} />
      </View>
      {different.length < rows.length && !isGrowing && (
        <>
          <Divider />
          <Press
            role="switch"
            label="Differences only"
            aria-checked={differencesOnly}
            style={[styles.inset, styles.toggle]}
            onPress={() => change({ differencesOnly: !differencesOnly })}
          >
            <Text variant="footnote" tone="muted" style={styles.fill}>
              Differences only
            </Text>
            <SwitchMark value={differencesOnly} />
          </Press>
        </>
      )}
    </Panel>
  )
}

ComparisonView.drawsMarkup = true

const styles = StyleSheet.create({
  inset: { paddingHorizontal: inset },
  note: { paddingVertical: space.m },
  toggle: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.s, outlineOffset: -2 },
  fill: { flex: 1 },
})
