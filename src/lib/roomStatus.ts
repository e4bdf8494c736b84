import type { RoomSummary } from '@/api/types';

/** Whether the server would grant the current user the lock of `room`. */
export function canTakeTurn(room: RoomSummary): boolean {
  return room.isLockHolder || (room.status === 'open' && !room.isLastAuthor);
}

export function isLockedByOther(room: RoomSummary): boolean {
  return room.status === 'locked' && !room.isLockHolder;
}

export function isStoryFinished(room: RoomSummary): boolean {
  return room.status === 'complete' || room.status === 'revealed';
}
