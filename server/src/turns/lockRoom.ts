import { randomUUID } from 'node:crypto';
import { and, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { isUniqueViolation } from '../db/errors.js';
import { shuffleItems } from '../generator/random.js';
import { ApiError } from '../http/problem.js';
import { createRoomNotFoundError } from '../rooms/access.js';
import { publishProgress } from '../rooms/roomEvents.js';
import { holdsLiveLock } from '../rooms/sentenceView.js';
import { LOCK_HOLDER_INDEX, rooms } from '../rooms/tables.js';
import { isOfferedTo, isLockableBy, MAX_ABANDONED_LOCKS_PER_DAY } from './eligibility.js';
import { grantLock, selectLockState, type LockState } from './lockQueries.js';
import { releaseExpiredLocks, releaseUserLock } from './releaseLocks.js';
import type { Lock } from './schemas.js';
import { lockWaiters } from './tables.js';

const RANDOM_CANDIDATE_COUNT = 16;

async function tryGrantLock(
  context: AppContext,
  userId: string,
  roomId: string,
): Promise<Lock | null> {
  try {
    const granted = await grantLock(context.database, { roomId, userId });
    if (!granted) return null;
    const { lock, recipientIds } = granted;
    publishProgress(context, { ...lock, status: 'locked', recipientIds });
    return lock;
  } catch (error) {
    // The same user took a lock on another room at the same moment.
    if (isUniqueViolation(error, LOCK_HOLDER_INDEX)) return null;
    throw error;
  }
}

/** Throws if a rule other than another user's lock refuses the user. */
async function getEligibleLockState(
  { database }: AppContext,
  userId: string,
  roomId: string,
): Promise<LockState> {
  const state = await selectLockState(database, { roomId, userId });
  if (!state) throw createRoomNotFoundError();
  if (state.status !== 'open' && state.status !== 'locked') {
    throw new ApiError('ROOM_NOT_OPEN', `status is ${state.status}; expected open`);
  }
  if (state.isLastAuthor) {
    throw new ApiError('CONSECUTIVE_AUTHOR', 'This user wrote the last human sentence');
  }
  if (state.hasReachedLockLimit) {
    throw new ApiError(
      'LOCK_LIMIT_REACHED',
      `This user abandoned ${MAX_ABANDONED_LOCKS_PER_DAY} locks on this room within a day`,
    );
  }
  return state;
}

async function addLockWaiter(context: AppContext, userId: string, roomId: string): Promise<void> {
  await context.database
    .insert(lockWaiters)
    .values({ roomId, userId })
    .onConflictDoUpdate({
      target: [lockWaiters.roomId, lockWaiters.userId],
      set: { refusedAt: sql`now()` },
    });
}

export async function lockRoom(context: AppContext, userId: string, roomId: string): Promise<Lock> {
  const lock = await tryGrantLock(context, userId, roomId);
  if (lock) return lock;

  await releaseExpiredLocks(context, roomId);
  let state = await getEligibleLockState(context, userId, roomId);
  if (state.status === 'open') {
    await releaseUserLock(context, userId, roomId);
    const retriedLock = await tryGrantLock(context, userId, roomId);
    if (retriedLock) return retriedLock;
    state = await getEligibleLockState(context, userId, roomId);
  }
  if (state.lock) return state.lock;

  await addLockWaiter(context, userId, roomId);
  throw new ApiError('ROOM_LOCKED', 'Another user holds the lock');
}

/** Samples the rooms whose random ids follow a random pivot, which needs no full scan. */
async function sampleWaitingRoomIds(context: AppContext, userId: string): Promise<string[]> {
  const selectRooms = (idCondition: SQL, limit: number): Promise<{ id: string }[]> =>
    context.database
      .select({ id: rooms.id })
      .from(rooms)
      .where(and(isLockableBy(userId), idCondition))
      .orderBy(rooms.id)
      .limit(limit);

  const pivotId = randomUUID();
  const sample = await selectRooms(gte(rooms.id, pivotId), RANDOM_CANDIDATE_COUNT);
  const missingCount = RANDOM_CANDIDATE_COUNT - sample.length;
  if (missingCount > 0) sample.push(...(await selectRooms(lt(rooms.id, pivotId), missingCount)));
  return shuffleItems(context.random, sample).map(({ id }) => id);
}

export async function lockRandomRoom(context: AppContext, userId: string): Promise<Lock> {
  for (const roomId of await sampleWaitingRoomIds(context, userId)) {
    await releaseUserLock(context, userId);
    await releaseExpiredLocks(context, roomId);
    const lock = await tryGrantLock(context, userId, roomId);
    if (lock) return lock;
  }
  // A retry after a lost response must not be refused because of the lock that it took.
  const [heldRoom] = await context.database
    .select({ id: rooms.id })
    .from(rooms)
    .where(and(eq(rooms.lockHolderId, userId), holdsLiveLock(userId), isOfferedTo(userId)));
  if (heldRoom) return lockRoom(context, userId, heldRoom.id);
  throw new ApiError('NO_ROOM_AVAILABLE', 'No open room is waiting for this user');
}
