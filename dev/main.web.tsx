import '../app/device/browser/withoutEval'
import { registerRootComponent } from 'expo'
import { browserPorts } from '../app/device/browserPorts'
import { DevApp } from './device/DevApp'

registerRootComponent(() => <DevApp real={browserPorts} />)
