import type { PictureCredit } from '@va/contract/pictures'
import type { FastifyInstance } from 'fastify'
import { LRUCache } from 'lru-cache'
import { createCipheriv, createDecipheriv, type KeyObject } from 'node:crypto'
import PQueue from 'p-queue'
import type { PictureShelf, PictureSize } from '../ask/screen/pictures'
import { refusal, sendNotFound } from '../http/refusal'

export const pictureWidths = { header: 960, item: 250 } as const

export type FoundPicture = { bytes: Buffer; mediaType: string; credit: PictureCredit }

export type PictureService = {
  /** Shown on the consent sheet. */
  name: string
  /** Gives nothing unless the match is sure and the licence free, and rejects when the service fails. */
  find: (subject: string, size: PictureSize, signal: AbortSignal) => Promise<FoundPicture | undefined>
}

const cacheBytes = 64 * 1024 * 1024
const keptSeconds = 86_400
const retryAfterMs = 10_000
/** Wikimedia asks a client to keep to three requests at once. */
const lookUps = { concurrency: 3, mostWaiting: 200, withinMs: 20_000 }

// AES key wrap (RFC 5649) is deterministic and authenticated: only a relay can make a name, and no log can read one.
const wrap = ['id-aes256-wrap-pad', Buffer.from('a65959a6', 'hex')] as const

function seal(text: string, key: KeyObject): string {
  const cipher = createCipheriv(wrap[0], key, wrap[1])
  return Buffer.concat([cipher.update(text), cipher.final()]).toString('base64url')
}

function unseal(name: string, key: KeyObject): string | undefined {
  try {
    const cipher = createDecipheriv(wrap[0], key, wrap[1])
    return String(Buffer.concat([cipher.update(name, 'base64url'), cipher.final()]))
  } catch {
    return undefined
  }
}

const wanted = (subject: string, size: PictureSize): string => `${size}|${subject}`

/** Serves the pictures that answers name, and no others. A relay that lacks one looks it up again. */
export function pictureRoutes(app: FastifyInstance, service: PictureService, key: KeyObject): PictureShelf {
  const queue = new PQueue({ concurrency: lookUps.concurrency })
  const cache = new LRUCache<string, FoundPicture | 'none' | 'failed'>({
    maxSize: cacheBytes,
    sizeCalculation: (found) => 2048 + (typeof found === 'string' ? 0 : found.bytes.length),
    ttl: keptSeconds * 1000,
    fetchMethod: (name, _stale, { options, signal }) =>
      lookUp(name, signal).catch(() => {
        options.ttl = retryAfterMs
        return 'failed' as const
      }),
  })

  async function lookUp(name: string, evicted: AbortSignal): Promise<FoundPicture | 'none'> {
    if (queue.size >= lookUps.mostWaiting) throw refusal('unavailable')
    const [size, subject] = name.split('|') as [PictureSize, string]
    const signal = AbortSignal.any([evicted, AbortSignal.timeout(lookUps.withinMs)])
    return (await queue.add(() => service.find(subject, size, signal), { signal })) || 'none'
  }

  app.addHook('onClose', async () => cache.clear())
  app.get<{ Params: { '*': string } }>('/pictures/*', async (request, reply) => {
    const [, sealed, part] = /^([\w-]{22,190})\.(img|json)$/.exec(request.params['*']) ?? []
    const name = sealed && unseal(sealed, key)
    const found = name ? await cache.forceFetch(name).catch(() => 'failed' as const) : 'none'
    if (found === 'none') return sendNotFound(request, reply)
    if (found === 'failed') throw refusal('unavailable')
    reply.header('cache-control', `private, max-age=${keptSeconds}`)
    if (part === 'json') return found.credit
    return reply.type(found.mediaType).header('cross-origin-resource-policy', 'cross-origin').send(found.bytes)
  })

  return {
    urlOf: (subject, size) => `/pictures/${seal(wanted(subject, size), key)}.img`,
    prepare(subject, size) {
      cache.fetch(wanted(subject, size)).catch(() => {})
      return cache.peek(wanted(subject, size)) !== 'none'
    },
  }
}
