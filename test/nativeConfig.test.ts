import { execFileSync } from 'node:child_process';

type ManifestEntry = { $: Record<string, string> };

const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);
const config = JSON.parse(output);
const { manifest } = config._internal.modResults.android.manifest;
const permissions = manifest['uses-permission']
  .filter(({ $ }: ManifestEntry) => $['tools:node'] !== 'remove')
  .map(({ $ }: ManifestEntry) => $['android:name']);

it('iOS declares the audio background mode', () => {
  expect(config.ios.infoPlist.UIBackgroundModes).toContain('audio');
});

it('iOS adopts the scene life cycle, without which an Xcode 27 build does not launch', () => {
  expect(config.ios.infoPlist.UIApplicationSceneManifest).toBeDefined();
});

it('Android declares a media playback foreground service with its permissions', () => {
  const serviceTypes = manifest.application[0].service.map(
    ({ $ }: ManifestEntry) => $['android:foregroundServiceType'],
  );

  expect(serviceTypes).toContain('mediaPlayback');
  expect(permissions).toContain('android.permission.FOREGROUND_SERVICE');
  expect(permissions).toContain('android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK');
});

it('neither platform asks for the microphone', () => {
  expect(config.ios.infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
  expect(permissions).not.toContain('android.permission.RECORD_AUDIO');
});

it('Android does not mirror the layout in a right-to-left locale', () => {
  expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
});
