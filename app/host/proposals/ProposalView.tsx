import { useMutation } from '@tanstack/react-query'
import { createContext, use, useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { useStored } from '../../data/db/useStored'
import type { FormField, ProposalLine } from '../../data/proposals/proposal'
import { proposalStore, type ProposalStore } from '../../data/proposals/proposalStore'
import type { ProposalProps } from '../../kit/host'
import { announce } from '../../ui/announce'
import { Button } from '../../ui/Button'
import { Field } from '../../ui/Field'
import { Notice, Unreadable } from '../../ui/Notice'
import { Sheet } from '../../ui/Sheet'
import { offerUndo, storageFailure, toast } from '../../ui/toast'
import { usePorts, useStores, useToday } from '../context'
import { NoAlertNotice, useAskToAlert } from '../reminders'
import { useNavigator } from '../routes'
import { ProposalCard } from './ProposalCard'

/** The id of the answer that is being drawn. An earlier version of one has none, and its proposals only show. */
export const ProposingScreen = createContext<string | undefined>(undefined)

export function ProposalView({ id, label, payload }: ProposalProps): ReactElement | null {
  const screenId = use(ProposingScreen)
  const ports = usePorts()
  const store = proposalStore(useStores().database, ports)
  const navigator = useNavigator()
  const askToAlert = useAskToAlert()
  const proposal = { screenId: screenId ?? '', componentId: id, payload }
  const {
    data: standing,
    isError,
    refetch,
  } = useStored(['records', 'proposal', proposal, useToday()], () => store.read(proposal))
  const [isEditing, setEditing] = useState(false)
  // What was typed outlives a sheet that is swiped away.
  const [typed, setTyped] = useState<Record<string, string>>({})

  const accepting = useMutation({
    mutationFn: (how: Parameters<ProposalStore['accept']>[1]) => store.accept(proposal, how),
    onError: () => void (isEditing || toast.failed(storageFailure('save that'))),
    async onSuccess({ standing: before, restore }) {
      if (before.apply ?? before.done) setEditing(false)
      if (!before.apply) return
      ports.haptic('success')
      announce('Done')
      if (restore) offerUndo('Replaced what you saved before', restore)
      await askToAlert(before.lines.flatMap(({ record }) => record ?? []))
    },
  })
  const undoing = useMutation({
    mutationFn: () => store.undo(proposal),
    onError: () => toast.failed(storageFailure('undo that')),
    onSuccess: (restore) => (restore ? offerUndo('Removed, with your changes', restore) : announce('Undone')),
  })

  if (isError) return <Unreadable what="your records" onRetry={refetch} />
  if (!standing) return null
  const { lines, form, done } = standing
  if (!screenId) {
    const refuse = (): void => toast.failed('This is an earlier version. Use the button in the newest one.')
    return <ProposalCard {...{ label, standing }} onAccept={refuse} onEdit={refuse} onUndo={refuse} />
  }

  function edit(chosen?: ProposalLine): void {
    const line =
      chosen ?? lines.find(({ problem }) => problem) ?? lines.find(({ editor }) => editor && 'draft' in editor)
    if (line?.editor) navigator.navigate('RecordEditor', line.editor)
    else setEditing(true)
  }
  const save = (): void => accepting.mutate({ typed })
  const problemOf = ({ name }: FormField): string | undefined =>
    (accepting.data?.standing.form ?? form)?.find((field) => field.name === name)?.problem

  return (
    <ProposalCard {...{ label, standing }} onAccept={accepting.mutate} onEdit={edit} onUndo={() => undoing.mutate()}>
      {done && !accepting.isPending && <NoAlertNotice plans={lines.flatMap(({ record }) => record ?? [])} />}
      {done && lines[0]?.shape === 'fact' && <NotSharedNotice />}
      {isEditing && form && (
        <Sheet title={label} isBusy={accepting.isPending} onClose={() => setEditing(false)}>
          {form.map((field) => (
            <Field
              key={field.name}
              label={field.label}
              value={typed[field.name] ?? field.value}
              error={problemOf(field)}
              inputMode={field.isNumber ? 'decimal' : undefined}
              enterKeyHint="done"
              onChangeText={(text) => setTyped({ ...typed, [field.name]: text })}
              onSubmitEditing={save}
            />
          ))}
          {accepting.isError && <Notice tone="danger" text={storageFailure('save that')} />}
          <Button label="Save" onPress={save} />
        </Sheet>
      )}
    </ProposalCard>
  )
}

function NotSharedNotice(): ReactElement | null {
  const { consent } = useStores()
  if (useStore(consent, ({ shareAboutMe }) => shareAboutMe)) return null
  const turnOn = (): void =>
    void consent.choose({ shareAboutMe: true }).catch(() => toast.failed(storageFailure('save your choice')))
  return (
    <Notice text="About me is off, so answers won't use this. While it is on, its facts go to the AI with every question.">
      <Button small kind="tinted" label="Turn on About me" onPress={turnOn} />
    </Notice>
  )
}
