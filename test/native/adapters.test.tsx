import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { parseLink } from '@va/contract/link'
import { File, Paths } from 'expo-file-system'
import * as Haptics from 'expo-haptics'
import { Linking, Platform, Share } from 'react-native'
import { phonePorts } from '../../app/device/phonePorts'
import { postHogSender } from '../../app/device/postHogSender'
import type { SpeechEvent } from '../../app/ports'
import { apple, datePicker, imagePicker, pickPhoto, recognizer, sharing, synthesizer } from './support/fakeLibraries'
import { phone } from './support/phone'

jest.mock('expo-haptics')

const isIos = Platform.OS === 'ios'
const relayUrl = 'http://127.0.0.1'
const ports = phonePorts(relayUrl)
const asText = (bytes: unknown) => new TextDecoder().decode(bytes as Uint8Array)

afterEach(() => void jest.useRealTimers())

test('a build with no relay address says so', () => {
  expect(() => phonePorts(undefined)).toThrow('EXPO_PUBLIC_RELAY_URL')
})

test('each account has its own database and folder, and erasing one leaves the other', async () => {
  const open = async (identity: string) => {
    const storage = await ports.openStorage(identity)
    if (storage === 'open_elsewhere') throw new Error(storage)
    return storage
  }
  const [ana, ben] = [await open('email:ana@example.com'), await open('apple:../ben')]
  for (const [version, { sql, files }] of [ana, ben].entries()) {
    await sql.query(`PRAGMA user_version = ${version + 1}`)
    await files.write('photo.jpg', Uint8Array.of(version))
  }
  expect(await ana.files.uri('photo.jpg')).toMatch(/\/document\/[0-9a-f]{64}\/photo\.jpg$/)

  await ana.erase()
  const again = await open('email:ana@example.com')
  expect([await again.sql.query('PRAGMA user_version'), await again.files.list()]).toEqual([[[0]], []])
  expect([await ben.sql.query('PRAGMA user_version'), await ben.files.read('photo.jpg')]).toEqual([
    [[2]],
    Uint8Array.of(1),
  ])
  await ben.files.remove('photo.jpg')
  await ben.files.remove('photo.jpg')
  expect([await ben.files.read('photo.jpg'), await ben.files.uri('photo.jpg')]).toEqual([undefined, undefined])
})

test('the keychain takes any key', async () => {
  await ports.secureStore.set('awaited:ana@example.com', 'yes')
  expect(await ports.secureStore.get('awaited:ana@example.com')).toBe('yes')
  await ports.secureStore.remove('awaited:ana@example.com')
  expect(await ports.secureStore.get('awaited:ana@example.com')).toBeUndefined()
})

test('a photo is measured upright, shrunk and saved as JPEG, and no copy stays behind', async () => {
  expect(asText(await ports.camera.photo('camera'))).toBe('jpeg 1176x1568')
  expect(Paths.cache.list()).toEqual([])

  phone.permissions.camera = 'blocked'
  expect(await ports.camera.photo('camera')).toBe('denied')
  imagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null })
  expect(await ports.camera.photo('library')).toBe('cancelled')
})

if (!isIos)
  test('a photo that outlived the app is taken once, from the library or else from the camera’s file', async () => {
    imagePicker.getPendingResultAsync.mockImplementationOnce(pickPhoto)
    expect(asText(await ports.camera.leftOver?.())).toBe('jpeg 1176x1568')
    expect([await ports.camera.leftOver?.(), Paths.cache.list()]).toEqual([undefined, []])

    const { assets } = await pickPhoto()
    new File(assets[0].uri).write('')
    expect([await ports.camera.leftOver?.(), Paths.cache.list()]).toEqual([undefined, []])
  })

test('calendar events lose cancelled ones, and keep their times in any digits', async () => {
  const [start, end] = [new Date('2027-04-02T09:00Z'), new Date('2027-04-02T10:30Z')]
  const event = { startDate: '2027-04-02T11:00:00.000+02:00', endDate: end.toISOString(), allDay: false }
  phone.events = [
    { ...event, title: null, location: '' },
    { ...event, title: 'Called off', status: 'canceled' },
    {
      ...event,
      title: 'Dentist',
      location: 'High Street',
      startDate: '٢٠٢٧-٠٤-٠٢T٠٩:٠٠:٠٠.٠٠٠Z',
      endDate: '২০২৭-০৪-০২T১০:৩০:০০.০০০Z',
    },
  ]
  expect([await ports.calendar.permission(), await ports.calendar.requestPermission()]).toEqual([
    'undetermined',
    'granted',
  ])
  expect(await ports.calendar.events(start, end)).toEqual([
    { title: '', start, end, allDay: false },
    { title: 'Dentist', start, end, allDay: false, location: 'High Street' },
  ])
  for (const refusal of ['denied', 'blocked'] as const) {
    phone.permissions.calendar = refusal
    expect(await ports.calendar.permission()).toBe(refusal)
  }
})

describe('speech', () => {
  function listen() {
    const events: SpeechEvent[] = []
    return { events, ...ports.speech.listen({ language: 'en-US', onDevice: true }, (event) => events.push(event)) }
  }

  test('uses the closest language, and promises to stay on the device only where that is certain', async () => {
    expect(await ports.speech.recognizerFor('en-US')).toEqual({ language: 'en-US', onDevice: true })
    expect(await ports.speech.recognizerFor('en-DE')).toEqual({ language: 'en-US', onDevice: !isIos })
    expect(await ports.speech.recognizerFor('de-AT')).toEqual({ language: 'de-DE', onDevice: false })
  })

  test.each([
    ['interrupted', 'interrupted'],
    ['not-allowed', 'not_allowed'],
    ['no-speech', 'stopped'],
    ['network', 'failed'],
  ])('ends once after the error %s', (error, reason) => {
    const { events } = listen()
    expect(recognizer.start.mock.lastCall).toMatchObject([
      { lang: 'en-US', continuous: true, interimResults: true, requiresOnDeviceRecognition: true },
    ])
    phone.emitter.emit('result', { results: [{ transcript: 'plan' }], isFinal: false })
    phone.emitter.emit('result', { results: [], isFinal: true })
    phone.emitter.emit('error', { error })
    phone.emitter.emit('end')
    expect(events).toEqual([
      { type: 'text', text: 'plan', isFinal: false },
      { type: 'end', reason },
    ])
  })

  test('a stop that comes before the start is not lost, and a recogniser that never finishes is cut off', () => {
    jest.useFakeTimers()
    const { events, stop } = listen()
    stop()
    expect(recognizer.stop).toHaveBeenCalledTimes(isIos ? 0 : 1)
    phone.emitter.emit('start')
    expect(recognizer.stop).toHaveBeenCalled()
    jest.runOnlyPendingTimers()
    expect(events).toEqual([{ type: 'end', reason: 'stopped' }])
  })
})

test('only iOS has a tracking prompt and Apple sign-in', async () => {
  expect(await ports.tracking.requestPermission()).toBe(isIos ? 'granted' : 'unavailable')

  apple.signInAsync.mockResolvedValueOnce({ identityToken: 'token', authorizationCode: 'code', user: 'sub' })
  apple.signInAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }))
  const outcomes = ports.appleSignIn && [
    await ports.appleSignIn.signIn('once'),
    await ports.appleSignIn.signIn('twice'),
  ]
  expect(outcomes).toEqual(
    isIos ? [{ identityToken: 'token', authorizationCode: 'code', nonce: 'once' }, 'cancelled'] : undefined,
  )
  expect(apple.signInAsync.mock.calls.map(([{ nonce }]) => nonce)).toEqual(isIos ? ['once', 'twice'] : [])
})

test('a native map frames its pins and reports a tap, and Android has one only with a key', () => {
  expect(ports.Map !== undefined).toBe(isIos)
  phone.hasGoogleMapsKey = true
  const Map = phonePorts(relayUrl).Map!
  const onSelect = jest.fn()
  const pins = [
    { lat: 90, lng: -170, label: 'North' },
    { lat: -90, lng: 5, label: 'South' },
  ]
  render(<Map pins={pins} onSelect={onSelect} dark colors={{ pin: 'blue', selected: 'red', onPin: 'white' }} />)
  expect(screen.root.props.initialRegion.latitudeDelta).toBeLessThan(180)
  fireEvent.press(screen.getByLabelText('Pin 2, South'))
  expect(onSelect).toHaveBeenCalledWith(1)
})

test('selecting a pin never reorders the markers on Android, where the library would double one and lose another', () => {
  phone.hasGoogleMapsKey = true
  const Map = phonePorts(relayUrl).Map!
  const pins = ['Tower', 'Castle', 'Market'].map((label, lat) => ({ lat, lng: 0, label }))
  const props = { pins, onSelect() {}, dark: false, colors: { pin: 'blue', selected: 'red', onPin: 'white' } }
  render(<Map {...props} />)
  const markers = screen.getAllByLabelText(/^Pin/)

  screen.rerender(<Map {...props} selected={0} />)
  const after = screen.getAllByLabelText(/^Pin/)
  expect(after.map((marker) => markers.indexOf(marker))).toEqual([0, 1, 2])
  expect(after.map(({ props }) => props.zIndex)).toEqual([isIos ? 1 : 0, 0, 0])
})

test('the date picker gives the local day', () => {
  const onChange = jest.fn()
  const justAfterMidnight = new Date(2027, 3, 1, 0, 30)
  render(<ports.DatePicker value="2027-03-31" onChange={onChange} label="Pick a date" dark={false} color="blue" />)
  if (isIos) fireEvent(screen.root, 'valueChange', {}, justAfterMidnight)
  else {
    fireEvent.press(screen.getByLabelText('Pick a date'))
    datePicker.DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, justAfterMidnight)
  }
  expect(onChange).toHaveBeenCalledWith('2027-04-01')
})

test('picked and shared files leave no copy in the cache', async () => {
  jest.useFakeTimers()
  const picked = await ports.documents.pick('csv')
  expect([picked?.name, picked?.size, asText(await picked?.read())]).toEqual(['bank.csv', 11, 'date,amount'])

  await ports.documents.save({ name: 'records.csv', mediaType: 'text/csv', bytes: new TextEncoder().encode('title') })
  expect(await sharing.shareAsync.mock.results[0].value).toBe('title')
  jest.runOnlyPendingTimers()
  expect(Paths.cache.list()).toEqual([])
})

test('links come in from the launch, and a place goes out to the maps app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('visualassistant://?ref=ana')
  expect(await new Promise(ports.links.onOpened)).toBe('visualassistant://?ref=ana')

  await ports.links.openPlace({ lat: 38.7, lng: -9.2, label: 'Café (old) & bar' })
  const name = 'Caf%C3%A9%20old%20%26%20bar'
  expect(Linking.openURL).toHaveBeenCalledWith(
    isIos ? `https://maps.apple.com/?ll=38.7,-9.2&q=${name}` : `geo:38.7,-9.2?q=38.7,-9.2(${name})`,
  )
})

test("a look-alike host is refused, since a phone's URL does not spell it out", () => {
  expect(parseLink('https://аррӏе.com/')).toBeUndefined()
  expect(parseLink('https://xn--mnchen-3ya.de/straße')?.href).toBe('https://xn--mnchen-3ya.de/stra%C3%9Fe')
})

test('a network with no internet still counts, since the relay may be on it', async () => {
  const states: boolean[] = []
  await new Promise((resolve) => ports.network.watch((isOnline) => resolve(states.push(isOnline))))
  phone.emitter.emit('network', { isConnected: false })
  expect(states).toEqual([true, false])
})

test('region, sharing and haptics reach the system', async () => {
  expect(ports.region()).toEqual({
    locale: 'en-US',
    timeZone: 'America/New_York',
    groupMark: ',',
    currency: 'USD',
    temperature: 'F',
  })

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' })
  await ports.shareText?.('A plan')
  expect(share).toHaveBeenCalledWith({ message: 'A plan' })

  ports.haptic('select')
  expect(isIos ? Haptics.selectionAsync : Haptics.performAndroidHapticsAsync).toHaveBeenCalled()
})

test.each([
  ['refuses', () => Promise.reject(new TypeError('Network request failed'))],
  ['hangs', () => new Promise<never>(() => {})],
])('analytics queue only the newest hundred events, and try each once if PostHog %s', async (_, answer) => {
  const sent: string[] = []
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, request) => {
    sent.push(...JSON.parse(String(request?.body)).batch.map(({ event = '' }) => event))
    return answer()
  })
  const optOut = new AbortController()
  const track = postHogSender({ key: 'phc_test', host: relayUrl, optOut: optOut.signal })
  for (let i = 0; i < 500; i++) track({ name: 'question_sent' })
  track({ name: 'turn_cancelled' })

  await waitFor(() => expect(sent).toContain('turn_cancelled'), { timeout: 30_000 })
  expect(sent).toHaveLength(100)
  optOut.abort()
})

test('a draft is read by a voice on the phone, in parts that Android takes, and stops only itself', async () => {
  expect(await ports.voiceFor('ja')).toBeUndefined()
  expect(Boolean(await ports.voiceFor('sw'))).toBe(isIos)

  const voice = (await ports.voiceFor('fr'))!
  const [text, onEnd] = ['Où est la gare ? '.repeat(300), jest.fn()]
  const stop = voice.speak(text, onEnd)
  const [[first, options], [second, last]] = synthesizer.speak.mock.calls
  expect([first + second, first.length < 4000]).toEqual([text, true])
  expect(options).toMatchObject({
    language: 'fr-FR',
    voice: isIos ? undefined : 'fr-fr-x-frb-local',
    onDone: undefined,
  })
  last.onDone()
  expect(onEnd).toHaveBeenCalledTimes(1)

  const stopNext = voice.speak('Merci', onEnd)
  synthesizer.stop.mockClear()
  stop()
  expect(synthesizer.stop).not.toHaveBeenCalled()
  stopNext()
  expect(synthesizer.stop).toHaveBeenCalledTimes(1)
})
