import { likeHermes } from '../../support/likeHermes'
import { phone as mockPhone } from './phone'

const mockLibraries = () => jest.requireActual<typeof import('./fakeLibraries')>('./fakeLibraries')

jest.mock('@op-engineering/op-sqlite', () => mockLibraries().sqlite)
jest.mock('@react-native-community/datetimepicker', () => mockLibraries().datePicker)
jest.mock('expo-apple-authentication', () => mockLibraries().apple)
jest.mock('expo-audio', () => mockLibraries().audio)
jest.mock('expo-calendar', () => mockLibraries().calendar)
jest.mock('expo-calendar/legacy', () => mockLibraries().calendarForm)
jest.mock('expo-crypto', () => mockLibraries().crypto)
jest.mock('expo-document-picker', () => mockLibraries().documentPicker)
jest.mock('expo-image-manipulator', () => mockLibraries().imageManipulator)
jest.mock('expo-image-picker', () => mockLibraries().imagePicker)
jest.mock('expo-mail-composer', () => mockLibraries().mailComposer)
jest.mock('expo-network', () => mockLibraries().network)
jest.mock('expo-notifications', () => mockLibraries().notifications)
jest.mock('expo-secure-store', () => mockLibraries().secureStore)
jest.mock('expo-sharing', () => mockLibraries().sharing)
jest.mock('expo-speech', () => mockLibraries().synthesizer)
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: mockLibraries().recognizer }))
jest.mock('expo-tracking-transparency', () => mockLibraries().tracking)
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: mockPhone } },
}))
jest.mock('expo/fetch', () => mockLibraries().streamingFetch)
jest.mock('react-native-maps', () => mockLibraries().maps)

// These libraries ship their own.
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'))
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))

likeHermes()

beforeEach(() => {
  mockPhone.reset()
  jest.clearAllMocks()
})
