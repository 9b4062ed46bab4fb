import { act, fireEvent, render, screen, within } from '@testing-library/react-native'
import { componentTypes, definitionOf } from '@va/contract/kit'
import { registerDevMenuItems } from 'expo-dev-client'
import { Directory, File, Paths } from 'expo-file-system'
import { AppState, DeviceEventEmitter, Image, Linking, Platform, ScrollView, TextInput } from 'react-native'
import { phonePorts } from '../../app/device/phonePorts'
import { DevPhoneApp } from '../../dev/device/DevPhoneApp'
import type { TestRelay } from '../support/startRelay'
import { control, fill, press, restart, shown, start } from './support/driveNativeApp'
import { imagePicker, pickPhoto, recognizer } from './support/fakeLibraries'
import { phone } from './support/phone'

jest.mock('expo-dev-client', () => ({ registerDevMenuItems: jest.fn() }))

const model = outside.fakeProvider()
let relay: TestRelay

beforeAll(async () => {
  relay = await outside.startRelay({ primary: model, forecast: outside.sampleForecast(), suggestions: ['Try me'] })
})
afterAll(() => relay.close())
beforeEach(() => start(relay))

test('a question is answered with every component type, and each tab opens', async () => {
  const components = componentTypes.map((type) => ({ type, id: type, props: definitionOf(type).example }))
  model.script({ reply: { version: 1, title: 'The whole kit', components } })
  await fill('Question', 'Show me everything')
  await press('Send')
  await control('Save screen')

  expect(componentTypes.filter((type) => !screen.queryByTestId(`kit-${type}`))).toEqual([])
  expect(screen.queryAllByText(/could not be shown/)).toEqual([])
  // With no key, Google's map would crash Android.
  const nativeMaps = screen.UNSAFE_root.findAll(({ type }) => String(type) === 'NativeMap')
  expect(nativeMaps.length).toBe(Platform.OS === 'ios' ? 1 : 0)
  expect(within(screen.getByTestId('kit-map')).getByText('Belém Tower')).toBeOnTheScreen()

  const endingAt = (bottom: number) => ({ contains: () => true, getBoundingClientRect: () => ({ bottom }) }) as never
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(endingAt(500))
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValueOnce(endingAt(300))
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }))
  // A field in the answer, and the room for its error, come up into what the keyboard leaves of the list.
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 232 })

  await press('Save screen')
  await (Platform.OS === 'ios' ? press('Go back') : act(async () => DeviceEventEmitter.emit('hardwareBackPress')))
  await press('Saved')
  await control(/^The whole kit/)
  for (const label of ['Records', 'Add record']) await press(label)
  await fill('Title', 'Coffee')
  await fill('Amount', '3,20')
  await press('Save')
  await shown(() => screen.getAllByText(/3\.20/))
  // Android's keyboard would cover a toast at the bottom.
  expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle(Platform.OS === 'ios' ? { bottom: 0 } : { top: 0 })
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide'))
  await press('Home')
  await fill('Question', 'coffee today')
  await control(/^Coffee, 3\.20/)
  await press('Settings')
  await control('Sign out')
  // A phone refuses text outside a Text, and the test renderer does not.
  const views = screen.UNSAFE_root.findAll(({ type }) => String(type) === 'View')
  expect(views.flatMap(({ children }) => children.filter((child) => typeof child === 'string'))).toEqual([])
})

test('Connect asks the system for the calendar, and fills the agenda on the device', async () => {
  const now = new Date().toISOString()
  phone.events = [
    { title: 'Dentist', startDate: now, endDate: new Date(Date.now() + 3_600_000).toISOString(), allDay: false },
  ]
  model.script({ reply: { title: 'Your day', ui: [{ agenda: 'calendar' }] } })
  await fill('Question', "What's my day look like?")
  await press('Send')
  await control('Save screen')
  await press('Connect')
  expect(await shown(() => screen.getAllByText(/Dentist/))).not.toEqual([])
  expect(phone.permissions.calendar).toBe('granted')
})

test('a quick tap does not leave the mic on', async () => {
  recognizer.stop.mockImplementationOnce(() => phone.emitter.emit('end'))
  const mic = await control('Hold to talk')
  fireEvent(mic, 'pressIn')
  await shown(() => expect(recognizer.start).toHaveBeenCalled())
  phone.emitter.emit('start')
  // React Native holds `pressOut` back until a press has lasted 130 ms.
  for (const event of ['press', 'pressOut']) fireEvent(mic, event)
  expect(recognizer.stop).toHaveBeenCalled()
  await shown(() => screen.getByText(/Hold the mic while you speak/))
})

test('revoking the mic restarts the app: the words are back, a toast says why, and the mic is disabled', async () => {
  recognizer.stop.mockImplementationOnce(() => phone.emitter.emit('end'))
  fireEvent(await control('Hold to talk'), 'pressIn')
  await shown(() => expect(recognizer.start).toHaveBeenCalled())
  phone.emitter.emit('start')
  await act(async () => phone.emitter.emit('result', { results: [{ transcript: 'plan three days' }], isFinal: false }))

  await restart(relay, () => (phone.permissions.microphone = 'blocked'))
  await shown(() => screen.getByText('Microphone access is off'))
  expect(await control('Question')).toHaveDisplayValue('plan three days')
  expect(await control('Hold to talk')).toBeDisabled()
})

test('a draft outlives a kill under the open camera, and its photo a move of the documents folder', async () => {
  await fill('Question', 'What is this plant?')
  for (const label of ['Attach photo', 'Choose photo']) await press(label)
  await control('Your photo')
  const cameraClosed = outside.gate()
  imagePicker.launchCameraAsync.mockReturnValueOnce(cameraClosed.then(() => ({ canceled: true })))
  for (const label of ['Attach photo', 'Take photo']) await press(label)
  await shown(() => expect(imagePicker.launchCameraAsync).toHaveBeenCalled())

  await restart(relay, async () => {
    const moved = new Directory(Paths.bundle, 'moved')
    const [folder] = Paths.document.list() as Directory[]
    const sameFolder = new Directory(moved, folder.name)
    sameFolder.create({ intermediates: true })
    for (const file of folder.list()) await file.move(sameFolder)
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved)
  })
  expect(await control('Question')).toHaveDisplayValue('What is this plant?')
  const { uri } = await shown(() => screen.getByLabelText('Your photo').findByType(Image).props.source)
  expect([uri, await new File(uri).text()]).toEqual([expect.stringContaining('/moved/'), 'jpeg 1176x1568'])
  cameraClosed.open()
})

if (Platform.OS === 'android')
  test('a photo that was taken while Android had killed the app is in its conversation’s draft', async () => {
    model.script({ reply: { ui: [{ text: 'Show me.' }] } })
    await fill('Question', 'My plant is ill')
    await press('Send')
    await control('Save screen')
    const cameraClosed = outside.gate()
    imagePicker.launchCameraAsync.mockClear().mockReturnValueOnce(cameraClosed.then(() => ({ canceled: true })))
    for (const label of ['Attach photo', 'Take photo']) await press(label)
    await shown(() => expect(imagePicker.launchCameraAsync).toHaveBeenCalled())

    await restart(relay, pickPhoto)
    await control('Save screen')
    await control('Your photo')
    expect(new Directory(Paths.cache, 'ImagePicker').exists).toBe(false)
    cameraClosed.open()
  })

test('the development entry adds the sample records from Expo’s menu', async () => {
  await screen.unmountAsync()
  render(<DevPhoneApp real={phonePorts(relay.url)} />)
  const offered = () => jest.mocked(registerDevMenuItems).mock.lastCall?.[0][0]
  await shown(() => expect(offered()?.name).toBe('Add sample records'))
  await act(async () => offered()?.callback())
  await shown(() => expect(offered()?.name).toBe('Remove sample records'))
  await control('Question')
})

if (Platform.OS === 'android')
  test('Android 14 is offered exact alarms with the first timer, which is then set again', async () => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34)
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue()
    model.script({ reply: { ui: [{ timer: 600, title: 'Pasta' }] } })
    await fill('Question', 'Time my pasta')
    await press('Send')
    await control('Save screen')
    expect(screen.queryByText('Android may ring late')).toBeNull()
    await press('Start timer: Pasta')
    await press('Allow alarms')
    expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    await shown(() => expect(screen.queryByText('Android may ring late')).toBeNull())

    const inexact = [...phone.notifications.values()]
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      if (type === 'change') await act(async () => listener('active'))
    await shown(() =>
      expect([...phone.notifications.values()].filter((each) => !inexact.includes(each))).toHaveLength(16),
    )
    version.mockRestore()
  })

test('a damaged pin costs only itself, and keeps its valid parts', async () => {
  for (const title of ['Whole', 'Damaged']) {
    model.script({ reply: { title, ui: [{ list: [`${title} item`], as: 'checklist' }] } })
    await fill('Question', `${title}?`)
    for (const label of ['Send', 'Pin to Home']) await press(label)
    await control('Unpin from Home')
    await press('Go back')
  }
  const reporting = jest.spyOn(console, 'error').mockImplementation(() => {})
  await restart(relay, async () => {
    const [{ sql }] = await Promise.all(phone.databases.values())
    await sql.query(
      `UPDATE screens SET spec = json_insert(spec, '$.components[#]', json(?)) WHERE spec ->> 'title' = 'Damaged'`,
      [JSON.stringify({ type: 'weather', id: 'lost', props: null })],
    )
  })
  await control('Whole, 0 of 1 done')
  await press('Damaged, 0 of 1 done')
  await control('Unpin from Home')
  reporting.mockRestore()
})
