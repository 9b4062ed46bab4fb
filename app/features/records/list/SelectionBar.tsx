import { useQueryClient } from '@tanstack/react-query'
import { limits } from '@va/contract/limits'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Store from 'lucide-react-native/icons/store'
import Tag from 'lucide-react-native/icons/tag'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { listIsRead } from '../../../data/db/useStored'
import type { RecordEdit } from '../../../data/ledger/recordStore'
import { moneyKinds } from '@va/contract/money'
import { formatCount } from '../../../format/numbers'
import { useStores } from '../../../host/context'
import { Icon, type Glyph } from '../../../ui/Icon'
import { layout } from '../../../ui/Page'
import { Press, type PressProps } from '../../../ui/Press'
import { Text } from '../../../ui/Text'
import { floating, radius, space, themedStyles, type Tone } from '../../../ui/theme'
import { offerUndo } from '../../../ui/toast'
import { kinds } from '../kinds'
import { CategorySheet, ChangeFailure, ChoiceSheet, NameSheet, useChange } from '../pickers'

function Action({ icon, tone = 'accent', ...press }: PressProps & { icon: Glyph; tone?: Tone }): ReactElement {
  return (
    <Press style={useStyles().action} {...press}>
      <Icon of={icon} tone={tone} />
      <Text variant="footnote" strong tone={tone}>
        {press.label}
      </Text>
    </Press>
  )
}

type Props = { selected: ReadonlySet<string>; isMoney: boolean; onDone: () => void }

/** What can be done to the selected records, all at once. */
export function SelectionBar({ selected, isMoney, onDone }: Props): ReactElement {
  const styles = useStyles()
  const { records } = useStores()
  const queries = useQueryClient()
  const [field, setField] = useState<keyof RecordEdit>()
  const changing = useChange(onDone)
  // Under a sheet they are out of reach already.
  const disabled = selected.size === 0 || (changing.isPending && !field)
  const many = formatCount(selected.size, 'record')
  const sheet = { changing, onClose: () => setField(undefined) }

  // Selecting ends once the list has the change, so that no row is first drawn again as it was.
  const edit = (fields: RecordEdit): void =>
    changing.mutate(async () => {
      const { undo } = await records.edit([...selected], fields)
      await listIsRead(queries)
      offerUndo(`${many} changed`, undo)
    })
  const remove = (): void =>
    changing.mutate(async () => {
      const removed = await records.remove([...selected])
      await listIsRead(queries)
      if (removed) offerUndo(`${formatCount(removed.count, 'record')} deleted`, removed.undo)
    })

  return (
    <View style={[layout.column, styles.place]}>
      {!field && <ChangeFailure of={changing} />}
      <View role="group" aria-label="Selected records" style={styles.bar}>
        {isMoney && (
          <>
            <Action label="Category" icon={Tag} disabled={disabled} onPress={() => setField('category')} />
            <Action label="Kind" icon={ArrowLeftRight} disabled={disabled} onPress={() => setField('kind')} />
            <Action label="Payee" icon={Store} disabled={disabled} onPress={() => setField('payee')} />
          </>
        )}
        <Action label="Delete" icon={Trash} tone="danger" disabled={disabled} onPress={remove} />
      </View>
      {field === 'category' && (
        <CategorySheet {...sheet} title={`Category of ${many}`} onChoose={(category) => edit({ category })} />
      )}
      {field === 'kind' && (
        <ChoiceSheet
          {...sheet}
          title={`Kind of ${many}`}
          choices={moneyKinds.map((value) => ({ value, label: kinds[value].name }))}
          onChoose={(kind) => edit({ kind })}
        />
      )}
      {field === 'payee' && (
        <NameSheet
          {...sheet}
          title={`Payee of ${many}`}
          name=""
          most={limits.recordTitleCharacters}
          onChoose={(payee) => edit({ payee })}
        />
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  place: { gap: space.s, paddingVertical: space.s },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...floating(colors),
  },
  action: { flexGrow: 1, alignItems: 'center', gap: 2, padding: space.s },
}))
