import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings.ts';

/** The files by which iOS and Android verify that the phone app may open this host's invitation links. */
export function registerAppLinks(server: FastifyInstance, settings: Settings): void {
  const { APP_IDENTIFIER, APPLE_TEAM_ID, ANDROID_CERTIFICATE_SHA256 } = settings;
  if (APP_IDENTIFIER && APPLE_TEAM_ID) {
    server.get('/.well-known/apple-app-site-association', async () => ({
      applinks: {
        details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_IDENTIFIER}`], components: [{ '/': '/set-password' }] }],
      },
    }));
  }
  if (APP_IDENTIFIER && ANDROID_CERTIFICATE_SHA256) {
    server.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_IDENTIFIER,
          sha256_cert_fingerprints: [ANDROID_CERTIFICATE_SHA256],
        },
      },
    ]);
  }
}
