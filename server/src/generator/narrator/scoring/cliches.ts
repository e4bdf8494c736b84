import { splitPhrases } from '../../language/wordSet.js';

const CLICHES = splitPhrases(`
once upon a time | happily ever after | it was all a dream | it was just a dream | it was only a dream
it had all been a dream | dark and stormy night | little did he know | little did she know
little did they know | little did i know | little did we know | all of a sudden | in the nick of time
against all odds | the rest is history | love at first sight | time stood still | without a trace
heart skipped a beat | blood ran cold | sigh of relief | into the sunset | saved the day
saves the day | never be the same | never the same again | calm before the storm | too good to be true
at the end of the day | only time will tell | the chosen one | best day ever | better late than never
an ordinary day | a normal day | just another day | a day like any other | to be continued
lived to tell the tale | all hell broke loose | down his spine | down her spine | down my spine
for dear life | the time of their lives | never seen again | never heard from again | quiet too quiet
we meet again | not in kansas | a bad feeling about this | everything went black | and then i woke up
then he woke up | then she woke up | friends we made along the way | everything was fine
nothing happened | everyone was happy | everyone died | everybody died | they all died
then went home | they went home | he went home | she went home | went to bed | went to sleep
easier said than done | the last straw | like there was no tomorrow | as luck would have it
`);

const CLICHE_PATTERN = new RegExp(`\\b(?:${CLICHES.join('|')})\\b|^(?:and )?the end$`);

/** Returns the share of lower-case `words` that belong to a stock phrase. */
export function measureCliche(words: readonly string[]): number {
  const cliche = CLICHE_PATTERN.exec(words.join(' '))?.[0];
  return cliche === undefined ? 0 : cliche.split(' ').length / words.length;
}
