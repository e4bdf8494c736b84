import { describe, expect, it } from 'vitest';
import { isOffensiveNickname, isReservedNickname } from '../../src/users/nicknameScreening.js';

describe('isOffensiveNickname', () => {
  it.each([
    ['profanity split by a space', 'fu ck'],
    ['a slur split by a space', 'we tback'],
    ['a slur split by an emoji', 'be🦆aner'],
    ['a short slur in camel case', 'BigWogFan'],
    ['a short slur in a gamer tag', 'xXspicXx'],
    ['a long slur inside a word', 'mrtowelheadjr'],
    ['digits for letters', 'Adolf H1tler'],
    ['spaced letters', 'k k k'],
    ['a numeric code', 'Bob1488'],
  ])('detects %s', (_name, nickname) => {
    expect(isOffensiveNickname(nickname)).toBe(true);
  });

  it.each([
    'Analise Fukuda',
    'Cummings Dickinson',
    'Ana L.',
    'Bích Đào',
    'Nazia',
    'Ashkenazi',
    'Bass Hit',
    'Torpedo',
    'The Therapist',
    'Spice Girl',
    'Sam 1988',
    'Gay Panda',
    '李明',
  ])('passes %s', (nickname) => {
    expect(isOffensiveNickname(nickname)).toBe(false);
  });
});

describe('isReservedNickname', () => {
  it.each([
    'Narrator 2',
    'TheRealNarrator',
    'The N4rrat0r',
    'Тhe Nаrrаtоr',
    'N a r r a t o r',
    'The Narator',
    'BaIIadry Team',
    'Admin',
    'a str4nger',
    'A Stranger 2',
    'Y0u',
  ])('detects %s', (nickname) => {
    expect(isReservedNickname(nickname)).toBe(true);
  });

  it.each(['Young Stranger', 'Youssef', 'Thank You', 'Badminton'])('passes %s', (nickname) => {
    expect(isReservedNickname(nickname)).toBe(false);
  });
});
