import { parseSentence } from '../../text/sentence.js';
import { pickInteger, pickItem, type RandomSource } from '../random.js';
import { FILLERS } from './templates/fillers.js';

/** A template that uses a slot with no value is not eligible. */
export type Slots = Readonly<Record<string, string | undefined>>;

interface RenderOptions {
  /** Template lists in order of preference. */
  tiers: readonly (readonly string[])[];
  slots?: Slots;
  isPresentTense?: boolean;
  /** By default, the text must be a valid sentence. */
  isAcceptable?: (text: string) => boolean;
}

const SLOT_PATTERN = /\{(\w+)\}/g;
const TENSE_PATTERN = /\[([^|\]]+)\|([^\]]+)\]/g;
const SENTENCE_START_PATTERN = /(?:^|\. |, “)$/;

export function capitalizeText(text: string): string {
  return text.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}

export function isFillerName(name: string): name is keyof typeof FILLERS {
  return Object.hasOwn(FILLERS, name);
}

function getSlotNames(template: string): string[] {
  return Array.from(template.matchAll(SLOT_PATTERN), (match) => match[1]!);
}

export function hasSlot(template: string, name: string): boolean {
  return template.includes(`{${name}}`);
}

/** Replaces the filler slots of `template`; a repeated slot gets the same value. */
export function fillFillers(random: RandomSource, template: string): string {
  const values = new Map<string, string>();
  return template.replace(SLOT_PATTERN, (slot, name: string) => {
    if (!isFillerName(name)) return slot;
    if (!values.has(name)) values.set(name, pickItem(random, FILLERS[name]));
    return values.get(name)!;
  });
}

/** Slot values are inserted last and in one pass, so that users' text is never interpreted. */
function fillTemplate(random: RandomSource, template: string, options: RenderOptions): string {
  const tensedTemplate = template.replace(TENSE_PATTERN, options.isPresentTense ? '$1' : '$2');
  return capitalizeText(fillFillers(random, tensedTemplate)).replace(
    SLOT_PATTERN,
    (_, name: string, offset: number, text: string) => {
      const value = options.slots?.[name] ?? '';
      return SENTENCE_START_PATTERN.test(text.slice(0, offset)) ? capitalizeText(value) : value;
    },
  );
}

function isValidSentence(text: string): boolean {
  return parseSentence(text).violation === null;
}

/** Fills a random eligible template from the first tier that gives an acceptable text. */
export function tryRenderTemplate(
  random: RandomSource,
  options: RenderOptions,
): string | undefined {
  const { tiers, slots = {}, isAcceptable = isValidSentence } = options;
  for (const templates of tiers) {
    const remainingTemplates = [...templates];
    while (remainingTemplates.length > 0) {
      const index = pickInteger(random, 0, remainingTemplates.length - 1);
      const template = remainingTemplates.splice(index, 1)[0]!;
      const isEligible = getSlotNames(template).every(
        (name) => isFillerName(name) || slots[name] !== undefined,
      );
      if (!isEligible) continue;
      const text = fillTemplate(random, template, options);
      if (isAcceptable(text)) return text;
    }
  }
  return undefined;
}

/** Like `tryRenderTemplate`, for callers whose last tier always has an acceptable template. */
export function renderTemplate(random: RandomSource, options: RenderOptions): string {
  const text = tryRenderTemplate(random, options);
  if (text === undefined) throw new Error('No template in options.tiers fits options.slots');
  return text;
}
