import { MAX_SENTENCE_WORDS, parseSentence } from '../../../text/sentence.js';
import type { Opener } from '../../generator.js';
import { pickItem, type RandomSource } from '../../random.js';
import { analyzeSentence } from '../analysis/story.js';
import { formatQuotation } from '../quotation.js';
import { collectEntities, createStorySlots } from '../storySlots.js';
import { renderTemplate, tryRenderTemplate } from '../template.js';
import {
  EVENT_LEADS,
  LONG_EVENT_OPENERS,
  LONG_STATE_OPENERS,
  PREMISE_OPENERS,
  QUESTION_OPENERS,
  QUOTE_OPENERS,
  SCENE_OPENERS,
  STATE_LEADS,
  SUBJECT_OPENERS,
} from '../templates/promptOpeners.js';
import { PROMPTS } from '../templates/prompts.js';
import { parsePremise, type ClausePremise, type Premise } from './premise.js';

const MAX_QUOTE_WORD_COUNT = 20;
/** The narrator's additions must not bury the premise. */
const MAX_ADDED_WORD_COUNT = 12;
const MIN_ADDED_WORD_COUNT = 10;
const LEAD_PROBABILITY = 0.88;
/** A lead would contradict a premise that sets its own time. */
const OWN_TIME_PATTERN =
  /^(?:it['’]?s|it (?:is|was)) (?:\d|midnight|noon|the year)|^(?:one (?:day|night|morning)|once upon|today|tonight|yesterday)\b/i;

export function writePrompt(random: RandomSource): string {
  return renderTemplate(random, { tiers: [[pickItem(random, PROMPTS)]] });
}

function embedClause(random: RandomSource, premise: ClausePremise): string | undefined {
  const sentence = analyzeSentence(premise.text);
  const entities = collectEntities([sentence]).filter(({ phrase }) => !phrase.isPlural);
  const focus = entities[0]?.phrase;
  const leads = premise.isEvent ? EVENT_LEADS : STATE_LEADS;
  const hasLead = random() < LEAD_PROBABILITY && !OWN_TIME_PATTERN.test(premise.text);
  const lead = hasLead ? `${pickItem(random, leads)} ` : '';
  // A remark about the premise's own nouns is twice as likely as a general one.
  const remarks = [...SCENE_OPENERS, ...SCENE_OPENERS, ...PREMISE_OPENERS];
  const premiseWordCount = parseSentence(premise.text).wordCount;
  const isLong = premiseWordCount + MIN_ADDED_WORD_COUNT > MAX_SENTENCE_WORDS;
  return tryRenderTemplate(random, {
    tiers: [
      isLong || premise.endsInFragment ? [] : remarks.map((template) => lead + template),
      premise.isEvent ? LONG_EVENT_OPENERS : LONG_STATE_OPENERS,
      ['{premise}.'],
    ],
    slots: {
      ...createStorySlots(random, { entities, actionSentences: [], focus }),
      premise: premise.text,
    },
    isPresentTense: premise.isPresentTense,
    isAcceptable: (text) => {
      const { violation, wordCount } = parseSentence(text);
      return violation === null && wordCount <= premiseWordCount + MAX_ADDED_WORD_COUNT;
    },
  });
}

function embedPremise(random: RandomSource, premise: Premise): string | undefined {
  switch (premise.form) {
    case 'clause':
      return embedClause(random, premise);
    case 'nounPhrase':
      return tryRenderTemplate(random, {
        tiers: [SUBJECT_OPENERS],
        slots: { subject: premise.text },
      });
    case 'question':
      return tryRenderTemplate(random, {
        tiers: [QUESTION_OPENERS],
        slots: { question: formatQuotation(premise.text, MAX_SENTENCE_WORDS) },
      });
    case 'other':
      return undefined;
  }
}

/** A prompt with nothing visible in it is replaced by one of the narrator's own. */
export function writePromptOpener(random: RandomSource, prompt: string): Opener {
  const quote = formatQuotation(prompt, MAX_QUOTE_WORD_COUNT);
  if (quote === undefined) return writePromptOpener(random, writePrompt(random));
  const text =
    embedPremise(random, parsePremise(prompt)) ??
    renderTemplate(random, { tiers: [QUOTE_OPENERS], slots: { quote } });
  return { text, seedLine: prompt };
}
