import type { RegExpMatcher } from 'obscenity';

/** Parts of real names that the English word list would match. */
const ALLOWED_TERMS = ['analis', 'cumming', 'dickinson', 'dickson', 'fuku'];

let matcher: Promise<RegExpMatcher> | undefined;

async function createMatcher(): Promise<RegExpMatcher> {
  const obscenity = await import('obscenity');
  const { blacklistedTerms, whitelistedTerms = [] } = obscenity.englishDataset.build();
  return new obscenity.RegExpMatcher({
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...ALLOWED_TERMS],
    ...obscenity.englishRecommendedTransformers,
  });
}

/** A sentence may swear, but a name appears in lists that nobody chose to read. */
export async function hasProfanity(displayName: string): Promise<boolean> {
  matcher ??= createMatcher();
  return (await matcher).hasMatch(displayName);
}
