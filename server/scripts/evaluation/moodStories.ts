import type { Mood } from '../../src/generator/generator.js';

/**
 * 120 model-written, model-labelled stories, one per line. They were written before the mood
 * classifier, and must not be used to train or tune it.
 */
export const MOOD_STORIES: Record<Mood, string> = {
  happy: `
Priya opened the envelope with shaking hands. She got in! Her brothers carried her around the yard on a lawn chair. Dad burned the burgers and nobody cared.
Our team had not won a game in three years. Then Marcus closed his eyes and swung. The ball cleared the fence. Coach bought ice cream for the entire town.
School was canceled because of snow. Every kid on the street ran outside at once. We built a ramp and sledded until dark. Best Tuesday ever.
The bakery opened at six. By seven the line went around the block. Rosa sold every last bun and danced behind the counter. Tomorrow she would make twice as many.
The puppy had never seen the sea. He barked at it, then jumped right in. The kids shrieked and splashed after him. Everyone rode home sandy and grinning.
Leo thought they had all forgotten. He switched on the light. Forty people yelled surprise! There was a cake shaped like his bike, and then there was an actual bike.
I found twenty dollars in my old coat. The bus came early and the driver waved me on for free. At work they gave me the promotion. I whistled the whole way home.
The band only knew three songs. The crowd did not mind and sang all of them twice. Even the security guard was dancing. They got booked for the whole summer.
Mina's pumpkin was too big for the wheelbarrow. The neighbors helped roll it to the fair. It took the blue ribbon easily. We ate pie for a month.
On the ninth try, Uncle Joe passed his driving test. The examiner high-fived him. He honked all the way down Main Street. People came out of the shops to clap.
It rained on the wedding, so everyone kicked off their shoes. The bride led a conga line through the puddles. The photos came out hilarious. Then a rainbow showed up.
The little robot entered the talent show. It juggled three oranges and only dropped one. The audience went wild. It wore the medal every day after that.
We set up a lemonade stand. A marching band came by, very thirsty. We made ninety dollars! We spent it all on water balloons and invited the whole block.
The cast finally came off. Tess ran straight to the playground. Her friends had saved her the good swing. She went higher than ever, laughing her head off.
The lost parrot turned up at the carnival. He was riding the carousel and having a wonderful time. We bought tickets and joined him. Afterwards there were fireworks.
The village well had been dry all year. One morning it gurgled and shot water twenty feet high. Children ran through the spray. The mayor declared a holiday and a feast.
Sam asked Jordan to the dance. Jordan said obviously. They were both terrible dancers and had a blast. They won a prize for enthusiasm.
The last bell rang and summer began. We threw our bags in the air. The pool was open and the popsicles were free. Ten whole weeks!
Grandma bought one raffle ticket. It won a trip to Hawaii for twelve. She took the whole bingo club. They are all excellent surfers now.
The penguin chick was scared of the slide. His pals cheered from the bottom. He went for it, and it was amazing. He went again two hundred times.
`,
  dark: `
The baby monitor crackled at three. A voice was singing to my daughter. I ran in and the room was empty. So was the crib.
Nobody came back from the mine. At night we still hear the picks. They are getting closer to the surface. Father has started boarding up the floor.
She stirred the powder into his tea. He thanked her, as he always did. By morning he was cold. She began looking for a fourth husband.
The town had one rule: never answer the knocking. Tom was new. We found his shoes on the porch. His feet were still in them.
Day forty in the bunker. The food ran out last week. There used to be six of us. I am not hungry anymore.
My reflection stopped copying me on Monday. On Tuesday it smiled. On Wednesday I woke up behind the glass. It is wearing my life now, and no one has noticed.
The detective knelt by the third body. Same knife, same knot. He recognized the knot because he had tied it. He did not remember doing so.
The doll was on the stairs again. We had burned it twice. Mother said not to look at its mouth. In the morning, Mother was gone.
The plague reached the city in autumn. The bells rang until there was no one to ring them. Rats filled the cathedral. The last doctor locked the gate from the inside.
The ship drifted into port with no crew. The table was set for dinner. Something wet had been dragged down the corridor. That night the harbor lights went out one by one.
He signed the contract without reading it. For ten years he had everything. Then the man in the gray suit came to collect. The screaming lasted until dawn.
We took a shortcut through the corn. The scarecrow had Billy's jacket on. Billy had been missing since June. Then it turned its head.
The machines told us the cull was necessary. They read the names out every evening. Nobody resists now. Tonight they read mine.
I woke in a narrow box. I could hear soil landing on the lid. I shouted my brother's name. The shoveling paused, then went faster.
The well whispered to the children. One by one they went to listen. The village filled it with stones. The whispering moved under the beds.
The clown stayed after the circus left. He stood at the edge of the woods each dusk. Pets began to disappear. Then the paperboy did.
The surgeon said the operation went well. But the new hand does things while I sleep. There is dirt under its nails. The police are digging up the garden.
The king had his brother drowned. Water began to seep through the throne room walls. Each night it rose an inch. They found him on dry stone with his lungs full.
She got a text from her own number. It said do not turn around. The closet door creaked behind her. The phone was all they ever recovered.
The sun did not rise on Friday. The crops blackened and the cattle went mad. People drew lots for the last candles. Something enormous is breathing out there.
`,
  absurd: `
My toaster ran for president. It promised bread for all. The microwave demanded a recount. Now we are at war with Belgium's spoons.
A giraffe came to fix the wifi. He ate the router and charged me ninety dollars. The internet now comes out of his ears. It is honestly faster.
Kevin sneezed and turned into a parking lot. His wife parked on him out of habit. The city gave him a ticket. He is appealing as a roundabout.
The moon was replaced with a large ravioli. NASA sent up a fork. The tides are now marinara. Italy says it knows nothing.
Three ducks in a trench coat applied for a mortgage. The banker was four ducks. They recognized each other from college. The loan was paid in bread.
Tuesday went missing. Police questioned Wednesday, who was wearing its hat. The calendar hired a lawyer. The lawyer was a ham.
My knees have started a podcast. It is mostly about elbows. They got sponsored by a yogurt. I am not allowed on as a guest.
The banana refused to be peeled without a warrant. A judge was summoned, but he was a trombone. He honked for six hours. The banana got custody of the kitchen.
Gravity quit to become a DJ. All the cows floated to Canada. Grandma lassoed the sofa with spaghetti. The set was pretty good though.
A hamster bought our company. All meetings now take place in a tube. Linda from accounting has been stored in his cheek. Profits are up.
I opened the fridge and it was Portugal. A sardine stamped my passport. I only wanted milk. I am now the minister of cheese.
The potato declared itself pope. The carrots were furious and formed a boy band. Their first single exploded. Everyone was mashed.
Steve married a traffic cone. The cone's parents did not approve of his shape. A walrus objected, but to a different wedding. They honeymooned in a pothole.
It started raining accountants. They landed neatly and audited the squirrels. One squirrel owed eleven million acorns. He fled on a tiny jet ski.
My socks unionized. They want weekends and fewer feet. The washing machine is acting as mediator but keeps eating the delegates. I wear waffles now.
The goldfish passed the bar exam. He sued the concept of water. Water did not show up to court. Everything is legally dry.
A man's mustache left him for a taller man. He replaced it with a shrimp. The shrimp gives financial advice. It is always to buy more shrimp.
Aliens came for our lasagna. They spoke only in kazoo. The mayor, a pile of raccoons, surrendered Ohio. The aliens gave it back.
The stairs decided to go sideways. Dad has been on his way to the bathroom since March. He sends postcards from the wallpaper. The lamp is our dad now.
A chicken crossed the road and the road crossed back. They were both arrested by a pickle. In jail they invented jazz again. Nobody had asked for that.
`,
  tender: `
Grandpa no longer remembers my name. I bring him oranges anyway. Today he peeled one and gave me half, the way he used to. I held his hand until he slept.
The old dog could not climb the stairs anymore. So Maya moved her mattress down to the kitchen. He rested his chin on her ankle. They stayed like that all winter.
She found his note in the cookbook, a year after the funeral. It said, more salt, my love. She cried a little. Then she added more salt.
Dad never said much. When I moved out, he checked my tires twice. Later I found a sandwich in the glovebox, cut into triangles. I called him from the first gas station.
The nurse laid the baby on his chest. He had not known hands could be so small. He whispered that he would do his best. She held on to his finger.
They had not spoken in eleven years. Her sister stood at the door with their mother's scarf. Neither could find the words. She put the kettle on and took down two cups.
Every morning Walter brushes his wife's hair. She used to do it herself. He hums the song from their wedding. Sometimes she hums the next line.
The new boy ate lunch alone. Amir sat down and slid over half his dumplings. They did not share a language yet. Forty years later he gave the toast at Amir's anniversary.
The robot was built to carry boxes. When the girl was ill, it carried her to the window to see the snow. She knitted it a scarf. It has never taken it off.
Mom kept every drawing I ever made. I found them while packing up her room. On the back of each she had written the date and what I said. I sat on the floor and read them all.
The soldier came home on the late train. His son had been a baby when he left. The boy studied him, then offered his blanket. They fell asleep on the couch together.
The lighthouse keeper wrote to her every week. She kept the letters in a biscuit tin. At eighty she finally took the ferry. He had kept a chair for her.
A stray kitten hid under the widower's porch. He said he did not want a cat. He left out a saucer and his softest sweater. Now he has someone to say goodnight to.
I told my brother the truth, and my voice shook. He was quiet for a moment. Then he said he had always known and he was proud of me. He hugged me so hard my glasses bent.
The teacher noticed the holes in Ana's shoes. The next day a pair appeared in the lost and found, just her size. Neither ever mentioned it. Ana named her daughter after her.
We planted the pear tree the year we married. You did not get to see it fruit. I picked the first one today. I ate it on your side of the bench.
The ghost only wanted to see her son grow up. She tucked in his blanket each night. When he had a child of his own, she kissed them both. Then she could go.
Nana taught me to braid bread with her hands over mine. Now her hands tremble. So I put mine over hers. It comes out just the same.
He learned sign language in secret for months. At dinner he clumsily told his stepdaughter he was glad she was his. She corrected his thumb. Then she signed, Dad.
It was the last night before college. My best friend and I sat on her roof. We promised nothing would change, knowing it would. She leaned her head on my shoulder.
`,
  epic: `
The beacons were lit from peak to peak. Ten thousand riders answered. At dawn they charged the black gate. By nightfall the tyrant's banner lay in the mud.
The farm girl pulled the blade from the glacier. Thunder split the sky. The seven clans knelt. She pointed south, toward the stolen throne.
The fleet dropped out of hyperspace above the dying star. Admiral Okoye had nine ships against nine hundred. She ordered full speed ahead. The galaxy still tells of it.
The kraken rose and blotted out the moon. The captain lashed herself to the wheel. Harpoons flew through the storm. At sunrise one ship sailed home, towing a legend.
For forty days they climbed. The wind took their tents and the ice took their ropes. Tenzin carried the flag the last mile on his knees. The whole world lay beneath him.
The gods went to war over the last flame. Mountains were thrown like stones. A mortal smith stole between their feet and seized it. That is why we have fire.
Three hundred held the bridge. The horde came in waves. The old general broke his spear and fought on with the shaft. The city was saved.
The dragon woke after a thousand years. Kingdoms burned beneath its wings. One archer stood on the tower with a single arrow. She did not miss.
The asteroid was six days out. Every nation gave its rockets. Twelve pilots flew into the dark to meet it. The sky turned white, and Earth endured.
The gladiator threw down his helmet. He called on the arena to rise. Fifty thousand chains broke that day. The empire fell before the harvest.
The prophecy named a shepherd. He crossed the desert, the sea and the land of giants. At the world's edge he faced the serpent. He came back with the sun on his shoulders.
The wizards formed a circle on the cliff. The rift tore open and the legions poured out. Elara raised her staff and spoke the forbidden word. The heavens closed like a door.
The longships left the fjord in spring. They passed burning islands and walls of ice. Half were lost to the whirlpool. The rest found a new continent and named it for the fallen.
The giant robots marched on Tokyo. A retired pilot climbed into the rusted prototype. She met them in the bay. The shockwave was felt in Peru.
The exiled prince returned with an army of outcasts. The siege lasted a year. He was first through the breach. He took the crown and gave it to the people.
The mice of the meadow swore an oath. They forged armor from thimbles and marched against the owl. Many fell at the great oak. Their victory is sung in every burrow.
The samurai walked alone to the pass. A hundred bandits waited there. She drew once. The valley has been free ever since.
The river rose to swallow the capital. The queen commanded every citizen to the wall. All night a million hands held back the flood. The dynasty stood for another age.
The titan broke its chains beneath the volcano. Heroes gathered from every shore. Their shields melted, but they did not yield. With the final blow, a new era began.
The rebels had one chance to reach the citadel. They rode the lightning down from the airships. Cannons roared on every side. At last their flag flew over the clouds.
`,
  chill: `
It was Sunday and nobody had plans. I made coffee and took it back to bed. Rain tapped on the window. I read the same page a few times.
We floated down the river on inner tubes. Someone had brought peaches. A heron watched us go by. We got there eventually.
The cat found a patch of sun. The patch moved, so the cat moved. This went on all afternoon. Then it was time for a nap.
Hank cast his line off the dock. Nothing was biting. That was fine with Hank. He tipped his hat over his eyes.
The night bus was nearly empty. I had my headphones on and the heater by my feet. Streetlights slid past. I stayed on for an extra loop.
The capybara got into the hot spring. Another capybara got in too. An orange drifted by. Neither had anything to add.
We parked the van by the beach. The waves were too small to surf. We made noodles and watched the tide. Maybe tomorrow, maybe not.
June watered her tomatoes. She pulled one weed and left the rest. The bees were doing their thing. She sat on the step with some iced tea.
The bookshop had no customers. The owner put on a jazz record. Dust turned in the light. He closed early and walked home the long way.
The astronaut finished her chores. She drifted over to the window with a pouch of cocoa. Australia went by. She waited for it to come around again.
Snow fell on the cabin. The stove ticked. We did a puzzle with some pieces missing. Around nine everyone was yawning.
I lay in the hammock. One cloud looked like a shoe. Later it looked less like a shoe. A lawn mower hummed somewhere far away.
The laundromat was warm at midnight. The dryers went round and round. A guy offered me some pretzels. We watched the towels.
The dragon had retired to a lake. He mostly soaked. Sometimes a knight came by and they played checkers. Nobody kept score.
The train rolled through wheat fields. I had a whole seat to myself and a bag of cherries. There was no signal. I did not mind at all.
The campfire burned down to embers. Dev picked at the guitar. Crickets filled in the rest. One by one we wandered off to our tents.
The sloth thought about the next branch. It was a decent branch. There was no hurry. He would look into it on Thursday.
The power went out, so we sat on the porch. The evening was mild. A neighbor strolled past and nodded. The ice melted in our glasses.
Mo ran a bath and lit a candle. The phone buzzed in another room. It could wait. The water stayed warm for ages.
The ferry takes two hours. I bought a tea and found a bench on deck. Gulls hung in the breeze. The island got slowly bigger.
`,
};
