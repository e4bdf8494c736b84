import { Argument, program } from 'commander';
import { evaluateArt } from './evaluation/art.js';
import { evaluateModeration } from './evaluation/moderation.js';
import { evaluateNames } from './evaluation/names.js';
import { evaluateNarrator } from './evaluation/narrator.js';
import { evaluateSongs } from './evaluation/songs.js';
import { resolveUserPath } from './userPath.js';

const EVALUATIONS = {
  narrator: evaluateNarrator,
  moderation: evaluateModeration,
  names: evaluateNames,
  art: evaluateArt,
  songs: evaluateSongs,
};

program
  .name('evaluate')
  .description('Prints the quality figures of the Generator.')
  .addArgument(new Argument('[parts...]', 'default: all').choices(Object.keys(EVALUATIONS)))
  .requiredOption('--data-directory <path>', 'the public data sets; see docs/generator.md')
  .parse();

const dataDirectory = resolveUserPath(program.opts().dataDirectory);
for (const [name, evaluatePart] of Object.entries(EVALUATIONS)) {
  if (program.args.length > 0 && !program.args.includes(name)) continue;
  console.log(`\n## ${name}`);
  await evaluatePart({ dataDirectory });
}
