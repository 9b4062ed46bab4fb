import { describeAmountProblem, parseAmount, parseCurrency } from '@va/contract/money'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { budgetId, type Budget, type BudgetFields } from '../../data/ledger/budgets'
import { usePorts, useStores } from '../../host/context'
import { everything } from '../../kit/results/rows'
import { Button } from '../../ui/Button'
import { Chip, ChipRow } from '../../ui/Chip'
import { Field } from '../../ui/Field'
import { useIsLargeText } from '../../ui/layout'
import { Notice } from '../../ui/Notice'
import { Sheet } from '../../ui/Sheet'
import { ShowAll, useFold } from '../../ui/ShowAll'
import { space } from '../../ui/theme'
import { offerUndo, storageFailure } from '../../ui/toast'

/** A budget as it is typed. A new one has no `id`. */
export type BudgetForm = { id?: string; category: string; amount: string; currency: string }

type Errors = Partial<Record<'category' | 'amount' | 'currency', string>>

function readForm(form: BudgetForm, others: Budget[], groupMark?: string): { fields?: BudgetFields; errors: Errors } {
  const { category } = form
  const currency = parseCurrency(form.currency)
  const reading = parseAmount(form.amount, { currency, groupMark })
  const isTaken = currency && others.some(({ id }) => id !== form.id && id === budgetId({ category, currency }))
  if (currency && !isTaken && 'amount' in reading) return { fields: { category, currency, ...reading }, errors: {} }
  const problem = 'problem' in reading ? reading.problem : undefined
  return {
    errors: {
      ...(isTaken && {
        category: `${category || everything} already has a budget in ${currency}. Choose another category.`,
      }),
      ...(problem && { amount: describeAmountProblem(problem, form.amount, currency) }),
      ...(problem === 'not_positive' && { amount: 'A budget must be greater than 0.' }),
      ...(!currency && { currency: 'Enter a currency code, such as EUR.' }),
    },
  }
}

type Props = {
  form: BudgetForm
  budgets: Budget[]
  categories: string[]
  onChange: (form: BudgetForm) => void
  onClose: (how?: 'done') => void
}

export function BudgetSheet({ form, budgets, categories, onChange, onClose }: Props): ReactElement {
  const store = useStores().budgets
  const { groupMark } = usePorts().region()
  const [hasTried, setHasTried] = useState(false)
  const fitsOneLine = !useIsLargeText()
  const fold = useFold(categories.length, 7)
  const write = useMutation({ mutationFn: (work: () => Promise<void>) => work(), onSuccess: () => onClose('done') })
  const { fields, errors } = readForm(form, budgets, groupMark)
  const shown = hasTried ? errors : {}
  const { id } = form
  function save(): void {
    setHasTried(true)
    if (fields) write.mutate(() => store.save(fields, id))
  }
  const typed = (name: 'amount' | 'currency'): object => ({
    value: form[name],
    error: shown[name],
    onChangeText: (text: string) => onChange({ ...form, [name]: text }),
    onSubmitEditing: save,
  })

  return (
    <Sheet title={id ? form.category || everything : 'New budget'} isBusy={write.isPending} onClose={() => onClose()}>
      {!id && (
        <View role="group" aria-label="Category">
          <ChipRow>
            {categories.slice(0, fold.shown).map((category) => (
              <Chip
                key={category}
                label={category || everything}
                active={category === form.category}
                onPress={() => onChange({ ...form, category })}
              />
            ))}
          </ChipRow>
          <ShowAll fold={fold} />
          {shown.category && <Notice tone="danger" text={shown.category} />}
        </View>
      )}
      <View style={[styles.pair, fitsOneLine && styles.line]}>
        <View style={fitsOneLine && styles.amount}>
          <Field
            label="Amount a month"
            placeholder="0.00"
            inputMode="decimal"
            enterKeyHint="done"
            {...typed('amount')}
          />
        </View>
        <View style={fitsOneLine && styles.currency}>
          <Field
            label="Currency"
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            {...typed('currency')}
          />
        </View>
      </View>
      {write.isError && <Notice tone="danger" text={storageFailure('change the budget')} />}
      <Button kind="filled" label="Save budget" onPress={save} />
      {id && (
        <Button
          kind="danger"
          label="Delete budget"
          onPress={() => write.mutate(async () => offerUndo('Budget deleted', await store.remove(id)))}
        />
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  pair: { gap: space.m },
  line: { flexDirection: 'row' },
  amount: { flex: 5 },
  currency: { flex: 3 },
})
