import { render, screen } from '@testing-library/react-native'
import { ScreenView } from '../../app/kit/ScreenView'
import { createKeyedState } from '../../app/kit/viewState'
import { galleryScreens } from '../../dev/gallery/samples'
import { correctedQuestions } from '../../dev/gallery/samples/draft'

test.each([
  ['draft', /“shows” became “show”\sRemoved “,”/],
  ['diagram', /^Diagram\. Sun leads to Leaf/],
  ['quiz', 'Venus'],
  ['timer', 'Work · Round 1 of 8, 20 seconds'],
  ['form', 'Weight'],
  ['drawing', /^Drawing: Sunset\sLabels: Good evening/],
])('a phone draws every sample of a %s, and names it for a screen reader', async (type, name) => {
  const components = galleryScreens(type).flatMap((sample) => sample.screen.components)
  const host = {
    viewState: createKeyedState(),
    timers: createKeyedState(),
    handOver: {},
    questions: async () => correctedQuestions,
    voiceFor: async () => undefined,
  }
  render(<ScreenView screen={{ version: 1, title: '', components }} host={host} isNew={false} />)
  await screen.findByLabelText(name, {}, { timeout: 30_000 })
  expect(screen.queryByText(/could not be shown/)).toBeNull()
})
