import { usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useEffect, useState, type ReactNode } from 'react'
import { usePorts } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import { Button } from '../../../ui/Button'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'

type Leaving = {
  /** Closes the editor with no question, once, however often it is called. */
  finish: () => void
  question: ReactNode
}

/** Asks before a button, a swipe, the system's Back or a reload discards what was typed. */
export function useLeaving(hasChanges: boolean): Leaving {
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
