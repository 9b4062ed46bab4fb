import { sampleForecast } from '../../../dev/relay/sampleForecast'
import { fakeProvider, gate } from '../../support/fakeProvider'
import { memoryStorage } from '../../support/memoryStorage'
import { startRelay } from '../../support/startRelay'

export const outside = { fakeProvider, fetch, gate, memoryStorage, sampleForecast, startRelay }

type Outside = typeof outside

declare global {
  const outside: Outside
}
