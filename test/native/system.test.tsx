import { setStringAsync } from 'expo-clipboard'
import { File, Paths } from 'expo-file-system'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { AppState, Linking } from 'react-native'
import { phonePorts } from '../../app/device/phonePorts'
import type { AccountStorage } from '../../app/ports'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }))

const ports = phonePorts('http://127.0.0.1')
const settled = () => new Promise((resolve) => setTimeout(resolve))

test("a deletion has the reserve's room, and gives it back even if it fails", async () => {
  const { sql } = (await ports.openStorage('email:ana@example.com')) as AccountStorage
  const reserve = new File(Paths.document, 'reserve')
  expect(reserve.size).toBe(4 * 2 ** 20)
  expect(await sql.withReserve!(async () => reserve.exists)).toBe(false)
  await expect(sql.withReserve!(() => sql.query('DELETE FROM nothing_here'))).rejects.toBeDefined()
  expect(reserve.size).toBe(4 * 2 ** 20)
})

test('a copy that the clipboard refuses is a failure', async () => {
  jest.mocked(setStringAsync).mockResolvedValueOnce(true).mockResolvedValueOnce(false)
  await ports.copyText('A plan')
  expect(setStringAsync).toHaveBeenCalledWith('A plan')
  await expect(ports.copyText('A plan')).rejects.toThrow('refused')
})

test('the screen is let go only once it is held, and only by the one who held it', async () => {
  const held = outside.gate()
  jest.mocked(activateKeepAwakeAsync).mockReturnValue(held)
  const [release] = [ports.keepAwake(), ports.keepAwake()]
  release()
  await settled()
  expect(deactivateKeepAwake).not.toHaveBeenCalled()

  held.open()
  await settled()
  const [first, second] = jest.mocked(activateKeepAwakeAsync).mock.calls
  expect(first).not.toEqual(second)
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([first])
})

test("the mic's permission is read again on coming back from the system's settings", async () => {
  const listener = jest.fn()
  ports.speech.watchPermission(listener)
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall!
  await ports.links.openSystemSettings!()
  expect(Linking.openSettings).toHaveBeenCalled()
  onChange('background')
  expect(listener).not.toHaveBeenCalled()
  onChange('active')
  expect(listener).toHaveBeenCalledTimes(1)
})
