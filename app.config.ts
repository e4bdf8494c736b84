import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withXcodeProject } from 'expo/config-plugins';

const LINK_PATH_PREFIXES = ['/join/', '/stories/'];

/** The app is in English only, but Android would mirror it on a phone set to Arabic or Hebrew. */
function disableRightToLeftLayout(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });
}

/** Without a source map, Hermes keeps its debug information in the bundle. Gradle writes one. */
function enableIosSourceMap(config: ExpoConfig): ExpoConfig {
  return withXcodeProject(config, (mod) => {
    const sourceMapPath = '"$(PROJECT_DIR)/main.jsbundle.map"';
    mod.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return mod;
  });
}

/** Adds the settings that depend on the deployment to those of app.json. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  // Invite and story links use the server's host, which serves the universal-link association files.
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

  const deploymentConfig: ExpoConfig = {
    ...(config as ExpoConfig),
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
  return enableIosSourceMap(disableRightToLeftLayout(deploymentConfig));
}
