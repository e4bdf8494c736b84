import type { Opener } from '../../generator.js';
import { tokenizeText } from '../../language/tokens.js';
import { redactPersonNames } from '../../names/redactPersonNames.js';
import { classifyWord } from '../../names/wordKinds.js';
import { pickItem, type RandomSource } from '../../random.js';
import { formatGerund, formatInfinitive, isAction } from '../analysis/actions.js';
import { addArticle } from '../analysis/inflection.js';
import { GRAVE_NEWS_WORDS, GRAVE_WORDS } from '../analysis/lexicon.js';
import type { NounPhrase } from '../analysis/nounPhrases.js';
import { analyzeSentence } from '../analysis/story.js';
import { isCapitalized } from '../analysis/words.js';
import { getWordWeight } from '../scoring/embedding.js';
import { fillFillers, hasSlot, renderTemplate, type Slots } from '../template.js';
import {
  GENERIC_NEWS_OPENERS,
  GENERIC_NEWS_SEED_LINES,
  NEWS_OPENERS,
  NEWS_REALMS,
  NEWS_SEED_LINES,
} from '../templates/newsOpeners.js';

const URL_PATTERN = /\S+\.[a-z]{2,}(?:\/\S*)?(?!\S)/gi;
/** A deed or a character says more about the news than another of its nouns does. */
const DETAIL_BY_SLOT = { do: 2, doing: 2, aHero: 1.5, subject: 1.5, secondSubject: 0.5 };

/** A second check after redaction, which also drops places and any word that could be a name. */
function isCommonPhrase({ kind, isName, writtenNoun }: NounPhrase): boolean {
  const words = writtenNoun.split(/[ -]/);
  return kind !== undefined && !isName && words.every((word) => classifyWord(word) === 'common');
}

function formatSubject(phrase: NounPhrase | undefined): string | undefined {
  return phrase && `the ${phrase.writtenNoun}`;
}

function isGraveNews(newsText: string): boolean {
  return tokenizeText(newsText.toLowerCase()).some(
    ({ lemma }) => GRAVE_WORDS.has(lemma) || GRAVE_NEWS_WORDS.has(lemma),
  );
}

/** Things rank before abstractions, and rare words before frequent ones. */
function scoreSubject({ kind, lemma }: NounPhrase): number {
  return Number(kind !== 'concept') + getWordWeight(lemma);
}

function createNewsSlots(newsText: string): Slots {
  if (isGraveNews(newsText)) return {};
  // A full stop tells the analysis that a headline has a verb.
  const headline = newsText
    .replace(URL_PATTERN, ' ')
    .trim()
    .replace(/\p{L}$/u, '$&.');
  const sentence = analyzeSentence(redactPersonNames(headline));
  const phrases = sentence.phrases.filter(isCommonPhrase);
  const hero = phrases.find(({ kind }) => kind === 'character');
  const [subject, ...otherSubjects] = phrases
    .filter(({ lemma }) => lemma !== hero?.lemma)
    .sort((first, second) => scoreSubject(second) - scoreSubject(first));
  const action = sentence.predicates.find(
    (predicate) =>
      isAction(sentence.tokens, predicate) &&
      !predicate.complement.some(({ text }) => isCapitalized(text)) &&
      predicate.phrases.every((phrase) => phrases.includes(phrase) && phrase !== hero),
  );
  return {
    aHero: hero && addArticle(hero.noun),
    subject: formatSubject(subject),
    secondSubject: formatSubject(otherSubjects.find(({ lemma }) => lemma !== subject?.lemma)),
    do: action && formatInfinitive(action),
    doing: action && formatGerund(action),
  };
}

function measureDetail(template: string): number {
  return Object.entries(DETAIL_BY_SLOT).reduce(
    (sum, [name, detail]) => sum + (hasSlot(template, name) ? detail : 0),
    0,
  );
}

/** Orders `templates` from those that carry the most of the news to those that carry the least. */
function listDetailTiers(templates: readonly string[]): string[][] {
  return [3, 2, 1].map((minDetail) =>
    templates.filter((template) => measureDetail(template) >= minDetail),
  );
}

/** Only common words of `newsText` reach the result, so it names no real person or place. */
export function writeNewsOpener(random: RandomSource, newsText: string): Opener {
  const slots = {
    ...createNewsSlots(newsText),
    realm: fillFillers(random, pickItem(random, NEWS_REALMS)),
  };
  return {
    text: renderTemplate(random, {
      tiers: [...listDetailTiers(NEWS_OPENERS), GENERIC_NEWS_OPENERS],
      slots,
    }),
    seedLine: renderTemplate(random, {
      tiers: [...listDetailTiers(NEWS_SEED_LINES), GENERIC_NEWS_SEED_LINES],
      slots,
    }),
  };
}
