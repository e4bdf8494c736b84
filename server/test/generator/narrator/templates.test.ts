import { describe, expect, it } from 'vitest';
import { MOODS } from '../../../src/generator/generator.js';
import { createNarrator } from '../../../src/generator/narrator/narrator.js';
import { parsePremise } from '../../../src/generator/narrator/openers/premise.js';
import { STARTER_STORIES } from '../../../src/generator/narrator/starterStories.js';
import { fillFillers } from '../../../src/generator/narrator/template.js';
import * as citations from '../../../src/generator/narrator/templates/citations.js';
import * as continuations from '../../../src/generator/narrator/templates/continuations.js';
import * as newsOpeners from '../../../src/generator/narrator/templates/newsOpeners.js';
import * as openerLeads from '../../../src/generator/narrator/templates/openerLeads.js';
import * as photoOpeners from '../../../src/generator/narrator/templates/photoOpeners.js';
import * as promptOpeners from '../../../src/generator/narrator/templates/promptOpeners.js';
import { PROMPTS } from '../../../src/generator/narrator/templates/prompts.js';
import * as recaps from '../../../src/generator/narrator/templates/recaps.js';
import * as titles from '../../../src/generator/narrator/templates/titles.js';
import * as twists from '../../../src/generator/narrator/templates/twists.js';
import { createRandomSource } from '../../../src/generator/random.js';
import { parseSentence } from '../../../src/text/sentence.js';

const STORY_SLOTS =
  'hero heroNoun heroName heroPossessive other object objectNoun prop place placeNoun inPlace topic do doing';

function listTemplates(value: unknown): string[] {
  return typeof value === 'string'
    ? [value]
    : Object.values(value as object).flatMap(listTemplates);
}

describe.each([
  ['prompt openers', promptOpeners, 100, `${STORY_SLOTS} premise subject question quote`],
  ['opener leads', openerLeads, 40, ''],
  ['photo openers', photoOpeners, 20, 'scene color subject quote'],
  ['news openers', newsOpeners, 20, 'realm aHero subject secondSubject do doing'],
  ['twists', twists, 150, STORY_SLOTS],
  ['continuations', continuations, 150, `${STORY_SLOTS} quote`],
  ['titles', titles, 60, `${STORY_SLOTS} heroes quote`],
  ['recap clauses', recaps, 150, `${STORY_SLOTS} event subject quote writers`],
  ['citations', citations, 30, `${STORY_SLOTS} word quote`],
  ['prompts', PROMPTS, 200, ''],
])('%s', (_, source, minCount, slotNames) => {
  const templates = listTemplates(source);

  it(`has at least ${minCount} distinct templates`, () => {
    expect(new Set(templates).size).toBeGreaterThanOrEqual(minCount);
  });

  it('uses only slots that can be filled', () => {
    const text = fillFillers(createRandomSource(1), templates.join(' '));
    const usedNames = Array.from(text.matchAll(/\{(.*?)\}/g), (match) => match[1]!);

    expect(usedNames.filter((name) => !slotNames.split(' ').includes(name))).toEqual([]);
  });

  it('has no exclamation mark', () => {
    expect(templates.filter((template) => template.includes('!'))).toEqual([]);
  });
});

it('parses each of its own statement prompts as a clause', () => {
  const random = createRandomSource(1);
  const statements = PROMPTS.filter((prompt) => prompt.endsWith('.'));

  const unparsedPrompts = statements
    .map((prompt) => fillFillers(random, prompt))
    .filter((prompt) => parsePremise(prompt).form !== 'clause');

  expect(unparsedPrompts).toEqual([]);
});

describe('starter stories', () => {
  it('has one for each mood', () => {
    expect(STARTER_STORIES.map(({ mood }) => mood)).toEqual([...MOODS]);
  });

  it('has only valid sentences', () => {
    const sentences = STARTER_STORIES.flatMap((story) => story.sentences);

    expect(sentences.filter((text) => parseSentence(text).violation !== null)).toEqual([]);
  });

  it.each(STARTER_STORIES)('classifies "$title" as $mood', async ({ sentences, mood }) => {
    const summary = await createNarrator().generateSummary({ sentences, randomSeed: 1 });

    expect(summary.mood).toBe(mood);
  });
});
