export type SingerId = 'low' | 'high';

export interface Singer {
  fliteVoiceName: string;
  /** The MIDI note that keys are chosen around. Melodies span a fourth below to an octave above. */
  centerTonicPitch: number;
  /** Multiplies the formant frequencies; below 1 gives a deeper timbre. */
  formantScale: number;
  vibratoDepthSemitones: number;
  /** Who sings the harmony when this singer leads, and how far from the melody. */
  harmonySingerId: SingerId;
  harmonyIntervalSemitones: number;
}

export const SINGERS: Record<SingerId, Singer> = {
  low: {
    fliteVoiceName: 'rms',
    centerTonicPitch: 45,
    formantScale: 1,
    vibratoDepthSemitones: 0.25,
    harmonySingerId: 'high',
    harmonyIntervalSemitones: 7,
  },
  high: {
    fliteVoiceName: 'slt',
    centerTonicPitch: 53,
    formantScale: 0.92,
    vibratoDepthSemitones: 0.3,
    harmonySingerId: 'low',
    harmonyIntervalSemitones: -7,
  },
};
