import type { Opener, PhotoDescription } from '../../generator.js';
import { pickItem, type RandomSource } from '../../random.js';
import { addArticle } from '../analysis/inflection.js';
import { PLURAL_ONLY_NOUNS } from '../analysis/lexicon.js';
import { formatQuotation } from '../quotation.js';
import { renderTemplate } from '../template.js';
import {
  CAPTIONED_PHOTO_OPENERS,
  PHOTO_OPENERS,
  PHOTO_SCENES,
  PHOTO_SEED_LINES,
} from '../templates/photoOpeners.js';

const MIN_CERTAIN_CONFIDENCE = 0.6;
const MAX_CAPTION_WORD_COUNT = 10;
const HEDGES = ['what might have been', 'what appeared to be', 'something very like'];
const UNKNOWN_SUBJECTS = ['something hard to identify', 'an unexplained shape', 'the evidence'];
const UNKNOWN_PHOTO: PhotoDescription = { objects: [], colorName: 'gray', light: 'soft' };

function formatNoun(noun: string): string {
  return addArticle(PLURAL_ONLY_NOUNS.has(noun) ? `pair of ${noun}` : noun);
}

function describeSubject(random: RandomSource, objects: PhotoDescription['objects']): string {
  const [first] = objects;
  if (first === undefined) return pickItem(random, UNKNOWN_SUBJECTS);
  const subject = formatNoun(first.noun);
  if (first.confidence < MIN_CERTAIN_CONFIDENCE) return `${pickItem(random, HEDGES)} ${subject}`;
  const second = objects.find(
    ({ noun, confidence }) => noun !== first.noun && confidence >= MIN_CERTAIN_CONFIDENCE,
  );
  return second ? `${subject} and ${formatNoun(second.noun)}` : subject;
}

export function writePhotoOpener(
  random: RandomSource,
  caption: string,
  { objects, colorName, light }: PhotoDescription = UNKNOWN_PHOTO,
): Opener {
  const quote = formatQuotation(caption, MAX_CAPTION_WORD_COUNT);
  const slots = {
    scene: pickItem(random, PHOTO_SCENES[light]).replace('{color}', () => colorName),
    subject: describeSubject(random, objects),
    quote,
  };
  return {
    text: renderTemplate(random, { tiers: [CAPTIONED_PHOTO_OPENERS, PHOTO_OPENERS], slots }),
    seedLine:
      quote === undefined ? renderTemplate(random, { tiers: [PHOTO_SEED_LINES], slots }) : caption,
  };
}
