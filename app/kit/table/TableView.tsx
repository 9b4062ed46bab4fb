import { definitionOf } from '@va/contract/kit'
import { formatAmount, toAmount } from '@va/contract/money'
import { itemKeys } from '@va/contract/screen/stored'
import { joinLines } from '@va/contract/text'
import { type } from 'arktype'
import Download from 'lucide-react-native/icons/download'
import { useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../../ui/Icon'
import { Press, useSingleTap } from '../../ui/Press'
import { ShowAll } from '../../ui/ShowAll'
import { inset, size, space } from '../../ui/theme'
import { useGrowingFold, useIsGrowing } from '../growth'
import type { Shown, ViewProps } from '../host'
import { usePlainText } from '../markup/RichText'
import { Panel } from '../Panel'
import { OriginMark } from '../results/OriginMark'
import { Headline, Readout, recordsOpener } from '../results/Readout'
import { RecordsGap } from '../results/RecordsGap'
import { indexOfKey, readViewState, useViewState } from '../viewState'
import { leadOf, subjectOf } from '../results/wording'
import { Grid } from './Grid'
import { readColumns, sortedOrder, type Sort, type SortKeys } from './sortRows'

const State = type({ 'sort?': type({ column: 'string', descending: 'boolean' }).or('undefined') })

type StoredSort = (typeof State.infer)['sort']

function sortOf(stored: StoredSort, columns: string[]): Sort | undefined {
  const column = indexOfKey(itemKeys(columns), stored?.column)
  return stored && column !== undefined ? { ...stored, column } : undefined
}

function orderOf(rows: string[][], keys: (SortKeys | undefined)[], sort?: Sort): number[] {
  const sortKeys = sort && keys[sort.column]
  return sortKeys ? sortedOrder(sortKeys, sort.descending) : [...rows.keys()]
}

const sorted = (rows: string[][], locale: string, sort?: Sort): string[][] =>
  orderOf(rows, sort ? readColumns(rows, locale) : [], sort).map((place) => rows[place] ?? [])

/** Up, then down, then back to the order that it came in. */
function nextSort(sort: StoredSort, column = ''): StoredSort {
  if (sort?.column !== column) return { column, descending: false }
  return sort.descending ? undefined : { column, descending: true }
}

function totalOf({
  props,
  coverage,
}: Pick<Shown<'table'>, 'props' | 'coverage'>): { caption: string; figure: string } | undefined {
  const { name, amount } = leadOf(coverage, props.spending)
  if (amount === undefined || !coverage?.currency) return undefined
  return { caption: name, figure: formatAmount(toAmount(amount), coverage.currency) }
}

export function TableView(view: ViewProps<'table'>): ReactElement {
  const { id, props, origin, coverage, host } = view
  const { title, spending } = props
  const [state, change] = useViewState(host, id, State)
  const plain = usePlainText()
  const { rows } = props
  const columns = props.columns.map((column) => plain(column))
  const sort = sortOf(state.sort, columns)
  const isGrowing = useIsGrowing()
  // Sorting waits for the last row, or each new one would move the others.
  const keys = useMemo(
    () => readColumns(isGrowing ? [] : rows.map((row) => row.map((cell) => plain(cell))), host.locale),
    [isGrowing, rows, plain, host],
  )
  const fold = useGrowingFold(rows.length, 8, spending ? 16 : 60)
  const once = useSingleTap()
  if (spending && rows.length === 0)
    return <RecordsGap id={id} title={title} query={spending} coverage={coverage} host={host} />

  const openRecords = recordsOpener(view)
  const lead = totalOf(view)
  const onSort = (column: number): void => {
    host.haptic('select')
    fold.restart()
    change({ sort: nextSort(state.sort, itemKeys(columns)[column]) })
  }
  const asShown = (all: string[][]): string[][] =>
    sorted(
      all.map((row) => row.map((cell) => plain(cell))),
      host.locale,
      sort,
    )
  const save = (): void =>
    void host.handOver.table({ props: { ...props, title: plain(title ?? ''), columns }, coverage }, asShown)

  const download = (
    <Press label="Download CSV" style={styles.download} onPress={() => once(save)}>
      <Icon of={Download} size={15} tone="muted" />
    </Press>
  )

  // With no title to stand beside, it shares the origin's line, and so needs none of its own.
  const isInFoot = origin !== undefined && !title?.trim()
  const action = isGrowing ? null : download

  return (
    <Panel flush title={title} action={isInFoot ? undefined : action}>
      {lead && (
        <View style={styles.lead}>
          <Readout {...lead} onOpenRecords={openRecords && (() => openRecords(title ?? subjectOf(spending)))} />
          <Headline coverage={coverage} query={spending} host={host} />
        </View>
      )}
      <Grid
        label={title}
        titles={props.columns}
        rows={rows}
        order={orderOf(rows, keys, sort).slice(0, fold.shown)}
        sorting={{ keys, sort, onSort }}
      />
      <View style={[styles.foot, origin && styles.marked]}>
        <ShowAll fold={fold} />
        <View style={isInFoot && styles.short}>
          <OriginMark origin={origin} coverage={coverage} props={props} host={host} />
        </View>
        {isInFoot && <View style={styles.corner}>{action}</View>}
      </View>
    </Panel>
  )
}

TableView.drawsMarkup = true

TableView.toText = ({ id, props, coverage, host }: Shown<'table'>): string => {
  const sort = sortOf(readViewState(host, id, State).sort, props.columns)
  const lead = totalOf({ props, coverage })
  const text = definitionOf('table').toText({ ...props, rows: sorted(props.rows, host.locale, sort) })
  return joinLines(text, lead && `${lead.caption}: ${lead.figure}`)
}

const styles = StyleSheet.create({
  lead: { paddingHorizontal: inset, paddingTop: space.m, paddingBottom: space.xs },
  foot: { paddingHorizontal: inset },
  download: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  short: { marginRight: size.target - inset },
  corner: { position: 'absolute', right: 0, bottom: 0 },
  marked: { paddingTop: space.xs, paddingBottom: space.m },
})
