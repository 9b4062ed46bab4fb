import { leanFetch } from './leanFetch'

export type ModelSettings = { model: string; apiKey?: string; baseUrl?: string }
export type Vendor = { name: string; baseUrl: string }

/** Names whoever really receives the data, which for another base URL is not the vendor. */
export function providerName({ model, baseUrl }: ModelSettings, vendor: Vendor): string {
  const { host } = new URL(baseUrl ?? vendor.baseUrl)
  return `${host === new URL(vendor.baseUrl).host ? vendor.name : host} (${model})`
}

type ClientOptions = {
  apiKey: string
  baseURL: string
  defaultHeaders: Record<string, string | null>
  maxRetries: 0
  logLevel: 'off'
  fetch: typeof fetch
}

/** Everything is spelled out, because the SDKs fill any gap from variables that were set for other programs. */
export const clientOptions = ({ apiKey, baseUrl }: ModelSettings, vendor: Vendor): ClientOptions => ({
  apiKey: apiKey || 'unused',
  baseURL: baseUrl ?? vendor.baseUrl,
  defaultHeaders: { Authorization: apiKey ? `Bearer ${apiKey}` : null, 'x-api-key': null, 'api-key': null },
  // The fallback is the only retry.
  maxRetries: 0,
  // Their logs quote requests and replies.
  logLevel: 'off',
  fetch: leanFetch,
})
