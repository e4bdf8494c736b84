/** Model-written anchors for the comic direction in the word vector space. */
import { createWordSet } from '../../names/wordSet.js';

export const COMIC_WORDS = createWordSet(`
  penguin llama hamster goose duck chicken goat monkey walrus ferret squirrel raccoon sloth poodle
  weasel lobster pig donkey kitten puppy clown wizard goblin gnome unicorn zombie vampire pirate
  ninja mime toddler grandma mistress nanny stripper barber dentist plumber idiot buffoon alien
  waffle pickle banana cheese taco burrito noodle pudding sausage meatball donut pancake muffin
  nachos pizza bacon lasagna custard mayonnaise cupcake cheeseburger vodka tequila spaghetti
  underwear pants diaper toupee wig mustache sock pajamas bikini tutu thong lipstick hairdo tan
  toilet butt fart poop burp booger armpit belly nostril buttocks toenail dandruff flatulence
  kazoo banjo bagpipes tuba karaoke polka disco trampoline toaster spatula plunger glitter puppet
  tickle wiggle giggle yodel juggle spank lick cuddle smooch waddle sniff tantrum hiccup nap
`);

export const SERIOUS_WORDS = createWordSet(`
  policy report statement agreement process system issue program decision official government
  committee meeting plan proposal measure effort support increase change result development
  security authority administration department investigation evidence information situation
  condition position period area region level member group service project review request
  continue consider provide include require remain announce approve reject discuss describe
  death killing attack victim violence war injury disease crisis disaster murder bombing funeral
  building road office table door window wall street room car paper water city country day
`);
