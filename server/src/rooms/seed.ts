import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { ApiError } from '../http/problem.js';
import { MEDIA_ID_PATTERN } from '../media/mediaStorage.js';
import { uploads } from '../media/tables.js';
import { findLink } from '../news/links.js';
import {
  MAX_LINK_LENGTH,
  MAX_NEWS_TEXT_CODE_POINTS,
  MAX_PROMPT_CODE_POINTS,
} from '../text/limits.js';
import { countCodePoints, hasVisibleContent, normalizeText } from '../text/sentence.js';
import type { CreateRoomRequest } from './schemas.js';
import { assertTextAllowed } from './screening.js';
import type { RoomRow } from './tables.js';

export type Seed = Pick<RoomRow, 'seedType' | 'seedText' | 'seedLine'> &
  Partial<Pick<RoomRow, 'seedLink' | 'seedMediaId'>>;

function assertLength(seedText: string, maxCodePoints: number): void {
  const codePointCount = countCodePoints(seedText);
  if (codePointCount > maxCodePoints) {
    throw new ApiError(
      'SEED_INVALID',
      `seedText has ${codePointCount} code points; the limit is ${maxCodePoints}`,
    );
  }
}

export function parsePromptSeed(seedText: string): Seed {
  if (!hasVisibleContent(seedText)) throw new ApiError('SEED_INVALID', 'seedText is empty');
  assertLength(seedText, MAX_PROMPT_CODE_POINTS);
  return { seedType: 'prompt', seedText, seedLine: seedText };
}

function parseNewsSeed(pastedText: string, pastedLink: string): Seed {
  const { link: linkInText, remainingText: seedText } = findLink(pastedText);
  const link = pastedLink ? findLink(pastedLink).link : linkInText;
  if (pastedLink && !link) throw new ApiError('LINK_INVALID', 'seedLink is not an HTTP(S) URL');
  if (link && link.href.length > MAX_LINK_LENGTH) {
    throw new ApiError('LINK_INVALID', `seedLink exceeds ${MAX_LINK_LENGTH} characters`);
  }
  if (!link && !hasVisibleContent(seedText)) {
    throw new ApiError('SEED_INVALID', 'A news seed requires seedLink or seedText');
  }
  assertLength(seedText, MAX_NEWS_TEXT_CODE_POINTS);
  // The seed line stays empty until the narrator has written one without real names.
  return { seedType: 'news', seedText, seedLine: '', seedLink: link?.href };
}

async function parsePhotoSeed(
  { database }: AppContext,
  userId: string,
  caption: string,
  seedMediaId: string,
): Promise<Seed> {
  assertLength(caption, MAX_PROMPT_CODE_POINTS);
  const isOwnUpload =
    MEDIA_ID_PATTERN.test(seedMediaId) &&
    (await database.$count(
      uploads,
      and(eq(uploads.mediaId, seedMediaId), eq(uploads.ownerId, userId)),
    )) > 0;
  if (!isOwnUpload) throw new ApiError('SEED_INVALID', 'seedMediaId is not an upload of this user');
  return { seedType: 'photo', seedText: caption, seedLine: caption, seedMediaId };
}

export async function parseSeed(
  context: AppContext,
  userId: string,
  request: CreateRoomRequest,
): Promise<Seed> {
  const seedText = normalizeText(request.seedText ?? '');
  const parsers = {
    prompt: () => parsePromptSeed(seedText),
    news: () => parseNewsSeed(seedText, normalizeText(request.seedLink ?? '')),
    photo: () => parsePhotoSeed(context, userId, seedText, request.seedMediaId ?? ''),
  };
  const seed = await parsers[request.seedType]();
  if (seed.seedText) await assertTextAllowed(context, 'seedText', seed.seedText);
  return seed;
}
