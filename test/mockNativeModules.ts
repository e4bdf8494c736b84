jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-linking', () => jest.requireActual('./fakeLinking').fakeExpoLinking);
jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(async () => ''),
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-video', () => {
  const player = { play: jest.fn(), pause: jest.fn(), addListener: () => ({ remove() {} }) };
  return { useVideoPlayer: () => player, VideoView: jest.requireActual('react-native').View };
});
jest.mock('expo-audio', () => jest.requireActual('./fakeAudio').fakeExpoAudio);
