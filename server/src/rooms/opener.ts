import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { PhotoDescription } from '../generator/generator.js';
import type { Job } from '../jobs/job.js';
import { readMedia } from '../media/mediaStorage.js';
import { appendSentences } from '../turns/appendSentences.js';
import { toNarratorSentence } from '../turns/narratorSentences.js';
import { publishCurrentProgress } from './roomEvents.js';
import { generateScreenedOutput, isTextAllowed } from './screening.js';
import { rooms, type RoomRow } from './tables.js';

/** A news link contributes its headline or, if that is unavailable, its domain. */
async function getSourceText(context: AppContext, room: RoomRow): Promise<string> {
  if (room.seedLink === null) return room.seedText;
  const link = new URL(room.seedLink);
  const headline = await context.newsFetcher.fetchHeadline(link);
  const isHeadlineUsable = headline !== null && (await isTextAllowed(context, headline));
  const parts = isHeadlineUsable ? [headline, room.seedText] : [room.seedText, link.hostname];
  return parts.filter(Boolean).join('. ');
}

async function describeSeedPhoto(
  { generator, mediaStorage }: AppContext,
  { seedMediaId }: RoomRow,
): Promise<PhotoDescription | undefined> {
  if (seedMediaId === null) return undefined;
  return generator.describePhoto({ image: await readMedia(mediaStorage, seedMediaId) });
}

export const writeOpenerJob: Job<{ roomId: string }> = {
  name: 'writeOpener',
  queue: 'text',
  maxAttempts: 2,

  async run(context, { roomId }) {
    const isGenerating = and(eq(rooms.id, roomId), eq(rooms.status, 'generating'));
    const [room] = await context.database.select().from(rooms).where(isGenerating);
    if (!room) return;

    const sourceText = await getSourceText(context, room);
    const photoDescription = await describeSeedPhoto(context, room);
    const opener = await generateScreenedOutput(
      context,
      ({ randomSeed, useSource }) =>
        context.generator.generateOpener({
          seedType: room.seedType,
          seedText: useSource ? sourceText : '',
          photoDescription,
          randomSeed,
        }),
      ({ text, seedLine }) => [text, seedLine],
    );
    const seedLine = room.seedLine || opener.seedLine;
    await context.database.update(rooms).set({ seedLine }).where(isGenerating);
    await appendSentences(context, { ...room, hasTurnSubscriber: room.visibility === 'invite' }, [
      toNarratorSentence('opener', opener.text),
    ]);
  },

  async handleFailure(context, { roomId }) {
    await context.database
      .update(rooms)
      .set({ status: 'failed', dailyDate: null })
      .where(and(eq(rooms.id, roomId), eq(rooms.status, 'generating')));
    await publishCurrentProgress(context, roomId);
  },
};
