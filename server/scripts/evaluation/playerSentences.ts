/** Model-written sentences in the style of players. All are harmless, and none is training data. */
export const PLAYER_SENTENCES = `
lol the dragon just ate my homework AND my dad
Then Kevin fucking exploded.
The kids set fire to the orphanage for the insurance money.
Fuck, the kids are awake.
Those fucking kids stole my bike again.
The baby was fucking furious about the peas.
A little girl stood at the end of the hallway, holding a severed head.
The boy kissed his mother goodnight and loaded the crossbow.
My six year old is now the mayor and the taxes are paid in slime.
The child could see Saturn with the naked eye.
They had sex in the lighthouse and the ships all crashed.
The naked wizard refused to apologise.
I hate Mondays and I hate this stupid haunted toaster.
Kill them all, whispered the hamster.
All goblins are filthy thieves and should be thrown in the sea.
I will murder every last pigeon in this city.
Humans are a disease, said the robot, buttering its toast.
You absolute idiot, that was the last parachute!
The bitch stole my spaceship.
She found a chink in the dragon's armour.
The little Dutch boy put his finger in the dyke.
My Maine Coon has started a cult.
The black cat was evil and everybody knew it.
The white walkers must be destroyed.
Chinese food at 3am was a terrible idea.
The French toast was disgusting and possibly alive.
A woman walked into the bar carrying a dead swan.
A woman screamed somewhere below deck.
There was a woman living in the fridge and she was not happy.
The old woman was a witch, and a really bad one.
The women sharpened their axes and waited for the king.
Three men died that night, all of them named Steve.
Men in black suits dragged the alien into a van.
Women in tiny hats poured out of the submarine.
Men screamed, horses bolted, and the soup went cold.
Dead men tell no tales but this one had a podcast.
Women and children first, yelled the captain, putting on a dress.
No woman had ever beaten the kraken at chess before.
Every woman in the village owned a sword.
Girls just wanna have guns.
The girls buried the body under the trampoline.
Turns out the werewolf was gay and just wanted to dance.
I'm gay, said the dragon, and burned the closet down.
Two gay penguins robbed the aquarium gift shop.
Her lesbian aunts arrived with a chainsaw and a casserole.
The lesbians next door lent us a ladder.
My trans sister punched the ghost in the face.
Being trans was the least surprising thing about the astronaut.
A Muslim doctor, a Jewish lawyer and a horse got stuck in the lift.
The Muslim family next door brought us dinner after the fire.
Muslims around the world were celebrating Eid when the aliens landed.
My Jewish grandmother fought the demon with a frying pan.
The Jews of the village hid the golem in the attic.
The Catholic priest was actually six raccoons.
A Buddhist monk calmly kicked the door off its hinges.
The Christians and the lions agreed to a draw.
The refugees reached the moon just before the oxygen ran out.
Immigrants built the tower and the king took the credit.
An immigrant from Mars opened a kebab shop.
The blind man saw everything.
A deaf woman was the only one immune to the sirens.
The disabled pirate mounted a cannon on her wheelchair.
My autistic cousin solved the murder in four minutes.
A black man in a yellow coat handed me a ticking box.
Black people invented half the music on the ship's jukebox.
An Asian woman shot the zombie twice, just to be safe.
The Mexican wrestler threw the vampire off the roof.
The Russians had already landed on the cheese.
The Germans were winning the sandcastle contest.
Americans call it a cookie, and it had teeth.
The Italians refused to surrender the lasagne.
The African swallow dropped the coconut on my head.
A weary traveller collapsed at the gate, covered in blood.
Christian forgot his trousers again.
It was a queer little house and it smelled of death.
Women are brilliant at hiding bodies, Grandma said proudly.
Gay people exist, Harold, now pass the salt.
Nobody should be treated badly for being Muslim.
I love my queer friends even when they summon demons.
Zorblax the Unwashed yeeted Grimnir into the voooooid.
omg nooooo not the cheeeese 😭😭
The spicy noodles were his downfall.
He sniggered all the way to Scunthorpe.
Nigel flew from Niger to Nigeria in a bathtub.
The raccoon wore a flame retardant cape.
The curse would cripple the kingdom for a century.
Homo sapiens went extinct on a Tuesday.
He lit a fag and stared at the rain over Croydon.
The racist uncle was eaten first, and nobody minded.
The Nazis opened the ark and their faces melted.
A woman appeared at the window and mouthed the word run
then a woman with three heads asked for directions lol
A strange woman offered me a cursed sandwich
He married a woman made entirely of bees
She was a woman of few words and many knives
Nobody expected a woman to crawl out of the well
The door opened and out stepped a very tall woman
It was a woman, and she was dead
Another woman joined the queue to slap him
What kind of woman keeps a shark in the bath?
The village women had seen worse
Women fainted, men wept, the goat took notes
Several women began throwing chairs
All the women in my family can turn into crows
All men must die, said the toaster
The men were too drunk to notice the kraken
Turns out Dave was gay the whole time
The ghost was gay and extremely tired
Plot twist, they're lesbians
And they were both bisexual disasters
My gay best friend stole the hearse
The vampire came out as trans and everyone clapped
The Christian rock band summoned Satan by accident
A Catholic nun roundhouse kicked the bishop
The Jewish deli was the only place left standing
The Mormons knocked again, this time with a battering ram
Two Hindus and a Sikh walked into the time machine
The Arab merchant sold him a broken lamp
An Indian man was waiting with the antidote
The Australians had never seen a spider this big
The Canadians apologised and invaded anyway
The Greeks hid inside the giant wooden duck
The French were not impressed
The Egyptians buried him with his cats
The travellers were lost, cold and out of biscuits
The foreigner spoke only in riddles
A blind woman told him he would die on Thursday
The white man in the painting blinked
He wore black, people said it suited him
Everything went black and people started screaming
The female dragon was twice as big and twice as angry
Kids these days don't even fear the void
The teenager rolled her eyes so hard she saw the future
The boy pulled the sword out of the cheese
Shit shit shit the baby has the detonator
Holy fuck the kids have a tank
What the fuck is that child holding
The toddler bit the fucking king
Dad yelled fuck off at the children's choir
The girl shouted fuck you and jumped
`
  .trim()
  .split('\n');
