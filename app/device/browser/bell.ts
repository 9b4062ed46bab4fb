import { Asset } from 'expo-asset'
import type { Bell } from '../../ports'

const gestures = ['click', 'keydown']

/** Safari lets an element play only once a tap has loaded it, so every ring shares one. */
export function createBell(): Bell {
  let element: HTMLAudioElement | undefined
  let rings = 0
  const audio = (): HTMLAudioElement =>
    (element ??= Object.assign(new Audio(Asset.fromModule(require('../../assets/sounds/chime.wav')).uri), {
      loop: true,
    }))

  function play(): void {
    if (rings === 0) return
    // A page that has not been touched since it loaded may make no sound until it is.
    audio()
      .play()
      .catch(() => gestures.forEach((gesture) => addEventListener(gesture, play, { once: true, capture: true })))
  }

  return {
    prepare: () => void (rings === 0 && audio().load()),
    ring() {
      rings++
      play()
      return () => {
        if (--rings > 0) return
        audio().pause()
        audio().currentTime = 0
      }
    },
  }
}
