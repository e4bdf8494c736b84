import { pickItem, type RandomSource } from '../generator/random.js';

const ADJECTIVES = `Affable Baffled Brisk Candid Cautious Civil Curious Dapper Devout Dogged Drowsy
  Earnest Elusive Frank Frugal Gallant Genial Gloomy Hasty Humble Idle Jaunty Keen Lofty Lucid Mild
  Modest Nimble Obscure Offhand Patient Placid Polite Prompt Quiet Rakish Rueful Serene Solemn Spry
  Stoic Tactful Tardy Tidy Unruly Upbeat Vague Wary Wistful Zealous`.split(/\s+/);

const ANIMALS =
  `Albatross Alpaca Badger Beaver Bison Capybara Cormorant Crab Dormouse Eel Emu Ferret
  Finch Gecko Goose Hare Hedgehog Heron Ibex Jackdaw Kestrel Lemur Lobster Lynx Magpie Marmot Mole
  Moose Moth Narwhal Newt Ocelot Otter Owl Pelican Puffin Quail Raven Seal Shrew Snail Stoat Tapir
  Toad Trout Vole Walrus Wombat Wren Yak`.split(/\s+/);

export function generateAlias(random: RandomSource): string {
  return `${pickItem(random, ADJECTIVES)} ${pickItem(random, ANIMALS)}`;
}
