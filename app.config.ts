import type { ConfigContext, ExpoConfig } from 'expo/config';

const LINK_PATH_PREFIXES = ['/join/', '/stories/'];

/** Adds the settings that depend on the deployment to those of app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  // Invite and story links use the server's host, which serves the universal-link association files.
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
        data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
      })),
    },
    extra: { bugsnag: { apiKey: process.env.BUGSNAG_API_KEY } },
  };
}
