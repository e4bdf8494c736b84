import { sql } from 'drizzle-orm';
import { prepareBatchedStatement, selectRequests } from '../db/batchedStatement.js';
import { canViewRoom, eventRecipientIds } from '../rooms/access.js';
import { holdsLiveLock, selectReadableSentences } from '../rooms/sentenceView.js';
import type { RoomRow } from '../rooms/tables.js';
import { hasReachedLockLimit } from './eligibility.js';
import type { Lock } from './schemas.js';

const LOCK_DURATION_SEC = 180;

const requests = selectRequests(sql`"roomId" uuid, "userId" uuid`);
const roomId = sql`"roomId"`;
const userId = sql`"userId"`;

interface LockRequest {
  roomId: string;
  userId: string;
}

const lockJson = sql`json_build_object(
  'roomId', rooms.id,
  'roomKind', rooms.kind,
  'remainingMs', round(extract(epoch from rooms.lock_expires_at - now()) * 1000),
  'cap', rooms.cap,
  'sentenceCount', rooms.sentence_count,
  'sentences', ${selectReadableSentences(userId)})`;

/**
 * Returns no row if any rule refuses the lock. The sentences come from the statement's snapshot,
 * so the update also requires that none has been added since.
 */
export const grantLock = prepareBatchedStatement<
  LockRequest,
  { lock: Lock; recipientIds: string[] }
>(
  'grant_lock',
  sql`with granted as (
        update rooms set status = 'locked', lock_holder_id = ${userId},
          lock_expires_at = date_trunc('milliseconds', now())
            + make_interval(secs => ${LOCK_DURATION_SEC})
        from ${requests}
        where id = ${roomId} and status = 'open' and ${canViewRoom(userId)}
          and last_author_id is distinct from ${userId}
          and not ${hasReachedLockLimit(userId)}
          and not exists (select from rooms held where held.lock_holder_id = ${userId})
          and sentence_count = (select sentence_count from rooms snapshot where id = ${roomId})
        returning *
      )
      select "batchIndex", ${lockJson} as lock, ${eventRecipientIds} as "recipientIds" from granted rooms`,
);

export interface LockState {
  status: RoomRow['status'];
  /** The user's own live lock on the room. */
  lock: Lock | null;
  isLastAuthor: boolean;
  hasReachedLockLimit: boolean;
}

export const selectLockState = prepareBatchedStatement<LockRequest, LockState>(
  'select_lock_state',
  sql`select "batchIndex", status,
        case when ${holdsLiveLock(userId)} then ${lockJson} end as lock,
        coalesce(last_author_id = ${userId}, false) as "isLastAuthor",
        ${hasReachedLockLimit(userId)} as "hasReachedLockLimit"
      from ${requests}, rooms where id = ${roomId} and ${canViewRoom(userId)}`,
);
