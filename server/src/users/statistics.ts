import { sql } from 'drizzle-orm';
import { getSingleRow, type Executor } from '../db/database.js';
import type { Statistics } from './schemas.js';

/** An award counts only from the reveal, so that the profile does not give it away. */
export async function getStatistics(executor: Executor, userId: string): Promise<Statistics> {
  const { rows } = await executor.execute<Statistics>(sql`
    select count(*)::int as "sentenceCount",
      count(distinct sentences.room_id)::int as "storyCount",
      coalesce(sum((select count(*) from likes
        where sentence_id = sentences.id and user_id <> ${userId})), 0)::int as "likeCount",
      json_build_object(
        'gold', count(*) filter (where awards.name = 'gold'),
        'silver', count(*) filter (where awards.name = 'silver'),
        'bronze', count(*) filter (where awards.name = 'bronze')) as "awardCounts"
    from sentences
    join rooms on rooms.id = sentences.room_id and rooms.removed_at is null
    left join awards on awards.sentence_id = sentences.id and rooms.status = 'revealed'
    where sentences.author_id = ${userId} and sentences.removed_at is null`);
  return getSingleRow(rows);
}
