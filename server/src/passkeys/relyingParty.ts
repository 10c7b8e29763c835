import type { Config } from '../core/config';

export function getRelyingPartyId(config: Config): string {
  return new URL(config.PUBLIC_URL).hostname;
}

/** iOS reports the associated domain as its origin; Android reports the signing certificate's hash. */
export function listExpectedOrigins(config: Config): string[] {
  const androidOrigins = config.ANDROID_CERT_FINGERPRINTS.map(
    fingerprint =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return [
    config.PUBLIC_URL,
    `https://${getRelyingPartyId(config)}`,
    ...androidOrigins,
    ...config.PASSKEY_ORIGINS,
  ];
}

export function buildAppleAssociation(config: Config): object {
  return { webcredentials: { apps: config.IOS_APP_IDS } };
}

export function buildAndroidAssetLinks(config: Config): object[] {
  if (!config.ANDROID_PACKAGE) {
    return [];
  }
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: config.ANDROID_PACKAGE,
        sha256_cert_fingerprints: config.ANDROID_CERT_FINGERPRINTS,
      },
    },
  ];
}
