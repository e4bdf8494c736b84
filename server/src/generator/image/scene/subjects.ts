import type { Token } from '../../language/tokens.js';
import {
  getCommonNounSenses,
  getHypernyms,
  getNounSenses,
  isDictionaryWord,
  type NounCategory,
  type NounSense,
} from '../../language/wordNet.js';
import type { Subject } from './scene.js';
import { SUBJECT_GROUPS, type SubjectCategory } from './subjectTable.js';

export interface Mention {
  subject: Subject;
  isPerson: boolean;
  /** How strongly one mention suggests that the picture should show the subject. */
  salience: number;
}

const SALIENCE_BY_CATEGORY: Record<SubjectCategory, number> = {
  creature: 1.6,
  vehicle: 1.3,
  person: 1.2,
  structure: 1.1,
  object: 1,
  figure: 0.55,
  fixture: 0.35,
};
/** An ancestor's icon only approximates the noun. */
const HYPERNYM_SALIENCE_FACTOR = 0.5;
/** How many ancestors a noun may be from a table entry before the icon misrepresents it. */
const MAX_HYPERNYM_COUNTS: Partial<Record<NounCategory, number>> = {
  animal: 5,
  plant: 4,
  food: 2,
  artifact: 1,
  person: 2,
};
const FEMALE_HYPERNYMS = new Set(['woman', 'female', 'mother', 'female sibling']);
/** Shorter WordNet nouns are abbreviations: "b" is a bacillus. */
const MIN_LOOKUP_LENGTH = 3;
const ARTICLES = new Set(['a', 'an', 'the']);

const MENTIONS_BY_NOUN = new Map<string, Mention>(
  SUBJECT_GROUPS.flatMap(({ category, placement, scale, isMedallion = false, nounsByIcon }) =>
    Object.entries(nounsByIcon).flatMap(([iconName, nouns]) =>
      nouns.split(' ').map((key): [string, Mention] => {
        const noun = key.replaceAll('_', ' ');
        const subject = { noun, iconName, isMedallion, placement, scale };
        return [
          noun,
          {
            subject,
            isPerson: category === 'person' || category === 'figure',
            salience: SALIENCE_BY_CATEGORY[category],
          },
        ];
      }),
    ),
  ),
);

/** Returns the table's subject for `noun`, which must be listed there. */
export function getSubject(noun: string): Subject {
  const mention = MENTIONS_BY_NOUN.get(noun);
  if (mention === undefined) throw new RangeError(`noun "${noun}" is not in SUBJECT_GROUPS`);
  return mention.subject;
}

/** Whether the table's entry for `word` can stand for `sense`: "tart" is food, never a person. */
function isTableSense(word: string, sense: NounSense): boolean {
  const isPerson = MENTIONS_BY_NOUN.get(word)?.isPerson;
  return (
    isPerson === (sense.category === 'person') && getNounSenses(word)[0]?.offset === sense.offset
  );
}

function selectGenericFigure(sense: NounSense): string {
  const words = getHypernyms(sense).flatMap((hypernym) => hypernym.words);
  return words.some((word) => FEMALE_HYPERNYMS.has(word)) ? 'woman' : 'man';
}

/** Maps `noun` to a table entry through the synonyms and ancestors of its most frequent sense. */
function findRelatedMention(noun: string): Mention | undefined {
  // A lower-case "dalmatian" is a dog, not an inhabitant of Dalmatia.
  const [sense] = getCommonNounSenses(noun);
  const maxHypernymCount = sense && MAX_HYPERNYM_COUNTS[sense.category];
  if (sense === undefined || sense.isInstance || maxHypernymCount === undefined) return undefined;
  // "Great" and "white" are people in WordNet, but in a story they are mistagged adjectives.
  if (sense.category === 'person' && isDictionaryWord(noun, 'adj')) return undefined;
  const [relatedNoun = sense.category === 'person' ? selectGenericFigure(sense) : ''] = [
    sense,
    ...getHypernyms(sense).slice(0, maxHypernymCount),
  ].flatMap((relatedSense) =>
    relatedSense.words.filter((word) => isTableSense(word, relatedSense)),
  );
  const mention = MENTIONS_BY_NOUN.get(relatedNoun);
  return (
    mention && {
      ...mention,
      subject: { ...mention.subject, noun },
      salience: mention.salience * HYPERNYM_SALIENCE_FACTOR,
    }
  );
}

/** The tagger leaves a plural unchanged if it does not take the word for a common noun. */
function findTableMention({ text, lemma, normal }: Token, prefix = ''): Mention | undefined {
  return [text.toLowerCase(), normal, lemma, normal.replace(/s$/, '')]
    .map((word) => MENTIONS_BY_NOUN.get(prefix + word))
    .find((mention) => mention !== undefined);
}

/** A word that ends a phrase after an article is a noun whatever its tag ("the bear", "the King"). */
function isCommonNoun(tokens: Token[], index: number): boolean {
  if (tokens[index]?.partOfSpeech === 'NOUN') return true;
  const nextTag = tokens[index + 1]?.partOfSpeech ?? 'PUNCT';
  return (
    ARTICLES.has(tokens[index - 1]?.normal ?? '') && !['NOUN', 'PROPN', 'ADJ'].includes(nextTag)
  );
}

/** Returns the drawable nouns of a sentence. In a title or lyric (`isFragment`), tags are too unreliable to use. */
export function findMentions(tokens: Token[], isFragment = false): Mention[] {
  const mentions: Mention[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!;
    const nextToken = tokens[index + 1];
    const compoundMention = nextToken && findTableMention(nextToken, `${token.normal} `);
    if (compoundMention) {
      mentions.push(compoundMention);
      index += 1;
      continue;
    }
    const isNoun = isCommonNoun(tokens, index);
    if (!token.isWord || !(isNoun || isFragment)) continue;
    const canGeneralize = isNoun && !token.isStopWord && token.lemma.length >= MIN_LOOKUP_LENGTH;
    const mention =
      findTableMention(token) ?? (canGeneralize ? findRelatedMention(token.lemma) : undefined);
    if (mention) mentions.push(mention);
  }
  return mentions;
}
