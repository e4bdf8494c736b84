import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { PAGE_SIZE, type Page } from '../http/pagination.js';
import type { Track } from '../tracks/schemas.js';
import { isRadioTrack, tracks } from '../tracks/tables.js';
import { buildTrack, selectTrackRows, type TrackRow } from '../tracks/trackView.js';
import type { RadioQuery } from './schemas.js';

/** A list is ordered by `column` and id, both descending. A cursor holds the value as a number. */
interface SortKey {
  column: typeof tracks.trendScore | typeof tracks.createdAt;
  encodeValue(row: TrackRow): number;
  decodeValue(value: number): number | string;
}

const SORT_KEYS: Record<RadioQuery['sort'], SortKey> = {
  trending: {
    column: tracks.trendScore,
    encodeValue: (row) => row.trendScore,
    decodeValue: (trendScore) => trendScore,
  },
  new: {
    column: tracks.createdAt,
    encodeValue: (row) => row.createdAt.getTime(),
    decodeValue: (epochMs) => new Date(epochMs).toISOString(),
  },
};

function createKeysetCondition({ column, decodeValue }: SortKey, cursor: string): SQL {
  const [lastValue, lastId] = cursor.split('_');
  return sql`(${column}, ${tracks.id}) < (${decodeValue(Number(lastValue))}, ${lastId})`;
}

export async function listRadioTracks(
  executor: Executor,
  { mood, sort, cursor }: RadioQuery,
): Promise<Page<Track>> {
  const sortKey = SORT_KEYS[sort];
  const rows = await selectTrackRows(executor, {
    where: and(
      isRadioTrack,
      mood ? eq(tracks.mood, mood) : undefined,
      cursor ? createKeysetCondition(sortKey, cursor) : undefined,
    ),
    orderBy: [desc(sortKey.column), desc(tracks.id)],
    limit: PAGE_SIZE + 1,
  });
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(buildTrack),
    nextCursor: lastRow ? `${sortKey.encodeValue(lastRow)}_${lastRow.id}` : null,
  };
}
