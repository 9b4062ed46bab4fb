import { isDomError } from './isDomError'

export async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text })
  } catch (error) {
    // Closing the sheet is no failure.
    if (!isDomError(error, 'AbortError')) throw error
  }
}
