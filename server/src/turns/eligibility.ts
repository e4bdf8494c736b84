import { sql, type SQL } from 'drizzle-orm';
import type { UserIdParameter } from '../rooms/access.js';
import { isOfferedRoom } from '../rooms/tables.js';

export const MAX_ABANDONED_LOCKS_PER_DAY = 2;

export function hasReachedLockLimit(userId: UserIdParameter): SQL<boolean> {
  return sql`((select count(*) from abandoned_locks
    where user_id = ${userId} and room_id = rooms.id and created_at > now() - interval '1 day')
    >= ${MAX_ABANDONED_LOCKS_PER_DAY})`;
}

/** The rooms of the open list. */
export function isOfferedTo(userId: string): SQL<boolean> {
  return sql`(${isOfferedRoom}
    and not exists (select from blocks where blocker_id = ${userId} and blocked_id = rooms.creator_id)
    and not exists (select from users where users.id = rooms.creator_id and banned_at is not null))`;
}

/** The rooms that "Write next" chooses from. It skips those that the user just left. */
export function isLockableBy(userId: string): SQL<boolean> {
  return sql`(${isOfferedTo(userId)}
    and coalesce(rooms.lock_expires_at <= now(), true)
    and rooms.lock_holder_id is distinct from ${userId}
    and rooms.last_author_id is distinct from ${userId}
    and not ${hasReachedLockLimit(userId)}
    and not exists (select from abandoned_locks
      where user_id = ${userId} and room_id = rooms.id
        and created_at > now() - interval '10 minutes'))`;
}
