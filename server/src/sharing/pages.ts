import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../db/database.js';
import { getOptionalMediaUrl } from '../media/mediaStorage.js';
import { listAwards } from '../reveals/story.js';
import { reveals, type RevealRow } from '../reveals/tables.js';
import { isListedStory } from '../rooms/access.js';
import { selectReadableSentences } from '../rooms/sentenceView.js';
import { rooms } from '../rooms/tables.js';
import { parseInviteCode } from '../text/inviteCode.js';
import { listRoomTracks } from '../tracks/trackView.js';
import type { Page } from './pageRenderer.js';

/** Some messengers include the punctuation after a link in it. */
const TRAILING_PUNCTUATION = /\p{P}{1,3}$/u;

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

/** A starter story has no writers. */
function formatOverview({ mood, writerCount }: RevealRow, sentenceCount: number): string {
  const writers = writerCount === 1 ? '1 writer' : `${writerCount} writers`;
  return [mood, `${sentenceCount} sentences`, writerCount > 0 && writers]
    .filter(Boolean)
    .join(' · ');
}

export async function getStoryPage(executor: Executor, idInput: string): Promise<Page> {
  const roomId = idInput.replace(TRAILING_PUNCTUATION, '');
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
      overview: formatOverview(reveal, sentences.length),
      song: song && {
        name: song.styleName ? `${song.styleName} remix` : 'Original song',
        audioUrl: song.audioUrl,
      },
      recap: reveal.recap,
      artworkPath: getOptionalMediaUrl(reveal.cover?.artworkMediaId),
      awards: awards.map((award) => ({
        ...award,
        sentence: sentences.find(({ id }) => id === award.sentenceId),
      })),
      sentences: sentences.map((sentence) => ({
        ...sentence,
        number: sentence.index + 1,
        award: awards.find(({ sentenceId }) => sentenceId === sentence.id),
      })),
    },
  };
}
