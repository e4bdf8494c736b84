import { enqueuePendingAssetJobs } from '../assets/jobs.js';
import type { AppContext } from '../context.js';
import { AWARD_NAMES } from '../generator/generator.js';
import { enqueueJob, type Job } from '../jobs/job.js';
import { generateScreenedOutput } from '../rooms/screening.js';
import { drawCoverJob } from './coverJob.js';
import { enqueueSongJob } from './songJob.js';
import {
  getRevealRow,
  listStorySentences,
  type StoryRevision,
  type StorySentence,
} from './story.js';
import { awards } from './tables.js';
import { setRevealColumns, updateReveal } from './updateReveal.js';

/** Human sentences by descending quality score; a tie goes to the earlier sentence. */
function rankHumanSentences(sentences: StorySentence[]): StorySentence[] {
  return sentences
    .filter(({ kind }) => kind === 'human')
    .sort(
      (first, second) =>
        (second.qualityScore ?? 0) - (first.qualityScore ?? 0) || first.index - second.index,
    );
}

async function chooseAwards(
  context: AppContext,
  sentences: StorySentence[],
): Promise<(typeof awards.$inferInsert)[]> {
  const texts = sentences.map(({ text }) => text);
  const rankedSentences = rankHumanSentences(sentences);
  const chosenAwards = [];
  for (const [rank, awardName] of AWARD_NAMES.entries()) {
    const sentence = rankedSentences[rank];
    if (!sentence) break;
    const citation = await generateScreenedOutput(
      context,
      ({ randomSeed, useSource }) =>
        context.generator.generateCitation({
          sentences: useSource ? texts : [],
          sentenceIndex: useSource ? sentences.indexOf(sentence) : 0,
          awardName,
          randomSeed,
        }),
      ({ text }) => [text],
    );
    chosenAwards.push({
      roomId: sentence.roomId,
      name: awardName,
      sentenceId: sentence.id,
      citation: citation.text,
    });
  }
  return chosenAwards;
}

export const writeSummaryJob: Job<StoryRevision> = {
  name: 'writeSummary',
  lane: 'default',
  maxAttempts: 25,
  async run(context, storyRevision) {
    const { roomId } = storyRevision;
    const { writerCount } = await getRevealRow(context.database, roomId);
    const sentences = await listStorySentences(context.database, roomId);
    const { title, recap, mood } = await generateScreenedOutput(
      context,
      ({ randomSeed, useSource }) =>
        context.generator.generateSummary({
          sentences: useSource ? sentences.map(({ text }) => text) : [],
          writerCount,
          randomSeed,
        }),
      (summary) => [summary.title, summary.recap],
    );
    const chosenAwards = await chooseAwards(context, sentences);

    await updateReveal(context, storyRevision, {
      async apply(transaction, reveal) {
        if (reveal.title !== null) return false;
        await setRevealColumns(transaction, roomId, { title, recap, mood });
        if (chosenAwards.length > 0) await transaction.insert(awards).values(chosenAwards);
        await enqueueSongJob(transaction, storyRevision);
        await enqueueJob(transaction, drawCoverJob, storyRevision);
        await enqueuePendingAssetJobs(transaction, storyRevision, ['remix', 'illustration']);
        return true;
      },
    });
  },
};
