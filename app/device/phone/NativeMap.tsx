import Constants from 'expo-constants'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { Platform, StyleSheet, Text, View } from 'react-native'
import MapView, { Marker } from 'react-native-maps'
import type { MapProps } from '../../ports'
import { pinFrame } from '../pinFrame'

/** Apple's map needs no key. Google's crashes the app without one. */
export const hasMaps = (): boolean => Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true

export function NativeMap({ pins, selected, onSelect, dark, colors }: MapProps): ReactElement {
  const map = useRef<MapView>(null)
  const chosen = selected === undefined ? undefined : pins[selected]
  const appearance = dark ? 'dark' : 'light'

  // The map opened on its first pins, and an edit may change them.
  const framed = useRef(pins)
  const [isReady, setReady] = useState(false)
  useEffect(() => {
    if (!isReady || framed.current === pins) return
    framed.current = pins
    map.current?.animateToRegion(pinFrame(pins))
  }, [isReady, pins])

  useEffect(() => {
    if (chosen) map.current?.animateCamera({ center: { latitude: chosen.lat, longitude: chosen.lng } })
  }, [chosen])

  return (
    <MapView
      // Google's map takes its appearance only when it is made.
      key={appearance}
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={pinFrame(pins)}
      onMapReady={() => setReady(true)}
      userInterfaceStyle={appearance}
      // One finger scrolls the page. Two zoom the map, and choosing a pin moves it.
      scrollEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {pins.map(({ lat, lng, label }, index) => (
        <Marker
          key={index}
          coordinate={{ latitude: lat, longitude: lng }}
          anchor={{ x: 0.5, y: 0.5 }}
          // A new `zIndex` reorders the markers, and on Android the library then overwrites one with another.
          zIndex={Platform.OS === 'ios' && index === selected ? 1 : 0}
          accessibilityLabel={`Pin ${index + 1}, ${label}`}
          onPress={() => onSelect(index)}
        >
          {/* Android draws a marker to a bitmap, and draws it again only for a new child. */}
          <View key={String(index === selected)} collapsable={false} style={styles.target}>
            <View
              style={[
                styles.disc,
                { backgroundColor: colors.pin, borderColor: colors.onPin },
                index === selected && [styles.large, { backgroundColor: colors.selected }],
              ]}
            >
              <Text allowFontScaling={false} style={[styles.number, { color: colors.onPin }]}>
                {index + 1}
              </Text>
            </View>
          </View>
        </Marker>
      ))}
    </MapView>
  )
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const
const styles = StyleSheet.create({
  target: { ...centred, width: 44, height: 44 },
  disc: { ...centred, minWidth: 28, height: 28, paddingHorizontal: 4, borderRadius: 18, borderWidth: 2 },
  large: { minWidth: 36, height: 36 },
  number: { fontSize: 13, fontWeight: '600' },
})
