import type { Network, Ports } from '../ports'

export const referral =
  ({ relayUrl, fetch }: Network): Ports['referral'] =>
  async (install) => {
    const response = await fetch(`${relayUrl}/v1/referral`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(install),
    })
    if (!response.ok) throw new Error(`The relay answered the referral with ${response.status}`)
  }
