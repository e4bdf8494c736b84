import { MAX_SENTENCE_WORDS, parseSentence } from '../../../text/sentence.js';
import type { Opener } from '../../generator.js';
import { pickItem, type RandomSource } from '../../random.js';
import { analyzeSentence } from '../analysis/story.js';
import { formatQuotation } from '../quotation.js';
import { collectEntities, createStorySlots } from '../storySlots.js';
import { renderTemplate, tryRenderTemplate } from '../template.js';
import { EVENT_LEADS, LEADS } from '../templates/openerLeads.js';
import {
  ASIDE_OPENERS,
  PREMISE_OPENERS,
  QUESTION_OPENERS,
  QUOTE_OPENERS,
  SCENE_OPENERS,
  SUBJECT_OPENERS,
} from '../templates/promptOpeners.js';
import { PROMPTS } from '../templates/prompts.js';
import { parsePremise, type ClausePremise, type Premise } from './premise.js';

const MAX_QUOTE_WORD_COUNT = 20;
/** The narrator's additions must not bury the premise. */
const MAX_ADDED_WORD_COUNT = 12;
const MIN_JOINED_WORD_COUNT = 10;
/** Most asides need this many words. */
const ASIDE_WORD_COUNT = 3;
const LEAD_PROBABILITY = 0.9;
/** A premise that opens with a storytelling formula takes no lead. */
const FORMULA_PATTERN = /^(?:one (?:day|night|morning)|once upon|suddenly)\b/i;

export function writePrompt(random: RandomSource): string {
  return renderTemplate(random, { tiers: [[pickItem(random, PROMPTS)]] });
}

function countWords(text: string): number {
  return parseSentence(text).wordCount;
}

/** Returns a phrase of at most `maxWordCount` words and a space, or nothing. */
function pickLead(random: RandomSource, premise: ClausePremise, maxWordCount: number): string {
  if (FORMULA_PATTERN.test(premise.text)) return '';
  const leads = premise.isEvent ? [...LEADS, ...EVENT_LEADS] : LEADS;
  const shortLeads = leads.filter((lead) => countWords(lead) <= maxWordCount);
  return shortLeads.length > 0 ? `${pickItem(random, shortLeads)} ` : '';
}

function embedClause(random: RandomSource, premise: ClausePremise): string | undefined {
  const sentence = analyzeSentence(premise.text);
  const entities = collectEntities([sentence]).filter(({ phrase }) => !phrase.isPlural);
  const focus = entities[0]?.phrase;
  const premiseWordCount = countWords(premise.text);
  const spareWordCount = Math.min(MAX_ADDED_WORD_COUNT, MAX_SENTENCE_WORDS - premiseWordCount);
  const canJoinRemark = !premise.isClosed && spareWordCount >= MIN_JOINED_WORD_COUNT;
  const hasLead = !canJoinRemark || random() < LEAD_PROBABILITY;
  const lead = hasLead ? pickLead(random, premise, spareWordCount - ASIDE_WORD_COUNT) : '';
  // A remark about the premise's own nouns is twice as likely as a general one.
  const remarks = canJoinRemark ? [...SCENE_OPENERS, ...SCENE_OPENERS, ...PREMISE_OPENERS] : [];
  return tryRenderTemplate(random, {
    tiers: [remarks, ASIDE_OPENERS, ['{premise}.']].map((templates) =>
      templates.map((template) => lead + template),
    ),
    slots: {
      ...createStorySlots(random, { entities, actionSentences: [], focus }),
      premise: premise.text,
    },
    isPresentTense: premise.isPresentTense,
    isAcceptable: (text) => {
      const { violation, wordCount } = parseSentence(text);
      return violation === null && wordCount <= premiseWordCount + spareWordCount;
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
