/** Model-written vocabulary that is typical of each mood. */
import type { Mood } from '../../generator.js';
import { createWordSet } from '../../names/wordSet.js';

export const MOOD_WORDS: Record<Mood, ReadonlySet<string>> = {
  happy: createWordSet(`
    happy joy glad delight thrilled excited cheer celebrate celebration party birthday surprise win
    winner prize trophy medal champion congratulations applause clap laugh laughter grin smile beam
    giggle dance sing fun wonderful amazing awesome fantastic great best perfect lucky luck hooray
    yay festival parade carnival fair holiday vacation picnic balloon confetti fireworks cake candy
    treat gift present sunshine sunny rainbow play game friend everyone crowd success succeed jackpot
    lottery free bounce jump skip splash whoop proud favorite delicious invite score goal team
    graduate hired bright merry cheerful ovation encore
  `),
  dark: createWordSet(`
    dead death die kill murder blood bleed corpse body grave bury coffin bone skull scream shriek
    terror horror fear afraid dread nightmare evil demon devil hell curse haunt shadow darkness dark
    black cold rot decay poison knife stab strangle drown choke wound flesh teeth claw crawl creep
    whisper scratch knock basement cellar attic locked trapped missing vanish disappear gone empty
    never victim killer prisoner torture suffer pain starve plague infection sacrifice ritual ash
    pale stare footsteps behind beneath something silence abandoned doom despair betray gun police
    monster hunger stain lifeless grim sinister eerie beg
  `),
  absurd: createWordSet(`
    toaster banana cheese potato pickle waffle taco spaghetti noodle sausage ham mayonnaise soup
    yogurt broccoli burrito spoon fork sock pants underwear mustache toilet fridge microwave llama
    goose duck penguin hamster squirrel raccoon walrus lobster octopus pigeon chicken cow goat
    lawyer sue lawsuit court judge tax accountant president mayor elect election senate union
    resign arrest illegal legally license permit insurance mortgage divorce ceo manager intern
    refund invoice customer demand declare explode sentient kazoo tuba disco yodel alien gravity
    apparently somehow actually technically officially wifi internet podcast dentist ohio
  `),
  tender: createWordSet(`
    love dear darling heart hug embrace kiss hold hand cheek shoulder tear cry weep gentle softly
    tender kind kindness care comfort forgive sorry miss remember memory promise always together
    mother father mom dad grandmother grandfather grandma grandpa daughter son sister brother wife
    husband baby child widow family letter photograph note keep save old year anniversary wedding
    marry ring goodbye farewell hospital nurse bedside lullaby tuck blanket knit sweater home
    thank grateful lonely alone beside childhood cherish beloved tremble share teach young
  `),
  epic: createWordSet(`
    battle war army legion warrior knight hero sword blade spear shield armor arrow banner king
    queen emperor empire kingdom realm throne crown castle fortress gate siege conquer victory
    defeat glory honor oath destiny prophecy legend quest ancient god titan giant dragon beast
    storm thunder lightning fire flame mountain summit sky heavens world galaxy fleet commander
    captain general soldier rebel enemy charge march rise ride roar forge strike fight stand fall
    thousand mighty brave courage final last power voyage horizon dawn century age slay unite
  `),
  chill: createWordSet(`
    calm quiet peaceful relax rest lazy slow slowly easy mellow cozy warm mild nap doze snooze
    sleepy yawn stretch lounge sit lie lay drift float stroll wander sip tea coffee cocoa mug
    hammock porch couch sofa pillow bath breeze cloud rain drizzle sunset afternoon evening sunday
    weekend lake pond river beach wave tide shade grass garden meadow fishing book read radio
    record music hum watch listen nothing nowhere fine okay maybe later tomorrow eventually hurry
    rush while hour window steam ripple sway idle unhurried content nice
  `),
};
