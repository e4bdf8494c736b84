import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../db/database.js';
import { getOptionalMediaUrl } from '../media/mediaStorage.js';
import { listAwards } from '../reveals/story.js';
import { reveals } from '../reveals/tables.js';
import { isListedStory } from '../rooms/access.js';
import { selectReadableSentences } from '../rooms/sentenceView.js';
import { rooms } from '../rooms/tables.js';
import { parseInviteCode } from '../text/inviteCode.js';
import { listRoomTracks } from '../tracks/trackView.js';
import type { Page } from './pageRenderer.js';

const NOT_FOUND_PAGE: Page = {
  template: 'notFound',
  title: 'Nothing to read here',
  description: 'This link is incomplete, or its story is private or unfinished.',
};

/** Reads no room, so the page discloses nothing and cannot be used to test codes. */
export function getInvitePage(codeInput: string): Page {
  const code = parseInviteCode(codeInput);
  if (code === null) return NOT_FOUND_PAGE;
  return {
    template: 'invite',
    title: 'A story is waiting for your sentence',
    description: 'Read the last few lines, add one of your own, and hear it all sung at the end.',
    content: { code },
  };
}

export async function getStoryPage(executor: Executor, roomId: string): Promise<Page> {
  if (!z.uuid().safeParse(roomId).success) return NOT_FOUND_PAGE;
  const [story] = await executor
    .select({ reveal: reveals, seedLine: rooms.seedLine, sentences: selectReadableSentences(null) })
    .from(rooms)
    .innerJoin(reveals, eq(reveals.roomId, rooms.id))
    .where(and(eq(rooms.id, roomId), isListedStory));
  if (!story) return NOT_FOUND_PAGE;

  const { reveal, seedLine, sentences } = story;
  const awards = await listAwards(executor, roomId);
  const [song] = await listRoomTracks(executor, roomId);
  return {
    template: 'story',
    title: reveal.title ?? seedLine,
    description: reveal.recap ?? seedLine,
    imagePath: getOptionalMediaUrl(reveal.cover?.imageMediaId),
    audioPath: song?.audioUrl,
    content: {
      roomId,
      mood: reveal.mood,
      recap: reveal.recap,
      artworkPath: getOptionalMediaUrl(reveal.cover?.artworkMediaId),
      sentenceCount: sentences.length,
      sentences: sentences.map((sentence) => ({
        ...sentence,
        number: sentence.index + 1,
        award: awards.find(({ sentenceId }) => sentenceId === sentence.id),
      })),
    },
  };
}
