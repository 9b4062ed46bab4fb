import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { Platform } from 'react-native'
import type { Bell } from '../../ports'

export const bell: Bell = {
  ring() {
    const player = createAudioPlayer(require('../../assets/sounds/chime.wav'))
    player.loop = true
    // Dictation changes the session, so it is set each time. Android already plays when silenced, and there the call
    // would need a permission.
    const mode =
      Platform.OS === 'ios' ? [setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' })] : []
    const playing = Promise.allSettled(mode).then(() => player.play())
    return () =>
      void Promise.allSettled([playing]).then(() => {
        player.pause()
        player.remove()
        player.release()
      })
  },
}
