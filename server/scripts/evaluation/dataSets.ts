import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';

export function readCsv<Row>(dataDirectory: string, fileName: string): Row[] {
  return parse(readFileSync(join(dataDirectory, fileName)), { columns: true }) as Row[];
}

function readStoryRows(dataDirectory: string): { prompt: string; sentences: string[] }[] {
  const lines = readFileSync(join(dataDirectory, 'stories-dev.jsonl'), 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

/** Returns the sentences of each story. */
export function readStories(dataDirectory: string): string[][] {
  return readStoryRows(dataDirectory).map(({ sentences }) => sentences);
}

export function readPrompts(dataDirectory: string): string[] {
  return readStoryRows(dataDirectory).map(({ prompt }) => prompt);
}

export function readHeadlines(dataDirectory: string): string[] {
  const rows = readCsv<{ original_headline: string }>(dataDirectory, 'headlines-dev.csv');
  return rows.map((row) => row.original_headline);
}

export function formatShare(count: number, total: number): string {
  return `${((100 * count) / total).toFixed(1)}% (${count} of ${total})`;
}
