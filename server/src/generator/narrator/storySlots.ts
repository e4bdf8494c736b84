/** Chooses which of a story's characters, objects, locations and actions fill the slots. */
import { getWordRank, VOCABULARY_SIZE } from '../language/wordVectors.js';
import { pickWeightedItem, type RandomSource } from '../random.js';
import { formatGerund, formatInfinitive, isAction } from './analysis/actions.js';
import { MASS_NOUNS } from './analysis/lexicon.js';
import { findLocationPreposition, type NounKind } from './analysis/nounKinds.js';
import { formatDefinite, type NounPhrase } from './analysis/nounPhrases.js';
import type { AnalyzedSentence } from './analysis/story.js';
import type { Slots } from './template.js';

export interface Entity {
  phrase: NounPhrase;
  salience: number;
}

/** Makes the most salient entity much more likely than the runner-up, but not certain. */
const SALIENCE_EXPONENT = 3;
const NAME_SALIENCE = 1.3;

function getMentionSalience(phrase: NounPhrase): number {
  if (phrase.isName) return NAME_SALIENCE;
  const rarity = Math.log(getWordRank(phrase.lemma) ?? VOCABULARY_SIZE) / Math.log(VOCABULARY_SIZE);
  return rarity * (phrase.isPlural ? 0.6 : 1) * (phrase.hasDeterminer ? 1 : 0.6);
}

function isUsableMention({ tokens }: AnalyzedSentence, phrase: NounPhrase): boolean {
  const isPartitive = tokens[phrase.endIndex]?.normal === 'of' && phrase.kind !== 'character';
  const isBareSingular = !phrase.isName && !phrase.hasDeterminer && !phrase.isPlural;
  const isBareUsable = phrase.kind === 'location' || MASS_NOUNS.has(phrase.lemma);
  return phrase.kind !== undefined && !isPartitive && (!isBareSingular || isBareUsable);
}

/** Each sentence counts `recencyDecay` times as much as the one after it. */
export function collectEntities(
  sentences: readonly AnalyzedSentence[],
  recencyDecay = 1,
): Entity[] {
  const entities = new Map<string, Entity>();
  sentences.forEach((sentence, index) => {
    const weight = recencyDecay ** (sentences.length - 1 - index);
    for (const phrase of sentence.phrases) {
      if (!isUsableMention(sentence, phrase)) continue;
      const entity = entities.get(phrase.lemma) ?? { phrase, salience: 0 };
      if (entity.phrase.isPlural && !phrase.isPlural) entity.phrase = phrase;
      entity.salience += weight * getMentionSalience(phrase);
      entities.set(phrase.lemma, entity);
    }
  });
  return [...entities.values()];
}

function pickPhrase(
  random: RandomSource,
  entities: readonly Entity[],
  kind: NounKind,
  excludedPhrase?: NounPhrase,
): NounPhrase | undefined {
  const candidates = entities.filter(
    ({ phrase }) =>
      phrase.kind === kind &&
      !excludedPhrase?.noun.split(' ').some((word) => phrase.noun.split(' ').includes(word)),
  );
  if (candidates.length === 0) return undefined;
  return pickWeightedItem(random, candidates, ({ salience }) => salience ** SALIENCE_EXPONENT)
    .phrase;
}

function createActionSlots(random: RandomSource, sentences: readonly AnalyzedSentence[]): Slots {
  const actions = sentences.flatMap(({ tokens, predicates }) =>
    predicates.filter((predicate) => isAction(tokens, predicate)),
  );
  if (actions.length === 0) return {};
  const action = pickWeightedItem(
    random,
    actions,
    ({ phrases }) => Math.max(...phrases.map(getMentionSalience)) ** SALIENCE_EXPONENT,
  );
  return { do: formatInfinitive(action), doing: formatGerund(action) };
}

interface StorySlotOptions {
  entities: readonly Entity[];
  /** The sentences whose actions may fill `{do}` and `{doing}`. */
  actionSentences: readonly AnalyzedSentence[];
  /** Fills the first slot of its kind. */
  focus?: NounPhrase;
}

export function createStorySlots(random: RandomSource, options: StorySlotOptions): Slots {
  const { entities, actionSentences, focus } = options;
  // "One of the raccoons" is clumsy, so a plural fills a slot only where nothing else can.
  const singularEntities = entities.filter(({ phrase }) => !phrase.isPlural);
  const pickFirst = (kind: NounKind, fallbackEntities = entities): NounPhrase | undefined =>
    focus?.kind === kind
      ? focus
      : (pickPhrase(random, singularEntities, kind) ?? pickPhrase(random, fallbackEntities, kind));
  const hero = pickFirst('character');
  const other = pickPhrase(random, singularEntities, 'character', hero);
  const object = pickFirst('object', hero === undefined ? entities : []);
  const prop = pickPhrase(random, singularEntities, 'object', object);
  const location = pickFirst('location');
  const topic = pickFirst('concept');
  const definiteLocation = location && formatDefinite(location);
  return {
    hero: hero && formatDefinite(hero),
    heroPossessive: hero && !hero.isPlural ? `${formatDefinite(hero)}’s` : undefined,
    heroNoun: hero?.noun,
    heroName: hero?.isName ? hero.noun : undefined,
    other: other && formatDefinite(other),
    object: object && formatDefinite(object),
    objectNoun: object?.noun,
    prop: prop && formatDefinite(prop),
    place: definiteLocation,
    placeNoun: location?.noun,
    inPlace: location && `${findLocationPreposition(location.lemma) ?? 'in'} ${definiteLocation}`,
    topic: topic && `the ${topic.writtenNoun}`,
    ...createActionSlots(random, actionSentences),
  };
}
