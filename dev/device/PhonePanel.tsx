import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import type { Permission } from '../../app/ports'
import { Field } from '../../app/ui/Field'
import { Segmented } from '../../app/ui/Segmented'
import { Text } from '../../app/ui/Text'
import { space } from '../../app/ui/theme'
import { PendingNotifications } from './simulatedNotifications'
import { capabilities, type SimulatedPhone } from './simulatedPhone'
import type { TypedSpeech } from './typedSpeech'

const permissions = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Granted' },
  { value: 'blocked', label: 'Denied' },
] as const
const endings = [
  { value: 'wait', label: 'Nothing' },
  { value: 'interrupt', label: 'Interrupt' },
  { value: 'revoke', label: 'Revoke' },
] as const
const places = [
  { value: true, label: 'On device' },
  { value: false, label: 'On a server' },
]

function Choice<Value>(props: Parameters<typeof Segmented<Value>>[0]): ReactElement {
  return (
    <View style={styles.cell}>
      <Text aria-hidden variant="secondary" strong tone="muted">
        {props.label}
      </Text>
      <Segmented {...props} />
    </View>
  )
}

export function PhonePanel({
  phone,
  speech: { script },
}: {
  phone: SimulatedPhone
  speech: TypedSpeech
}): ReactElement {
  const state = useStore(phone)
  const { words, ending } = useStore(script)
  return (
    <ScrollView contentContainerStyle={styles.grid}>
      {capabilities.map((name) => (
        <Choice<Permission>
          key={name}
          label={`${name} permission`}
          options={permissions}
          value={state[name]}
          onChange={(permission) => {
            phone.setState({ [name]: permission })
            // On a phone, the user comes back to the app after changing a permission.
            document.dispatchEvent(new Event('visibilitychange'))
          }}
        />
      ))}
      <View style={styles.cell}>
        <Field
          label="Spoken words"
          hint="Heard while the mic is held. | is a pause."
          value={words}
          onChangeText={(words) => script.setState({ words })}
        />
      </View>
      <Choice
        label="After the last word"
        options={endings}
        value={ending}
        onChange={(ending) => script.setState({ ending })}
      />
      <Choice
        label="Speech is recognised"
        options={places}
        value={state.recognisesOnDevice}
        onChange={(recognisesOnDevice) => phone.setState({ recognisesOnDevice })}
      />
      <View style={styles.cell}>
        <PendingNotifications phone={phone} />
      </View>
      <View role="log" aria-label="Recorded calls" style={styles.cell}>
        <Text variant="secondary" strong tone="muted">
          Recorded calls
        </Text>
        <Text variant="footnote">{state.recorded.join('\n') || 'None yet'}</Text>
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m, padding: space.l },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: 6 },
})
