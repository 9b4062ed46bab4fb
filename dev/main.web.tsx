import '../app/shell/withoutEval'
import { registerRootComponent } from 'expo'
import { browserPorts } from '../app/device/browserPorts'
import { SchemeProvider } from '../app/ui/SchemeProvider'
import { DevApp } from './device/DevApp'
import { Gallery } from './gallery/Gallery'

registerRootComponent(() => (
  <SchemeProvider>{location.pathname === '/gallery' ? <Gallery /> : <DevApp real={browserPorts} />}</SchemeProvider>
))
