import { emailIn } from '@va/contract/account'
import { type } from 'arktype'
import ipaddr from 'ipaddr.js'
import { existsSync, readFileSync, statSync } from 'node:fs'

export const isLoopback = (url: string): boolean =>
  /^((.+\.)?localhost|127(\.\d+){3}|\[::1\])$/i.test(new URL(url).hostname)

export const text = (expected: string, isValid: (text: string) => boolean): type<string> =>
  type('string').narrow((value, context) => isValid(value) || context.mustBe(expected))

const isWhole = (least: number, most: number) => (value: string) =>
  /^\d+$/.test(value) && Number(value) >= least && Number(value) <= most

export const Count = text('a whole number above 0', isWhole(1, Number.MAX_SAFE_INTEGER)).pipe(Number)
export const Port = text('a port from 0 to 65535', isWhole(0, 65_535)).pipe(Number)
export const Path = text('a path that exists', existsSync)
export const PemFile = text(
  'the path of a PEM file',
  (path) => existsSync(path) && statSync(path).isFile() && readFileSync(path).includes('-----BEGIN '),
)

const isHttpsUnless = (isExempt: (url: string) => boolean) => (url: string) =>
  URL.canParse(url) && (url.startsWith('https://') || (url.startsWith('http://') && isExempt(url)))

function isOnPrivateNetwork(url: string): boolean {
  const host = new URL(url).hostname.replace(/[[\]]/g, '')
  if (!ipaddr.isValid(host)) return /^[^.]+$|\.(localhost|local|internal)$/.test(host)
  return ['loopback', 'private', 'uniqueLocal', 'carrierGradeNat'].includes(ipaddr.process(host).range())
}

export const ServiceUrl = text('an https: address, or http: on a private network', isHttpsUnless(isOnPrivateNetwork))

export const PublicUrl = text(
  'an https: address with no path, or http: on loopback',
  (url) => isHttpsUnless(isLoopback)(url) && new URL(url).href === `${new URL(url).origin}/`,
)

const items = (list: string): string[] => list.split(/\s*,\s*/)

const isNetwork = (item: string): boolean =>
  ['loopback', 'uniquelocal', 'linklocal'].includes(item) ||
  (/[.:]/.test(item) && (ipaddr.isValid(item) || ipaddr.isValidCIDR(item)))

export const Networks = text('addresses, CIDR ranges, "loopback" or "uniquelocal", separated by commas', (list) =>
  items(list).every(isNetwork),
).pipe(items)

export const Fingerprints = text('SHA-256 fingerprints such as 14:6D:…:E5, separated by commas', (list) =>
  items(list).every((item) => /^[\da-f]{2}(:[\da-f]{2}){31}$/i.test(item)),
).pipe((list) => items(list.toUpperCase()))

const entries = (list: string): string[] => items(list.normalize().toLowerCase()).filter(Boolean)
const isAnyone = (list: string): boolean => list.toLowerCase() === 'anyone'
/** `*@example.org` is a valid address, but whoever writes it means a pattern, and it would admit nobody. */
const isAddressOrDomain = (entry: string): boolean =>
  !entry.includes('*') && emailIn(entry.replace(/^@/, 'name@')) !== undefined

export const SignUp = text(
  'addresses and @domains separated by commas, or "anyone"',
  (list) => isAnyone(list) || (entries(list).length > 0 && entries(list).every(isAddressOrDomain)),
).pipe((list) => (isAnyone(list) ? ('anyone' as const) : entries(list)))
