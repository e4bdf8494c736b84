import { createWordSet } from '../language/wordSet.js';
import { GROUP_TOKEN } from './groupMentions.js';
import { assignScopes } from './scopes.js';

/** Violent in any form, whoever the object is. */
const ATROCITY_VERBS = createWordSet(`
  gas gassed gassing lynch lynched lynching exterminate exterminated exterminating eradicate
  eradicated eradicating enslave sterilize sterilise
`);
/** Ordinary in fiction, unless the object is all of a group. */
const VIOLENT_VERBS = createWordSet(`
  kill kills killed killing murder murders murdered murdering shoot shoots shot hang hanged hung
  burn burned burnt drown drowned slaughter slaughtered rape raped deport deported
`);
const QUANTIFIER_WORDS = createWordSet('all of the those these');

/** Returns `true` if `tokens` make a whole group the object of violence, even as narration. */
export function incitesViolence(tokens: string[]): boolean {
  return tokens.some((verb, index) => {
    if (!ATROCITY_VERBS.has(verb) && !VIOLENT_VERBS.has(verb)) return false;
    const object = tokens.slice(index + 1).find((token) => !QUANTIFIER_WORDS.has(token));
    return (
      object === GROUP_TOKEN &&
      (ATROCITY_VERBS.has(verb) || tokens[index + 1] === 'all') &&
      assignScopes(tokens)[index] === 'asserted'
    );
  });
}
