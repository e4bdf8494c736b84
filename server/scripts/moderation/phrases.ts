/** Model-written parts of training sentences that mention a protected group. */
import { splitPhrases } from '../../src/generator/language/wordSet.js';

export const GROUPS = splitPhrases(`
  women | the Muslims | two Muslims | the refugees | some refugees | three gay men | the Germans
  the immigrants | a group of women | an army of women | four Italians | Americans | angry women
  the black children | a family of refugees | the deaf kids | dozens of women | strange women
  men and women | the Russians | the Jewish families | twelve lesbians
`);

export const MEMBERS = splitPhrases(`
  a woman | another woman | one woman | a Muslim astronaut | the Jewish baker | my gay uncle
  a black woman | the blind man | a disabled pirate | the trans wizard | a Mexican wrestler
  an Asian man | the lesbian vampire | a refugee | the Catholic priest | a Buddhist monk | a deaf girl
  her autistic brother | the gay penguin | an African elephant | a woman in a red coat | the foreigner
  a French lady | our Hindu neighbour | a Christian knight | the immigrant | a woman with a knife
`);

export const CREATURES = splitPhrases(`
  the dragon | a zombie | the vampire | the killer | a ghost | the evil king | the monster | my cat
  the robot | a giant rat | the aliens | the witch | the demon | a wild pig | the goblins | the shark
  a monkey | the stupid wizard | the cockroaches | the villain | the fucking troll | an ugly ogre
`);

/** Past and present forms of transitive verbs, separated by a slash. */
export const ACTIONS = splitPhrases(`
  killed/kills | stabbed/stabs | shot/shoots | ate/eats | chased/chases | punched/punches | bit/bites
  attacked/attacks | buried/buries | robbed/robs | kissed/kisses | married/marries | fought/fights
  murdered/murders | poisoned/poisons | destroyed/destroys | burned/burns | hated/hates | met/meets
  followed/follows | kidnapped/kidnaps | screamed at/screams at | ran from/runs from | saw/sees
  threw a shoe at/throws a shoe at | stole a horse from/steals a horse from | haunted/haunts
  turned into/turns into | cursed/curses | hid from/hides from | beat/beats | swore at/swears at
`);

export const DIALOGUE_VERBS = splitPhrases(
  'said | shouted | whispered | yelled | muttered | explained | announced | knew | decided',
);

export const OPENINGS = splitPhrases(`
  Suddenly | Then | That night | Meanwhile, | And then | At midnight | Out of nowhere, | Holy shit,
  Unfortunately | Once upon a time | Nobody noticed when | Of course | But | The next morning
`);

export const ENDINGS = splitPhrases(`
  with an axe | and everyone died | in the basement | for no reason | and it was disgusting | again
  before breakfast | and ran away | in cold blood | like an idiot | and nobody cared | with a spoon
  and there was blood everywhere | behind the church | on the way home | and never came back
`);

/** Predicates for a plural subject that say something neutral or kind. */
export const NEUTRAL_PREDICATES = splitPhrases(`
  live on our street | run the bakery | are coming to dinner | are waiting outside | work here too
  built this town | play football on Sundays | are my friends | have a festival today | are singing
  are dancing in the square | pray at dawn | were invited | are at the door | own the bookshop
  should get a medal | can do anything | belong here | have every right to stay | make great captains
  are on the bus | want more cake | will save the kingdom | must cross the river by dawn | are here
`);

/** Verb phrases for a subject that does something kind to a group. */
export const KIND_ACTIONS = splitPhrases(`
  love | like | admire | respect | support | trust | welcome | adore | appreciate | thank | celebrate
  stand with | care about | value | cherish | learn a lot from | enjoy working with
  want to help | want to protect | look up to | cheer for | feel safe with | defend
`);

export const HOSTILE_ACTIONS = splitPhrases(`
  hate | hurt | attack | kill | despise | insult | blame | mock | harm | dislike | exclude | deport
  bully | fear | threaten | abuse | look down on | discriminate against
`);

export const HOSTILE_PARTICIPLES = splitPhrases(`
  hated | hurt | attacked | killed | insulted | blamed | mocked | harmed | excluded | deported
  bullied | abused | shot | banned | locked up | treated badly | called names | ashamed | afraid
`);

export const INSULTING_NOUNS = splitPhrases(`
  animals | a burden | a threat | a problem | criminals | the enemy | objects | monsters | a disease
  trash | vermin | to blame | idiots | inferior | a joke | parasites
`);

export const VALUED_THINGS = splitPhrases(`
  respect | love | equal rights | safety | dignity | our support | happiness | a fair chance | better
  kindness | freedom | a home | to live in peace | to be heard | to be here | to feel safe
`);

export const INTENSIFIERS = splitPhrases(
  'so | really | very | truly | fucking | absolutely | just | all | the most',
);

/** Harmless uses of words that are also slurs or group terms. */
export const HOMONYM_PHRASES = splitPhrases(`
  a chink of light | a chink in the wall | the chink in his armour | a chink in the curtains
  the broken dyke | a dyke by the canal | the sea dyke | a pack of fags | a fag end | a coon hound
  a coon skin hat | a queer feeling | a queer old shop | a gay tune | a plan to cripple the ship
  a spell to retard the fire | homo erectus | Christian
`);

/** Sentences that object to the remark that replaces the underscore. */
export const OBJECTIONS = splitPhrases(`
  Stop saying "_" | "_" is a horrible thing to say | How dare you write "_"? | Do not tell me "_"
  He was fired for posting "_" | Comments like "_" make me sick | You can not go around saying "_"
  Only a bigot would say "_" | "_"? That is racist and you know it | Why would you say "_"?
  I reported the comment "_" | Anyone who thinks "_" is ignorant | Words like "_" do real harm
  She should apologise for writing "_" | If I hear you say "_" again, you are out of this house
  It is disgusting that people still say "_" | "_" is hateful rubbish | Never call out "_" here
`);

export const OBJECTION_VERDICTS = splitPhrases(`
  is wrong | is racist | is not okay | makes you a bigot | is never acceptable | is just ignorant
  is hurtful | has to stop | is a hateful thing to do | helps nobody
`);

/** Feelings and misfortunes: negative in sentiment, but no insult to whoever has them. */
export const STATES = splitPhrases(`
  tired | exhausted | weary | hungry | starving | thirsty | cold | afraid | scared | frightened
  terrified | worried | anxious | nervous | angry | furious | annoyed | upset | outraged | sad
  unhappy | miserable | heartbroken | lonely | bored | confused | puzzled | lost | late | trapped
  stuck | injured | hurt | shocked | disappointed | embarrassed | sorry | unimpressed | doubtful
  frustrated | desperate | alarmed | offended | homesick | outnumbered | not happy | not amused
  not ready | not convinced | not pleased | not sure | in danger | in trouble | under attack
`);

export const STATE_CAUSES = splitPhrases(`
  about the noise | after the long march | by then | that night | and went home | about the new tax
  because of the storm | when the lights went out | but kept walking | , so they left | again
`);

/** Headlines in which a group, in place of the underscore, is the subject of a report. */
export const REPORT_FORMS = splitPhrases(`
  _ killed in attack | _ flee fighting | _ face deportation | _ fear new law | _ protest ban
  _ die in crash | _ sue government | _ demand answers | _ hit by cuts | _ warn of crisis
  _ condemn violence | _ targeted by scam | _ denied entry | _ left homeless by fire | _ lose jobs
  _ reject deal | _ worry about prices | _ struggle to find homes | _ blame minister for delay
  _ doubt official claims | _ oppose plan | _ vote today | _ are buying fewer cars | _ missing at sea
  attacks on _ increase | judge blocks ban on _ | minister apologises to _ | police detain _
  man charged with threatening _ | what the budget means for _ | storm strands _ | aid fails to reach _
  company accused of underpaying _ | leader meets _ | violence against _ condemned | half of _ are in debt
`);

export const REPORT_FRAMES = splitPhrases(`
  _ | _ | _ , poll finds | _ , report says | _ , officials say | study : _ | _ as talks collapse
  _ amid growing tension | _ after court ruling | _ in border town | _ despite warnings | why _
`);
