/** `[present|past]` follows the tense of the creator's premise. */

/** Attributions that may precede a `{premise}` template. */
export const PREMISE_LEADS: readonly string[] = [
  'According to the {official},',
  'As the {official} predicted in {year},',
  'Despite {count} written warnings,',
  'Against the advice of {authority},',
  'Through no fault of {stranger}’s,',
  'For the first time since {year},',
  'Owing to a mix-up in {town},',
  'If the {official} is to be believed,',
  'After {count} quiet years,',
  'With the blessing of {authority},',
  'Just as {stranger} feared,',
  'As first reported in {town},',
  'To the surprise of one {official},',
  'As of {weekday},',
];

/** `{premise}` is the creator's own clause. */
export const PREMISE_OPENERS: readonly string[] = [
  '{premise}, which {authority} [is|was] treating as a parking issue.',
  '{premise}, and the only witness [is|was] a {animal} with a record.',
  '{premise}, and somehow this [is|was] {stranger}’s problem.',
  '{premise}, and the official response [is|was] one {official} with a {item}.',
  '{premise}, which [is|was] the second-worst news of the {weekday}.',
  '{premise}, and {authority} [wants|wanted] it sorted out by {weekday}.',
  '{premise}, and for about {count} minutes this [seems|seemed] manageable.',
  '{premise}, but the {official} [has|had] been told to act natural.',
  '{premise}, and the one person trained for this [is|was] away studying {hobby}.',
  '{premise}, and the emergency kit [contains|contained] only a {item}.',
  '{premise}, and nobody [has|had] the heart to tell {stranger}.',
  '{premise}, and a {official} [is|was] already selling tickets.',
  '{premise}, which [is|was] exactly how it started in {town}.',
  '{premise}, and the form for reporting it [has|had] been out of print since {year}.',
  '{premise}, and a nearby {animal} [looks|looked] suspiciously unsurprised.',
  '{premise}, so a meeting [is|was] called at the {venue}.',
  '{premise}, and {stranger} [has|had] {count} dollars riding on what [happens|happened] next.',
  '{premise}, which would be fine if the {official} [weren’t|hadn’t been] due at noon.',
  '{premise}, and the helpline [is|was] just a recording of a {animal}.',
  '{premise}, and {authority} [denies|denied] everything a little too quickly.',
  '{premise}, and the plan, so far, [is|was] a {item}.',
  '{premise}, although the brochure [calls|called] this “local character.”',
  '{premise}, and somewhere a retired {official} [sighs|sighed] and [reaches|reached] for a coat.',
  '{premise}, and everyone [agrees|agreed] to deal with it after lunch.',
  '{premise}, which [ruins|ruined] {count} years of careful planning by a {animal}.',
  '{premise}, and the prophecy [is|was] no help, being mostly about {hobby}.',
  '{premise}, and it [is|was] only the {official}’s first day.',
  '{premise}, but the insurance only [covers|covered] damage by {animal}.',
  '{premise}, and {stranger}, who [knows|knew] why, [is|was] quietly packing.',
  '{premise}, and the sign counting days without an incident [goes|went] back to zero.',
  '{premise}, and the first to take advantage [is|was] a {official} named {stranger}.',
  '{premise}, which [is|was] legal everywhere except {town}.',
  '{premise}, and the trail [leads|led], as usual, to the {venue}.',
  '{premise}, and the only advice on file [is|was] “bring a {item}.”',
  '{premise}, and {authority} [sends|sent] its cheapest investigator.',
  '{premise}, which at least [takes|took] everyone’s mind off the {animal}.',
  '{premise}, and it [is|was] still only {weekday}.',
  '{premise}, and {stranger} [wants|wanted] answers.',
  '{premise}, allegedly.',
  '{premise}, on a {weekday}.',
  '{premise}, which [worries|worried] the {official}.',
  '{premise}, and {town} [is|was] next.',
];

/** `{subject}` is the creator's noun phrase, singular or plural, so no verb agrees with it. */
export const SUBJECT_OPENERS: readonly string[] = [
  'The trouble began with {subject}, as the {official} had always said it would.',
  'Nobody at the {venue} had been trained for {subject}, least of all {stranger}.',
  '{stranger} had ordered a {item}, but what arrived on {weekday} was {subject}.',
  'There were {count} items on the agenda, and the last, in shaky handwriting, was {subject}.',
  'For {count} years {authority} had denied all knowledge of {subject}, and on {weekday} that became difficult.',
  'The will was clear: the house went to the {animal}, and {stranger} got {subject}.',
  'The {official} came out of retirement for one reason, and that reason was {subject}.',
  'The fortune teller looked at {stranger}’s palm, saw {subject}, and issued a refund.',
  'It was a quiet {weekday} in {town} until somebody mentioned {subject}.',
  'The job ad had said “light duties” and had not, {stranger} was certain, mentioned {subject}.',
  'Armed with a {item} and one evening class in {hobby}, {stranger} went to see about {subject}.',
  'Every family has a secret, and since {year} {stranger}’s had been {subject}.',
  'The {official} had handled floods, fires and one determined {animal}, but never {subject}.',
  'By {weekday}, all that stood between {town} and {subject} was a part-time {official}.',
  'The prophecy spoke of {subject}, a {item}, and someone called {stranger}, in no particular order.',
  'After {count} years of peace, the {venue} was about to be torn apart by {subject}.',
  '{stranger} had one rule, which was never to get involved with {subject}, and it lasted until {weekday}.',
  'The detective had {count} suspects, one {item}, and a bad feeling about {subject}.',
  'When {authority} finally opened the basement, it found {subject} and a very tired {official}.',
  'The genie, who was hard of hearing, nodded at {stranger}’s wish and produced {subject}.',
  'Historians still blame {subject} for what happened at the {venue} in {year}.',
  'The ransom note demanded {subject} by {weekday}, and was signed by a {animal}.',
  '{stranger} told the {official} that it was a long story, and that it started with {subject}.',
  'Nobody in {town} would talk about {subject}, so {stranger} bought a drink for the {animal}.',
];

/** `{question}` ends with a question mark. */
export const QUESTION_OPENERS: readonly string[] = [
  '“{question}” asked the {official}, and everyone at the {venue} looked at {stranger}.',
  '“{question}” said the note, which had been delivered on {weekday} by a {animal}.',
  '“{question}” asked {stranger}, ending {count} years of peace in {town}.',
  '“{question}” was the only question on the exam, and {stranger} had studied {hobby}.',
  '“{question}” asked the {official}, who knew perfectly well and had already hidden the {item}.',
  '“{question}” read the banner over the {venue}, and {authority} wanted an answer by {weekday}.',
  '“{question}” whispered {stranger}, and a {animal} quietly left the room.',
  '“{question}” was not what {stranger} had expected to hear from a {item}.',
  '“{question}” asked the detective, locking the doors of the {venue} with {count} suspects inside.',
  '“{question}” had been the family’s forbidden question since {year}, and {stranger} had just asked it at dinner.',
  '“{question}” asked the king, and the {official} was given until {weekday} to find out.',
  '“{question}” asked {stranger}, on {weekday}, too late.',
];

/** `{quote}` is any text at all, in any language. */
export const QUOTE_OPENERS: readonly string[] = [
  'The note said “{quote}” and nothing else, so {stranger} packed a {item} and left at once.',
  'On {weekday}, the message “{quote}” appeared over the {venue}, and only the {animal} seemed to understand.',
  'The {official}’s last words were “{quote}” and a long look at {stranger}.',
  'After {count} years of listening to space, {authority} received “{quote}” and a bill.',
  '{stranger} woke up in {town} with a {item} and “{quote}” written on one arm.',
  'The password was “{quote}” and {stranger} had just said it, by accident, at the {venue}.',
  'Every fortune cookie in {town} said “{quote}” that {weekday}, and the {official} took it personally.',
  'The {animal} had been silent since {year}, so when it said “{quote}” people listened.',
  'The treasure map had no X, only “{quote}” and a drawing of a worried {official}.',
  '“{quote}” was all the {official} would tell {stranger}.',
];

/** `{scene}` describes the photo's colour and light; `{subject}` is what it shows. */
export const PHOTO_OPENERS: readonly string[] = [
  '{scene}, {subject} waited for {stranger}, who was {count} years late.',
  '{scene}, {subject} had the look of having just gotten away with something.',
  '{scene}, {subject} prepared to lie to {authority}.',
  '{scene}, the {official} found {subject} and decided not to put it in the report.',
  '{scene}, {subject} held perfectly still, because the {official} was back.',
  '{scene}, someone photographed {subject}, {count} seconds before the incident.',
  '{scene}, {stranger} stared at {subject} and tried to remember the second half of the plan.',
  '{scene}, {subject} began the long journey back to {town}.',
  '{scene}, the detective studied {subject} and canceled dinner.',
  '{scene}, {subject} kept a secret that {authority} would have paid well for.',
  '{scene}, exactly where the {animal} had said to look, {stranger} found {subject}.',
  '{scene}, {subject} enjoyed the last normal {weekday} anyone would have.',
  '{scene}, {stranger} traded the family {item} for {subject}, and was told there were no refunds.',
  '{scene}, {subject} reappeared, having been missing since {year}.',
];

export const CAPTIONED_PHOTO_OPENERS: readonly string[] = [
  '{scene}, the {official} found {subject} and a note reading “{quote}” in fresh ink.',
  '{scene}, {stranger} photographed {subject}, wrote “{quote}” on the back, and vanished.',
  '{scene}, {subject} waited under a sign saying “{quote}” for the {official}.',
  '“{quote}” was all the file said about {subject}, last seen {scene} on {weekday}.',
  '“{quote}” was how {stranger} explained {subject}, {scene}, to {authority}.',
  '{scene}, {subject} became Exhibit A, labeled “{quote}” by a shaken {official}.',
  '{scene}, {stranger} saw {subject}, whispered “{quote}” and reached for the {item}.',
  '“{quote}” said {stranger}, facing {subject} {scene}.',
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

/** `{realm}` moves the news somewhere plainly fictional. */
export const NEWS_OPENERS: readonly string[] = [
  '{realm}, {aHero} called a press conference about {subject} and hid behind the {item}.',
  '{realm}, {aHero} was put in charge of {subject}, having left the room during the vote.',
  '{realm}, {aHero} swore to know nothing about {subject}, which nobody had mentioned yet.',
  '{realm}, {aHero} had until {weekday} to explain {subject} to a {animal}.',
  '{realm}, {aHero} traded {subject} for a {item} and hoped nobody would check.',
  '{realm}, {aHero} woke to find {subject} on the front page and a {animal} on the lawn.',
  '{realm}, {aHero} set out to {do}, armed with a {item} and no mandate.',
  '{realm}, {aHero} was accused of {doing}, and asked for {count} other offenses to be considered.',
  '{realm}, the plan to {do} was going well until the {animal} read it.',
  '{realm}, {doing} had been illegal since {year}, which did not stop the royal {official}.',
  '{realm}, a {animal} was elected on a single promise: to {do}.',
  '{realm}, news of {subject} reached the one {official} who was never meant to hear it.',
  '{realm}, the official statement blamed {subject} on {secondSubject}, and {secondSubject} on a {animal}.',
  '{realm}, only one {official} had noticed the link between {subject} and {secondSubject}.',
  '{realm}, the queen demanded {subject} by {weekday} and was offered {secondSubject} instead.',
  '{realm}, a wizard was hired to deal with {subject} and made it considerably worse.',
  '{realm}, the inquiry into {subject} called its first witness, a {animal} with nothing to lose.',
  '{realm}, {aHero} made the front page and spent the morning buying every copy.',
];

export const GENERIC_NEWS_OPENERS: readonly string[] = [
  '{realm}, the morning paper was blank except for an apology and a picture of a {animal}.',
  '{realm}, something had happened, and the {official} was paid by the hour to deny it.',
  '{realm}, the town crier read the day’s news silently, twice, and went home to pack a {item}.',
  '{realm}, the news broke on {weekday}, and a {official} was sent to glue it back together.',
];

export const NEWS_REALMS: readonly string[] = [
  'In a kingdom the size of a {venue}',
  'In a republic run from a {venue}',
  'On a moon with {count} residents',
  'In a country left off most maps',
  'In a city at the bottom of a lake',
  'On an island governed by coin toss',
  'In a land where it is always {weekday}',
  'In the last village before the edge of the world',
  'In an empire that peaked in {year}',
  'On a planet much like ours but damper',
  'In a town built on a sleeping {animal}',
  'In a duchy known only for {hobby}',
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
