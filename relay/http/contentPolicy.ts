/** The outside services that the web app was built to reach. */
export type OutsideOrigins = { tiles?: string; analytics?: string }

const orNone = (origin?: string): string[] => (origin ? [origin] : [])

/** The web app may run only its own scripts, and send data only to the relay and to `outside`. */
export const contentPolicy = (outside: OutsideOrigins): Record<string, string[]> => ({
  'default-src': ["'none'"],
  // SQLite is WebAssembly, in a worker.
  'script-src': ["'self'", "'wasm-unsafe-eval'"],
  'worker-src': ["'self'"],
  // react-native-web writes its style sheet at run time.
  'style-src': ["'self'", "'unsafe-inline'"],
  // Photos and saved posters come out of browser storage.
  'img-src': ["'self'", 'blob:', 'data:', ...orNone(outside.tiles)],
  'connect-src': ["'self'", 'blob:', 'data:', ...orNone(outside.analytics)],
  'font-src': ["'self'"],
  'manifest-src': ["'self'"],
  'base-uri': ["'none'"],
  'form-action': ["'none'"],
  'frame-ancestors': ["'none'"],
  'object-src': ["'none'"],
})
