import type { Mood } from '../../generator.js';
import type { Setting, TimeOfDay, Weather } from './scene.js';

/** Each value holds lemmas separated by spaces. */
export type KeywordTable<Key extends string> = Partial<Record<Key, string>>;

export const SETTING_KEYWORDS: KeywordTable<Setting> = {
  meadow: 'meadow field farm garden grass hill park pasture lawn picnic countryside barn cow sheep',
  forest: 'forest woods woodland tree grove pine cabin clearing bear wolf deer fox owl squirrel',
  mountains: 'mountain peak summit cliff valley volcano dragon castle kingdom knight goat ridge',
  desert: 'desert sand dune cactus camel pyramid oasis canyon cowboy wasteland drought sheriff',
  arctic:
    'arctic antarctica ice glacier tundra penguin igloo iceberg polar walrus yeti snowman snow',
  jungle: 'jungle rainforest swamp vine tropical monkey parrot tiger gorilla dinosaur sloth',
  sea: 'sea ocean beach shore coast harbour harbor lake river boat ship sail island lighthouse pirate tide dock pier pond seagull gull ferry bay lagoon',
  underwater: 'underwater reef seabed',
  city: 'city street downtown skyscraper traffic subway taxi alley alleyway sidewalk pavement apartment police bus rooftop elevator bank',
  village:
    'village town cottage summerhouse school neighbourhood neighborhood suburb church bakery mayor tavern inn',
  graveyard: 'graveyard cemetery grave tomb funeral coffin ghost zombie vampire haunt crypt',
  interior:
    'room kitchen bedroom office library classroom hallway attic basement ward lab sofa couch desk fridge piano',
  cave: 'cave cavern tunnel dungeon underground lair hell burrow grotto',
  space:
    'space planet galaxy orbit spaceship rocket astronaut alien mars asteroid universe comet satellite starship',
};

export const TIME_KEYWORDS: KeywordTable<TimeOfDay> = {
  day: 'morning noon afternoon daylight sunny sunshine breakfast lunch summer',
  dusk: 'dusk sunset evening twilight dawn sunrise supper',
  night: 'night midnight tonight moon moonlight star darkness asleep nightmare',
};

export const WEATHER_KEYWORDS: KeywordTable<Weather> = {
  rain: 'rain rainy drizzle downpour puddle umbrella flood monsoon',
  storm: 'storm stormy thunder lightning thunderstorm hurricane tempest',
  snow: 'snow snowy blizzard winter frost snowflake snowman christmas',
  fog: 'fog foggy mist misty haze smog',
  wind: 'wind windy breeze gust gale autumn',
};

/** The candidates for a story that names no setting. */
export const DEFAULT_SETTINGS: Record<Mood, readonly Setting[]> = {
  happy: ['meadow', 'village', 'jungle', 'sea', 'city'],
  dark: ['forest', 'graveyard', 'city', 'cave', 'mountains'],
  absurd: ['desert', 'space', 'city', 'jungle', 'village'],
  tender: ['meadow', 'village', 'interior', 'forest', 'sea'],
  epic: ['mountains', 'desert', 'sea', 'arctic'],
  chill: ['sea', 'forest', 'meadow', 'mountains', 'jungle'],
};
