import { sql, type SQL } from 'drizzle-orm';
import type { UserIdParameter } from './access.js';
import type { Sentence } from './schemas.js';

export const NARRATOR_DISPLAY_NAME = 'The narrator';
const DELETED_AUTHOR_DISPLAY_NAME = 'a stranger';

/** Null `viewerId` is an anonymous reader. */
export function holdsLiveLock(viewerId: UserIdParameter | null): SQL<boolean> {
  return sql`coalesce(rooms.lock_holder_id = ${viewerId} and rooms.lock_expires_at > now(), false)`;
}

/** The hidden-context rule. Every sentence text in a response comes from this expression. */
export function selectReadableSentences(viewerId: UserIdParameter | null): SQL<Sentence[]> {
  const firstReadableIndex = sql`case
    when rooms.status = 'revealed' then 0
    when ${holdsLiveLock(viewerId)} then rooms.sentence_count - rooms.visible_count
    else rooms.cap end`;

  return sql`(select coalesce(json_agg(json_build_object(
      'id', sentence.id,
      'index', sentence.index,
      'kind', sentence.kind,
      'text', case when sentence.removed_at is null then sentence.text else '' end,
      'wordCount', sentence.word_count,
      'isTwist', sentence.kind = 'twist',
      'isRemoved', sentence.removed_at is not null,
      'author', json_build_object(
        'displayName', case when sentence.kind <> 'human' then ${NARRATOR_DISPLAY_NAME}
          else coalesce((select display_name from users where users.id = sentence.author_id),
            ${DELETED_AUTHOR_DISPLAY_NAME}) end,
        'isCurrentUser', coalesce(sentence.author_id = ${viewerId}, false),
        'isBlocked', exists (select from blocks
          where blocker_id = ${viewerId} and blocked_id = sentence.author_id))
    ) order by sentence.index), '[]')
    from sentences sentence
    where sentence.room_id = rooms.id and sentence.index >= ${firstReadableIndex})`;
}
