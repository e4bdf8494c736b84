/** Model-written anchors for estimating how comic any word is from its vector. */
import { createWordSet } from '../../language/wordSet.js';

export const COMIC_WORDS = createWordSet(`
  penguin llama hamster goose duck chicken goat monkey walrus ferret squirrel raccoon sloth poodle
  weasel lobster pig donkey kitten puppy cat dog cow frog turtle pigeon baboon gorilla hippo moose
  rabbit skunk dinosaur kittens puppies monkeys squirrels chickens cats pigs ducks goats pets
  clown wizard goblin gnome unicorn zombie vampire pirate ninja mime toddler grandma mistress nanny
  stripper barber dentist plumber idiot buffoon alien witch ghost elf troll leprechaun mermaid robot
  baby mommy girlfriend boyfriend wife hairdresser babysitter magician psychic therapist cheerleader
  clowns aliens zombies toddlers idiots morons babies witches martians hippies nerds santa
  waffle pickle banana cheese taco burrito noodle pudding sausage meatball donut pancake muffin
  nachos pizza bacon lasagna custard mayonnaise cupcake cheeseburger vodka tequila spaghetti beer
  sandwich cookie cake pie candy snack soup potato ketchup hamburger tacos cookies donuts snacks
  lunch buffet barbecue booze
  underwear pants diaper toupee wig mustache sock pajamas bikini tutu thong lipstick hairdo tan
  hair haircut beard makeup costume bra panties diapers wigs shampoo deodorant tattoo manicure
  toilet butt fart poop burp booger armpit belly nostril buttocks toenail dandruff flatulence
  bathroom bathtub shower diarrhea constipation hangover baldness odor nose brain ego stupidity
  kazoo banjo bagpipes tuba karaoke polka disco trampoline toaster spatula plunger glitter puppet
  circus kindergarten daycare playground sandbox toy doll crayon balloon cartoon bingo ballet
  striptease seance exorcism sleepover prom honeymoon bedtime massage pillow toys crayons dolls
  tickle wiggle giggle yodel juggle spank lick cuddle smooch waddle sniff tantrum hiccup nap
  kiss hug dance sing eat marry seduce flirt bake shave bathe cry whine snore drool vomit moon
  tickles kisses hugs dances sings eats marries licks cries spanks dancing kissing eating
  naked drunk smelly sexy stupid imaginary fluffy chubby bald hairy silly goofy
`);

export const SERIOUS_WORDS = createWordSet(`
  policy report statement agreement process system issue program decision official government
  committee meeting plan proposal measure effort support increase change result development
  security authority administration department investigation evidence information situation
  condition position period area region level member group service project review request
  continue consider provide include require remain announce approve reject discuss describe
  death killing attack victim violence war injury disease crisis disaster murder bombing funeral
  building road office table door window wall street room car paper water city country day
  says said told warns calls urges seeks faces takes makes gets gives shows finds leaves wants
  went came looked turned walked asked started stopped opened moved waited thought knew
  president senator minister leader judge lawyer police military court election campaign vote
  tax budget trade market company bank health law bill deal ban order news media video email
  time year week people man woman thing way life world home work house part place number
  new big good bad first last top high long former major real possible likely important
  smith johnson david michael washington london china russia america europe
`);
