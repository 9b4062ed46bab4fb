import { dayOf } from '@va/contract/day'
import Trash from 'lucide-react-native/icons/trash'
import { useEffect, type ReactElement } from 'react'
import { useForm, useFormState, useWatch, type Resolver } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { usePorts } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import { Button } from '../../../ui/Button'
import { Page, PageScroll } from '../../../ui/Page'
import { space } from '../../../ui/theme'
import { kinds } from '../kinds'
import { monthOf } from '../months'
import { DateField } from './DateField'
import { FormField } from './FormField'
import { MoneyFields } from './MoneyFields'
import { habitsFor, readForm, type FormReading, type Habits, type RecordForm } from './recordForm'
import type { EditorStart } from './startEditing'
import { Suggestions } from './Suggestions'
import { typedDay } from './typedDay'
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

export function EditorForm({ id, source, initial, usual, month }: EditorStart & { month?: string }): ReactElement {
  const { now, region } = usePorts()
  const navigator = useNavigator()
  const today = dayOf(now())
  const habitsOf = (form: RecordForm): Habits => habitsFor(form, initial, { ...region(), today })
  const read = (form: RecordForm): FormReading => readForm(form, habitsOf(form))

  const { control, handleSubmit, setFocus, setValue, trigger } = useForm({
    defaultValues: initial,
    resolver: resolverOf(read),
  })
  const date = useWatch({ control, name: 'date' })
  const leaving = useLeaving(useFormState({ control }).isDirty)
  const { store, remove, isBusy } = useRecordWrites(
    id,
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

  const { kind } = initial
  const wording = kinds[kind]
  // A drafted or restored plan may come with a price or a category, which must not be stored unseen.
  const hasMoney = kind === 'spending' || initial.amount !== ''
  const hasCategory = kind === 'spending' || initial.category !== ''
  const body = <FormField name="body" label="Details" control={control} placeholder="Optional" multiline />

  return (
    <Page
      title={`${source === 'stored' ? 'Edit' : 'New'} ${wording.one}`}
      onBack={navigator.goBack}
      actions={<Button small label="Save" disabled={isBusy} style={styles.save} onPress={save} />}
    >
      <PageScroll>
        <View style={styles.fields}>
          <FormField
            name="title"
            label="Title"
            control={control}
            placeholder={wording.example}
            autoFocus={source === 'blank'}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus(hasMoney ? 'amount' : 'body')}
          />
          {kind === 'note' && body}
          {hasMoney && <MoneyFields control={control} usual={usual.currencies} onSubmit={save} />}
          {hasCategory && (
            <View style={styles.group}>
              <FormField
                name="category"
                label="Category"
                control={control}
                placeholder="Optional"
                enterKeyHint="done"
                onSubmitEditing={save}
              />
              <Suggestions name="category" control={control} usual={usual.categories} />
            </View>
          )}
          <DateField
            control={control}
            day={typedDay(date, kind, habitsOf({ ...initial, date })).day}
            today={today}
            looksAhead={kind === 'plan'}
            onChoose={(day) => setValue('date', day, { shouldDirty: true, shouldValidate: true })}
            onSubmit={save}
          />
          {kind !== 'note' && body}
        </View>
        {source === 'stored' && <Button kind="danger" label="Delete" icon={Trash} disabled={isBusy} onPress={remove} />}
      </PageScroll>
      {leaving.question}
    </Page>
  )
}

const styles = StyleSheet.create({
  save: { marginEnd: space.m, paddingHorizontal: space.l },
  fields: { gap: space.l },
  group: { gap: space.xs },
})
