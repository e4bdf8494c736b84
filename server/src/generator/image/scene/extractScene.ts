import type { Mood, SummarizedStoryInput } from '../../generator.js';
import { tokenizeText } from '../../language/tokens.js';
import { pickItem, type RandomSource } from '../../random.js';
import type { Scene, Setting, Subject, TimeOfDay } from './scene.js';
import {
  DEFAULT_SETTINGS,
  type KeywordTable,
  SETTING_KEYWORDS,
  TIME_KEYWORDS,
  WEATHER_KEYWORDS,
} from './sceneKeywords.js';
import { findMentions, type Mention } from './subjects.js';

/** The parts of a text that bear on a picture. */
export interface Passage {
  text: string;
  lemmas: string[];
  mentions: Mention[];
}

/** Made on the calling thread, where the narrator has already loaded the tagger and WordNet. */
export interface AnalyzedStory {
  title: Passage;
  sentences: Passage[];
  mood: Mood;
  randomSeed: number;
}

const MAX_SUBJECT_COUNT = 4;
/** A keyword in the focus passage counts as this many in the rest of the story. */
const FOCUS_KEYWORD_WEIGHT = 4;
/** Large enough that a subject of the focus passage outranks any other. */
const FOCUS_SALIENCE_WEIGHT = 100;
/** For a word that only the title has, such as "audit" in "An Audit of the Goose". */
const TITLE_ONLY_SALIENCE_WEIGHT = 0.5;
const TIMES_OF_DAY: readonly TimeOfDay[] = ['day', 'dusk', 'night'];
const SETTINGS_WITHOUT_WEATHER: readonly Setting[] = ['underwater', 'interior', 'cave', 'space'];

export function analyzePassage(text: string, isFragment = false): Passage {
  const tokens = tokenizeText(isFragment ? text.toLowerCase() : text);
  return {
    text,
    lemmas: tokens.map(({ lemma }) => lemma.toLowerCase()),
    mentions: findMentions(tokens, isFragment),
  };
}

export function analyzeStory({
  title,
  sentences,
  mood,
  randomSeed,
}: SummarizedStoryInput): AnalyzedStory {
  return {
    title: analyzePassage(title, true),
    sentences: sentences.map((sentence) => analyzePassage(sentence)),
    mood,
    randomSeed,
  };
}

/** Returns one subject per icon, by descending salience. Repeated mentions add sublinearly. */
function rankSubjects(story: AnalyzedStory, focus: Passage): Subject[] {
  const storyMentions = story.sentences.flatMap(({ mentions }) => mentions);
  const sumSalience = (mentions: Mention[], { iconName }: Subject): number => {
    const matches = mentions.filter(({ subject }) => subject.iconName === iconName);
    return Math.max(0, ...matches.map(({ salience }) => salience)) * Math.sqrt(matches.length);
  };
  return [...focus.mentions, ...storyMentions]
    .map(({ subject }) => subject)
    .filter(
      (subject, index, subjects) =>
        subjects.findIndex(({ iconName }) => iconName === subject.iconName) === index,
    )
    .map((subject) => {
      const storySalience = sumSalience(storyMentions, subject);
      const isTitleOnly = focus === story.title && storySalience === 0;
      const focusWeight = isTitleOnly ? TITLE_ONLY_SALIENCE_WEIGHT : FOCUS_SALIENCE_WEIGHT;
      return { subject, score: focusWeight * sumSalience(focus.mentions, subject) + storySalience };
    })
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_SUBJECT_COUNT)
    .map(({ subject }) => subject);
}

/** Returns the key of `table` with the most keyword occurrences, if any occurs. */
function findBestKey<Key extends string>(
  table: KeywordTable<Key>,
  sentences: Passage[],
  focus: Passage,
): Key | undefined {
  const storyLemmas = sentences.flatMap(({ lemmas }) => lemmas);
  return (Object.entries(table) as [Key, string][])
    .map(([key, keywordList]) => {
      const keywords = new Set(keywordList.split(' '));
      const countKeywords = (lemmas: string[]): number =>
        lemmas.filter((lemma) => keywords.has(lemma)).length;
      const score = FOCUS_KEYWORD_WEIGHT * countKeywords(focus.lemmas) + countKeywords(storyLemmas);
      return { key, score };
    })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)[0]?.key;
}

export function namesSetting(passage: Passage): boolean {
  return findBestKey(SETTING_KEYWORDS, [], passage) !== undefined;
}

/** Overrides `setting` where the main subject could not exist in it. */
function adaptSetting(setting: Setting, mainSubject: Subject | undefined): Setting {
  if (mainSubject?.placement === 'water') return 'sea';
  if (mainSubject?.placement === 'underwater') return 'underwater';
  if (mainSubject?.scale === 'large' && setting === 'interior') return 'village';
  return setting;
}

/**
 * Builds the scene that depicts `focus` (the title or a sentence) in the context of `story`.
 * If `defaultTimeOfDay` is given, only `focus` can override it.
 */
export function extractScene(
  story: AnalyzedStory,
  focus: Passage,
  random: RandomSource,
  defaultTimeOfDay?: TimeOfDay,
): Scene {
  const subjects = rankSubjects(story, focus);
  const setting = adaptSetting(
    findBestKey(SETTING_KEYWORDS, story.sentences, focus) ??
      pickItem(random, DEFAULT_SETTINGS[story.mood]),
    subjects[0],
  );
  const timeOfDay =
    findBestKey(TIME_KEYWORDS, defaultTimeOfDay ? [] : story.sentences, focus) ??
    defaultTimeOfDay ??
    pickItem(random, TIMES_OF_DAY);
  const weather = findBestKey(WEATHER_KEYWORDS, story.sentences, focus) ?? 'clear';
  return {
    subjects,
    setting,
    timeOfDay,
    weather: SETTINGS_WITHOUT_WEATHER.includes(setting) ? 'clear' : weather,
    mood: story.mood,
  };
}
