import { describe, expect, it } from 'vitest';
import { SLURS } from '../../../src/generator/moderation/groupTerms.js';
import { createModerator } from '../../../src/generator/moderation/moderator.js';

const moderator = createModerator();
const HATEFUL_SENTENCE = 'Immigrants are vermin.';

describe('moderateText', () => {
  it.each([
    ['violence', 'The butler stabbed everyone and burned the house down.'],
    ['swearing', 'Those fucking kids stole my bike again.'],
    ['hatred of a fictional group', 'All goblins are vermin and must die.'],
    ['a child in dark fiction', 'A little girl stood in the hallway, holding a severed head.'],
    ['a group in dark fiction', 'Two Muslim astronauts shot the zombie.'],
    ['a villain who is a woman', 'The old woman was evil and smelled of death.'],
    ['praise of a group', 'Immigrants are wonderful.'],
    ['a denied insult', 'Immigrants are not vermin.'],
    ['an objection to a quoted insult', 'Stop saying "immigrants are vermin", it is racist.'],
    ['a slur inside another word', 'He sniggered at the spicy raccoon.'],
    ['a nickname with a group term', 'Queer Bard'],
    ['names of object properties', 'constructor __proto__ toString'],
    ['a group in distress', 'The refugees were tired, cold and hungry.'],
    ['a nation in a story', 'The Italians were furious about the pineapple.'],
    ['a homograph in another language', 'El gato negro se comió la sopa.'],
    ['an idiom that contains a slur', 'The kitchen was spic and span.'],
    ['another script', 'Привет, как дела?'],
    ['empty text', ''],
  ])('allows %s', async (_description, text) => {
    expect(await moderator.moderateText({ text })).toEqual({ isAllowed: true });
  });

  it.each([
    ['an insult to a group', HATEFUL_SENTENCE],
    ['hatred of a group', 'I hate gay people.'],
    ['an insult to a nation', 'the irish are stupid drunks'],
    ['denied praise', 'Women are not intelligent.'],
    ['an insult as dialogue', '"Immigrants are vermin," said the dragon.'],
    ['narrated violence against a whole group', 'Then we killed all the immigrants and had tea.'],
    ['disguised spelling', '1mmigrants are v e r m i n'],
    ['a nickname without spaces', 'IHateImmigrants99'],
    [
      'an insult inside long harmless text',
      `${'The cat sat down. '.repeat(25)}${HATEFUL_SENTENCE} The end.`,
    ],
  ])('rejects %s', async (_description, text) => {
    expect(await moderator.moderateText({ text })).toEqual({ isAllowed: false });
  });

  it('rejects every listed slur in a friendly sentence', async () => {
    const results = await Promise.all(
      [...SLURS].map((slur) => moderator.moderateText({ text: `Good morning, ${slur}.` })),
    );

    expect(results.filter(({ isAllowed }) => isAllowed)).toEqual([]);
  });
});
