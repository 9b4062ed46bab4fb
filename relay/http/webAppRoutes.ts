import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'
import { basename, resolve } from 'node:path'

const hasContentHash = (path: string): boolean => /[.-][0-9a-f]{16,}[.@]/.test(basename(path))
const isScreenAddress = (url: string): boolean => /^\/(?!v1\/|posters\/|metrics\b)[^.?]*(\?|$)/.test(url)

/**
 * Serves the built web app. Every screen's address gives its one page, so that a reload works anywhere. Files are looked
 * up as they are asked for, since the build may be replaced while the relay runs.
 */
export async function webAppRoutes(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(fastifyStatic, {
    root: resolve(root),
    serve: false,
    dotfiles: 'ignore',
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) => {
      response.setHeader('cache-control', hasContentHash(path) ? 'public, max-age=31536000, immutable' : 'no-cache')
    },
  })
  app.addHook('onRequest', async (_request, reply) => void reply.header('vary', 'accept-encoding'))
  app.get<{ Params: { '*': string } }>('/*', ({ url, params }, reply) =>
    reply.sendFile(isScreenAddress(url) ? 'index.html' : params['*']),
  )
}

export type PhoneApp = { id: string; appleTeamId?: string; androidFingerprints?: string[] }

/** Tells iOS and Android that sign-in and referral links to this host belong to the phone app. */
export async function appLinkRoutes(app: FastifyInstance, phoneApp: PhoneApp): Promise<void> {
  const { id, appleTeamId, androidFingerprints } = phoneApp

  if (appleTeamId)
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: {
        details: [
          { appIDs: [`${appleTeamId}.${id}`], components: [{ '/': '/sign-in' }, { '/': '/', '?': { ref: '?*' } }] },
        ],
      },
    }))

  if (androidFingerprints)
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: id, sha256_cert_fingerprints: androidFingerprints },
      },
    ])
}
