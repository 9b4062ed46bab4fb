import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { limits } from '@va/contract/limits'
import { builtInCategories } from '@va/contract/payees'
import Check from 'lucide-react-native/icons/check'
import { memo, useState, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStored } from '../../data/db/useStored'
import type { BankAccount } from '../../data/ledger/accounts'
import { categoryKey, uncategorised, fold } from '../../format/words'
import { usePorts, useStores } from '../../host/context'
import { Button } from '../../ui/Button'
import { Chip, ChipRow } from '../../ui/Chip'
import { EmblemIcon, emblemOf, type Emblem } from '../../ui/Emblem'
import { Field } from '../../ui/Field'
import { Icon } from '../../ui/Icon'
import { Notice } from '../../ui/Notice'
import { Row } from '../../ui/Row'
import { Sheet } from '../../ui/Sheet'
import { space } from '../../ui/theme'
import { storageFailure } from '../../ui/toast'

const noAccounts: BankAccount[] = []

export function useAccounts(): BankAccount[] {
  const { ledger } = useStores()
  return useStored(['records', 'accounts'], ledger.accounts).data ?? noAccounts
}

/** Those of the user's spending, the most used first. */
export function useCategories(): string[] {
  const { records } = useStores()
  return useStored(['records', 'categories'], records.categories).data ?? []
}

export type Changing = UseMutationResult<unknown, Error, () => Promise<unknown>>

/** Runs a write, and says whether it is under way or has failed. */
export function useChange(onDone?: () => void): Changing {
  const { haptic } = usePorts()
  return useMutation({
    mutationFn: (change: () => Promise<unknown>) => change(),
    onSuccess() {
      haptic('success')
      onDone?.()
    },
  })
}

export const ChangeFailure = ({ of }: { of: Changing }): ReactElement | null =>
  of.isError ? <Notice tone="danger" text={storageFailure('save that')} /> : null

const mostOwn = 9

type ChipsProps = { value: string; onChoose: (category: string) => void; disabled?: boolean; only?: string[] }

type ChipProps = Pick<ChipsProps, 'onChoose' | 'disabled'> & { name: string; active: boolean }

const CategoryChip = memo(function CategoryChip({ name, onChoose, ...state }: ChipProps): ReactElement {
  return <Chip label={name} icon={emblemOf(name)[0]} onPress={() => onChoose(name)} {...state} />
})

/** The user's own categories and the built-in ones, narrowed by what has been typed. */
export function CategoryChips({ value, onChoose, disabled, only }: ChipsProps): ReactElement {
  const builtIn = [...builtInCategories, uncategorised].map(categoryKey)
  const own = useCategories().filter((each) => !builtIn.includes(categoryKey(each)))
  const isChosen = (each: string): boolean => categoryKey(each) === categoryKey(value)
  const typed = (only ?? [...own, ...builtInCategories]).some(isChosen) ? '' : fold(value.trim())
  const fits = (each: string): boolean => fold(each).includes(typed)
  const offered = only ?? [...own.filter(fits).slice(0, mostOwn), ...builtInCategories]
  return (
    <ChipRow>
      {offered.filter(fits).map((each) => (
        <CategoryChip key={each} name={each} active={isChosen(each)} disabled={disabled} onChoose={onChoose} />
      ))}
    </ChipRow>
  )
}

type SheetProps<Value> = { title: string; changing?: Changing; onChoose: (value: Value) => void; onClose: () => void }

/** One tap chooses a category. A new one can be typed. */
export function CategorySheet({
  title,
  changing,
  onChoose,
  onClose,
  children,
}: PropsWithChildren<SheetProps<string>>): ReactElement {
  const [typed, setTyped] = useState('')
  const name = typed.trim()
  const isBusy = changing?.isPending
  return (
    <Sheet title={title} isBusy={isBusy} onClose={onClose}>
      {changing && <ChangeFailure of={changing} />}
      <CategoryChips value={typed} disabled={isBusy} onChoose={onChoose} />
      <Field
        label="Another category"
        value={typed}
        maxLength={limits.recordCategoryCharacters}
        enterKeyHint="done"
        onChangeText={setTyped}
        onSubmitEditing={() => name && onChoose(name)}
        trailing={<Button label="Use" disabled={!name} busy={isBusy} onPress={() => onChoose(name)} />}
      />
      {children}
    </Sheet>
  )
}

export type Choice<Value> = { value: Value; label: string; emblem?: Emblem }

export function ChoiceSheet<Value>(
  props: SheetProps<Value> & { choices: Choice<Value>[]; value?: Value },
): ReactElement {
  const { title, choices, value, changing, onChoose, onClose } = props
  return (
    <Sheet title={title} isBusy={changing?.isPending} onClose={onClose}>
      {changing && <ChangeFailure of={changing} />}
      <View role="radiogroup" aria-label={title}>
        {choices.map((choice) => (
          <Row
            key={String(choice.value)}
            role="radio"
            aria-checked={choice.value === value}
            title={choice.label}
            disabled={changing?.isPending}
            leading={choice.emblem && <EmblemIcon of={choice.emblem} />}
            trailing={choice.value === value && <Icon of={Check} tone="accent" />}
            style={styles.choice}
            onPress={() => onChoose(choice.value)}
          />
        ))}
      </View>
    </Sheet>
  )
}

export function NameSheet(props: Required<SheetProps<string>> & { name: string; most: number }): ReactElement {
  const { title, most, changing, onChoose, onClose } = props
  const [name, setName] = useState(props.name)
  const [error, setError] = useState<string>()
  const save = (): void => (name.trim() ? onChoose(name.trim()) : setError('Enter a name.'))
  return (
    <Sheet title={title} isBusy={changing.isPending} onClose={onClose}>
      <Field
        label="Name"
        value={name}
        error={error}
        maxLength={most}
        autoFocus
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={save}
      />
      <ChangeFailure of={changing} />
      <Button label="Rename" busy={changing.isPending} onPress={save} />
    </Sheet>
  )
}

const styles = StyleSheet.create({ choice: { minHeight: 48, paddingHorizontal: 0, paddingVertical: space.xs } })
