import { usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { dayOf } from '@va/contract/day'
import Trash from 'lucide-react-native/icons/trash'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { useForm, useFormState, useWatch, type Resolver } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import type { RecordFields } from '../../../data/ledger/userRecord'
import { usePorts, useStores } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import { Button } from '../../../ui/Button'
import { Page, PageScroll } from '../../../ui/Page'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'
import { offerUndo, storageFailure, toast } from '../../../ui/toast'
import { kinds } from '../kinds'
import { formatMonth, monthOf } from '../months'
import { DateField, FormField, MoneyFields, Suggestions } from './fields'
import { habitsFor, readForm, type FormReading, type Habits, type RecordForm } from './recordForm'
import type { EditorStart } from './startEditing'
import { typedDay } from './typedDay'

type RecordWrites = { store: (fields: RecordFields) => void; remove: () => void; isBusy: boolean }

/** Saves or deletes one record, and says how that went. Spending outside `shownMonth` says where it can be found. */
function useRecordWrites(id: string, shownMonth: string, onDone: () => void): RecordWrites {
  const { records } = useStores()
  const { haptic } = usePorts()

  const saving = useMutation({
    mutationFn: (fields: RecordFields) => records.save(id, fields),
    onError: () => toast.failed("Couldn't save — your entry is kept in the form."),
    onSuccess(_, { kind, date }) {
      const isElsewhere = kind === 'spending' && monthOf(date) !== shownMonth
      toast.done(`${kinds[kind].saved}${isElsewhere ? ` in ${formatMonth(monthOf(date))}` : ''}`)
      haptic('success')
      onDone()
    },
  })

  const removing = useMutation({
    mutationFn: () => records.remove(id),
    onError: () => toast.failed(storageFailure('delete')),
    onSuccess(removed) {
      if (removed) offerUndo('Record deleted', removed.undo)
      onDone()
    },
  })

  return { store: saving.mutate, remove: removing.mutate, isBusy: saving.isPending || removing.isPending }
}

type Leaving = {
  /** Closes the editor with no question, once, however often it is called. */
  finish: () => void
  question: ReactNode
}

/** Asks before a button, a swipe, the system's Back or a reload discards what was typed. */
function useLeaving(hasChanges: boolean): Leaving {
  const { guardPage } = usePorts()
  const navigator = useNavigator()
  const [isFinished, setFinished] = useState(false)
  const [held, hold] = useState<NavigationAction>()
  const isUnsaved = hasChanges && !isFinished
  usePreventRemove(isUnsaved, ({ data }) => hold(data.action))
  useEffect(() => (isUnsaved ? guardPage?.() : undefined), [isUnsaved, guardPage])
  useEffect(() => {
    if (isFinished) navigator.goBack()
  }, [isFinished, navigator])

  const stay = (): void => hold(undefined)
  return {
    finish: () => setFinished(true),
    question: held && (
      <Sheet title="Leave without saving?" onClose={stay}>
        <Text tone="muted">What you typed here will be lost.</Text>
        <Button kind="danger" label="Discard" onPress={() => navigator.dispatch(held)} />
        <Button kind="plain" label="Keep editing" onPress={stay} />
      </Sheet>
    ),
  }
}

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
