import { toggled } from '@va/contract/lists'
import { itemKeys } from '@va/contract/screen/stored'
import { joinLines } from '@va/contract/text'
import { type } from 'arktype'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, CardTitle } from '../../ui/Card'
import { ShowAll, useFold } from '../../ui/ShowAll'
import { space } from '../../ui/theme'
import { TickRow } from '../../ui/TickRow'
import type { Shown, ViewProps } from '../host'
import { OriginMark } from '../results/OriginMark'
import { RecordsGap } from '../results/RecordsGap'
import { readViewState, useViewState } from '../viewState'

const State = type({ 'ticked?': 'string[]' })

type Item = { text: string; name: string }

const named = (items: string[]): Item[] => itemKeys(items).map((name, i) => ({ name, text: items[i] ?? '' }))

export function ListView({ id, props, origin, coverage, host }: ViewProps<'list'>): ReactElement {
  const { title, ordered, records } = props
  const items = named(props.items)
  const [state, change] = useViewState(host, id, State)
  const fold = useFold(items.length)
  if (records && items.length === 0)
    return <RecordsGap id={id} title={title} query={records} coverage={coverage} host={host} />

  const ticked = new Set(state.ticked)
  const toggle = (name: string): void => {
    host.haptic('select')
    change({ ticked: toggled(readViewState(host, id, State).ticked, name) })
  }

  return (
    <Card>
      <CardTitle title={title} />
      <View style={styles.rows}>
        {items.slice(0, fold.shown).map(({ text, name }, i) => (
          <ListRow
            key={name}
            name={name}
            text={text}
            number={ordered ? i + 1 : undefined}
            ticked={ticked.has(name)}
            onToggle={toggle}
          />
        ))}
        <ShowAll fold={fold} />
      </View>
      <OriginMark origin={origin} coverage={coverage} props={props} host={host} />
    </Card>
  )
}

type RowProps = Item & { number?: number; ticked: boolean; onToggle: (name: string) => void }

/** A component of its own, so that one tick draws one row. */
function ListRow({ name, text, number, ticked, onToggle }: RowProps): ReactElement {
  return <TickRow text={text} number={number} ticked={ticked} onToggle={() => onToggle(name)} />
}

ListView.toText = ({ id, props: { title, items, ordered }, host }: Shown<'list'>): string => {
  const ticked = new Set(readViewState(host, id, State).ticked)
  const lines = named(items).map(
    ({ text, name }, i) => `${ordered ? `${i + 1}.` : '•'} ${text}${ticked.has(name) ? ' ✓' : ''}`,
  )
  return joinLines(title, ...lines)
}

const styles = StyleSheet.create({ rows: { marginVertical: -space.s } })
