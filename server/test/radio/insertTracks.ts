import type { Database } from '../../src/db/database.js';
import { MOODS, type Mood } from '../../src/generator/generator.js';

interface TrackOptions {
  count?: number;
  /** Assigned to the tracks in rotation. */
  moods?: readonly Mood[];
  /** The age of the newest track. Each further track is one minute older. */
  ageHours?: number;
}

const WAVEFORM_PEAKS = Array.from({ length: 96 }, (_, index) => (index + 1) / 100);

/** Inserts public stories with one 90 s track each, and returns the track ids, newest first. */
export async function insertTracks(
  database: Database,
  { count = 1, moods = MOODS, ageHours = 0 }: TrackOptions = {},
): Promise<string[]> {
  const { rows } = await database.$client.query<{ id: string }>(
    `with stories as materialized (
      select position, gen_random_uuid() as room_id, gen_random_uuid() as track_id,
        ($2::mood[])[position % cardinality($2::mood[]) + 1] as mood
      from generate_series(0, $1::int - 1) as position
    ), new_rooms as (
      insert into rooms (id, code, seed_type, seed_text, seed_line, cap, visible_count,
        narrator_on, visibility, status, sentence_count)
      select room_id, room_id, 'prompt', 'Seed.', 'Seed.', 5, 2, true, 'open', 'revealed', 5
      from stories
    ), new_reveals as (
      insert into reveals (room_id, writer_count, title, mood)
      select room_id, 3, 'Story ' || position, mood from stories
    ), new_tracks as (
      insert into tracks (id, room_id, style, audio_media_id, duration_sec, mood, lyrics,
        waveform_peaks, is_on_radio, created_at)
      select track_id, room_id, 'original', track_id || '.m4a', 90, mood, '[]', $4, true,
        now() - make_interval(hours => $3, mins => position)
      from stories
    )
    select track_id as id from stories order by position`,
    [count, moods, ageHours, JSON.stringify(WAVEFORM_PEAKS)],
  );
  return rows.map(({ id }) => id);
}
