/** Stores the built app for a start with no network. Where a browser refuses, the app still works online. */
export function prepareOfflineStart(): void {
  addEventListener('load', () => void navigator.serviceWorker?.register('/sw.js').catch(console.warn))
}
