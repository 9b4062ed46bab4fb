import { generateSW } from 'workbox-build'

// Workbox copies these two functions into the worker as text, so they may use nothing else of this file.
const isScreen = ({ request, url }) =>
  request.mode === 'navigate' && !/^\/(v1|posters|healthz|readyz|metrics)\b|\./.test(url.pathname)

/** The relay's page while it answers, so that an update shows at the next load. Otherwise the stored one. */
async function freshPage({ request }) {
  const patience = new Promise((resolve) => setTimeout(resolve, 3000))
  const response = await Promise.race([fetch(request).catch(() => undefined), patience])
  if (response && response.status < 500) return response
  return (await caches.match('/index.html', { ignoreSearch: true, ignoreVary: true })) ?? fetch(request)
}

/** Lets the web app start with no network. It stores the build's own files, and nothing else that the relay serves. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: [],
    swDest: `${folder}/sw.js`,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    directoryIndex: null,
    runtimeCaching: [{ urlPattern: isScreen, handler: freshPage }],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  })
  if (warnings.length > 0) throw new Error(warnings.join('\n'))
}
