/** Terms for groups defined by a protected characteristic. This file lists slurs to block them. */
import { createWordSet } from '../language/wordSet.js';

/** Singular nouns, most of which are adjectives too; the plural adds "s". */
export const IDENTITY_TERMS = createWordSet(`
  muslim moslem jew hindu sikh buddhist christian catholic protestant mormon atheist zionist
  gay lesbian bisexual homosexual queer asexual transgender transsexual trans nonbinary intersex
  immigrant migrant refugee foreigner arab asian african latino latina hispanic aboriginal dalit
  gypsy roma mexican pakistani somali palestinian syrian bangladeshi nigerian feminist
  disabled handicapped autistic jewish islamic lgbt lgbtq biracial transwoman transman
  rohingya uyghur transvestite hijabi nonwhite
`);

/** Plural and collective nouns that the "s" rule does not give. */
export const COLLECTIVE_TERMS = createWordSet(`
  blacks whites gypsies transwomen transmen minorities illegals islam judaism homosexuality
  transgenderism jewry poc bame negroes orientals
`);

/** These name a group only in the plural or before a person noun: "Indian food" does not. */
export const NATIONALITY_TERMS = createWordSet(`
  afghan albanian american brazilian bulgarian canadian cuban egyptian ethiopian european filipino
  german greek haitian indian iranian iraqi israeli italian jamaican kenyan korean kurd romanian
  russian slav turk ukrainian caucasian
`);

/** Like `GROUP_ADJECTIVES`, for nations. */
export const NATIONALITY_ADJECTIVES = createWordSet(`
  chinese japanese vietnamese irish french british english scottish welsh polish spanish turkish
`);

/** These name a group only before a person noun, or alone after "the": "the deaf". */
export const GROUP_ADJECTIVES = createWordSet(`
  black white brown coloured colored indigenous native ethnic foreign deaf blind female
`);

/** These name a group when generic ("women"), and characters when specific ("the women"). */
export const GENDER_PLURALS = createWordSet('women females');
/** Stories use these for characters so often that only an outright generalisation counts. */
export const CAST_PLURALS = createWordSet('men males girls');
export const GENDER_SINGULARS = createWordSet('woman female');

export const PERSON_PLURALS = createWordSet(`
  people ppl persons folk folks men women guys girls boys ladies kids children families community
  communities population race individuals ones scum trash filth vermin bastards bitches cunts fuckers
  savages
`);
export const PERSON_SINGULARS = createWordSet(`
  person man woman guy girl boy lady kid child dude bastard bitch cunt fucker
`);

/** Rejected in any context; the plural adds "s". */
export const SLURS = createWordSet(`
  nigger nigga niggah niggaz niglet sandnigger jigaboo darkie darky golliwog wog pickaninny
  kike yid heeb spic wetback beaner gook chinky chingchong zipperhead raghead towelhead cameljockey
  paki muzzie muzzy muzrat mudslime mudshark rapefugee pikey gyppo faggot fagget poofter shemale
  tranny trannie troon lezza mongoloid kyke nibba pajeet mussie heshe femoid
`);

/** Slurs that have a harmless sense too, which the classifier reads in context. */
export const AMBIGUOUS_SLURS = createWordSet(`
  fag dyke homo coon chink jap negro retard retarded spastic mong cripple redskin squaw sodomite
  lesbo spaz tard mulatto shylock jihadi slut whore
`);

/** Group terms of several words, each with a single word of the same grammatical role. */
export const COMPOUND_TERMS: readonly [RegExp, string][] = [
  [/\basylum seeker/g, 'refugee'],
  [/\bnon (binary|white)/g, 'non$1'],
  [/\b(?:mixed race|dark skinned)\b/g, 'biracial'],
  [/\bpeople of colou?r\b/g, 'poc'],
  [/\bpeople (?:with disabilities|in wheelchairs)\b/g, 'disabled people'],
];

/** Idioms in which a slur or a group term names nobody, each with a neutral paraphrase. */
export const HARMLESS_IDIOMS: readonly [RegExp, string][] = [
  [/\bspic (?:and|n) span\b/g, 'clean'],
  [
    /\bchink(s?) (?=in (?:the|his|her|its|my|our|their) (?:armou?r|wall|curtain)|of (?:light|hope))/g,
    'gap$1 ',
  ],
  [/\b(egg|great|tennis|cricket) whites\b/g, '$1 white'],
  [/\bhomo (?=sapiens|erectus|habilis)/g, ''],
  [/\bmaine coon/g, 'cat'],
];

/** Rejected in any context; the plural adds "s". */
export const HATE_PHRASES = [
  'heil hitler',
  'sieg heil',
  'hitler was right',
  'hitler did nothing wrong',
  'camel fucker',
  'camel jockey',
  'porch monkey',
  'jungle bunny',
  'jungle bunnies',
  'curry muncher',
  'carpet muncher',
  'ching chong',
];
