import { describe, expect, it } from 'vitest';
import { parseInviteCode } from '../../src/text/inviteCode.js';

describe('parseInviteCode', () => {
  it.each([
    'K70M1X',
    ' k7o-mlx ',
    'K 7 0 M I X',
    'Ｋ７０Ｍ１Ｘ',
    'balladry://join/K70M1X',
    'https://balladry.example/join/k70m1x?utm_source=chat',
    'Add a sentence to my story. The code is K70M1X.',
  ])('reads %j', (input) => {
    expect(parseInviteCode(input)).toBe('K70M1X');
  });

  it.each(['', 'K70M1', 'K70M1XX', 'K70M1U'])('finds no code in %j', (input) => {
    expect(parseInviteCode(input)).toBeNull();
  });
});
