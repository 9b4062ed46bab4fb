import { Linking, Platform } from 'react-native'
import type { Links } from '../../ports'

export const links: Links = {
  onOpened(listener) {
    let isListening = true
    void Linking.getInitialURL().then((url) => url && isListening && listener(url))
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
    return () => {
      isListening = false
      subscription.remove()
    }
  },
  open: (url) => Linking.openURL(url),
  async openPlace({ lat, lng, label }) {
    // Android reads the name from between brackets, so it may hold none.
    const name = encodeURIComponent(label.replace(/[()]/g, ''))
    const place = `${lat},${lng}`
    await Linking.openURL(
      Platform.OS === 'ios' ? `https://maps.apple.com/?ll=${place}&q=${name}` : `geo:${place}?q=${place}(${name})`,
    )
  },
  openSystemSettings: () => Linking.openSettings(),
}
