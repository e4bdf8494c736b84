/** General MIDI percussion keys. */
export const DRUM_KEYS = {
  kick: 36,
  rim: 37,
  snare: 38,
  clap: 39,
  altSnare: 40,
  lowTom: 41,
  hat: 42,
  pedalHat: 44,
  midTom: 45,
  openHat: 46,
  highTom: 48,
  crash: 49,
  ride: 51,
  china: 52,
  rideBell: 53,
  tambourine: 54,
  splash: 55,
  cowbell: 56,
  altCrash: 57,
  vibraslap: 58,
  highConga: 63,
  lowConga: 64,
  highTimbale: 65,
  lowTimbale: 66,
  highWoodblock: 76,
  lowWoodblock: 77,
  triangle: 81,
  shaker: 82,
} as const;

export type DrumName = keyof typeof DRUM_KEYS;

export const DRUM_NAMES = Object.keys(DRUM_KEYS) as DrumName[];
