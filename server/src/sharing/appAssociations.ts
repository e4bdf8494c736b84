import type { Config } from '../config.js';
import { ApiError } from '../http/problem.js';

export function getAppleAssociation({ APPLE_APP_ID }: Config): object {
  if (!APPLE_APP_ID) throw new ApiError('NOT_FOUND', 'APPLE_APP_ID is not configured');
  return {
    applinks: {
      details: [
        { appIDs: [APPLE_APP_ID], components: [{ '/': '/join/*' }, { '/': '/stories/*' }] },
      ],
    },
  };
}

export function getAndroidAssociation(config: Config): object[] {
  if (!config.ANDROID_PACKAGE_NAME || !config.ANDROID_CERTIFICATE_FINGERPRINTS) {
    throw new ApiError(
      'NOT_FOUND',
      'ANDROID_PACKAGE_NAME or ANDROID_CERTIFICATE_FINGERPRINTS is not configured',
    );
  }
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: config.ANDROID_PACKAGE_NAME,
        sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
      },
    },
  ];
}
