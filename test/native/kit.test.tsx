import { fireEvent, render, screen } from '@testing-library/react-native'
import { Image } from 'react-native'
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

test('a phone draws a named picture, and a source mark that opens its source', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation(async (_uri, onSize) => onSize(400, 600))
  const url = 'https://example.org/tickets'
  const card = {
    type: 'card',
    id: 'c1',
    props: { title: 'The Alhambra', body: 'Tickets sell out [1].', image: 'Alhambra' },
    marked: true,
    sources: [{ number: 1, title: 'Tickets', url }],
    pictures: [{ subject: 'Alhambra', url: '/alhambra' }],
  }
  const host = {
    viewState: createKeyedState(),
    posterUri: (path) => `file://${path}`,
    openUrl: jest.fn(),
    now: () => new Date(),
  }
  render(<ScreenView screen={{ version: 1, title: '', components: [card] }} host={host} isNew={false} />)
  await screen.findByLabelText(/^Picture of Alhambra/)
  fireEvent.press(screen.getByRole('link', { name: 'Source 1: Tickets, example.org' }))
  expect(host.openUrl.mock.calls).toEqual([[url]])
})

test('steps show their tags, but not the names of icons', () => {
  const steps = (id, ...marks) => ({
    type: 'list',
    id,
    props: { as: 'steps', items: marks, points: marks.map((mark) => ({ lead: 'Rest', detail: 'A while.', mark })) },
  })
  const components = [steps('c1', 'moon', 'sun', 'nonsuch'), steps('c2', 'easy', 'optional')]
  const host = { viewState: createKeyedState(), now: () => new Date() }
  render(<ScreenView screen={{ version: 1, title: '', components }} host={host} isNew={false} />)
  expect(screen.getAllByText(/^(easy|optional)$/)).toHaveLength(2)
  expect(screen.queryAllByText(/moon|sun|nonsuch/)).toHaveLength(0)
})
