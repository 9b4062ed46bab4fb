import { limits } from '@va/contract/limits'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useStores, useTemperatureUnit } from '../../host/context'
import { unitOptions } from '../../kit/weather/describeDay'
import { Field } from '../../ui/Field'
import { Group } from '../../ui/Row'
import { Segmented } from '../../ui/Segmented'
import { Text } from '../../ui/Text'
import { space } from '../../ui/theme'
import { reportUnsaved } from './rows'

export function WeatherGroup(): ReactElement {
  const { settings } = useStores()
  const homeTown = useStore(settings, (state) => state.homeTown)
  return (
    <Group title="Weather">
      <View style={styles.units}>
        <Text>Units</Text>
        <Segmented
          label="Units"
          options={unitOptions}
          value={useTemperatureUnit()}
          onChange={(temperature) => settings.update({ temperature }).catch(reportUnsaved)}
        />
      </View>
      <View style={styles.town}>
        <Field
          label="Home town"
          placeholder="Optional"
          hint="Sent with your questions, to answer “the weather here”."
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={limits.homeTownCharacters}
          value={homeTown}
          onChangeText={(text) => settings.update({ homeTown: text }).catch(reportUnsaved)}
        />
      </View>
    </Group>
  )
}

const styles = StyleSheet.create({
  units: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  town: { padding: space.l },
})
