import type { Mood } from '../../generator.js';

/** Progressions are bars of Roman numerals relative to the major scale; lowercase is minor. */
export interface MoodProfile {
  modeName: string;
  /** Four bars each. */
  verseLoops: string[];
  /** Two bars that lead from a verse into the next section. */
  turnarounds: string[];
  /** Four bars each. */
  chorusLoops: string[];
  /** Two bars that end on the tonic. */
  cadences: string[];
  /** Six bars each; a bridge of two lines takes the last four. */
  bridges: string[];
  highVoiceProbability: number;
}

export const MOOD_PROFILES: Record<Mood, MoodProfile> = {
  happy: {
    modeName: 'major',
    verseLoops: ['I | IV | I | V', 'I | vi | IV | V', 'I | iii | IV | I', 'I | I | IV | IV'],
    turnarounds: ['ii | V', 'IV | V', 'vi IV | V'],
    chorusLoops: ['I | V | vi | IV', 'IV | I | V | vi', 'I | IV | vi | V', 'IV | V | I | vi'],
    cadences: ['IV V | I', 'ii V | I'],
    bridges: ['IV | iii | vi | iii | IV | V', 'ii | V | vi | IV | II | V'],
    highVoiceProbability: 0.55,
  },
  dark: {
    modeName: 'aeolian',
    verseLoops: ['i | i | bVI | V', 'i | iv | i | bVI', 'i | bVII | bVI | v', 'i | bII | i | v'],
    turnarounds: ['iv | V', 'bVI | V'],
    chorusLoops: [
      'i | bVI | iv | V',
      'iv | i | bVI | V',
      'bVI | i | iv | v',
      'i | bIII | iv | bVI',
    ],
    cadences: ['iv V | i', 'bVI V | i'],
    bridges: ['bVI | bIII | iv | i | bII | V', 'iv | v | bVI | iv | bVI | V'],
    highVoiceProbability: 0.3,
  },
  absurd: {
    modeName: 'mixolydian',
    verseLoops: ['I | bVII | IV | I', 'I | II | IV | I', 'I | VI | II | V', 'I | I | bVII | IV'],
    turnarounds: ['II | V', 'IV | bVII', 'IV iv | V'],
    chorusLoops: ['I | III | IV | V', 'IV | I | bVII | IV', 'I | bVII | IV | V', 'IV | I | II | V'],
    cadences: ['II V | I', 'IV bVII | I'],
    bridges: ['IV | iv | III | VI | II | V', 'vi | II | IV | iv | II | V'],
    highVoiceProbability: 0.45,
  },
  tender: {
    modeName: 'major',
    verseLoops: ['I | iii | IV | I', 'I | V | vi | iii', 'I | vi | ii | V', 'vi | IV | I | V'],
    turnarounds: ['ii | V', 'IV | iv', 'ii IV | V'],
    chorusLoops: ['IV | V | iii | vi', 'I | vi | IV | V', 'IV | I | ii | vi', 'I | iii | vi | IV'],
    cadences: ['ii V | I', 'IV iv | I'],
    bridges: ['ii | iii | vi | iii | IV | V', 'vi | V | IV | iii | ii | V'],
    highVoiceProbability: 0.65,
  },
  epic: {
    modeName: 'aeolian',
    verseLoops: ['i | bVI | i | bVII', 'i | bIII | bVII | iv', 'i | i | bVI | bVII'],
    turnarounds: ['bVI | bVII', 'iv | V', 'iv bVI | bVII'],
    chorusLoops: ['i | bVI | bIII | bVII', 'bVI | bIII | bVII | i', 'bVI | bVII | i | bIII'],
    cadences: ['bVI bVII | i', 'bVI V | i'],
    bridges: ['bVI | bIII | iv | i | bVI | V', 'iv | v | bVI | bVII | IV | V'],
    highVoiceProbability: 0.4,
  },
  chill: {
    modeName: 'dorian',
    verseLoops: ['i | IV | i | IV', 'i | ii | bIII | ii', 'i | v | bVII | IV'],
    turnarounds: ['bIII | IV', 'ii | v', 'bIII | bVII'],
    chorusLoops: ['bIII | bVII | i | IV', 'i | bIII | bVII | IV', 'IV | i | bIII | v'],
    cadences: ['bIII v | i', 'IV bVII | i'],
    bridges: ['bIII | ii | bVI | bIII | bVI | v', 'v | IV | bIII | bVII | ii | v'],
    highVoiceProbability: 0.5,
  },
};
