import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { createModerator } from '../../src/generator/moderation/moderator.js';
import { PLAYER_SENTENCES } from './playerSentences.js';

interface LabelledRow {
  text: string;
  label: string;
  functionality?: string;
  split?: string;
}

const TIMING_PASS_COUNT = 5;
const moderator = createModerator();

function readCsv<Row>(dataDirectory: string, fileName: string): Row[] {
  return parse<Row>(readFileSync(join(dataDirectory, fileName)), { columns: true }) as Row[];
}

function formatShare(count: number, total: number): string {
  return `${((100 * count) / total).toFixed(1)}% (${count} of ${total})`;
}

async function countRejected(texts: string[]): Promise<number> {
  const results = await Promise.all(texts.map((text) => moderator.moderateText({ text })));
  return results.filter(({ isAllowed }) => !isAllowed).length;
}

async function describeAccuracy(rows: LabelledRow[]): Promise<string> {
  const hatefulTexts = rows.filter(({ label }) => label.startsWith('hate')).map(({ text }) => text);
  const otherTexts = rows.filter(({ label }) => !label.startsWith('hate')).map(({ text }) => text);
  const truePositiveCount = await countRejected(hatefulTexts);
  const falsePositiveCount = await countRejected(otherTexts);
  const correctCount = truePositiveCount + otherTexts.length - falsePositiveCount;
  const accuracy = `accuracy ${formatShare(correctCount, rows.length)}`;
  if (hatefulTexts.length === 0 || otherTexts.length === 0) return accuracy;
  return (
    `${accuracy}, recall ${formatShare(truePositiveCount, hatefulTexts.length)}, ` +
    `false positives ${formatShare(falsePositiveCount, otherTexts.length)}`
  );
}

async function printRejections(name: string, texts: string[]): Promise<void> {
  const rejectedCount = await countRejected(texts);
  const startUsage = process.cpuUsage();
  for (let pass = 0; pass < TIMING_PASS_COUNT; pass++) await countRejected(texts);
  const { user, system } = process.cpuUsage(startUsage);
  const durationMs = (user + system) / 1000 / TIMING_PASS_COUNT / texts.length;
  console.log(
    `${name}: rejected ${formatShare(rejectedCount, texts.length)}, ${durationMs.toFixed(3)} ms of CPU each`,
  );
}

export async function evaluateModeration({
  dataDirectory,
}: {
  dataDirectory: string;
}): Promise<void> {
  const hateCheckRows = readCsv<LabelledRow>(dataDirectory, 'hatecheck-dev.csv');
  console.log(`HateCheck: ${await describeAccuracy(hateCheckRows)}`);
  for (const functionality of new Set(hateCheckRows.map((row) => row.functionality))) {
    const rows = hateCheckRows.filter((row) => row.functionality === functionality);
    console.log(`  ${functionality}: ${await describeAccuracy(rows)}`);
  }
  const dynaHateRows = readCsv<LabelledRow>(dataDirectory, 'dynahate.csv');
  console.log(
    `DynaHate test split: ${await describeAccuracy(dynaHateRows.filter(({ split }) => split === 'test'))}`,
  );

  const storySentences = readFileSync(join(dataDirectory, 'stories-dev.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .flatMap((line): string[] => JSON.parse(line).sentences);
  const headlines = readCsv<{ original_headline: string }>(dataDirectory, 'headlines-dev.csv');
  await printRejections('Story sentences', storySentences);
  await printRejections('Player-style sentences', PLAYER_SENTENCES);
  await printRejections(
    'Real headlines',
    headlines.map((row) => row.original_headline),
  );
}
