import type { ComponentType } from '@va/contract/kit'
import type { Samples } from '../sample'
import { agenda } from './agenda'
import { weather } from './weather'

/** A type that is not listed here still shows, with its definition's example. */
export const samples: { [T in ComponentType]?: Samples<T> } = { weather, agenda }
