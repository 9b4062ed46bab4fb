import type { FastifyInstance } from 'fastify'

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
