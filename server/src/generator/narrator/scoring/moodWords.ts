/** Model-written vocabulary that is typical of each mood. */
import type { Mood } from '../../generator.js';
import { createWordSet } from '../../language/wordSet.js';

export const MOOD_WORDS: Record<Mood, ReadonlySet<string>> = {
  happy: createWordSet(`
    happy joy glad delight thrilled excited cheer celebrate celebration party birthday surprise win
    winner prize trophy medal champion congratulations applause clap laugh laughter grin smile beam
    giggle dance sing fun wonderful amazing awesome fantastic great best perfect lucky luck hooray
    yay festival parade carnival fair holiday vacation picnic balloon confetti fireworks cake candy
    treat gift present sunshine sunny rainbow play game friend everyone crowd success succeed
    jackpot lottery free bounce jump skip splash whoop proud favorite delicious invite score goal
    team graduate hired bright merry cheerful ovation encore excitement enjoy pleased ecstatic
    overjoyed gleeful jolly lovely brilliant excellent terrific hurray woohoo squeal cheerleader
    applaud congratulate award reward bonus raise promotion accept pass finish achieve record
    triumph contest competition race marathon match tournament talent concert stage audience fan pal
    buddy neighbor classmate kid puppy ticket trip adventure camp summer swim pool slide sled kite
    bubble sparkle sticker streamer decorate feast dessert cupcake sundae milkshake lemonade cream
    chocolate bake share finally whole everybody welcome reunion hilarious joke whistle bloom
    blossom spring twirl cartwheel
  `),
  dark: createWordSet(`
    dead death die kill murder blood bleed corpse body grave bury coffin bone skull scream shriek
    terror horror fear afraid dread nightmare evil demon devil hell curse haunt shadow darkness dark
    black cold rot decay poison knife stab strangle drown choke wound flesh teeth claw crawl creep
    whisper scratch knock basement cellar attic locked trapped missing vanish disappear gone empty
    never victim killer prisoner torture suffer pain starve plague infection sacrifice ritual ash
    pale stare footsteps behind beneath something silence abandoned doom despair betray gun police
    monster hunger stain lifeless grim sinister eerie beg killing murderer slaughter massacre
    execute hang noose axe blade razor bullet shoot trigger chain cage cell tomb cemetery graveyard
    morgue funeral skeleton ghost ghoul zombie vampire witch possess undead creature gore bloody
    sever limb skin throat vein eyeless blink breathe breath gasp moan groan howl growl hiss creak
    scrape drag lurk stalk follow hunt prey bite devour swallow feed smell stench mold rust fog
    midnight night woods closet mirror doll mask seal lock hide escape warn threat danger panic
    terrify horrible awful wrong cruel wicked insane mad asylum sick disease virus radiation
    wasteland ruin survivor remains burn freeze numb hollow hopeless guilt revenge lie crime kidnap
    stranger unknown anymore nobody
  `),
  absurd: createWordSet(`
    toaster banana cheese potato pickle waffle taco spaghetti noodle sausage ham mayonnaise soup
    yogurt broccoli burrito spoon fork sock pants underwear mustache toilet fridge microwave llama
    goose duck penguin hamster squirrel raccoon walrus lobster octopus pigeon chicken cow goat
    lawyer sue lawsuit court judge tax accountant president mayor elect election senate union resign
    arrest illegal legally license permit insurance mortgage divorce ceo manager intern refund
    invoice customer demand declare explode sentient kazoo tuba disco yodel alien gravity apparently
    somehow actually technically officially wifi internet podcast dentist ohio pizza meatball gravy
    pudding jelly custard sandwich pancake donut bagel cabbage turnip onion pineapple mustard
    ketchup nugget burger hotdog pretzel chair lamp sofa rug furniture vacuum blender stapler
    printer dishwasher shoe hat nose butt elbow fart horse pig sheep monkey snail frog crab shrimp
    moose otter emu clown wizard pope senator attorney jury testify verdict warrant fbi irs audit
    bank loan debt rent landlord boss job employee promote salary business company corporation
    subscription scheme contract paperwork politics campaign government economy citizen replace
    transform become turn sneeze teleport reverse invisible tiny random weird ridiculous lol lmao
    wtf omg literally honestly dollar
  `),
  tender: createWordSet(`
    love dear darling heart hug embrace kiss hold hand cheek shoulder tear cry weep gentle softly
    tender kind kindness care comfort forgive sorry miss remember memory promise always together
    mother father mom dad grandmother grandfather grandma grandpa daughter son sister brother wife
    husband baby child widow family letter photograph note keep save old year anniversary wedding
    marry ring goodbye farewell hospital nurse bedside lullaby tuck blanket knit sweater home thank
    grateful lonely alone beside childhood cherish beloved tremble share teach young mama papa mommy
    daddy mum nana granny parent grandchild grandson granddaughter aunt niece sweetheart lover
    partner bride groom newborn orphan widower elderly frail wrinkle gray age decade lifetime grow
    raise cradle rock cuddle snuggle squeeze stroke caress lean touch palm finger forehead hair lap
    arm chest sob sigh ache grief grieve mourn loss lose heal soothe protect shelter rescue adopt
    stray patient gentleness warmth devotion faithful loyal trust understand apologize apology
    reunite return visit wait stay mend sew stitch quilt scarf ribbon locket keepsake diary album
    handwriting recipe flower rose birthday goodnight
  `),
  epic: createWordSet(`
    battle war army legion warrior knight hero sword blade spear shield armor arrow banner king
    queen emperor empire kingdom realm throne crown castle fortress gate siege conquer victory
    defeat glory honor oath destiny prophecy legend quest ancient god titan giant dragon beast storm
    thunder lightning fire flame mountain summit sky heavens world galaxy fleet commander captain
    general soldier rebel enemy charge march rise ride roar forge strike fight stand fall thousand
    mighty brave courage final last power voyage horizon dawn century age slay unite warlord
    chieftain chief lord prince princess empress sorcerer mage paladin viking barbarian gladiator
    archer cavalry troop horde orc dwarf colossus hydra serpent leviathan phoenix champion guardian
    savior tyrant invader invasion rebellion revolution uprising alliance clan tribe nation
    continent planet universe cosmos star starship armada cannon catapult hammer lance helm weapon
    shatter crush clash duel vanquish defend unleash summon hurl wield soar leap blaze inferno
    earthquake volcano comet abyss peak cliff tower wall citadel temple sacred immortal eternal fate
    vow swear heroic legendary glorious vast colossal million hundred freedom command lead rally
    triumphant expedition
  `),
  chill: createWordSet(`
    calm quiet peaceful relax rest lazy slow slowly easy mellow cozy warm mild nap doze snooze
    sleepy yawn stretch lounge sit lie lay drift float stroll wander sip tea coffee cocoa mug
    hammock porch couch sofa pillow bath breeze cloud rain drizzle sunset afternoon evening sunday
    weekend lake pond river beach wave tide shade grass garden meadow fishing book read radio record
    music hum watch listen nothing nowhere fine okay maybe later tomorrow eventually hurry rush
    while hour window steam ripple sway idle unhurried content nice leisurely serene tranquil still
    comfy comfortable soft gentle cool snore sleep asleep dream daydream recline sprawl sunbathe
    bask soak dangle amble coast cruise paddle sail canoe dock shore sand field orchard tree leaf
    moss fern plant bench chair deck balcony patio blanket slipper pajamas kettle toast snack brew
    cafe library newspaper crossword doodle sketch puzzle jazz guitar strum vinyl lofi purr cat
    turtle sloth snail bird cricket firefly moonlight sunlight sun morning dusk mist drip patter
    rustle murmur chill vibe hang whatever somewhere sometime anyway usual plan bother mind minute
    pass
  `),
};

/** Verbs that normally need a human subject. */
export const HUMAN_VERBS = createWordSet(`
  say ask tell demand refuse declare announce apply hire fire quit resign sue marry divorce buy sell
  pay charge vote elect apologize confess admit argue complain insist decide agree sign write file
  order drive own rent join propose negotiate explain claim threaten steal rob arrest accuse
  graduate invent teach rule win become want
`);
