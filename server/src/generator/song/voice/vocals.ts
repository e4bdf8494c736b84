import { applyCompressor, applyDeEsser } from '../audio/dynamics.js';
import { addEchoes, applyWobble } from '../audio/effects.js';
import { applyFilter, type Filter } from '../audio/filters.js';
import { computeNormalizationGain } from '../audio/loudness.js';
import { addReverb } from '../audio/reverb.js';
import {
  addSignal,
  applyGain,
  convertDecibelsToGain,
  convertSecondsToSamples,
  getPanGains,
  type StereoSignal,
} from '../audio/signal.js';
import type { SongSection } from '../../generator.js';
import type { SungLine, SungNote } from '../composition/score.js';
import { getNoteSpan, type Timeline } from '../composition/timeline.js';
import type { SongPlan } from '../songPlan.js';
import { synthesizeSpeech, type Utterance } from './flite.js';
import { type Singer, SINGERS } from './singers.js';
import { singLine, type VocalClip } from './singing.js';

/** Each line is normalised to this loudness, in mono, before dynamics processing. */
const LINE_LUFS = -20;
const SECTION_GAINS_DB: Record<SongSection, number> = {
  verse: 0,
  bridge: 0,
  chorus: 1,
  outro: 0.5,
};
const EQUALIZER: Filter[] = [
  { type: 'highpass', frequencyHz: 75 },
  { type: 'peak', frequencyHz: 190, gainDb: -6, q: 0.6 },
  { type: 'peak', frequencyHz: 2600, gainDb: 5, q: 0.5 },
];
const COMPRESSOR = { thresholdDb: -20, ratio: 2.5, attackSec: 0.008, releaseSec: 0.06 };
const DE_ESSER_FREQUENCY_HZ = 5000;
const DE_ESSER_THRESHOLD_DB = -30;
const HARMONY_GAIN_DB = -7;
const HARMONY_PAN = 0.4;
const HARMONY_DELAY_SEC = 0.012;
const DOUBLE_GAIN_DB = -11;
const DOUBLE_DETUNE_CENTS = 9;
/** Artificial double tracking for the left and right channels. */
const DOUBLES = [
  { delaySec: 0.016, rateHz: 0.7 },
  { delaySec: 0.026, rateHz: 1.1 },
];

export interface Vocals {
  /** Both singers, with effects. */
  mix: StereoSignal;
  /** The lead singer without doubling, echo or reverb. */
  lead: Float32Array;
}

type LineRenderer = (line: SungLine, notes: SungNote[]) => VocalClip;

function processVoice(samples: Float32Array): void {
  for (const filter of EQUALIZER) applyFilter(samples, filter);
  applyGain(samples, computeNormalizationGain([samples], LINE_LUFS));
  applyDeEsser(samples, DE_ESSER_FREQUENCY_HZ, DE_ESSER_THRESHOLD_DB);
  applyCompressor([samples], samples, COMPRESSOR);
  applyGain(samples, computeNormalizationGain([samples], LINE_LUFS));
}

function getUtterance({ words }: SungLine): Utterance {
  return words.flatMap(({ pronunciations }) => pronunciations);
}

/** Returns a renderer for `lines` that speaks each distinct text and sings each distinct line once. */
function createLineRenderer(singer: Singer, lines: SungLine[], timeline: Timeline): LineRenderer {
  const utterances = new Map(
    lines.map(getUtterance).map((words) => [JSON.stringify(words), words]),
  );
  const utteranceKeys = [...utterances.keys()];
  const speeches = synthesizeSpeech(singer.fliteVoiceName, [...utterances.values()]);
  const clips = new Map<string, VocalClip>();
  return (line, notes) => {
    const speechIndex = utteranceKeys.indexOf(JSON.stringify(getUtterance(line)));
    const lineStartSec = getNoteSpan(timeline, notes[0]!).startSec;
    const getOffsetSec = (timeSec: number): number => Number((timeSec - lineStartSec).toFixed(4));
    const timedNotes = notes.map((note) => {
      const { startSec, endSec } = getNoteSpan(timeline, note);
      const { pitch, isStressed } = note;
      return { pitch, isStressed, startSec: getOffsetSec(startSec), endSec: getOffsetSec(endSec) };
    });
    const cacheKey = JSON.stringify([speechIndex, timedNotes]);
    let clip = clips.get(cacheKey);
    if (!clip) {
      clip = singLine(singer, speeches[speechIndex]!, timedNotes);
      processVoice(clip.samples);
      clips.set(cacheKey, clip);
    }
    return { samples: clip.samples, startSec: lineStartSec + clip.startSec };
  };
}

function addClip(target: Float32Array, clip: VocalClip, gain: number, delaySec = 0): void {
  addSignal(target, clip.samples, gain, convertSecondsToSamples(clip.startSec + delaySec));
}

function addDoubles(mix: StereoSignal, clip: VocalClip): void {
  DOUBLES.forEach(({ delaySec, rateHz }, channel) => {
    const samples = clip.samples.slice();
    applyWobble(samples, rateHz, DOUBLE_DETUNE_CENTS);
    addClip(mix[channel]!, { ...clip, samples }, convertDecibelsToGain(DOUBLE_GAIN_DB), delaySec);
  });
}

function addHarmony(mix: StereoSignal, clip: VocalClip): void {
  getPanGains(HARMONY_PAN).forEach((panGain, channel) => {
    const gain = panGain * convertDecibelsToGain(HARMONY_GAIN_DB);
    addClip(mix[channel]!, clip, gain, HARMONY_DELAY_SEC);
  });
}

export function renderVocals({ score, timeline, style }: SongPlan): Vocals {
  const leadSinger = SINGERS[score.leadSingerId];
  const renderLead = createLineRenderer(leadSinger, score.lines, timeline);
  const lead = new Float32Array(convertSecondsToSamples(timeline.durationSec));
  for (const line of score.lines) {
    const gain = convertDecibelsToGain(SECTION_GAINS_DB[line.section]);
    addClip(lead, renderLead(line, line.notes), gain);
  }

  const mix: StereoSignal = [lead.slice(), lead.slice()];
  const harmonyLines = score.lines.filter(({ harmonyNotes }) => harmonyNotes.length > 0);
  const renderHarmony = createLineRenderer(
    SINGERS[leadSinger.harmonySingerId],
    harmonyLines,
    timeline,
  );
  for (const line of harmonyLines) {
    addDoubles(mix, renderLead(line, line.notes));
    addHarmony(mix, renderHarmony(line, line.harmonyNotes));
  }

  const send = mix[1].slice();
  applyFilter(send, { type: 'lowpass', frequencyHz: 5000 });
  addEchoes(mix, send, style.vocal.echoSteps * timeline.stepSec, style.vocal.echoGain);
  applyGain(send, style.vocal.reverbSend);
  addReverb(mix, send, style.reverbTime);
  return { mix, lead };
}
