import { alignRows } from '@va/contract/kit/comparison'
import { type } from 'arktype'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Divider } from '../../ui/Card'
import { isRightToLeft, useIsLargeText } from '../../ui/layout'
import { ShowAll, useFold } from '../../ui/ShowAll'
import { Text } from '../../ui/Text'
import { space } from '../../ui/theme'
import { Toggle } from '../../ui/Toggle'
import type { ViewProps } from '../host'
import { useViewState } from '../viewState'
import { ComparisonHeader, ComparisonRow, isSame } from './ComparisonRow'

const State = type({ 'differencesOnly?': 'boolean' })

export function ComparisonView({ id, props, host }: ViewProps<'comparison'>): ReactElement {
  const [{ differencesOnly = false }, change] = useViewState(host, id, State)
  const all = alignRows(props)
  const different = all.filter((row) => !isSame(row))
  const rows = differencesOnly ? different : all
  const fold = useFold(rows.length, 12)
  const layout = {
    titles: { left: props.left.title, right: props.right.title },
    isStacked: useIsLargeText(),
    isRightToLeft: isRightToLeft(all[0]?.key ?? ''),
  }

  return (
    <Card flush>
      {different.length < all.length && (
        <>
          <Toggle
            label="Differences only"
            value={differencesOnly}
            onChange={(value) => change({ differencesOnly: value })}
          />
          <Divider />
        </>
      )}
      <View style={styles.content}>
        <View role="table" aria-label={`${props.left.title} compared with ${props.right.title}`}>
          <ComparisonHeader {...layout} />
          {rows.slice(0, fold.shown).map((row, i) => (
            <ComparisonRow key={i} row={row} {...layout} />
          ))}
        </View>
        {rows.length === 0 && (
          <Text variant="secondary" tone="muted" style={styles.note}>
            The two are the same in every row.
          </Text>
        )}
        <ShowAll fold={fold} />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  content: { padding: space.l, paddingBottom: space.xs },
  note: { paddingBottom: space.m },
})
