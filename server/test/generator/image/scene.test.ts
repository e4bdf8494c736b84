import { describe, expect, it } from 'vitest';
import { fitIcon } from '../../../src/generator/image/drawing/icons.js';
import { analyzeStory, extractScene } from '../../../src/generator/image/scene/extractScene.js';
import { createStoryboard } from '../../../src/generator/image/scene/storyboard.js';
import { SUBJECT_GROUPS } from '../../../src/generator/image/scene/subjectTable.js';
import { createRandomSource } from '../../../src/generator/random.js';

function analyzeSentences(sentences: string[], title = 'Untitled') {
  return analyzeStory({ title, sentences, mood: 'chill', randomSeed: 1 });
}

function extractCoverScene(sentences: string[], title?: string) {
  const story = analyzeSentences(sentences, title);
  return extractScene(story, story.title, createRandomSource(1));
}

function listIconNames(sentences: string[], title?: string) {
  return extractCoverScene(sentences, title).subjects.map(({ iconName }) => iconName);
}

describe('subject table', () => {
  const nouns = SUBJECT_GROUPS.flatMap(({ nounsByIcon }) =>
    Object.values(nounsByIcon).flatMap((list) => list.split(' ')),
  );

  it('has at least 800 nouns', () => {
    expect(nouns.length).toBeGreaterThanOrEqual(800);
  });

  it('lists no noun twice', () => {
    expect(nouns.filter((noun, index) => nouns.indexOf(noun) !== index)).toEqual([]);
  });

  it('has a non-empty outline for every icon', () => {
    const area = { x: 0, y: 0, width: 100, height: 100 };

    const emptyIconNames = SUBJECT_GROUPS.flatMap(({ nounsByIcon, isMedallion }) =>
      Object.keys(nounsByIcon).filter((iconName) => {
        const { width, height } = fitIcon({ iconName, isMedallion }, area);
        return !(width * height > 0);
      }),
    );

    expect(emptyIconNames).toEqual([]);
  });
});

describe('extractScene', () => {
  it('leads with the subject of the title', () => {
    const sentences = ['The dragon woke.', 'The dragon ate.', 'The dragon found a teapot.'];

    expect(listIconNames(sentences, 'The Teapot Incident')[0]).toBe('teapot');
  });

  it('ranks a word that only the title has below the subject of the story', () => {
    const sentences = ['The goose arrived.', 'Nobody stopped the goose.'];

    expect(listIconNames(sentences, 'An Audit of Karen')[0]).toBe('goose');
  });

  it('leads with the most mentioned subject if the title names none', () => {
    expect(listIconNames(['A fox met a rabbit.', 'The rabbit left.'])[0]).toBe('rabbit');
  });

  it.each([
    ['an irregular plural', 'The wolves were late.', 'wolf'],
    ['a compound noun', 'She dropped her ice cream.', 'ice-cream-cone'],
    ['a kind of a listed noun', 'A dalmatian barked.', 'sitting-dog'],
    ['a capitalised role', 'Then the King sneezed.', 'king'],
  ])('recognises %s', (_, sentence, expectedIconName) => {
    expect(listIconNames([sentence])).toEqual([expectedIconName]);
  });

  it.each([
    ['a verb', 'They could not bear it.'],
    ['a name', 'Nobody had told Robin.'],
    ['a single letter', 'It was a b, apparently.'],
  ])('does not draw %s', (_, sentence) => {
    expect(listIconNames([sentence])).toEqual([]);
  });

  it('draws a person as a person even if a synonym is food', () => {
    expect(listIconNames(['The prostitute left.'])).toEqual(['woman']);
  });

  it('reads the setting, time of day and weather', () => {
    const scene = extractCoverScene(['At midnight, snow fell on the forest.']);

    expect(scene).toMatchObject({ setting: 'forest', timeOfDay: 'night', weather: 'snow' });
  });

  it('puts a boat on water whatever the setting', () => {
    expect(extractCoverScene(['A canoe crossed the desert sand.']).setting).toBe('sea');
  });

  it('has no weather indoors', () => {
    const scene = extractCoverScene(['The kitchen smelled of rain.']);

    expect(scene).toMatchObject({ setting: 'interior', weather: 'clear' });
  });
});

describe('createStoryboard', () => {
  it('depicts a sentence from each third of the story', () => {
    const story = analyzeSentences([
      'So it began.',
      'A fox woke.',
      'A robot rang.',
      'It was odd.',
      'All was well.',
      'The cake won.',
    ]);

    const panels = createStoryboard(story, createRandomSource(1));

    expect(panels.map(({ caption, scene }) => [caption, scene.subjects[0]?.noun])).toEqual([
      ['A fox woke.', 'fox'],
      ['A robot rang.', 'robot'],
      ['The cake won.', 'cake'],
    ]);
  });

  it('gives three panels for a story of one sentence', () => {
    expect(createStoryboard(analyzeSentences(['Hello.']), createRandomSource(1))).toHaveLength(3);
  });
});
