import type { AwardName } from '../../generator.js';

/** Each award has its own lines, so that the three citations of a story differ. */
export const CITATIONS: Record<AwardName, readonly string[]> = {
  gold: [
    'For {doing}, when nobody else had the nerve.',
    'For outstanding services to {object}.',
    'For giving {hero} the role of a lifetime.',
    'For “{word},” which the judges are still thinking about.',
    'For putting {hero} and {object} in one sentence and walking away.',
    'For the finest use of {object} in living memory.',
    'For {doing}. The narrator nearly had an expression.',
    'For making {place} unsafe for all future stories.',
    'For “{word},” delivered without apology.',
    'For seeing what {object} could become, and not stopping it.',
    'For {doing}, a first in literature.',
    'For understanding {hero} as no one else has tried to.',
  ],
  silver: [
    'For {doing}, at some personal cost.',
    'For introducing {object} and accepting no responsibility.',
    'For what was done to {hero}, which was necessary.',
    'For getting “{word}” past security.',
    'For handling {object} without gloves.',
    'For keeping a straight face {inPlace}.',
    'For {doing}. In a weaker year, gold.',
    'For trusting {hero} with {object}, against all advice.',
    'For “{word},” a word that did the work of three.',
    'For giving {hero} something to tell a therapist.',
    'For technical merit in the {objectNoun} category.',
  ],
  bronze: [
    'For {doing}, which somebody had to.',
    'For remembering {object} when others had moved on.',
    'For keeping {hero} employed.',
    'For “{word}.” The judges looked it up, and it is allowed.',
    'For bravery in the vicinity of {object}.',
    'For conduct {inPlace} that stopped just short of a fine.',
    'For {doing}, on a modest budget.',
    'For raising questions about {hero} that remain open.',
    'For a solid, load-bearing “{word}.”',
    'For bringing {object}. Nobody else brought anything.',
    'For believing in {hero}, on no evidence.',
  ],
};

/** `{quote}` is a short sentence, or its last clause, in which the narrator recognises no noun or action. */
export const QUOTE_CITATIONS: Record<AwardName, readonly string[]> = {
  gold: [
    'For “{quote}” and the silence that followed.',
    'For “{quote}” and for meaning it.',
    'For “{quote}” in a year when nobody else dared.',
    'For “{quote}” as it will appear on the monument.',
    'For “{quote}” and the damage done.',
  ],
  silver: [
    'For “{quote}” with no supporting documents.',
    'For “{quote}” and a completely straight face.',
    'For “{quote}” at exactly the wrong moment.',
    'For “{quote}” when a lesser writer would have explained.',
    'For “{quote}” and no further comment.',
  ],
  bronze: [
    'For “{quote}” when somebody had to say it.',
    'For “{quote}” under time pressure.',
    'For “{quote}” and for leaving the rest to others.',
    'For “{quote}” and for surviving the appeal.',
    'For “{quote}” and its continuing consequences.',
  ],
};

export const GENERIC_CITATIONS: Record<AwardName, readonly string[]> = {
  gold: [
    'For a sentence the narrator wishes it had written, and will later claim it did.',
    'For saying what everyone was about to think.',
    'For excellence, of a kind the judges could not name.',
  ],
  silver: [
    'For total confidence under unclear circumstances.',
    'For a sentence that knew exactly what it was doing, even if nobody else did.',
    'For arriving at the right moment and leaving promptly.',
  ],
  bronze: [
    'For holding the story up while the others decorated.',
    'For a sentence with a beginning, an end, and no regrets.',
    'For steady work in difficult conditions.',
  ],
};
