import { definitionOf } from '@va/contract/kit'
import { formatAmount, toAmount } from '@va/contract/money'
import { itemKeys } from '@va/contract/screen/stored'
import { joinLines } from '@va/contract/text'
import { type } from 'arktype'
import { useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, CardTitle } from '../../ui/Card'
import { isRightToLeft, useContentWidth } from '../../ui/layout'
import { ShowAll, useFold } from '../../ui/ShowAll'
import { useTextScale } from '../../ui/textScale'
import { space } from '../../ui/theme'
import type { Shown, ViewProps } from '../host'
import { OriginMark } from '../results/OriginMark'
import { Headline, Readout, recordsOpener } from '../results/Readout'
import { RecordsGap } from '../results/RecordsGap'
import { indexOfKey, readViewState, useViewState } from '../viewState'
import { leadOf } from '../results/wording'
import { layOutColumns } from './layOutColumns'
import { sortRows, type Sort } from './sortRows'
import { TableFrame } from './TableFrame'
import { TableHeader } from './TableHeader'
import { TableRow } from './TableRow'

const State = type({ 'sort?': type({ column: 'string', descending: 'boolean' }).or('undefined') })

type StoredSort = (typeof State.infer)['sort']

function sortOf(stored: StoredSort, columns: string[]): Sort | undefined {
  const column = indexOfKey(itemKeys(columns), stored?.column)
  return stored && column !== undefined ? { ...stored, column } : undefined
}

/** Up, then down, then back to the order that it came in. */
function nextSort(sort: StoredSort, column = ''): StoredSort {
  if (sort?.column !== column) return { column, descending: false }
  return sort.descending ? undefined : { column, descending: true }
}

function totalOf({
  props,
  coverage,
}: Pick<Shown<'table'>, 'props' | 'coverage'>): { caption: string; figure: string } | undefined {
  const { name, amount } = leadOf(coverage, props.spending?.per)
  if (amount === undefined || !coverage?.currency) return undefined
  return { caption: name, figure: formatAmount(toAmount(amount), coverage.currency) }
}

export function TableView(view: ViewProps<'table'>): ReactElement {
  const { id, props, origin, coverage, host } = view
  const { title, spending } = props
  const [state, change] = useViewState(host, id, State)
  const sort = useMemo(() => sortOf(state.sort, props.columns), [state.sort, props])
  const [contentWidth, onLayout] = useContentWidth()
  const width = contentWidth + 2 * space.l
  const textScale = useTextScale()
  const fold = useFold(props.rows.length)
  const rows = useMemo(() => (sort ? sortRows(props.rows, sort, host.locale) : props.rows), [props, sort, host])
  const layout = useMemo(() => layOutColumns(props.columns, props.rows, width, textScale), [props, width, textScale])
  if (spending && rows.length === 0)
    return <RecordsGap id={id} title={title} query={spending} coverage={coverage} host={host} />

  const openRecords = recordsOpener(view)
  const lead = totalOf(view)
  const grid = { ...layout, isMirrored: isRightToLeft(props.columns.join('')) }
  const onSort = (column: number): void => {
    host.haptic('select')
    fold.restart()
    change({ sort: nextSort(state.sort, itemKeys(props.columns)[column]) })
  }

  return (
    <Card>
      <CardTitle title={title} />
      {lead && (
        <View>
          <Readout {...lead} onOpenRecords={openRecords && (() => openRecords(title ?? 'Spending'))} />
          <Headline coverage={coverage} query={spending} host={host} />
        </View>
      )}
      <View style={styles.table} onLayout={onLayout}>
        <TableFrame {...grid} label={title} width={width}>
          <TableHeader {...grid} sort={sort} onSort={onSort} />
          {rows.slice(0, fold.shown).map((cells, i) => (
            <TableRow key={i} {...grid} cells={cells} />
          ))}
        </TableFrame>
        <ShowAll fold={fold} />
      </View>
      <OriginMark origin={origin} coverage={coverage} props={props} host={host} />
    </Card>
  )
}

TableView.toText = ({ id, props, coverage, host }: Shown<'table'>): string => {
  const sort = sortOf(readViewState(host, id, State).sort, props.columns)
  const lead = totalOf({ props, coverage })
  const text = definitionOf('table').toText({
    ...props,
    rows: sort ? sortRows(props.rows, sort, host.locale) : props.rows,
  })
  return joinLines(text, lead && `${lead.caption}: ${lead.figure}`)
}

const styles = StyleSheet.create({ table: { marginVertical: -space.s } })
