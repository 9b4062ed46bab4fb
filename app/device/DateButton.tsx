import CalendarDays from 'lucide-react-native/icons/calendar-days'
import type { ReactElement } from 'react'
import { Pressable } from 'react-native'

type Props = { label: string; color: string; onPress: () => void }

const target = { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' } as const

export function DateButton({ label, color, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [target, pressed && { opacity: 0.5 }]}
    >
      <CalendarDays aria-hidden size={22} color={color} />
    </Pressable>
  )
}
