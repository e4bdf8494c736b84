import { eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { tracks } from '../tracks/tables.js';
import { playEvents } from './tables.js';

const REFRESH_BATCH_SIZE = 1000;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const trendWindowStart = sql`now() - interval '72 hours'`;

/** Plays in the last 72 h divided by (hours since creation + 2)^1.5. */
function computeTrendScore(recentPlayCount: SQL): SQL {
  const ageHours = sql`extract(epoch from now() - tracks.created_at)::float8 / 3600`;
  return sql`(${recentPlayCount}) / power(${ageHours} + 2, 1.5)`;
}

/** Stores a play and updates the track's score, unless the listener played it in this hour. */
export async function countPlay(
  transaction: Executor,
  userId: string,
  trackId: string,
): Promise<void> {
  const { rowCount } = await transaction
    .insert(playEvents)
    .values({ userId, trackId })
    .onConflictDoNothing();
  if (rowCount === 0) return;

  const recentPlayCount = sql`${tracks.recentPlayCount} + 1`;
  await transaction
    .update(tracks)
    .set({
      plays: sql`${tracks.plays} + 1`,
      recentPlayCount,
      trendScore: computeTrendScore(recentPlayCount),
    })
    .where(eq(tracks.id, trackId));
}

/**
 * Deletes the expired events of the next tracks after `afterId` and recomputes their scores.
 * Returns the last id of the batch, or null at the end. A locked track waits for the next run.
 */
async function refreshBatch(executor: Executor, afterId: string): Promise<string | null> {
  const { rows } = await executor.execute<{ id: string }>(sql`
    with batch as (
      select id, (select count(*) from play_events
        where track_id = tracks.id and created_at > ${trendWindowStart}) as play_count
      from tracks
      where recent_play_count > 0 and id > ${afterId}
      order by id limit ${REFRESH_BATCH_SIZE}
      for no key update skip locked
    ), expired_events as (
      delete from play_events using batch
      where track_id = batch.id and created_at <= ${trendWindowStart}
    ), updated_tracks as (
      update tracks
      set recent_play_count = batch.play_count,
        trend_score = ${computeTrendScore(sql`batch.play_count`)}
      from batch where tracks.id = batch.id
    )
    select id from batch order by id desc limit 1`);
  return rows[0]?.id ?? null;
}

/** Scores decay and plays expire without any request, so a scheduled job calls this. */
export async function refreshTrendScores(executor: Executor): Promise<void> {
  let lastId: string | null = NIL_UUID;
  while (lastId !== null) lastId = await refreshBatch(executor, lastId);
}
