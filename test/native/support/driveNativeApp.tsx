import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { signInLink } from '@va/contract/account'
import { Animated, FlatList, Linking, Modal, PanResponder, Pressable, ScrollView, Text, TextInput } from 'react-native'
import { phonePorts } from '../../../app/device/phonePorts'
import { App } from '../../../app/shell/App'
// The app loads this during sign-in. On a cold cache Jest would take longer over it than the relay is given.
import '../../../app/shell/OpenAccount'
import type { TestRelay } from '../../support/startRelay'

// React Native loads each part on first use. On a cold cache Babel takes long over them, which no wait should count.
void [Animated.View, FlatList, Modal, PanResponder, Pressable, ScrollView, Text, TextInput]

configure({ asyncUtilTimeout: 30_000 })
// A real relay and database answer in their own time, outside any `act`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }))

const layout = { x: 0, y: 0, width: 390, height: 600 }
const measured = new WeakSet()

/** Jest lays nothing out, and lists and charts draw only once they know their size. */
function layOut() {
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout)) {
    if (!measured.has(view)) act(() => view.props.onLayout({ nativeEvent: { layout }, persist() {} }))
    measured.add(view)
  }
}

export const shown = <Found,>(find: () => Found) =>
  waitFor(() => {
    layOut()
    return find()
  })

export const control = (label: string | RegExp) => shown(() => screen.getByLabelText(label))

export async function press(label: string | RegExp) {
  await shown(() => expect(screen.getByLabelText(label)).toBeEnabled())
  await act(async () => fireEvent.press(screen.getByLabelText(label)))
}

export const fill = async (label: string, text: string) => fireEvent.changeText(await control(label), text)

const launch = (relay: TestRelay) => render(<App ports={phonePorts(relay.url)} />)

export async function restart(relay: TestRelay, meanwhile?: () => unknown) {
  await screen.unmountAsync()
  await meanwhile?.()
  launch(relay)
}

/** A fresh install, signed in by the mailed link and at Home, with questions and photos allowed. */
export async function start(relay: TestRelay) {
  launch(relay)
  await fill('Email', 'ana@example.com')
  await press('Send link')
  await control('Code')
  const url = signInLink(relay.url, relay.inbox.latest('ana@example.com').code)
  for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) listener({ url })
  for (const label of ['Questions and conversation', 'Photos', 'Save']) await press(label)
  await control('Question')
}
