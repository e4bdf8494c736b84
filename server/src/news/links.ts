import { createRequire } from 'node:module';
import { LinkifyIt, type Match } from 'linkify-it';

const TRACKING_PARAMETER_PATTERN =
  /^(?:utm_.*|at_.*|mc_[ce]id|(?:fb|g|d|ms|tw|tt|y)clid|igshi?d?|ocid|cmpid|smid|_ga)$/i;
/** Brackets and quotation marks that held only a link. */
const EMPTY_PAIR_PATTERN = /\(\s*\)|\[\s*\]|<\s*>|"\s+"|“\s*”|«\s*»/g;

const require = createRequire(import.meta.url);
const topLevelDomains: string[] = require('tlds');
const linkifier = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: false })
  .tlds(topLevelDomains)
  .add('ftp:', null)
  .add('mailto:', null);

function containsWord(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

/** A bare domain amid other words is prose: "Amazon.com buys moon", "Goat escapes.It is fine". */
function isIntendedAsLink(match: Match, text: string): boolean {
  return /\/|^www\./i.test(match.raw) || !containsWord(text.replace(match.raw, ''));
}

function parseLink(match: Match): URL | null {
  const address = /^https?:/i.test(match.raw) ? match.raw : `https://${match.raw}`;
  const link = URL.parse(address.replace(/[.,;:!?…”’»。\p{Cf}]+$/u, ''));
  if (link === null) return null;
  link.hash = '';
  for (const name of [...link.searchParams.keys()]) {
    if (TRACKING_PARAMETER_PATTERN.test(name)) link.searchParams.delete(name);
  }
  return link;
}

/**
 * Returns the first web link in `text`, without its fragment and tracking parameters, and the text
 * with every link removed. A link without a scheme gets https.
 */
export function findLink(text: string): { link: URL | null; remainingText: string } {
  const matches = (linkifier.match(text) ?? []).filter((match) => isIntendedAsLink(match, text));
  if (matches[0] === undefined) return { link: null, remainingText: text.trim() };

  const remainingText = matches
    .reduceRight(
      (rest, match) => `${rest.slice(0, match.index)} ${rest.slice(match.lastIndex)}`,
      text,
    )
    .replace(EMPTY_PAIR_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/ [.,;:!?]+(?= |$)/g, '')
    .replace(/^[\s:|–—-]+|[\s:|–—-]+$/g, '');
  return {
    link: parseLink(matches[0]),
    remainingText: containsWord(remainingText) ? remainingText : '',
  };
}
