import { enqueuePendingAssetJobs } from '../assets/jobs.js';
import type { AppContext } from '../context.js';
import { AWARD_NAMES, type Summary } from '../generator/generator.js';
import { enqueueJob, type Job } from '../jobs/job.js';
import { generateScreenedOutput } from '../rooms/screening.js';
import { drawCoverJob } from './coverJob.js';
import { FALLBACK_CITATION, FALLBACK_SUMMARY } from './fallbackSummary.js';
import { enqueueSongJob } from './songJob.js';
import {
  getRevealRow,
  listStorySentences,
  type StoryRevision,
  type StorySentence,
} from './story.js';
import { awards } from './tables.js';
import { setRevealColumns, updateReveal } from './updateReveal.js';

type Award = typeof awards.$inferInsert;

/** The human sentences with the highest quality scores win; a tie goes to the earlier one. */
function chooseAwards(sentences: StorySentence[]): Award[] {
  const rankedSentences = sentences
    .filter(({ kind }) => kind === 'human')
    .sort(
      (first, second) =>
        (second.qualityScore ?? 0) - (first.qualityScore ?? 0) || first.index - second.index,
    );
  return AWARD_NAMES.flatMap((name, rank) => {
    const winner = rankedSentences[rank];
    return winner
      ? [{ roomId: winner.roomId, name, sentenceId: winner.id, citation: FALLBACK_CITATION }]
      : [];
  });
}

async function addCitation(
  context: AppContext,
  sentences: StorySentence[],
  award: Award,
): Promise<Award> {
  const citation = await generateScreenedOutput(
    context,
    ({ randomSeed, useSource }) =>
      context.generator.generateCitation({
        sentences: useSource ? sentences.map(({ text }) => text) : [],
        sentenceIndex: useSource ? sentences.findIndex(({ id }) => id === award.sentenceId) : 0,
        awardName: award.name,
        randomSeed,
      }),
    ({ text }) => [text],
  );
  return { ...award, citation: citation.text };
}

async function storeSummary(
  context: AppContext,
  storyRevision: StoryRevision,
  { title, recap, mood }: Summary,
  storyAwards: Award[],
): Promise<void> {
  await updateReveal(context, storyRevision, {
    async apply(transaction, reveal) {
      if (reveal.title !== null) return false;
      await setRevealColumns(transaction, reveal.roomId, { title, recap, mood });
      if (storyAwards.length > 0) await transaction.insert(awards).values(storyAwards);
      await enqueueSongJob(transaction, storyRevision);
      await enqueueJob(transaction, drawCoverJob, storyRevision);
      await enqueuePendingAssetJobs(transaction, storyRevision, ['remix', 'illustration']);
      return true;
    },
  });
}

export const writeSummaryJob: Job<StoryRevision> = {
  name: 'writeSummary',
  queue: 'text',
  maxAttempts: 3,

  async run(context, storyRevision) {
    const { writerCount } = await getRevealRow(context.database, storyRevision.roomId);
    const sentences = await listStorySentences(context.database, storyRevision.roomId);
    const summary = await generateScreenedOutput(
      context,
      ({ randomSeed, useSource }) =>
        context.generator.generateSummary({
          sentences: useSource ? sentences.map(({ text }) => text) : [],
          writerCount,
          randomSeed,
        }),
      ({ title, recap }) => [title, recap],
    );
    const citedAwards = await Promise.all(
      chooseAwards(sentences).map((award) => addCitation(context, sentences, award)),
    );
    await storeSummary(context, storyRevision, summary, citedAwards);
  },

  async handleFailure(context, storyRevision) {
    const sentences = await listStorySentences(context.database, storyRevision.roomId);
    await storeSummary(context, storyRevision, FALLBACK_SUMMARY, chooseAwards(sentences));
  },
};
