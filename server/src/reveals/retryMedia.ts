import type { AppContext } from '../context.js';
import { enqueueJob } from '../jobs/job.js';
import { assertParticipant, getRevealedRoom } from '../rooms/access.js';
import { drawCoverJob } from './coverJob.js';
import { enqueueSongJob } from './songJob.js';
import { getRevealRow } from './story.js';
import { setRevealColumns, updateReveal } from './updateReveal.js';

export async function retryFailedMedia(
  context: AppContext,
  userId: string,
  roomId: string,
): Promise<void> {
  assertParticipant(await getRevealedRoom(context.database, roomId, userId));
  await updateReveal(context, await getRevealRow(context.database, roomId), {
    async apply(transaction, { revision, songStatus, coverStatus }) {
      if (songStatus === 'failed') {
        await setRevealColumns(transaction, roomId, { songStatus: 'pending' });
        await enqueueSongJob(transaction, { roomId, revision });
      }
      if (coverStatus === 'failed') {
        await setRevealColumns(transaction, roomId, { coverStatus: 'pending' });
        await enqueueJob(transaction, drawCoverJob, { roomId, revision });
      }
      return songStatus === 'failed' || coverStatus === 'failed';
    },
  });
}
