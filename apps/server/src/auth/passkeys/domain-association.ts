import type { Route } from '../../http/route';

/** The two files by which iOS and Android learn that the phone app may use this server's passkeys. */
export const domainAssociation: Route = (app, { settings }) => {
  const { iosAppIds, androidPackage, androidCertFingerprints } = settings;
  const hidden = { schema: { hide: true } };

  if (iosAppIds.length > 0)
    app.get('/.well-known/apple-app-site-association', hidden, async () => ({
      webcredentials: { apps: iosAppIds },
    }));

  if (androidPackage && androidCertFingerprints.length > 0)
    app.get('/.well-known/assetlinks.json', hidden, async () => [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: androidPackage,
          sha256_cert_fingerprints: androidCertFingerprints.map((fingerprint) => fingerprint.toUpperCase()),
        },
      },
    ]);
};
