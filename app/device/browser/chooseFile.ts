/** `capture` opens the camera on a device that has one. */
export function chooseFile({ accept, capture }: { accept: string; capture?: boolean }): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true })
  if (capture) input.setAttribute('capture', 'environment')
  // Safari sends no event to an input that is not in the page.
  document.body.append(input)
  return new Promise((resolve) => {
    const settle = (): void => {
      resolve(input.files?.[0])
      input.remove()
    }
    input.addEventListener('change', settle)
    input.addEventListener('cancel', settle)
    input.click()
  })
}
