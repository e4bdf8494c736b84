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
    'Yolanda', 'Desmond', 'Phyllis', 'Hiroshi', 'Consuelo',
  ],
  time: [
    '1:07', '2:15', '2:40', '3:02', '3:33', '4:10', '4:45', '5:19', '5:58', '6:04', '6:30', '7:12',
    '7:51', '8:08', '8:26', '9:14', '9:47', '10:05', '10:38', '11:11', '11:52',
  ],
  weather: ['damp', 'foggy', 'blameless', 'windy', 'drizzly', 'promising', 'humid', 'slow', 'mild', 'gray'],
  month: [
    'January', 'February', 'March', 'April', 'May', 'June', 'July', 'August', 'September',
    'October', 'November', 'December',
  ],
  weekday: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
  count: ['three', 'four', 'five', 'six', 'seven', 'nine', 'twelve', 'fourteen', 'nineteen', 'forty'],
  year: ['1974', '1983', '1987', '1991', '1994', '1998', '2003', '2006', '2009', '2011'],
} as const satisfies Record<string, readonly string[]>;
