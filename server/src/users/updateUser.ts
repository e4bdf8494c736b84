import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { ApiError } from '../http/problem.js';
import { isTextAllowed } from '../rooms/screening.js';
import { MAX_DISPLAY_NAME_CODE_POINTS } from '../text/limits.js';
import { countCodePoints, hasVisibleContent, normalizeText } from '../text/sentence.js';
import type { UserChanges } from './schemas.js';
import { users, type UserRow } from './tables.js';

async function parseDisplayName(context: AppContext, input: string): Promise<string> {
  const displayName = normalizeText(input);
  if (
    !hasVisibleContent(displayName) ||
    countCodePoints(displayName) > MAX_DISPLAY_NAME_CODE_POINTS
  ) {
    throw new ApiError(
      'DISPLAY_NAME_INVALID',
      `displayName needs a letter, digit or emoji, and at most ${MAX_DISPLAY_NAME_CODE_POINTS} code points`,
    );
  }
  // Loaded on first use, since building its matchers would slow the server's start.
  const { isOffensiveNickname, isReservedNickname } = await import('./nicknameScreening.js');
  if (isReservedNickname(displayName)) {
    throw new ApiError('DISPLAY_NAME_INVALID', 'displayName is reserved');
  }
  if (isOffensiveNickname(displayName) || !(await isTextAllowed(context, displayName))) {
    throw new ApiError('DISPLAY_NAME_INVALID', 'displayName did not pass moderation');
  }
  return displayName;
}

export async function updateUser(
  context: AppContext,
  userId: string,
  { displayName, hasAcceptedRules }: UserChanges,
): Promise<void> {
  const columns: Partial<UserRow> = {};
  if (displayName !== undefined) columns.displayName = await parseDisplayName(context, displayName);
  if (hasAcceptedRules) columns.rulesAcceptedAt = new Date();
  if (Object.keys(columns).length === 0) return;
  await context.database.update(users).set(columns).where(eq(users.id, userId));
}
