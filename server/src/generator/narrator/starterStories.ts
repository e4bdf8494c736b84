import type { Mood } from '../generator.js';

interface StarterStory {
  prompt: string;
  title: string;
  mood: Mood;
  sentences: string[];
}

/** One complete story per mood, with which an operator seeds a new radio. */
export const STARTER_STORIES: readonly StarterStory[] = [
  {
    prompt: 'A snail enters the city marathon.',
    title: 'Personal Best',
    mood: 'happy',
    sentences: [
      'A snail named Doug entered the city marathon, and nobody had the heart to stop him.',
      'He got off to a flying start and cleared the starting line by Thursday.',
      'The rules said the road stayed closed until the last runner finished.',
      'With no cars around, somebody put out a picnic table.',
      'By the second summer there was a carnival, and it moved four feet a day.',
      'Children who had cheered at mile one brought their own children to mile nine.',
      'Doug crossed the finish line to fireworks and a very old brass band.',
      'He won first place in his age group.',
      'The whole town laughed, danced, and went a little quiet about the road.',
      'Doug looked at their faces, turned around, and said he had dropped his keys.',
    ],
  },
  {
    prompt: 'The ghost is the best roommate you have ever had.',
    title: 'Utilities Included',
    mood: 'dark',
    sentences: [
      'The ghost came with the house, and so did the smell in the cellar.',
      'On the first night, she wrote GET OUT on the mirror in blood.',
      'I wrote back that the rent was four hundred dollars.',
      'After a long silence, the mirror said OH, THAT IS GOOD.',
      'She screams at midnight, but she does her own dishes.',
      'I asked how she died, and every door in the house pointed at the landlord.',
      'On Friday he came by with a shovel to discuss a small increase.',
      'The candles went out, and something dragged him down the cellar stairs.',
      'Now there are two ghosts, and one of them finally has time to look at the boiler.',
      'He says he will get to it Monday.',
    ],
  },
  {
    prompt: 'A goose is elected mayor by one vote.',
    title: 'Honk If You Consent to Be Governed',
    mood: 'absurd',
    sentences: [
      'A goose was elected mayor by one vote, which she then ate.',
      'Her first act was to bite the budget.',
      'Economists agreed that it had needed biting.',
      'The toaster demanded a recount, but could only count to two slices.',
      'Bread became the official currency, and the ducks became organized crime.',
      'A reporter asked about corruption and was chased into a pond.',
      'The pond was promoted to chief of police.',
      'In November the mayor flew south in the middle of a sentence.',
      'The town was governed all winter by a traffic cone, with no drop in quality.',
      'They are now married and running for Senate.',
    ],
  },
  {
    prompt: 'An old robot learns to knit.',
    title: 'Three Sleeves',
    mood: 'tender',
    sentences: [
      'The old robot learned to knit because Grandma’s hands had started to shake.',
      'His first sweater had three sleeves and no way in.',
      'She wore it to church.',
      'Every evening she held the wool and told him he was doing it wrong.',
      'He saved each complaint in a folder called Music.',
      'By winter he could knit perfectly, and she had nothing left to tell him.',
      'The house got very quiet.',
      'So he dropped a stitch, gently, where she would be sure to see it.',
      '“Hopeless,” she said, and moved her chair closer.',
      'She knows, of course, and she loves him, and the sweaters are getting worse.',
    ],
  },
  {
    prompt: 'A knight must return a library book, four hundred years late.',
    title: 'The Ballad of the Late Fee',
    mood: 'epic',
    sentences: [
      'Sir Brenda found the book beneath the throne, four hundred years overdue.',
      'The fine was now larger than the kingdom.',
      'She raised her sword, and ten thousand riders swore to come along if there was parking.',
      'They crossed the burning mountains and the sea of storms.',
      'A dragon barred the gate, so she told him the ending, and he fell.',
      'At dawn the army charged the library, as quietly as it could.',
      'The ancient librarian rose from her desk like thunder in a cardigan.',
      'They battled for nine days, in whispers.',
      'At last Sir Brenda stood victorious, the book held high above the return slot.',
      'Then she remembered that she had never finished chapter six, and renewed it.',
    ],
  },
  {
    prompt: 'Two capybaras plan a bank robbery.',
    title: 'The Heist Can Wait',
    mood: 'chill',
    sentences: [
      'Two capybaras met at the hot spring to plan a bank robbery.',
      'The water was really nice.',
      'Lou had brought the blueprints, and they made a decent pillow.',
      'Around noon, Marge asked what they would do with the money.',
      'Lou thought they might sit in some warm water, maybe with an orange.',
      'An orange drifted slowly by.',
      'The getaway driver, a turtle, sent word that he was nearly at the car.',
      'A detective came to watch them, yawned, and got in up to his chin.',
      'The sun went down, and a soft rain fell on the pond.',
      'Everyone agreed it had been the perfect crime.',
    ],
  },
];
