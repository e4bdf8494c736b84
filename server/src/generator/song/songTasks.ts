/** The worker pool's entry points. Each imports its own stage, so a thread loads only what it runs. */
import { move, transferableSymbol, valueSymbol } from 'piscina';
import type { SongInput } from '../generator.js';
import { listBuffers, type StereoSignal } from './audio/signal.js';
import type { Master, MasteringInput } from './mastering.js';
import type { SongPlan } from './songPlan.js';
import type { Vocals } from './voice/vocals.js';

/** Makes the pool deliver `result` by transferring the buffers of `signals` instead of copying. */
function transferResult<Result extends object>(result: Result, signals: Float32Array[]): Result {
  return move({ [valueSymbol]: result, [transferableSymbol]: listBuffers(signals) }) as Result;
}

export async function runPlanning(input: SongInput): Promise<SongPlan> {
  const { planSong } = await import('./songPlan.js');
  return planSong(input);
}

export async function runBand(plan: SongPlan): Promise<StereoSignal> {
  const { renderBand } = await import('./band/band.js');
  const band = renderBand(plan);
  return transferResult(band, band);
}

export async function runVocals(plan: SongPlan): Promise<Vocals> {
  const { renderVocals } = await import('./voice/vocals.js');
  const vocals = renderVocals(plan);
  return transferResult(vocals, [...vocals.mix, vocals.lead]);
}

export async function runMastering(input: MasteringInput): Promise<Master> {
  const { masterSong } = await import('./mastering.js');
  return masterSong(input);
}
