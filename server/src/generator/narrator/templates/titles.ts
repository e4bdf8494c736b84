import type { Mood } from '../../generator.js';

/** Title case is applied after the slots are filled. */
export const TITLES: readonly string[] = [
  'The {objectNoun} incident',
  '{hero} regrets nothing',
  'A brief history of {object}',
  'Nobody asked {hero}',
  'The trouble with {object}',
  '{hero} versus {object}',
  'What {object} knew',
  '{hero} was warned',
  'The people versus {hero}',
  'No refunds {inPlace}',
  '{hero}, allegedly',
  'How not to {do}',
  '{doing} for beginners',
  'The case against {doing}',
  'Last {weekday} {inPlace}',
  '{hero} has left {place}',
  'We need to discuss {object}',
  '{hero} and {other} make it worse',
  'Do not touch {object}',
  'In defense of {hero}',
  'It was {object} all along',
  '{hero} can explain',
  'Exit {heroName}, with {objectNoun}',
  'The {placeNoun} situation',
  'A note on {topic}',
  'Sorry about {topic}',
  'The {objectNoun} was not insured',
  'Ask {hero}',
  'Not again, {heroName}',
  '{hero} did not read the manual',
  'An audit of {hero}',
  'Some concerns about {hero}',
  '{hero}: a cautionary tale',
  'Property of {hero}',
  'Who let {hero} in',
  '{object}, and other mistakes',
];

export const MOOD_TITLES: Record<Mood, readonly string[]> = {
  happy: [
    '{hero} has a good day, somehow',
    'Three cheers for {object}',
    '{hero} wins on a technicality',
    'Good news {inPlace}',
    'The joy of {doing}',
    'Everything is coming up {objectNoun}',
    'A parade for {hero}',
  ],
  dark: [
    'What waits {inPlace}',
    '{object} remembers',
    'The last of {hero}',
    'Nobody leaves {place}',
    'What became of {object}',
    'Do not ask about {object}',
    '{object}, after dark',
    'What {hero} saw',
    'The last night {inPlace}',
    'No word from {hero}',
    '{hero} should have stayed home',
    'The price of {doing}',
  ],
  absurd: [
    '{object} will see you now',
    'Too much {objectNoun}',
    '{hero} is not licensed for this',
    'Vote {objectNoun}',
    '{object} has a lawyer',
    'Legally, {hero} is fine',
    'Unscheduled {objectNoun}',
  ],
  tender: [
    'What {hero} kept',
    'A letter to {hero}',
    'Because of {object}',
    'Remember {object}',
    'For {hero}, with {object}',
    'A light left on {inPlace}',
    'Yours, {heroName}',
    'The keeping of {object}',
    '{hero} and {other}, mostly',
    'The long way back to {place}',
  ],
  epic: [
    'The ballad of {hero}',
    '{hero} and the {objectNoun} of destiny',
    'The battle for {place}',
    'Rise of {object}',
    '{hero} rides at dawn',
    'The {objectNoun} wars, part one',
    'One {objectNoun} to settle it',
  ],
  chill: [
    'No rush, {heroName}',
    'A slow {weekday} {inPlace}',
    '{object} can wait',
    '{hero} takes the afternoon',
    'Nothing much {inPlace}',
    'Still life with {objectNoun}',
    'Gently {doing}',
  ],
};

/** These make no joke, so they suit a story of any mood. */
export const PLAIN_TITLES: readonly string[] = [
  '{hero} and {object}',
  '{hero} and {other}',
  '{hero} {inPlace}',
  'Concerning {object}',
  'The ballad of {object}',
  'The matter of {place}',
];

/** `{heroes}` is a plural character, with its article. */
export const PLURAL_TITLES: readonly string[] = [
  '{heroes} regret nothing',
  '{heroes} can explain',
  '{heroes} were warned',
  'The trouble with {heroes}',
  'Nobody asked {heroes}',
  'Year of {heroes}',
  '{heroes} and {object}',
  'The ballad of {heroes}',
];

/** For a story in which the narrator recognises no noun, such as one in another language. */
export const QUOTE_TITLES: readonly string[] = [
  '“{quote}”',
  'The ballad of “{quote}”',
  'Concerning “{quote}”',
  '“{quote}” and so on',
];

export const GENERIC_TITLES: readonly string[] = [
  'Events, in order',
  'You had to be there',
  'A matter for {authority}',
  'The minutes of the incident',
  'No further questions',
  'It made sense at the time',
  'Several things happen',
];
