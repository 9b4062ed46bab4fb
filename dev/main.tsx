import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { phonePorts } from '../app/device/phonePorts'
import type { Ports } from '../app/ports'
import { DevPhoneApp } from './device/DevPhoneApp'

/** The development relay runs on the computer that serves this bundle. */
const besideMetro = `http://${Constants.expoConfig?.hostUri?.replace(/:\d+$/, '')}:3000`

const ports: Ports = {
  ...phonePorts(process.env.EXPO_PUBLIC_RELAY_URL || besideMetro),
  referral: async (install) => console.info('Referral, not sent:', install),
}

registerRootComponent(() => <DevPhoneApp real={ports} />)
