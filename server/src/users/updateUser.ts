import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { ApiError } from '../http/problem.js';
import { isTextAllowed } from '../rooms/screening.js';
import { MAX_DISPLAY_NAME_CODE_POINTS } from '../text/limits.js';
import { countCodePoints, hasVisibleContent, normalizeText } from '../text/sentence.js';
import { hasProfanity } from './profanity.js';
import type { UserChanges } from './schemas.js';
import { users, type UserRow } from './tables.js';

/** The labels that the app gives the narrator, a deleted author, the reader and the operator. */
const RESERVED_NAME = /^(the|a)?(narrator|stranger|you|balladry)$/;

function isReservedName(displayName: string): boolean {
  const letters = displayName.normalize('NFKD').toLowerCase().replace(/\P{L}/gu, '');
  return RESERVED_NAME.test(letters);
}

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
  if (isReservedName(displayName)) {
    throw new ApiError('DISPLAY_NAME_INVALID', 'displayName is reserved');
  }
  if ((await hasProfanity(displayName)) || !(await isTextAllowed(context, displayName))) {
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
