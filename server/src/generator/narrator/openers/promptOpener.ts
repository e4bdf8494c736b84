import { MAX_SENTENCE_WORDS } from '../../../text/sentence.js';
import type { Opener } from '../../generator.js';
import { pickItem, type RandomSource } from '../../random.js';
import { formatQuotation } from '../quotation.js';
import { getSlotNames, hasSlot, renderTemplate, tryRenderTemplate } from '../template.js';
import {
  PREMISE_LEADS,
  PREMISE_OPENERS,
  QUESTION_OPENERS,
  QUOTE_OPENERS,
  SUBJECT_OPENERS,
} from '../templates/openers.js';
import { PROMPTS } from '../templates/prompts.js';
import { parsePremise, type Premise } from './premise.js';

const MAX_QUOTE_WORD_COUNT = 18;
const LEAD_PROBABILITY = 0.8;

export function writePrompt(random: RandomSource): string {
  return renderTemplate(random, { tiers: [[pickItem(random, PROMPTS)]] });
}

function embedPremise(random: RandomSource, premise: Premise): string | undefined {
  switch (premise.form) {
    case 'clause': {
      const lead = pickItem(random, PREMISE_LEADS);
      const ledTemplates = PREMISE_OPENERS.filter((template) =>
        getSlotNames(lead).every((name) => !hasSlot(template, name)),
      ).map((template) => `${lead} ${template}`);
      return tryRenderTemplate(random, {
        tiers: random() < LEAD_PROBABILITY ? [ledTemplates, PREMISE_OPENERS] : [PREMISE_OPENERS],
        slots: { premise: premise.text },
        isPresentTense: premise.isPresentTense,
      });
    }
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
