import { sql } from 'drizzle-orm';
import { prepareBatchedStatement, selectRequests } from '../db/batchedStatement.js';
import { canViewRoom } from '../rooms/access.js';
import { holdsLiveLock } from '../rooms/sentenceView.js';
import type { RoomRow, SentenceKind } from '../rooms/tables.js';
import type { RoomSnapshot } from './appendSentences.js';
import { TWIST_SPACING } from './narratorRules.js';
import type { Submission } from './schemas.js';

const userId = sql`request."userId"`;

export const hasTurnSubscriber = sql<boolean>`(rooms.visibility = 'invite'
  and exists (select from participants where room_id = rooms.id and notify_on_turn))`;

export interface TurnState
  extends RoomSnapshot, Pick<RoomRow, 'kind' | 'narratorOn' | 'humanSentenceCount' | 'twistCount'> {
  isLockHolder: boolean;
  recentSentences: { kind: SentenceKind; text: string }[];
  /** The result of an earlier request with the same idempotency key. */
  earlierSubmission: Submission | null;
}

export const selectTurnState = prepareBatchedStatement<
  { roomId: string; userId: string; scope: string; key: string | undefined },
  TurnState
>(
  'select_turn_state',
  sql`select "batchIndex", id, kind, cap, narrator_on as "narratorOn", sentence_count as "sentenceCount",
        human_sentence_count as "humanSentenceCount", twist_count as "twistCount",
        ${holdsLiveLock(userId)} as "isLockHolder",
        ${hasTurnSubscriber} as "hasTurnSubscriber",
        (select coalesce(json_agg(json_build_object('kind', kind, 'text', text) order by index), '[]')
          from sentences
          where room_id = rooms.id and index >= rooms.sentence_count - ${TWIST_SPACING}::int
        ) as "recentSentences",
        (select result from idempotency_keys where user_id = ${userId}
          and scope = request.scope and key = request.key
        ) as "earlierSubmission"
      from ${selectRequests(sql`"roomId" uuid, "userId" uuid, scope text, key text`)}
      join rooms on rooms.id = request."roomId"
      where ${canViewRoom(userId)}`,
);
