/** Word lists that correct or complete WordNet's most frequent sense for storytelling. */
import { createWordSet } from '../../language/wordSet.js';

export const CHARACTER_NOUNS = createWordSet(`
  robot android ghost chicken turkey duck lobster crab shrimp salmon fish lamb octopus squid snowman
  scarecrow skeleton mummy zombie alien vampire demon devil angel god goddess unicorn mermaid genie
  goblin troll gnome elf fairy ogre giant monster creature dragon phoenix yeti werewolf seal bat
  crane mole python kiwi queen king knight cyborg reaper sloth chick hawk beaver mouse dinosaur
  turtle otter slug barista alpaca yak chinchilla mink
`);

export const OBJECT_NOUNS = createWordSet(`
  toaster printer blender mixer scanner calculator speaker planter cooler sneaker slipper burger
  book letter note map diary journal newspaper menu ticket receipt contract passport postcard
  envelope photo photograph sign invitation recipe scroll crown cloud rainbow money treasure coin
  diamond moon sun star planet volcano egg bomb package parcel gift potion homework trophy medal
  tree flower rose bone skull tooth beard mustache hat cake pie spaceship portal laptop smartphone
  phone chest mug tank bill check will card piano mirror sock key ring fridge taco cookie
  table glass television magazine football baseball basketball soda battery whistle brush chain
  crystal arrow tattoo outfit prize album novel video radio alarm orange honey nail seat screw beef
  trailer fry hood doughnut wand spoon putter coaster folder poster drawer freezer sweater diaper burner
  dishwasher duster hanger lighter heater cracker wrapper sticker ruler marker
`);

/** Nouns that are locations, by the preposition that they take. */
export const LOCATION_NOUNS = {
  in: createWordSet(`
    kitchen bathroom bedroom basement attic garage garden yard backyard forest jungle desert cave
    castle palace tower dungeon village town city kingdom house hotel motel library museum church
    office classroom hallway lobby elevator restaurant cafe diner bakery shop store supermarket
    mall barn shed cabin swamp valley park alley cemetery graveyard hospital prison laboratory lab
    factory warehouse theater gym laundromat lighthouse apartment ocean lake river pond pool tunnel
    meadow lair tavern pub arena cellar closet courtroom temple mansion harbor bunker room
    sea jail hall clinic gallery studio
  `),
  on: createWordSet(`
    beach island roof mountain hill bridge farm street highway porch balcony stage battlefield
    pier playground lawn ship train bus
  `),
  at: createWordSet(
    'bank school zoo airport station market circus bar casino party wedding funeral college club',
  ),
};

/** Nouns that are too vague, too relational or too grave to be the subject of a joke. */
export const IGNORED_NOUNS = createWordSet(`
  thing stuff way time day night morning evening afternoon year month week hour minute second
  moment one other lot bit kind sort type part piece side end top bottom back front middle edge
  rest couple pair bunch number half point place area spot line fact reason case matter sense
  people person someone somebody something anyone anything everyone everything nobody nothing
  self being human individual life world earth ground floor air body head face eye hand arm leg
  foot feet mind heart voice look sight while today tomorrow yesterday tonight last first center
  corner surface direction distance inside outside form course use need turn right left
  fuck shit hell damn lol omg idea problem question answer name word home work light sound
  victim murder killing death attack violence immigration discrimination religion race black white
  male female member story guy best worst little sir darling sweetheart sweetie babe fellow
  master counsel youth mankind cattle rip mine haven art track feed wash release base crack load
  coast climb spit slide wrap strip diet stretch transport lick structure setup addition universe
  gaze glance core landing facility equipment product virus shooter hostage poker
`);

/** Subjects that the narrator does not joke about. */
export const GRAVE_WORDS = createWordSet(`
  rape rapist abuse abuser suicide genocide massacre holocaust terrorist terrorism slave slavery
  pedophile molest molester gunman cancer abortion miscarriage sex sexual harassment racism racist
  nazi supremacist bombing overdose prostitute prostitution trafficking torture lynching
  pimp escort brothel
`);

/** Ordinary in a story, but news that has one of these lemmas reports real harm. */
export const GRAVE_NEWS_WORDS = createWordSet(`
  dead die death deadly fatal kill killing murder shooting stab stabbing victim injure wound drown
  hostage kidnap famine funeral mourn assault airstrike
`);

export const MASS_NOUNS = createWordSet(`
  cheese soup glitter spaghetti lasagna pizza cake bread toast butter milk coffee tea juice wine
  beer water rice pasta bacon ham custard chocolate candy cereal garlic broccoli mayonnaise ketchup
  gravy jam honey sushi popcorn cream money gold treasure homework laundry furniture luggage
  garbage trash sand snow ice mud slime soap paint confetti fire music magic
`);

/** Adjectives that make no sense once their noun is taken out of its sentence. */
export const IGNORED_MODIFIERS = createWordSet(`
  other same own first last next whole entire only few many several more most much such very
  sorry third certain single various previous following nearest best worst good real right wrong
`);

/** Verbs that are not actions, or whose complement is rarely a plain noun phrase. */
export const IGNORED_VERBS = createWordSet(`
  be have do seem appear know think believe mean want need like wish hope suppose guess let say
  tell ask reply remain contain include belong consist happen matter depend exist cost owe lack
  wonder feel sound become begin start continue use keep go come get try name call swear urge persuade allow
  force
`);

export const PLURAL_ONLY_NOUNS = createWordSet(`
  pants trousers jeans shorts scissors glasses sunglasses goggles binoculars pajamas pliers tongs
  skis
`);

/** Capitalised words that the tagger takes for names. */
export const NON_NAMES = createWordSet(`
  monday tuesday wednesday thursday friday saturday sunday january february march july september
  october november december christmas halloween oh ah ugh wow hey haha lol omg ok okay yeah yes mr mrs
  ms dr sir someone jesus christ allah muhammad hitler women men people children man dude
  bro god gosh
`);
