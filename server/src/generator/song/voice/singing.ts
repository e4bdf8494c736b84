import { clampValue, convertPitchToFrequency, SAMPLE_RATE } from '../audio/signal.js';
import type { TimeSpan } from '../composition/timeline.js';
import { isVowel } from '../lyrics/phonemes.js';
import type { PhonemeSegment, Speech } from './flite.js';
import type { Singer } from './singers.js';
import { ANALYSIS_FRAME_SEC, createSpeechAnalyzer, type SpeechAnalyzer } from './speechAnalysis.js';
import { convertToSpokenTime, createTimeMap } from './timeMap.js';
import { HOP_SIZE, synthesizeVoice } from './vocoder.js';

const HOP_SEC = HOP_SIZE / SAMPLE_RATE;
/** The glide to a note starts this early, during the consonants before it. */
const GLIDE_LEAD_SEC = 0.035;
const GLIDE_TIME_CONSTANT_SEC = 0.011;
/** A line's first note is approached from this far below. */
const SCOOP_SEMITONES = 1;
const VIBRATO_RATE_HZ = 5.5;
const VIBRATO_DELAY_SEC = 0.2;
const VIBRATO_FADE_IN_SEC = 0.3;
const FADE_SEC = 0.03;
/** 0 keeps the spoken vowel levels, and 1 makes them equal. */
const LEVELING_STRENGTH = 0.8;
const UNSTRESSED_GAIN = 0.85;
/** A vowel's level is measured in these frames around its centre. */
const VOWEL_FRAME_OFFSETS = [-2, -1, 0, 1, 2];

export interface TimedNote extends TimeSpan {
  pitch: number;
  isStressed: boolean;
}

export interface VocalClip {
  samples: Float32Array;
  /** On the clock of the notes that were sung. */
  startSec: number;
}

function getVibratoSemitones(noteAgeSec: number, depthSemitones: number): number {
  const vibratoSec = noteAgeSec - VIBRATO_DELAY_SEC;
  const depth = depthSemitones * clampValue(vibratoSec / VIBRATO_FADE_IN_SEC, 0, 1);
  return depth * Math.sin(2 * Math.PI * VIBRATO_RATE_HZ * vibratoSec);
}

/** Follows the notes through a critically damped glide, with delayed vibrato and a slow drift. */
function drawPitchCurve(timesSec: number[], notes: TimedNote[], singer: Singer): number[] {
  const smoothing = 1 - Math.exp(-HOP_SEC / GLIDE_TIME_CONSTANT_SEC);
  const scoopPitch = notes[0]!.pitch - SCOOP_SEMITONES;
  let firstStage = scoopPitch;
  let secondStage = scoopPitch;
  return timesSec.map((timeSec) => {
    const note = notes.findLast(({ startSec }) => startSec - GLIDE_LEAD_SEC <= timeSec);
    const targetPitch = note
      ? note.pitch + getVibratoSemitones(timeSec - note.startSec, singer.vibratoDepthSemitones)
      : scoopPitch;
    firstStage += smoothing * (targetPitch - firstStage);
    secondStage += smoothing * (firstStage - secondStage);
    return secondStage + 0.03 * (Math.sin(11 * timeSec) + Math.sin(47 * timeSec));
  });
}

/** Returns the gain at a time in the speech, which evens out the vowels and ramps between them. */
function createLeveler(
  getSpeechFrame: SpeechAnalyzer,
  segments: PhonemeSegment[],
  notes: TimedNote[],
): (spokenSec: number) => number {
  const vowels = segments
    .filter(({ phoneme }) => isVowel(phoneme))
    .map(({ startSec, endSec }) => {
      const centerSec = (startSec + endSec) / 2;
      const middleFrames = VOWEL_FRAME_OFFSETS.map((offset) =>
        getSpeechFrame(centerSec + offset * ANALYSIS_FRAME_SEC),
      );
      return { centerSec, power: middleFrames.reduce((sum, { power }) => sum + power, 0) };
    });
  const meanPower = vowels.reduce((sum, { power }) => sum + power, 0) / vowels.length;
  const gains = vowels.map(({ power }, index) => {
    const levelingGain = Math.min((meanPower / power) ** (LEVELING_STRENGTH / 2), 2.5);
    return (levelingGain * (notes[index]!.isStressed ? 1 : UNSTRESSED_GAIN)) / Math.sqrt(meanPower);
  });
  return (spokenSec) => {
    const nextIndex = vowels.findIndex(({ centerSec }) => centerSec > spokenSec);
    if (nextIndex <= 0) return gains.at(nextIndex)!;
    const [previous, next] = [vowels[nextIndex - 1]!, vowels[nextIndex]!];
    const progress = (spokenSec - previous.centerSec) / (next.centerSec - previous.centerSec);
    return (1 - progress) * gains[nextIndex - 1]! + progress * gains[nextIndex]!;
  };
}

/** Resynthesises `speech` with one of `notes` for each vowel. */
export function singLine(singer: Singer, speech: Speech, notes: TimedNote[]): VocalClip {
  const getSpeechFrame = createSpeechAnalyzer(speech, singer.formantScale);
  const getLevelingGain = createLeveler(getSpeechFrame, speech.segments, notes);
  const timeMap = createTimeMap(speech.segments, notes);
  const [startSec, endSec] = [timeMap[0]!.sungSec, timeMap.at(-1)!.sungSec];
  const timesSec = Array.from(
    { length: Math.floor((endSec - startSec) / HOP_SEC) },
    (_, index) => startSec + (index + 1) * HOP_SEC,
  );
  const pitches = drawPitchCurve(timesSec, notes, singer);

  const frames = timesSec.map((timeSec, index) => {
    const spokenSec = convertToSpokenTime(timeMap, timeSec);
    const fade = Math.min(1, (timeSec - startSec) / FADE_SEC, (endSec - timeSec) / FADE_SEC);
    return {
      speech: getSpeechFrame(spokenSec),
      frequencyHz: convertPitchToFrequency(pitches[index]!),
      gain: fade * getLevelingGain(spokenSec),
    };
  });
  return { samples: synthesizeVoice(frames), startSec };
}
