export interface DemoStory {
  prompt: string;
  /** The story is complete if the opener and `sentences` reach the cap. */
  cap: number;
  sentences: string[];
}

export const DEMO_STORIES: DemoStory[] = [
  {
    prompt: 'A lighthouse keeper is billed for every ship that did not sink.',
    cap: 8,
    sentences: [
      'The invoice came by gull, and the gull wanted a tip.',
      'Marta offered it half a sandwich and a frank opinion.',
      'The gull refused to leave without a signature.',
      'So Marta signed it with the name of a ship she had never met.',
      'That night the ship knocked, dripping, and asked for its name back.',
    ],
  },
  {
    prompt: 'A town elects a goose to the harbor board.',
    cap: 10,
    sentences: [
      'Her first act in office was to bite the minutes.',
      'It was the most popular thing the board had ever done.',
      'By spring, the swans had formed an opposition.',
    ],
  },
  {
    prompt: 'The last robot on Mars opens a bakery.',
    cap: 6,
    sentences: [
      'Reviews were mixed, and all of them were his.',
      'One Tuesday, for the first time in ninety years, the little bell over the door rang.',
    ],
  },
  {
    prompt: 'An octopus is sent to audit the aquarium it escaped from.',
    cap: 8,
    sentences: [
      'She arrived with eight pens and a mustache that fooled everyone.',
      'The manager offered her a seat and, out of habit, a shrimp.',
      'She counted every teapot in the gift shop twice.',
      'The penguins turned out to be one penguin and a mirror.',
      'Under missing assets she found a photograph of herself.',
      'She valued it at four million dollars.',
      'The aquarium now belongs to her, and the manager has a lovely tank.',
    ],
  },
  {
    prompt: 'A dragon will not stop sleeping on the only bridge in the kingdom.',
    cap: 8,
    sentences: [
      'The king sent an army, and the army sent its apologies.',
      'A knight rode north with a sword and a laminated copy of the bylaws.',
      'He read them aloud through thunder and snow until spring.',
      'At subsection nine the dragon rose and the mountains shook.',
      'The knight took this well, for a man on fire.',
      'The battle raged for three days and ended in a parking permit.',
      'Nobody had thought to ask the bridge, who missed the warmth.',
    ],
  },
  {
    prompt: 'Grandmother leaves her piano to the cat.',
    cap: 7,
    sentences: [
      'The family came to argue and stayed for tea.',
      'Every evening the cat walked the keys, looking for her hands.',
      'It only ever found four notes of her favorite song.',
      'Grandfather, who had not sung since the wedding, supplied the fifth.',
      'He was flat, and she would have loved it.',
      'They are working on the chorus now, slowly, with the window open.',
    ],
  },
  {
    prompt: 'A ghost is asked to give a reference for the house.',
    cap: 7,
    sentences: [
      'He wrote that the cellar was dark, cold and rarely screamed before midnight.',
      'The buyers asked about the blood on the stairs.',
      'It is original, said the ghost.',
      'They moved in during a storm and tore out his favorite shadow to make an office.',
      'Now something moans in the night about quarterly targets.',
      'The ghost sleeps in the graveyard, with a candle lit.',
    ],
  },
  {
    prompt: 'Two friends go fishing in a lake that has no fish.',
    cap: 6,
    sentences: [
      'They had known about the fish for years, and each was sparing the other.',
      'The boat drifted wherever it felt was best.',
      'Around noon, a duck came over and did nothing with them.',
      'The coffee stayed warm, and the water stayed calm.',
      'Same time next week, said one of them, possibly the duck.',
    ],
  },
];
