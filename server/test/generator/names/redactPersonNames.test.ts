import { describe, expect, it } from 'vitest';
import { redactPersonNames } from '../../../src/generator/names/redactPersonNames.js';

describe('redactPersonNames', () => {
  it.each([
    [
      'sentence case',
      'Goat chases Helen Carter through a museum',
      'Goat chases someone through a museum',
    ],
    ['Title Case', 'Goat Chases Helen Carter Through Museum', 'Goat Chases someone Through Museum'],
    [
      'lower case',
      'goat chases helen carter through a museum',
      'goat chases someone through a museum',
    ],
    ['capitals', 'GOAT CHASES HELEN CARTER THROUGH MUSEUM', 'GOAT CHASES someone THROUGH MUSEUM'],
  ])('replaces a full name in %s', (_casing, text, expected) => {
    expect(redactPersonNames(text)).toBe(expected);
  });

  it.each(["'s", '’s'])('keeps the possessive %s', (clitic) => {
    expect(redactPersonNames(`Okonkwo${clitic} parrot escapes`)).toBe(
      `someone${clitic} parrot escapes`,
    );
  });

  it.each([
    ['a given name', 'goat bites sarah teapot at the fair'],
    ['an honorific', 'goat bites dr. teapot at the fair'],
    ['an occupation', 'Goat Bites Senator Teapot At The Fair'],
    ['a reporting verb', 'Teapot denies owning a goat'],
    ['a possessive', "TEAPOT'S GOAT ESCAPES AGAIN"],
    ['a capital letter', 'Goat bites Teapot at the fair'],
  ])('recognises a dictionary word as a surname from %s', (_cue, text) => {
    expect(redactPersonNames(text)).not.toMatch(/teapot/i);
  });

  it('replaces a common surname that is also a word', () => {
    expect(redactPersonNames('goat bites cook twice')).toBe('goat bites someone twice');
  });

  it.each([
    ['as the subject of prose', 'Teapot is my hero', 'someone is my hero'],
    ['as a form of address', 'where are you teapot', 'where are you someone'],
  ])('replaces a bare noun %s', (_role, text, expected) => {
    expect(redactPersonNames(text)).toBe(expected);
  });

  it('keeps a bare noun in a headline that follows a comment', () => {
    const text = 'You must read this: Goat opens bakery';

    expect(redactPersonNames(text)).toBe(text);
  });

  it('replaces a role that a name qualifies', () => {
    expect(redactPersonNames('Goat bites Okonkwo lawyer')).toBe('Goat bites someone');
  });

  it('keeps that word after an article', () => {
    expect(redactPersonNames('goat bites the cook')).toBe('goat bites the cook');
  });

  it.each([
    'Jean-Luc Dubois',
    "Siobhán O'Brien",
    '@some_handle',
    'Иван Петров',
    'bad bunny',
    'bin Salman',
  ])('replaces %s as one name', (name) => {
    expect(redactPersonNames(`Goat chases ${name} home`)).toBe('Goat chases someone home');
  });

  it.each([
    'Penguin steals 40 waffles in North Korea',
    "Ducks don't like Mondays",
    'Goat opens a café',
    'Goat walks into bank and is approved',
    '',
  ])('leaves text without a name unchanged: %j', (text) => {
    expect(redactPersonNames(text)).toBe(text);
  });
});
