/** `{scene}` describes the photo's colour and light; `{subject}` is what it shows. */
export const PHOTO_OPENERS: readonly string[] = [
  '{scene}, {subject} waited for {stranger}, who was {count} years late.',
  '{scene}, {subject} had the look of having just gotten away with something.',
  '{scene}, {subject} rehearsed an alibi for {weekday}.',
  '{scene}, {stranger} found {subject} and decided not to put it in the report.',
  '{scene}, {subject} held perfectly still, because {stranger} was back.',
  '{scene}, someone photographed {subject}, {count} seconds before the incident.',
  '{scene}, {stranger} stared at {subject} and tried to remember the rest of the plan.',
  '{scene}, {subject} began the long journey back to {town}.',
  '{scene}, {stranger} took one look at {subject} and canceled dinner.',
  '{scene}, {subject} had been keeping a secret since {year}.',
  '{scene}, exactly where the prophecy had said, {stranger} found {subject}.',
  '{scene}, {subject} enjoyed the last normal {weekday} anyone would have.',
  '{scene}, {stranger} traded everything for {subject}, and was told there were no refunds.',
  '{scene}, {subject} reappeared, having been missing since {year}.',
];

export const CAPTIONED_PHOTO_OPENERS: readonly string[] = [
  '{scene}, {stranger} found {subject}, and a note reading “{quote}” in fresh ink.',
  '{scene}, {stranger} photographed {subject}, wrote “{quote}” on the back, and vanished.',
  '{scene}, {subject} had waited {count} years under a sign marked “{quote}” for this.',
  '“{quote}” was all the file said about {subject}, last seen {scene} on {weekday}.',
  '“{quote}” was how {stranger} explained {subject}, {scene}, to the police.',
  '{scene}, {subject} became Exhibit A, labeled “{quote}” in a shaking hand.',
  '{scene}, {stranger} saw {subject}, whispered “{quote}” and backed away.',
  '“{quote}” was all {stranger} could say, facing {subject} {scene}.',
];

export const PHOTO_SEED_LINES: readonly string[] = [
  '{subject}, {scene}',
  'Exhibit A: {subject}, {scene}',
  'Last seen {scene}: {subject}',
];

export const PHOTO_SCENES = {
  dark: ['in the {color} dark', 'deep in the {color} shadows', 'in the {color} dead of night'],
  dim: ['in the dim {color} light', 'in the {color} gloom', 'as the {color} light faded'],
  soft: ['in the soft {color} light', 'under a gentle {color} glow', 'in a mild {color} haze'],
  bright: ['in the bright {color} light', 'in the {color} glare', 'under blazing {color} light'],
} as const;
