import type { LegendListRef } from '@legendapp/list/react-native'
import { useEffect, type RefObject } from 'react'
import { Keyboard, TextInput, type ScrollView } from 'react-native'
import { space } from '../../../ui/theme'

/** The keyboard shortens the list, and iOS would leave a calculator's field out of sight below its end. */
export function useTypingInView(list: RefObject<LegendListRef | null>): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput()
      if (!list.current || !field) return
      const scroller = list.current.getNativeScrollRef() as ScrollView
      const frame = scroller.getNativeScrollRef()
      if (!frame?.contains(field)) return
      const hidden = field.getBoundingClientRect().bottom + space.xxl - frame.getBoundingClientRect().bottom
      if (hidden > 0) scroller.scrollTo({ y: list.current.getState().scroll + hidden })
    })
    return () => subscription.remove()
  }, [list])
}
