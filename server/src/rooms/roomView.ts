import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Config } from '../config.js';
import type { AppContext } from '../context.js';
import type { Executor } from '../db/database.js';
import { buildPage, createCursorCondition, PAGE_SIZE, type Page } from '../http/pagination.js';
import { getOptionalMediaUrl } from '../media/mediaStorage.js';
import { reveals, type RevealRow } from '../reveals/tables.js';
import { getInviteUrl } from '../sharing/links.js';
import { canViewRoom, createRoomNotFoundError } from './access.js';
import type { Room, RoomSummary, Sentence } from './schemas.js';
import { selectReadableSentences } from './sentenceView.js';
import { participants, rooms, type RoomRow } from './tables.js';

const WRITER_NAME_COUNT = 4;

interface RoomViewRow {
  room: RoomRow;
  membership: typeof participants.$inferSelect | null;
  reveal: RevealRow | null;
  isLockLive: boolean;
  participantCount: number;
  writerNames: string[];
  sentences: Sentence[];
  ownSentenceIndexes: number[];
}

function selectRoomViews(
  executor: Executor,
  viewerId: string,
  condition: SQL | undefined,
  { includeSentences }: { includeSentences: boolean },
): Promise<RoomViewRow[]> {
  const emptyArray = sql<never[]>`'[]'::json`;
  return executor
    .select({
      room: rooms,
      membership: participants,
      reveal: reveals,
      isLockLive: sql<boolean>`coalesce(rooms.lock_expires_at > now(), false)`,
      participantCount: sql<number>`(select count(*)::int from participants member
        where member.room_id = rooms.id)`,
      writerNames: sql<string[]>`array(select users.display_name
        from participants member join users on users.id = member.user_id
        where member.room_id = rooms.id and member.has_written
        order by member.joined_at limit ${WRITER_NAME_COUNT})`,
      sentences: includeSentences ? selectReadableSentences(viewerId) : emptyArray,
      ownSentenceIndexes: includeSentences
        ? sql<number[]>`array(select index from sentences
            where room_id = rooms.id and author_id = ${viewerId} order by index)`
        : emptyArray,
    })
    .from(rooms)
    .leftJoin(
      participants,
      and(eq(participants.roomId, rooms.id), eq(participants.userId, viewerId)),
    )
    .leftJoin(reveals, and(eq(reveals.roomId, rooms.id), eq(rooms.status, 'revealed')))
    .where(and(canViewRoom(viewerId), condition))
    .orderBy(desc(rooms.lastSentenceAt), desc(rooms.id))
    .limit(PAGE_SIZE + 1);
}

function toRoomSummary(config: Config, viewerId: string, row: RoomViewRow): RoomSummary {
  const { room, membership, reveal, isLockLive } = row;
  const isCreator = room.creatorId === viewerId;
  const code = membership && room.kind !== 'solo' ? room.code : null;
  // Publishing an invite-only story makes its text public, but not its photo.
  const canViewPhoto = membership !== null || room.visibility === 'open';
  return {
    id: room.id,
    kind: room.kind,
    code,
    inviteUrl: code && getInviteUrl(config, code),
    seedType: room.seedType,
    seedText: room.seedLine,
    seedMediaUrl: canViewPhoto ? getOptionalMediaUrl(room.seedMediaId) : null,
    seedLink: isCreator ? room.seedLink : null,
    cap: room.cap,
    visibleCount: room.visibleCount,
    narratorOn: room.narratorOn,
    visibility: room.visibility,
    isPublished: room.isPublished,
    status: room.status === 'locked' && !isLockLive ? 'open' : room.status,
    sentenceCount: room.sentenceCount,
    participantCount: row.participantCount,
    writerCount: room.writerCount,
    writerNames: row.writerNames,
    isCreator,
    isParticipant: membership !== null,
    isLockHolder: isLockLive && room.lockHolderId === viewerId,
    isLastAuthor: room.lastAuthorId === viewerId,
    hasUnreadReveal: room.status === 'revealed' && membership?.hasSeenReveal === false,
    notifyOnReveal: membership?.notifyOnReveal ?? false,
    notifyOnTurn: membership?.notifyOnTurn ?? false,
    title: reveal?.title ?? null,
    mood: reveal?.mood ?? null,
    thumbnailUrl: getOptionalMediaUrl(reveal?.cover?.thumbnailMediaId),
    placeholderHash: reveal?.cover?.placeholderHash ?? null,
    lastSentenceAt: room.lastSentenceAt.toISOString(),
    createdAt: room.createdAt.toISOString(),
  };
}

export async function findRoom(
  { database, config }: AppContext,
  viewerId: string,
  condition: SQL,
): Promise<Room | null> {
  const [row] = await selectRoomViews(database, viewerId, condition, { includeSentences: true });
  if (!row) return null;
  const { sentences, ownSentenceIndexes } = row;
  return { ...toRoomSummary(config, viewerId, row), sentences, ownSentenceIndexes };
}

export async function getRoom(
  context: AppContext,
  viewerId: string,
  roomId: string,
): Promise<Room> {
  const room = await findRoom(context, viewerId, eq(rooms.id, roomId));
  if (!room) throw createRoomNotFoundError();
  return room;
}

/** Lists the visible rooms that match `condition`, latest sentence first. */
export async function listRooms(
  { database, config }: AppContext,
  viewerId: string,
  condition: SQL | undefined,
  cursor: string | undefined,
): Promise<Page<RoomSummary>> {
  const cursorCondition = createCursorCondition(rooms.lastSentenceAt, rooms.id, cursor);
  const rows = await selectRoomViews(database, viewerId, and(condition, cursorCondition), {
    includeSentences: false,
  });
  return buildPage(
    rows,
    ({ room }) => [room.lastSentenceAt, room.id],
    (row) => toRoomSummary(config, viewerId, row),
  );
}
