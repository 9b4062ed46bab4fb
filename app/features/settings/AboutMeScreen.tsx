import { useMutation } from '@tanstack/react-query'
import { limits } from '@va/contract/limits'
import Plus from 'lucide-react-native/icons/plus'
import SquarePen from 'lucide-react-native/icons/square-pen'
import UserRound from 'lucide-react-native/icons/user-round'
import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { useStored } from '../../data/db/useStored'
import { factProblem, factsAreFull, type Fact } from '../../data/sharing/facts'
import { usePorts, useStores } from '../../host/context'
import type { ScreenProps } from '../../host/routes'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { Field } from '../../ui/Field'
import { Icon } from '../../ui/Icon'
import { Notice, Unreadable } from '../../ui/Notice'
import { Page, PageScroll } from '../../ui/Page'
import { Group, Row } from '../../ui/Row'
import { Sheet } from '../../ui/Sheet'
import { offerUndo, storageFailure } from '../../ui/toast'
import { ChoiceToggle } from './consent/ChoiceToggle'
import { reportUnsaved } from './rows'

export function AboutMeScreen({ navigation }: ScreenProps<'AboutMe'>): ReactElement {
  const { facts, consent } = useStores()
  const choices = useStore(consent)
  const { data: all, isError, refetch } = useStored(['records', 'facts'], facts.list)
  const [open, setOpen] = useState<{ fact?: Fact }>()
  // What was typed outlives a sheet that is swiped away.
  const [typed, setTyped] = useState<Record<string, string | undefined>>({})
  const key = open?.fact?.id ?? 'new'
  const add = <Button kind="tinted" icon={Plus} label="Add a fact" onPress={() => setOpen({})} />

  return (
    <Page title="About me" onBack={navigation.goBack}>
      <PageScroll>
        <Group>
          <ChoiceToggle
            name="shareAboutMe"
            choices={choices}
            onChange={(change) => void consent.choose(change).catch(reportUnsaved)}
          />
        </Group>
        {isError && <Unreadable what="your facts" onRetry={refetch} />}
        {all?.length === 0 && (
          <EmptyState
            icon={UserRound}
            title="Nothing about you yet"
            hint="Say “Remember that I’m vegetarian”, or add what every answer should take into account."
          >
            {add}
          </EmptyState>
        )}
        {all && all.length > 0 && (
          <>
            <Group footer={all.length < limits.facts ? undefined : factsAreFull}>
              {all.map((fact) => (
                <Row
                  key={fact.id}
                  title={fact.text}
                  trailing={<Icon of={SquarePen} tone="muted" size={18} />}
                  onPress={() => setOpen({ fact })}
                />
              ))}
            </Group>
            {all.length < limits.facts && add}
          </>
        )}
      </PageScroll>
      {open && all && (
        <FactSheet
          fact={open.fact}
          all={all}
          words={typed[key] ?? open.fact?.text ?? ''}
          onChange={(words) => setTyped({ ...typed, [key]: words })}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Page>
  )
}

type SheetProps = { fact?: Fact; all: Fact[]; words: string; onChange: (words?: string) => void; onClose: () => void }

function FactSheet({ fact, all, words, onChange, onClose }: SheetProps): ReactElement {
  const { facts } = useStores()
  const { newId } = usePorts()
  // Fixed before the first Save, so that a second one stores no second copy.
  const [id] = useState(() => fact?.id ?? newId())
  const [hasTried, setHasTried] = useState(false)
  const problem = factProblem(
    words,
    all.filter((other) => other.id !== id),
  )
  const write = useMutation({
    mutationFn: (work: () => Promise<void>) => work(),
    onSuccess() {
      onChange()
      onClose()
    },
  })
  function save(): void {
    setHasTried(true)
    if (!problem) write.mutate(() => facts.save(id, words))
  }
  const remove = async (): Promise<void> => offerUndo('Fact deleted', await facts.remove(id), fact?.text)

  return (
    <Sheet title={fact ? 'Edit fact' : 'New fact'} isBusy={write.isPending} onClose={onClose}>
      <Field
        label="Fact"
        placeholder="Peanut allergy"
        value={words}
        error={hasTried ? problem : undefined}
        autoFocus={!fact}
        enterKeyHint="done"
        onChangeText={onChange}
        onSubmitEditing={save}
      />
      {write.isError && <Notice tone="danger" text={storageFailure('change About me')} />}
      <Button label="Save" onPress={save} />
      {fact && (
        <Button kind="danger" label="Delete fact" disabled={write.isPending} onPress={() => write.mutate(remove)} />
      )}
    </Sheet>
  )
}
