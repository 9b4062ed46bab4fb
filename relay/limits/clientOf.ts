import ipaddr from 'ipaddr.js'

/** An IPv6 subscriber holds a whole /64 and can pick any address in it, so that block is one client. */
export function clientOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown'
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.')
}
