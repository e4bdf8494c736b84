import type { Mood } from '../../src/generator/generator.js';

/** Model-written and model-labelled, one story a line. They mostly imply a mood and do not name it. */
export const IMPLIED_MOOD_STORIES: Record<Mood, string> = {
  happy: `
The letter finally came. I got into the college! Dad danced in the driveway. We ordered every pizza on the menu.
its the first day of summer. the ice cream truck gave us free cones. we raced our bikes to the pool. best day of my life
Maya had never scored before. The ball rolled in off her knee. Her team lifted her up. She smiled all the way home.
The shelter said we could take him today. The puppy wagged so hard he fell over. We named him Biscuit. He loves the yard.
Our little band got a gig. People actually showed up. They knew the words. We played three encores and got pancakes after.
it snowed overnight and school was cancelled. we built a huge snowman. mom made hot chocolate. we laughed until our faces hurt
The bakery opened at six. By seven the line went round the block. Everyone loved the rolls. Pia could not stop grinning.
I found twenty dollars in my coat. The bus was on time. My crush said yes. Even the sun came out.
The old town held its lantern night again. Children ran through the square. The band struck up. Nobody wanted to go to bed.
After nine tries Joe passed his driving test. He honked the whole way down the street. His neighbours came out to wave. He took them all for milkshakes.
`,
  dark: `
The baby monitor crackled at 3am. A voice was singing to her. My wife has been away all week. I went up the stairs slowly.
there is an extra person in every family photo. he stands a bit closer each year. mom says not to look at him. this year he has his hand on my shoulder
The village draws a name each autumn. The chosen one walks into the lake. The harvest is always good. This year they drew my sister.
He dug until sunrise. The sack had stopped moving. He washed his hands and made the children breakfast. They asked where their mother was.
The rescue ship never came. We ran out of food on day forty. Peters fell asleep first. There are three of us now.
my reflection is late. today it didnt copy me at all. it smiled and turned off the light. now im the one behind the glass
The nurse said the ward was empty. The call bell rang from room nine again. The bed was still warm. Then the door would not open.
I got a text from my brother. We buried him on Monday. It said it is so cold down here. Then it said I am outside.
The city lights went out one by one. The radio repeated the same list of names. Nobody who left came back. Tonight it read mine.
She kept a room for every guest. None of them ever checked out. The roses grew very well. She put the vacancy sign back in the window.
`,
  absurd: `
my cat is secretly a lawyer. he showed up to court in a tiny suit. the judge was allergic lol. then the dog walked in with new evidence
a dragon who's afraid of fire applies to be a firefighter. his name was kevin. kevin failed the ladder test cause he ate the ladder. the chief was impressed. the town burned down on tuesday
she brought her mom. he brought his parole officer. the waiter brought nothing because it was a car wash. they got waxed. somehow they're married now
You wake up and everyone is calling you Mr President. the nurse hands you the nuclear codes. you use them as a coaster. the aliens are on line two. you offer them a latte
Tuesday was cancelled. The moon filed a complaint. My knees moved to Portugal. They send postcards.
dave ran into the mall. there was like 100 zombies in the food court. the zombies just wanted pretzels. dave became their manager
A horse enrolled in my yoga class. He was better than me. The teacher married him. I was the cake.
the fridge started a cult. the milk was the first to join. dad tried to negotiate. we now live in the vegetable drawer
Every bird turned into a small Italian man. They still sat on wires. Nobody minded. The pasta got better.
coffee machine broke again. Linda from HR has a sword now. we barricaded the copy room. tell my wife i replied all
`,
  tender: `
I played grandma's last voicemail on the bus. she said dont forget your coat. its july. i wore the coat anyway
He does not know my name now. I bring him oranges every Sunday. Today he peeled one and gave me half. Just like when I was small.
The old dog could not climb the stairs. So Ben moved his mattress down. They slept side by side all winter. Ben still sleeps there.
She practised the braid on a mop. Her stepdaughter had asked only once. It came out crooked. The girl wore it for three days.
Two strangers shared an umbrella. He walked a mile out of his way. Fifty years later he still takes the wet side. She pretends not to notice.
the robot didnt know what love was. it watered her plants after she was gone. one spring they flowered. it carried one to her grave
My father never said much. When I left he checked my tyres twice. I found a note in the glovebox. It said proud of you.
The boy left half his lunch on the bench each day. The old man left a paper crane. They never spoke. The boy kept every one.
We had not talked in six years. I called at midnight. My sister picked up on the first ring. She said I will put the kettle on.
The baby gripped his thumb. He had been so afraid. He sang the only song he knew. She fell asleep on his chest.
`,
  epic: `
The horns sounded over the pass. Ten thousand riders came down. Asha raised the broken standard. The line held.
The sun was dying. The last ship carried a spark across the void. Its pilot flew into the core. A new morning rose on nine worlds.
captain bob fired the cannons. the kraken rose from the deep. the crew fought for three days. they sailed home as legends
She climbed for seven years. At the top the gods were waiting. She demanded fire for her people. They did not dare refuse.
The farm boy pulled the blade from the ice. The clans knelt. They marched on the black tower. It fell by morning.
The machines took the cities. One mechanic built a giant from scrap. It met them at the bridge. Humanity was free.
The sea rose against the island. The people chained their boats together. They rowed through the heart of the hurricane. Their song is still sung.
The wizard broke the seventh seal. Dragons darkened the sky. The queen rode out alone. Her name outlived the mountains.
We were the last squad on the wall. The swarm came at dusk. We held the gate until the fleet arrived. Not one step back.
The exile returned with an army of wolves. The usurper waited in the hall. They fought from moonrise to dawn. The crown was hers.
`,
  chill: `
It rained all day. I made some tea. The cat took the good chair. We watched the drops race.
no plans today. stayed in bed till noon. ate cereal on the balcony. might do it again tomorrow
The boat was not going anywhere. The fish were not biting. Sam tipped his hat over his eyes. The water lapped.
We took the long road. The windows were down. Some old song was on. Nobody checked the time.
The laundromat was empty and warm. The dryers turned. I read the same page twice. It was enough.
A capybara got in the hot spring. An orange floated by. Another capybara got in. That was the whole day.
The campfire burned low. Someone picked at a guitar. The stars came out. We let the night go by.
She watered the tomatoes. A bee inspected the lavender. The neighbour waved. Lunch could wait.
late train home, nearly empty. headphones on. the city lights slid past. i almost missed my stop and didnt mind
The bookshop had no customers. Snow settled on the sill. Theo sorted a shelf he had already sorted. The clock ticked along.
`,
};
