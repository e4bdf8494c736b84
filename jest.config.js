// The app formats dates in the device's time zone.
process.env.TZ = 'UTC';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/resetState.ts'],
    fakeTimers: {
      enableGlobally: true,
      now: Date.parse('2027-01-11T12:00:00Z'),
      // Node's Request and Response read their bodies through these.
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    },
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@rules/(.*)$': '<rootDir>/server/src/text/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With an empty cache, a file's first test also compiles the modules that load on first use.
  testTimeout: 180_000,
};
