/**
 * `[present|past]` follows the tense of the creator's premise. These templates add few nouns of
 * their own, because later twists, covers and lyrics draw on the nouns of the story.
 */

/** Phrases that may precede a premise that states an event. */
export const EVENT_LEADS: readonly string[] = [
  'At {time} on {weekday},',
  'One {weather} {weekday},',
  'On a {weather} day in {month},',
  'At exactly {time},',
  'Despite {count} warnings,',
  'After {count} quiet years,',
  'For the first time since {year},',
  'One {weekday} in {month},',
  'With {count} minutes’ notice,',
];

/** Phrases that may precede a premise that states how things are. */
export const STATE_LEADS: readonly string[] = [
  'As of {time} on {weekday},',
  'As of one {weather} {weekday},',
  'As foretold in {month} {year},',
  'Despite {count} complaints,',
  'Officially, as of {time},',
  'According to {stranger},',
  'By {count} votes to two,',
  'Under rules dating from {year},',
];

/** For a premise that leaves no room for a remark. */
export const LONG_EVENT_OPENERS: readonly string[] = [
  'At {time} on {weekday}, {premise}.',
  'At exactly {time}, {premise}.',
];
export const LONG_STATE_OPENERS: readonly string[] = [
  'As of {time} on {weekday}, {premise}.',
  'As foretold in {month} {year}, {premise}.',
];

/** `{premise}` is the creator's own clause, and the other slots come from it. */
export const SCENE_OPENERS: readonly string[] = [
  '{premise}, and {hero} [has|had] prepared a speech.',
  '{premise}, and {hero} [is|was] not sorry.',
  '{premise}, and {hero} [has|had] dressed for the occasion.',
  '{premise}, and {hero} [has|had] done this before.',
  '{premise}, which [is|was] step one of {heroPossessive} plan.',
  '{premise}, and {hero} [wants|wanted] it in writing.',
  '{premise}, and {heroPossessive} mother [is|was] on her way.',
  '{premise}, and {hero} [is|was] already lying about it.',
  '{premise}, although {hero} [has|had] only come in to get warm.',
  '{premise}, and {hero} [has|had] told nobody the real reason.',
  '{premise}, and it [is|was] only {heroPossessive} first day.',
  '{premise}, and {hero} [has|had] exactly one idea.',
  '{premise}, and {hero} [is|was] trying to act natural.',
  '{premise}, which {hero} [considers|considered] a promising start.',
  '{premise}, and {hero} [has|had] nothing left to lose but the deposit.',
  '{premise}, and {hero} [is|was] counting on nobody checking.',
  '{premise}, just as {heroPossessive} horoscope [warned|had warned].',
  '{premise}, and {hero} [has|had] brought references.',
  '{premise}, and {hero} [is|was] the closest thing to an expert.',
  '{premise}, and {hero} [knows|knew] more than [seems|seemed] healthy.',
  '{premise}, and {hero} [has|had] until sunset.',
  '{premise}, and {hero} [refuses|refused] to discuss last time.',
  '{premise}, and so far {hero} [is|was] getting away with it.',
  '{premise}, and {hero} [has|had] not read the small print.',
  '{premise}, and {object} [is|was] the only witness.',
  '{premise}, and {object} [is|was] not insured.',
  '{premise}, and {object} [has|had] started ticking.',
  '{premise}, and {object} [is|was] due back by six.',
  '{premise}, and everyone [is|was] careful not to look at {object}.',
  '{premise}, but {object} [has|had] other plans.',
  '{premise}, and {object} [is|was] only the beginning.',
  '{premise}, and nobody [has|had] asked how {object} [feels|felt].',
  '{premise}, and {object} [comes|came] with no instructions.',
  '{premise}, and there [is|was] something {object} [isn’t|wasn’t] saying.',
  '{premise}, and {object} [is|was] slightly warm.',
  '{premise}, and {object} [is|was], technically, evidence.',
  '{premise}, and {place} [closes|closed] in ten minutes.',
  '{premise}, and {place} [has|had] only one exit.',
  '{premise}, which [is|was] against the rules {inPlace}.',
  '{premise}, and {place} [goes|went] very quiet.',
  '{premise}, and nobody {inPlace} [wants|wanted] to go first.',
  '{premise}, and {place} [has|had] only just been cleaned.',
  '{premise}, and {hero} [blames|blamed] {object}.',
  '{premise}, and {hero} [has|had] a history with {object}.',
  '{premise}, and only {other} [suspects|suspected] the truth.',
  '{premise}, and {other} [is|was] taking notes.',
  '{premise}, and {other} [has|had] been waiting years for this.',
  '{premise}, and neither {hero} nor {other} [intends|intended] to apologize.',
  '{premise}, and {hero} [is|was] not supposed to be {inPlace}.',
];

/** These suit any premise. */
export const PREMISE_OPENERS: readonly string[] = [
  '{premise}, which [is|was] being treated as a parking issue.',
  '{premise}, and for a moment this [seems|seemed] manageable.',
  '{premise}, and nobody [has|had] been trained for it.',
  '{premise}, and someone [is|was] already selling tickets.',
  '{premise}, which [is|was] exactly how it started last time.',
  '{premise}, and there [is|was] no form for that.',
  '{premise}, so a meeting [is|was] called.',
  '{premise}, and everyone [agrees|agreed] to deal with it after lunch.',
  '{premise}, and the prophecy [is|was] no help at all.',
  '{premise}, and that [is|was] the good news.',
  '{premise}, which [is|was] not, strictly, illegal.',
  '{premise}, and the denials [begin|began] a little too early.',
  '{premise}, and nobody [has|had] thought past that part.',
  '{premise}, and it [is|was] too late to cancel.',
  '{premise}, and the wrong people [have|had] noticed.',
  '{premise}, and there [is|was] a catch.',
  '{premise}, and only one person [looks|looked] unsurprised.',
  '{premise}, which [complicates|complicated] the wedding.',
  '{premise}, and the inspection [is|was] at noon.',
  '{premise}, and help [is|was] described as “on its way.”',
  '{premise}, and somebody [has|had] to tell the neighbors.',
  '{premise}, and the insurance [has|had] just lapsed.',
  '{premise}, with predictable results.',
  '{premise}, and morale [is|was] mixed.',
  '{premise}, and questions [are|were] discouraged.',
  '{premise}, for reasons that will not hold up.',
  '{premise}, and it [gets|got] worse.',
  '{premise}, which [is|was] nobody’s first choice.',
];

/** `{subject}` is the creator's noun phrase, singular or plural, so no verb agrees with it. */
export const SUBJECT_OPENERS: readonly string[] = [
  'The trouble began at {time} on {weekday}, with {subject}.',
  'Nothing in {count} years of training had prepared {stranger} for {subject}.',
  '{stranger} had ordered socks, but what arrived on {weekday} was {subject}.',
  'There were {count} items on {weekday}’s agenda, and the last, in shaky handwriting, was {subject}.',
  '{stranger} had denied all knowledge of {subject} since {year}, and it was getting difficult.',
  'The will was clear: everyone else got money, and {stranger} got {subject}.',
  'After {count} years, {stranger} came out of retirement for one reason: {subject}.',
  'One {weather} {weekday}, {stranger} gave up everything for {subject}.',
  'It was a quiet {weekday} in {town} until somebody mentioned {subject}.',
  '{stranger}’s new job promised “light duties” and on {weekday} delivered {subject}.',
  'At {time}, with no plan and no coat, {stranger} went to see about {subject}.',
  'Every family has a secret, and since {year} {stranger}’s had been {subject}.',
  '{stranger} had survived {count} floods and a wedding, but never {subject}.',
  'By {weekday}, all that stood between the world and {subject} was {stranger}.',
  'The prophecy of {year} spoke of {subject} and, less confidently, of {stranger}.',
  '{stranger} had one rule, which was to avoid {subject}, and it lasted until {weekday}.',
  'At {time}, {stranger} woke with a bad feeling about {subject}.',
  'Behind the door that had been locked since {year}, {stranger} found {subject}.',
  '{stranger} had {count} wishes and spent every one on {subject}.',
  'Historians still blame {subject} for what {stranger} did in {year}.',
  'The ransom note gave {stranger} until {weekday} to come up with {subject}.',
  '“I can explain,” said {stranger} at {time}, meaning {subject}.',
  'Nobody in {town} would talk about {subject}, so {stranger} asked louder.',
  '{stranger} had been warned {count} times about {subject}, and had taken it as a recommendation.',
];

/** `{question}` ends with a question mark. */
export const QUESTION_OPENERS: readonly string[] = [
  '“{question}” asked {stranger} at {time}, and everyone looked at the floor.',
  '“{question}” said the note that {stranger} found on {weekday}, still warm.',
  '“{question}” asked {stranger}, ending {count} years of peace.',
  '“{question}” was the only question on {weekday}’s exam, and {stranger} had not studied.',
  '“{question}” asked {stranger}, who had known perfectly well since {year}.',
  '“{question}” read the summons, and {stranger} had until {weekday} to answer.',
  '“{question}” whispered {stranger} at {time}, and someone quietly left the room.',
  '“{question}” was not what {stranger} had hoped to hear at {time} in the morning.',
  '“{question}” asked {stranger}, locking the door with {count} suspects inside.',
  '“{question}” had been a forbidden question since {year}, and {stranger} had just asked it at dinner.',
  '“{question}” asked the king, and {stranger} was given {count} days to find out.',
  '“{question}” asked {stranger} at {time}, years too late.',
];

/** `{quote}` is any text at all, in any language. */
export const QUOTE_OPENERS: readonly string[] = [
  'The note said only “{quote}” and by {time} {stranger} had packed.',
  'At {time} on {weekday}, “{quote}” appeared in the sky.',
  '{stranger}’s last words, at {time}, were “{quote}” and a wink.',
  'After {count} years of listening to space, {stranger} received “{quote}” and a bill.',
  '{stranger} woke up in {town} with “{quote}” written on one arm.',
  'The password was “{quote}” and at {time} {stranger} said it by accident.',
  'Every fortune cookie of {year} said “{quote}” inside, and {stranger} took it personally.',
  '{stranger} had not spoken since {year}, so “{quote}” got everyone’s attention.',
  'The map had no X, only “{quote}” and {stranger}’s name, dated {year}.',
  '“{quote}” read the message {stranger} got at {time}.',
];
