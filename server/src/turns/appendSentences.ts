import { sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { prepareBatchedStatement, selectRequests } from '../db/batchedStatement.js';
import { runInTransaction, type Executor } from '../db/database.js';
import type { SentenceScores } from '../generator/generator.js';
import type { IdempotentRequest } from '../http/idempotency.js';
import { enqueueTurnNotifications } from '../notifications/jobs.js';
import { startReveal } from '../reveals/startReveal.js';
import { eventRecipientIds } from '../rooms/access.js';
import { publishProgress, type RoomProgress } from '../rooms/roomEvents.js';
import type { RoomRow, SentenceKind } from '../rooms/tables.js';

export interface NewSentence extends Partial<SentenceScores> {
  id: string;
  kind: SentenceKind;
  text: string;
  wordCount: number;
}

/** The room as the caller read it. The append fails if it has gained a sentence since. */
export interface RoomSnapshot extends Pick<RoomRow, 'id' | 'cap' | 'sentenceCount'> {
  hasTurnSubscriber: boolean;
}

/** The lock holder's request, whose `result` a retry with the same key returns. */
export interface TurnRequest extends IdempotentRequest {
  result: object;
}

const requests = selectRequests(sql`"roomId" uuid, "authorId" uuid, "firstIndex" int,
  "sentenceCount" int, "lastKind" sentence_kind, "newSentences" json,
  "idempotencyScope" text, "idempotencyKey" text, result jsonb`);

const insertSentences = prepareBatchedStatement<Record<string, unknown>, RoomProgress>(
  'insert_sentences',
  sql`with advanced as (
        update rooms set sentence_count = "sentenceCount",
          human_sentence_count = human_sentence_count + num_nonnulls("authorId"),
          writer_count = writer_count + ("authorId" is not null and not exists (
            select from participants where room_id = rooms.id and user_id = "authorId" and has_written))::int,
          twist_count = twist_count + ("lastKind" = 'twist')::int,
          status = (case when "sentenceCount" = cap then 'complete' else 'open' end)::room_status,
          last_author_id = case when "lastKind" <> 'continuation' then "authorId" end,
          last_sentence_kind = "lastKind", last_sentence_at = now(),
          lock_holder_id = null, lock_expires_at = null
        from ${requests}
        where id = "roomId" and sentence_count = "firstIndex"
          and status <> 'failed' and lock_holder_id is not distinct from "authorId"
          and coalesce(lock_expires_at > now(), true)
        returning *
      ), inserted as (
        insert into sentences
          (id, room_id, index, kind, author_id, text, word_count, predictability_score, quality_score)
        select entry.id, advanced.id, entry.index, entry.kind,
          case when entry.kind = 'human' then "authorId" end,
          entry.text, entry."wordCount", entry."predictabilityScore", entry."qualityScore"
        from advanced, json_to_recordset("newSentences") as entry (
          id uuid, index int, kind sentence_kind, text text, "wordCount" int,
          "predictabilityScore" real, "qualityScore" real)
      ), joined as (
        insert into participants (room_id, user_id, has_written)
        select id, "authorId", true from advanced where "authorId" is not null
        on conflict (room_id, user_id) do update set has_written = true
        where not participants.has_written
      ), recorded as (
        insert into idempotency_keys (user_id, scope, key, result)
        select "authorId", "idempotencyScope", "idempotencyKey", result
        from advanced where "idempotencyKey" is not null
      )
      select "batchIndex", "roomId", status, "sentenceCount",
        array_remove(${eventRecipientIds} || "authorId", null) as "recipientIds"
      from advanced rooms`,
);

/**
 * Appends a human sentence with any narrator reply (given `turn`), or one narrator sentence.
 * Returns `false` if the room changed, or if the lock is not the caller's.
 */
export async function appendSentences(
  context: AppContext,
  room: RoomSnapshot,
  newSentences: NewSentence[],
  turn?: TurnRequest,
): Promise<boolean> {
  const values = {
    roomId: room.id,
    firstIndex: room.sentenceCount,
    sentenceCount: room.sentenceCount + newSentences.length,
    lastKind: newSentences.at(-1)?.kind,
    newSentences: newSentences.map((sentence, offset) => ({
      ...sentence,
      index: room.sentenceCount + offset,
    })),
    authorId: turn?.userId,
    idempotencyScope: turn?.scope,
    idempotencyKey: turn?.key,
    result: turn?.result,
  };
  const isEnding = values.sentenceCount === room.cap;

  async function insertWithJobs(transaction: Executor): Promise<RoomProgress | undefined> {
    const progress = await insertSentences(transaction, values);
    if (!progress) return undefined;
    if (isEnding) await startReveal(transaction, room.id);
    else await enqueueTurnNotifications(transaction, room.id);
    return progress;
  }

  // Most turns enqueue no job, and a single statement is already atomic.
  const progress =
    isEnding || room.hasTurnSubscriber
      ? await runInTransaction(context.database, insertWithJobs)
      : await insertSentences(context.database, values);
  if (progress) publishProgress(context, progress);
  return progress !== undefined;
}
