import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the settings that depend on the deployment to those of app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  // Invite links use the server's host, which serves the universal-link association files.
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

  return {
    ...config,
    ios: { ...config.ios, associatedDomains: linkHosts.map((host) => `applinks:${host}`) },
    android: {
      ...config.android,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/join/' }],
      })),
    },
    extra: { bugsnag: { apiKey: process.env.BUGSNAG_API_KEY } },
  };
}
