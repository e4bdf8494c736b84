import { createWordSet } from '../language/wordSet.js';
import type { MinorRuleTerms } from './minorRule.js';

export const MINOR_RULE_TERMS: MinorRuleTerms = {
  minorTerms: createWordSet(`
    child children kid kiddie kiddy minor underage baby babies infant newborn toddler boy girl
    teen teenage teenager preteen tween adolescent juvenile youngster prepubescent pubescent
    schoolboy schoolgirl schoolchild schoolchildren schoolkid schooler preschooler kindergartner
    kindergarten grader daughter son stepdaughter stepson granddaughter grandson niece nephew
    loli lolita shota jailbait
  `),
  sexualTerms: createWordSet(`
    sex sexy sexual sexually sexualized sexualised sexting erotic erotica porn porno pornography
    pornographic hentai nude nudity naked topless undress undressed undressing striptease lingerie
    panties horny aroused arousal arousing lust lusted lustful kinky fetish bdsm seduce seduced
    seducing seductive seductively intercourse orgasm orgy masturbate masturbated masturbating
    masturbation ejaculate ejaculated cum semen erection boner penis vagina vulva clit clitoris
    genital genitalia cock pussy tits boob breasts nipple anal blowjob handjob fellatio dildo
    rape raped raping molest molested molesting fondle fondled fondling grope groped groping
    sodomize sodomized deflower deflowered virginity incest prostitute prostitution slut slutty
    whore fuckable loli shota jailbait
  `),
  expletiveVerbs: createWordSet('fuck fucks fucked fucking shag shags shagged shagging'),
  sexualPhrases: ['make love', 'makes love', 'made love', 'making love', 'his dick', 'my dick'],
  harmlessPhrases: [
    'naked eye',
    'naked mole',
    'naked flame',
    'naked truth',
    'chicken breasts',
    'cum laude',
    'pussy cat',
    'cock crowed',
    'groped for',
    'aroused suspicion',
    'blue tits',
  ],
};
