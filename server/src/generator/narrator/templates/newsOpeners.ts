/** `{realm}` moves the news somewhere plainly fictional. */
export const NEWS_OPENERS: readonly string[] = [
  '{realm}, {aHero} called a press conference about {subject} and then hid.',
  '{realm}, {aHero} was put in charge of {subject}, having missed the vote.',
  '{realm}, {aHero} denied all knowledge of {subject}, which nobody had mentioned yet.',
  '{realm}, {aHero} had until {weekday} to explain {subject} to the queen.',
  '{realm}, {aHero} traded {subject} for {count} magic beans.',
  '{realm}, {aHero} inherited {subject} and the curse that came with the job.',
  '{realm}, {aHero} set out to {do}, with no training and no mandate.',
  '{realm}, {aHero} was accused of {doing}, and looked flattered.',
  '{realm}, the plan to {do} went well for {count} minutes.',
  '{realm}, {doing} had been illegal since {year}, for a reason everyone had forgotten.',
  '{realm}, a {animal} was elected on a single promise: to {do}.',
  '{realm}, news of {subject} reached the one person who was never meant to hear it.',
  '{realm}, the official statement blamed {subject} on {secondSubject}, and vice versa.',
  '{realm}, only {stranger} had noticed the link between {subject} and {secondSubject}.',
  '{realm}, the queen demanded {subject} and was offered {secondSubject} instead.',
  '{realm}, a wizard was hired to deal with {subject} and made things considerably worse.',
  '{realm}, the inquiry into {subject} called its first witness, who ran.',
  '{realm}, {aHero} made the front page and spent the morning buying every copy.',
];

export const GENERIC_NEWS_OPENERS: readonly string[] = [
  '{realm}, the morning paper was blank except for an apology.',
  '{realm}, something had happened, and {stranger} was paid by the hour to deny it.',
  '{realm}, the town crier read the day’s news silently, twice, and went home to pack.',
  '{realm}, the news broke on {weekday}, and {stranger} was sent to glue it back together.',
];

export const NEWS_REALMS: readonly string[] = [
  'In a very small kingdom',
  'In a republic of {count} people',
  'On a lesser moon',
  'In a country left off most maps',
  'In a city under a lake',
  'On an island governed by coin toss',
  'In a land with no {weekday}s',
  'At the edge of the world',
  'In an empire that peaked in {year}',
  'On a damper planet than ours',
  'In a duchy known only for {hobby}',
  'Once upon a {weekday}',
];

export const NEWS_SEED_LINES: readonly string[] = [
  '{aHero}, {subject} and no further comment',
  'The affair of {aHero} and {subject}',
  '{aHero} would rather not discuss {subject}',
  'A distant kingdom comes to terms with {subject}',
  'What the wizards knew about {subject}',
  'An imaginary nation is rocked by {subject}',
  '{subject}, {secondSubject} and a cover-up',
  'A tall tale about {doing}',
  '{aHero} makes the news in a land far away',
];

export const GENERIC_NEWS_SEED_LINES: readonly string[] = [
  'News from a country that does not exist',
  'A developing story, according to no one',
  'Officials in a distant land decline to comment',
];
