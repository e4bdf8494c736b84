import type { AppContext } from '../context.js';
import { saveMedia } from '../media/mediaStorage.js';
import type { Story } from '../reveals/story.js';
import type { tracks } from './tables.js';

/** Generates a song and stores its audio. The caller inserts the row. */
export async function renderTrack(
  { generator, mediaStorage }: AppContext,
  story: Story,
  style: string,
  arrangementSeed: number,
): Promise<Omit<typeof tracks.$inferInsert, 'roomId'>> {
  const song = await generator.generateSong({ ...story, style, arrangementSeed });
  const remixStyles = await generator.listRemixStyles();
  return {
    style,
    styleName: remixStyles.find(({ id }) => id === style)?.name,
    audioMediaId: await saveMedia(mediaStorage, song.audio, 'm4a'),
    durationSec: Math.round(song.durationSec),
    mood: story.mood,
    lyrics: song.lyrics,
    waveformPeaks: song.waveformPeaks,
  };
}
