import '../app/device/browser/withoutEval'
import { registerRootComponent } from 'expo'
import { browserPorts } from '../app/device/browserPorts'
import { DevApp } from './device/DevApp'
import { Gallery } from './gallery/Gallery'

registerRootComponent(() => (location.pathname === '/gallery' ? <Gallery /> : <DevApp real={browserPorts} />))
