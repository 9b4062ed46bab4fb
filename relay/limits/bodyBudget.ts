import { Transform, type Readable } from 'node:stream'
import { refusal } from '../http/refusal'

type Upload = { account: string; declaredBytes: number; closed: Promise<void> }

/** An ordinary question is smaller than this, and is answered however many photos are in flight. */
const freeBytes = 64 * 1024

/**
 * Bounds the memory of large bodies, which stay until their answer ends. Bytes count as they arrive, so that declaring
 * a size takes no room, and one account may hold half of it at most.
 */
export function bodyBudget(totalBytes: number): (body: Readable, upload: Upload) => Readable {
  const heldBy = new Map<string, number>()
  let heldInAll = 0

  function hold(account: string, bytes: number): boolean {
    const held = (heldBy.get(account) ?? 0) + bytes
    if (heldInAll + bytes > totalBytes || held > totalBytes / 2) return false
    heldInAll += bytes
    if (held) heldBy.set(account, held)
    else heldBy.delete(account)
    return true
  }

  return (body, { account, declaredBytes, closed }) => {
    if (declaredBytes <= freeBytes) return body
    let received = 0
    let held = 0
    const meter = new Transform({
      transform(chunk: Buffer, _encoding, pass) {
        received += chunk.length
        const more = Math.max(0, received - freeBytes) - held
        if (!hold(account, more)) return pass(refusal('unavailable', { retryAfterSeconds: 5 }))
        held += more
        pass(null, chunk)
      },
    })
    void closed.then(() => {
      // The rest of a refused body is discarded, so that its sender gets as far as reading the refusal.
      body.unpipe(meter).resume()
      meter.destroy()
      hold(account, -held)
    })
    return body.pipe(meter)
  }
}
