import Landmark from 'lucide-react-native/icons/landmark'
import Layers from 'lucide-react-native/icons/layers'
import ListFilter from 'lucide-react-native/icons/list-filter'
import Tag from 'lucide-react-native/icons/tag'
import { useState, type ReactElement } from 'react'
import type { MoneyKind } from '../../../data/ledger/userRecord'
import { moneyKinds } from '@va/contract/money'
import type { RecordFilter } from '../../../data/query/select'
import { kindsOf } from '../../../data/query/tallies'
import { Chip, ChipRow } from '../../../ui/Chip'
import { useIsNarrow } from '../../../ui/layout'
import { emblemOf, type Emblem } from '../../../ui/Emblem'
import type { Glyph } from '../../../ui/Icon'
import { kinds } from '../kinds'
import { ChoiceSheet, useAccounts, useCategories, type Choice } from '../pickers'

export type Narrowing = { accountId?: string; category?: string; kind?: MoneyKind }

export const isNarrowed = (narrowing: Narrowing): boolean => Object.values(narrowing).some((each) => each !== undefined)

/** Spending is listed with the refunds that its total is net of. */
export const filterOf = ({ kind, ...rest }: Narrowing): RecordFilter => ({
  ...rest,
  kind: kind === 'spending' ? kindsOf.spending : (kind ?? moneyKinds),
})

type FilterProps<Value> = {
  name: string
  all: string
  icon: Glyph
  choices: Choice<Value>[]
  value?: Value
  onChange: (value?: Value) => void
}

const everything: Emblem = [Layers, 'grey']

function Filter<Value extends string>({ name, all, icon, choices, value, onChange }: FilterProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false)
  const chosen = choices.find((each) => each.value === value)
  const hasRoom = !useIsNarrow()
  const isSet = value !== undefined
  return (
    <>
      <Chip
        label={`${name}: ${isSet ? (chosen?.label ?? 'none left') : all}`}
        text={chosen?.label ?? name}
        icon={hasRoom ? (chosen?.emblem?.[0] ?? icon) : undefined}
        active={isSet}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet<Value | undefined>
          title={name}
          choices={[{ value: undefined, label: all, emblem: choices[0]?.emblem && everything }, ...choices]}
          value={value}
          onChoose={(each) => {
            onChange(each)
            setOpen(false)
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}

export function Filters({ value, onChange }: { value: Narrowing; onChange: (value: Narrowing) => void }): ReactElement {
  const accounts = useAccounts()
  const categories = new Set([...useCategories(), ...(value.category ? [value.category] : [])])
  return (
    <ChipRow role="group" aria-label="Filters">
      {accounts.length > 0 && (
        <Filter
          name="Account"
          all="All accounts"
          icon={Landmark}
          choices={[
            ...accounts.map(({ id, name }) => ({ value: id, label: name })),
            { value: '', label: 'No account' },
          ]}
          value={value.accountId}
          onChange={(accountId) => onChange({ ...value, accountId })}
        />
      )}
      <Filter
        name="Category"
        all="All categories"
        icon={Tag}
        choices={[...categories].map((each) => ({ value: each, label: each, emblem: emblemOf(each) }))}
        value={value.category}
        onChange={(category) => onChange({ ...value, category })}
      />
      <Filter
        name="Kind"
        all="All kinds"
        icon={ListFilter}
        choices={moneyKinds.map((each) => ({ value: each, label: kinds[each].tab }))}
        value={value.kind}
        onChange={(kind) => onChange({ ...value, kind })}
      />
    </ChipRow>
  )
}
