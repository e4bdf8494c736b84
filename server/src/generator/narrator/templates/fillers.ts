function listNumbers(first: number, last: number): string[] {
  return Array.from({ length: last - first + 1 }, (_, index) => String(first + index));
}

/** Values for the slots that do not come from the story. No value that follows "a" needs "an". */
// prettier-ignore
export const FILLERS = {
  /** A person, without an article. */
  official: [
    'deputy mayor', 'health inspector', 'night manager', 'substitute teacher', 'head librarian',
    'parking attendant', 'tax auditor', 'fire marshal', 'wedding planner', 'lifeguard', 'landlord',
    'town historian', 'driving instructor', 'harbor master', 'dental hygienist', 'notary',
    'crossing guard', 'piano tuner', 'regional manager', 'park ranger', 'treasurer', 'tour guide',
  ],
  /** A singular collective noun with its article. */
  authority: [
    'the town council', 'the insurance company', 'the post office', 'the parking authority',
    'the neighborhood watch', 'the tourist board', 'the school board', 'the coast guard',
    'the historical society', 'the gardening club', 'the tax office', 'the planning committee',
    'the water company', 'the bowling league', 'the fire department', 'the dental association',
  ],
  /** A singular object, without an article. */
  item: [
    'clipboard', 'damp sandwich', 'traffic cone', 'folding chair', 'soup ladle', 'tambourine',
    'fruit basket', 'label maker', 'stepladder', 'lukewarm lasagna', 'garden hose', 'kazoo',
    'novelty mug', 'leaf blower', 'bag of ice', 'pool noodle', 'desk fan', 'jar of pickles',
    'snow globe', 'waffle iron', 'spare trombone', 'bath mat',
  ],
  /** A singular animal, without an article. */
  animal: [
    'goose', 'heron', 'badger', 'llama', 'pigeon', 'walrus', 'ferret', 'tortoise', 'moose',
    'pelican', 'raccoon', 'goat', 'lobster', 'swan', 'wombat', 'donkey',
  ],
  /** A singular venue that takes "at", without an article. */
  venue: [
    'garden center', 'carpet showroom', 'bowling alley', 'regional airport', 'car wash',
    'dental conference', 'petting zoo', 'mattress store', 'water park', 'salad bar',
    'roller rink', 'ferry terminal', 'model village', 'driving range',
  ],
  hobby: [
    'pottery', 'tap dancing', 'beekeeping', 'competitive knitting', 'conversational Dutch',
    'water aerobics', 'close-up magic', 'yodeling', 'maritime law', 'bird impressions',
    'cake decorating', 'amateur dentistry',
  ],
  town: [
    'Ohio', 'Belgium', 'Winnipeg', 'Delaware', 'Swindon', 'Luxembourg', 'Tasmania', 'Nebraska',
    'Saskatchewan', 'Rotterdam', 'Albuquerque', 'Norway',
  ],
  stranger: [
    'Keith', 'Denise', 'Gordon', 'Maureen', 'Clive', 'Brenda', 'Sanjay', 'Doreen', 'Norman',
    'Yolanda', 'Desmond', 'Phyllis', 'Hiroshi', 'Consuelo', 'Mildred', 'Rupert', 'Fatima', 'Otis', 'Agnes',
    'Kwame', 'Gladys', 'Leopold', 'Ingrid', 'Rodrigo', 'Beryl', 'Tariq', 'Winifred', 'Barry',
  ],
  time: listNumbers(1, 11).flatMap((hour) => listNumbers(10, 59).map((minute) => `${hour}:${minute}`)),
  weather: ['damp', 'foggy', 'blameless', 'windy', 'drizzly', 'promising', 'humid', 'slow', 'mild', 'gray'],
  month: [
    'January', 'February', 'March', 'April', 'May', 'June', 'July', 'August', 'September',
    'October', 'November', 'December',
  ],
  weekday: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
  count: [
    'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'eleven', 'twelve', 'thirteen',
    'fourteen', 'sixteen', 'seventeen', 'nineteen', 'thirty', 'forty',
  ],
  year: listNumbers(1974, 2014),
} as const satisfies Record<string, readonly string[]>;
