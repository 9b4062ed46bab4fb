import { expect, type Page } from '@playwright/test'

/** Chromium's recogniser needs Google's servers. This one takes its place, under the app's real adapter. */
function replaceRecognizer() {
  class Recognizer extends EventTarget {
    emit(type: string, fields = {}) {
      this.dispatchEvent(Object.assign(new Event(type), fields))
    }
    start() {
      Object.assign(window, { recording: this })
      this.emit('start')
    }
    stop() {
      Object.assign(window, { recording: undefined })
      queueMicrotask(() => this.emit('end'))
    }
    say(transcript: string) {
      const result = Object.assign([{ transcript, confidence: 0.9 }], { isFinal: false })
      this.emit('result', { resultIndex: 0, results: [result] })
    }
    fail(error: string) {
      this.emit('error', { error })
      this.stop()
    }
  }
  Object.assign(window, { SpeechRecognition: Recognizer, webkitSpeechRecognition: Recognizer })
}

/** Call it before the page loads. */
export async function scriptSpeech(page: Page) {
  const context = page.context()
  const mic = page.getByRole('button', { name: 'Hold to talk' })
  const allow = () => context.grantPermissions(['microphone'])
  /** The language being recorded, if any is. */
  const recording = () => page.evaluate('window.recording?.lang')
  await page.addInitScript(replaceRecognizer)
  await allow()

  return {
    mic,
    allow,
    recording,
    say: (words: string) => page.evaluate(`recording.say(${JSON.stringify(words)})`),
    fail: (error: string) => page.evaluate(`recording.fail(${JSON.stringify(error)})`),
    async acceptNotice() {
      await mic.click()
      await expect(page.getByRole('dialog')).toContainText("sent to your browser's speech service")
      expect(await recording()).toBeUndefined()
      await page.getByRole('button', { name: 'Continue' }).click()
    },
    async hold() {
      await mic.hover()
      await page.mouse.down()
      await expect.poll(recording).toBe('en-GB')
    },
    async revoke() {
      await context.clearPermissions()
      // Chromium denies whatever a grant leaves out.
      await context.grantPermissions([])
    },
  }
}
