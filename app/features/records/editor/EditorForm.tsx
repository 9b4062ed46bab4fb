import Trash from 'lucide-react-native/icons/trash'
import { useEffect, type ReactElement } from 'react'
import { useForm, useFormState, useWatch, type Resolver } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import {
  habitsFor,
  readForm,
  type FormReading,
  type Habits,
  type RecordForm,
} from '../../../data/ledger/form/recordForm'
import { isFarOff, typedDay } from '../../../data/ledger/form/typedDay'
import { isMoney } from '../../../data/ledger/userRecord'
import { moneyKinds } from '@va/contract/money'
import { monthOf } from '../../../format/time'
import { usePorts, useToday } from '../../../host/context'
import { NoAlertNotice } from '../../../host/reminders'
import { useNavigator } from '../../../host/routes'
import { Button } from '../../../ui/Button'
import { Chip } from '../../../ui/Chip'
import { Gradual } from '../../../ui/later'
import { Page, PageScroll } from '../../../ui/Page'
import { Segmented } from '../../../ui/Segmented'
import { Sheet } from '../../../ui/Sheet'
import { space } from '../../../ui/theme'
import { kinds } from '../kinds'
import { CategoryChips } from '../pickers'
import { DateField, FormField, MoneyFields } from './fields'
import { MeasureFields } from './MeasureFields'
import { AccountChips, BankOrigin } from './Origin'
import { PlanFields } from './PlanFields'
import type { EditorStart } from './startEditing'
import { useLeaving } from './useLeaving'
import { useRecordWrites } from './useRecordWrites'

const resolverOf =
  (read: (form: RecordForm) => FormReading): Resolver<RecordForm> =>
  (form) => {
    const reading = read(form)
    if ('fields' in reading) return { values: form, errors: {} }
    const errors = Object.entries(reading.errors).map(([name, message]) => [name, { type: 'validate', message }])
    return { values: {}, errors: Object.fromEntries(errors) }
  }

const kindOptions = moneyKinds.map((value) => ({ value, label: kinds[value].name }))

/** The built-in categories are for spending. */
const categoriesOf: Partial<Record<RecordForm['kind'], string[]>> = {
  income: ['Salary', 'Freelance', 'Benefits', 'Interest', 'Gifts'],
  transfer: [],
}

export function EditorForm({
  id,
  source,
  initial,
  stored,
  currencies,
  month,
}: EditorStart & { month?: string }): ReactElement {
  const { region } = usePorts()
  const navigator = useNavigator()
  const today = useToday()
  const habitsOf = (form: RecordForm): Habits => {
    const { locale, groupMark } = region()
    return habitsFor(form, initial, { locale, groupMark, today })
  }
  const read = (form: RecordForm): FormReading => readForm(form, habitsOf(form))

  const { control, handleSubmit, setFocus, setValue, trigger } = useForm({
    defaultValues: initial,
    resolver: resolverOf(read),
  })
  const [kind, category, date, sureOf] = useWatch({ control, name: ['kind', 'category', 'date', 'sureOf'] })
  const { isDirty, errors } = useFormState({ control })
  const leaving = useLeaving(isDirty)
  const { store, remove, isBusy, silent } = useRecordWrites(
    id,
    stored,
    month ?? monthOf(source === 'stored' ? initial.date : today),
    leaving.finish,
  )
  useEffect(() => {
    if (source === 'draft') void trigger()
  }, [source, trigger])

  const save = (): void =>
    void handleSubmit((form) => {
      const reading = read(form)
      if ('fields' in reading) store(reading.fields)
    })()

  const changed = { shouldDirty: true, shouldValidate: true }
  const { day } = typedDay(date, kind, habitsOf({ ...initial, date }))
  const wording = kinds[kind]
  // A drafted or restored plan may come with a price or a category, which must not be stored unseen.
  const hasMoney = isMoney(kind) || initial.amount !== ''
  const hasCategory = isMoney(kind) || initial.category !== ''
  const categoryField = hasCategory && (
    <View style={styles.group}>
      <FormField
        name="category"
        label="Category"
        control={control}
        placeholder="Optional"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <CategoryChips
        value={category}
        only={categoriesOf[kind]}
        onChoose={(each) => setValue('category', each, changed)}
      />
    </View>
  )
  const body = <FormField name="body" label="Details" control={control} placeholder="Optional" multiline />

  return (
    <Page
      title={`${source === 'stored' ? 'Edit' : 'New'} ${wording.name.toLowerCase()}`}
      onBack={navigator.goBack}
      actions={<Button small label="Save" disabled={isBusy} style={styles.save} onPress={save} />}
    >
      <PageScroll>
        <View style={styles.fields}>
          {/* The editor rises from below, so its lower half can follow a frame later. */}
          <Gradual first={4} step={Infinity}>
            {stored?.bank && <BankOrigin record={stored} />}
            {isMoney(kind) && (
              <Segmented
                label="Kind"
                options={kindOptions}
                value={kind}
                onChange={(each) => setValue('kind', each, changed)}
              />
            )}
            <FormField
              name="title"
              label="Title"
              control={control}
              placeholder={wording.example}
              autoFocus={source === 'blank'}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus(hasMoney ? 'amount' : kind === 'measurement' ? 'value' : 'body')}
            />
            {kind === 'note' && body}
            {kind === 'measurement' && (
              <MeasureFields
                control={control}
                onChoose={(name, unit) => {
                  setValue('title', name, changed)
                  setValue('unit', unit, changed)
                  setFocus('value')
                }}
                onSubmit={save}
              />
            )}
            {hasMoney && <MoneyFields control={control} usual={currencies} onSubmit={save} />}
            {/* In a bank's row, the category is what people come to change. */}
            {stored?.bank && categoryField}
            <DateField
              control={control}
              day={day}
              today={today}
              looksAhead={kind === 'plan'}
              onChoose={(each) => setValue('date', each, changed)}
              onSubmit={save}
            >
              {errors.date && day && day !== sureOf && isFarOff(day, kind, today) && (
                <Chip
                  label={`Yes, the year ${Number(day.slice(0, 4))}`}
                  onPress={() => {
                    setValue('sureOf', day)
                    void trigger('date')
                  }}
                />
              )}
            </DateField>
            {kind === 'plan' && <PlanFields {...{ control, day, today }} isStored={!!stored} onSubmit={save} />}
            {stored?.kind === 'plan' && !silent && <NoAlertNotice plans={[stored]} alwaysOffersCalendar />}
            {!stored?.bank && categoryField}
            {isMoney(kind) && !stored?.rowKey && <AccountChips control={control} />}
            {kind !== 'note' && body}
            {source === 'stored' && (
              <Button
                kind="danger"
                label="Delete"
                icon={Trash}
                disabled={isBusy}
                style={styles.apart}
                onPress={remove}
              />
            )}
          </Gradual>
        </View>
      </PageScroll>
      {leaving.question}
      {silent && (
        <Sheet title="Plan saved" onClose={leaving.finish}>
          <NoAlertNotice plans={[silent]} />
          <Button label="Done" onPress={leaving.finish} />
        </Sheet>
      )}
    </Page>
  )
}

const styles = StyleSheet.create({
  save: { marginEnd: space.m, paddingHorizontal: space.l },
  fields: { gap: space.l },
  apart: { marginTop: space.s },
  group: { gap: space.xs },
})
