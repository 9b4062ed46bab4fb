import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import type { Alert, Notifications } from '../../app/ports'
import { Press } from '../../app/ui/Press'
import { Text } from '../../app/ui/Text'
import { guard, type SimulatedPhone } from './simulatedPhone'

/** Nothing rings. The panel lists what is pending, and pressing a line is pressing its notification. */
export const simulatedNotifications = (phone: SimulatedPhone): Notifications => ({
  ...guard(phone, 'Notifications'),
  async schedule(alert) {
    const { id, channel } = alert
    phone.setState(({ alerts }) => ({
      alerts: [...alerts.filter((other) => other.id !== id), { id, channel, line: describe(alert) }],
    }))
  },
  pending: async () => phone.getState().alerts.map(({ id }) => id),
  cancel: async (id) => phone.setState(({ alerts }) => ({ alerts: alerts.filter((other) => other.id !== id) })),
  shown: async () => [],
  async dismiss() {},
  onPressed: (channel, listener) =>
    phone.subscribe(({ pressed }, before) => {
      if (pressed !== before.pressed && pressed?.channel === channel) listener(pressed.id)
    }),
})

const describe = ({ title, when }: Alert): string =>
  when instanceof Date
    ? `${title}, ${when.toLocaleTimeString('en-GB')}`
    : `${title}, ${when.day} ${when.time}${when.every ? `, every ${when.every}` : ''}`

export function PendingNotifications({ phone }: { phone: SimulatedPhone }): ReactElement {
  const alerts = useStore(phone, (state) => state.alerts)
  return (
    <View role="group" aria-label="Pending notifications">
      <Text variant="secondary" strong tone="muted">
        Pending notifications
      </Text>
      {alerts.length === 0 && <Text variant="footnote">None</Text>}
      {alerts.map((alert) => (
        <Press key={alert.id} label={alert.line} onPress={() => phone.setState({ pressed: { ...alert } })}>
          <Text variant="footnote">{alert.line}</Text>
        </Press>
      ))}
    </View>
  )
}
