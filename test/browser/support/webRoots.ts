import { fileURLToPath } from 'node:url'

const folder = (name: string) => fileURLToPath(new URL(`../../../.cache/web/${name}`, import.meta.url))

/** Where the tests keep their own builds, so that they never overwrite one made by `npm run build`. */
export const webRoots = { app: folder('app'), dev: folder('dev') }
