import { createWordSet, splitPhrases } from '../language/wordSet.js';

/** Anchors whose summed vectors point towards surnames, given names and ordinary words. */
export const SURNAME_ANCHORS = createWordSet(`
  smith johnson miller davis wilson anderson taylor thompson harris robinson walker campbell murphy
  sullivan cohen reynolds bennett garcia rodriguez schmidt
`);
export const GIVEN_NAME_ANCHORS = createWordSet(`
  john michael david kevin steve tom jason jeff mary sarah jennifer lisa emily amy katie jessica
`);
export const COMMON_WORD_ANCHORS = createWordSet(`
  friend wife wrote asked said director later came named former actor lawyer manager man story
  house played married singer senator republicans democrats committee team win
`);

/** Dictionary words that in news text almost always name a public figure. */
export const PROMINENT_NAMES = createWordSet(`
  trump pence musk bush thatcher macron swift sessions gates spears gaga madonna napoleon
  christ truss jordan nancy
`);

/** Dictionary words that are also names, and whose vectors reflect only the ordinary meaning. */
export const WORD_NAMES = createWordSet(`
  abbey amber angel april archer august autumn bacon bale ball banks barber bass beach bean bell bill
  berry best bird bishop black blunt bolt bond booker booth branch bridges brand brook brooks bud
  bull burns butcher buzz cage cannon carpenter case cash castle chamberlain chambers chance charity
  chase cherry chip christian church clay cliff close coats cook coons corker cotton crane cross crow cruise
  crystal daisy dawn day destiny diamond dick dole don dove drew duke earl faith farmer field
  fields finch flake flowers forest fox frank frost fry fury gene ginger glass glover gore gray green
  grey grimes guy hall hammer hardy hart hawk hawking hay hazel heath hill holder holiday hood hope
  horn house hunt iris ivy jade jasmine jewel jobs joy judge june keys king knight lake lamb law
  legend lily link little long love lord major marsh mars may mercury miles moon moss noble oaks
  olive page park parks payne peace pearl penny pepper pike pine pink piper pope porter potter
  power powers price priest prince rice rich rider ridge rivers rob rock rod roman rose ruby rush sage
  sands savage sharp shepherd short silver sky slater smart snow sparks spencer spice spring steel
  sterling stern sting stone storm strange strong styles summer summers swan sweet tanner tiger
  usher violet wall ward waters watts webb weeks wells west wheeler white will willow winter winters
  wise wolf wood woods wren young
`);

/** Stage names and other names of public figures that consist of two ordinary words. */
export const TWO_WORD_NAMES: ReadonlySet<string> = new Set(
  splitPhrases(`
  bad bunny | ice cube | ice spice | vanilla ice | the rock | meat loaf
  doja cat | jelly roll | busta rhymes | method man | killer mike | soulja boy | big boi | young thug
  kid rock | iggy pop | carrot top | flavor flav | fat joe | french montana | pop smoke | juice wrld
  muddy waters | fats domino | chubby checker | little richard | sitting bull | crazy horse
  stevie wonder | post malone | boy george | magic johnson
  daddy yankee | peso pluma | central cee | burna boy | sleepy joe | rocket man
`),
);

/** Parts of a surname that are also words: "de Gaulle", "bin Salman". */
export const NAME_PARTICLES = createWordSet('al bin da de del der di du el la le st van von');

/** Words that introduce a name, so that the next content word is one. */
export const HONORIFICS = createWordSet(`
  mr mrs ms miss mx dr sir dame lord lady prof rev sen rep gov gen lt col sgt capt dj lil
`);

/** Words that often introduce a name, and are kept as common nouns themselves. */
export const OCCUPATION_TITLES = createWordSet(`
  president senator governor mayor minister chancellor secretary congressman congresswoman
  representative ambassador chairman chairwoman speaker justice general colonel captain sergeant
  admiral officer detective sheriff professor doctor coach actor actress singer rapper comedian
  ceo director chief spokesman spokeswoman queen princess pastor reverend councillor attorney
`);

export const DETERMINERS = createWordSet(`
  a an the this that these those my your his her its our their some any no every each another
`);

/** Words that headlines omit, so that a sentence with one is written with its articles. */
export const PROSE_MARKERS = createWordSet(
  'i im me my we our you your ur he she him lol lmao omg hey please thanks',
);

/** A headline omits these after its subject, but may have them in a later clause. */
export const AUXILIARY_VERBS = createWordSet('is are was were do does did');

/** Verbs whose bare subject in a headline is usually a person. */
export const REPORTING_VERBS = createWordSet(`
  says said tells told denies denied admits resigns resigned quits tweets tweeted slams blasts
  defends accuses apologizes apologises announces insists vows testifies endorses criticizes
`);

/** Common words that are newer than the dictionaries. */
export const RECENT_WORDS = createWordSet(`
  app blog blogger bitcoin blockchain chatbot covid crypto cryptocurrency cyberattack ebike emoji
  hashtag influencer internet livestream lockdown meme online podcast selfie smartphone smartwatch
  startup streamer tv vape vlogger wifi
`);
