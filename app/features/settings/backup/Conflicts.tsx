import { useMutation } from '@tanstack/react-query'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { listConflicts, type Conflict } from '../../../data/backup/conflicts'
import { useStored } from '../../../data/db/useStored'
import { useStores } from '../../../host/context'
import { Button } from '../../../ui/Button'
import { Icon } from '../../../ui/Icon'
import { Notice } from '../../../ui/Notice'
import { Row } from '../../../ui/Row'
import { Text } from '../../../ui/Text'
import { size, space } from '../../../ui/theme'
import { storageFailure, toast } from '../../../ui/toast'

const mostAtOnce = 20

/** One more than is shown at once, to tell whether others follow. */
export function useConflicts(): Conflict[] | undefined {
  const stores = useStores()
  return useStored(['records', 'conflicts'], () => listConflicts(stores, mostAtOnce + 1)).data
}

/** Asks which of two edits to keep. Nothing is dropped until the user confirms. */
export function Conflicts({ onClose }: { onClose: () => void }): ReactElement {
  const all = useConflicts() ?? []
  const shown = all.slice(0, mostAtOnce)
  const [chosen, setChosen] = useState<Record<string, string>>({})
  const optionOf = ({ key, options }: Conflict): Conflict['options'][number] | undefined =>
    options.find(({ text }) => text === chosen[key]) ?? options[0]
  const settling = useMutation({
    async mutationFn() {
      for (const conflict of shown) await optionOf(conflict)?.choose()
      if (all.length > shown.length) return
      onClose()
      toast.done('Choices saved')
    },
  })
  if (shown.length === 0) return <Button label="Done" onPress={onClose} />

  return (
    <>
      <Text tone="muted">These were changed on both devices. Until you choose, only the one in use counts.</Text>
      {shown.map((conflict) => (
        <View key={conflict.key} role="radiogroup" aria-label={`${conflict.title}: ${conflict.field}`}>
          <Text strong>{conflict.title}</Text>
          <Text variant="secondary" tone="muted">
            {conflict.field}
          </Text>
          {conflict.options.map((option, i) => {
            const isChosen = option === optionOf(conflict)
            return (
              <Row
                key={i}
                role="radio"
                aria-checked={isChosen}
                title={option.text}
                leading={<Icon of={isChosen ? CircleCheck : Circle} tone={isChosen ? 'accent' : 'muted'} />}
                trailing={
                  i === 0 && (
                    <Text variant="footnote" tone="muted">
                      In use
                    </Text>
                  )
                }
                style={styles.option}
                onPress={() => setChosen({ ...chosen, [conflict.key]: option.text })}
              />
            )
          })}
        </View>
      ))}
      {settling.isError && <Notice tone="danger" text={storageFailure('save every choice')} />}
      <Button
        label={all.length > shown.length ? 'Keep these, and see more' : 'Keep these'}
        busy={settling.isPending}
        onPress={() => settling.mutate()}
      />
      <Button kind="plain" label="Choose later" disabled={settling.isPending} onPress={onClose} />
    </>
  )
}

const styles = StyleSheet.create({
  option: { minHeight: size.target, paddingHorizontal: 0, paddingVertical: space.xs },
})
