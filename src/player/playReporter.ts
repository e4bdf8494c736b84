import type { PlayRequest } from '@/api/tracks';
import { createEmitter } from '@/lib/createEmitter';

/** A longer step between two positions is a seek, and does not count as listening. */
const MAX_POSITION_STEP_SEC = 2;

export const playReports = createEmitter<{ trackId: string; request: PlayRequest }>();

export interface PlayReporter {
  /** Call it with each position that playback reaches. Returns true if audio has been heard. */
  recordPosition(positionSec: number): boolean;
  /** Reports once, and only if the track was heard. */
  reportEnd(event: 'completed' | 'skipped'): void;
}

/** Measures the time heard during one play of a track, and emits the play's reports. */
export function createPlayReporter(trackId: string, isAutoDjPick: boolean): PlayReporter {
  let lastPositionSec = 0;
  let listenedSec = 0;
  let hasEnded = false;

  return {
    recordPosition(positionSec) {
      const stepSec = positionSec - lastPositionSec;
      lastPositionSec = positionSec;
      if (stepSec > 0 && stepSec <= MAX_POSITION_STEP_SEC) {
        if (listenedSec === 0) {
          playReports.emit({ trackId, request: { event: 'started', isAutoDjPick } });
        }
        listenedSec += stepSec;
      }
      return listenedSec > 0;
    },

    reportEnd(event) {
      if (listenedSec > 0 && !hasEnded) {
        playReports.emit({ trackId, request: { event, listenedSec } });
      }
      hasEnded = true;
    },
  };
}
