import { describe, expect, it } from 'vitest';
import { extractEmailCode, parseEmailAddress } from '../../src/text/email.js';

describe('parseEmailAddress', () => {
  it.each([
    ['  Ada@Example.COM\n', 'ada@example.com'],
    ['\u202Aada@example.com\u202C', 'ada@example.com'],
    ['ａｄａ＠example.com', 'ada@example.com'],
    ["o'neil+stories@mail.example.co.uk", "o'neil+stories@mail.example.co.uk"],
    ['ada@bücher.example', 'ada@bücher.example'],
  ])('reads %j as %s', (input, expected) => {
    expect(parseEmailAddress(input)).toBe(expected);
  });

  it.each([
    '',
    'ada',
    'ada@example',
    'ada@example.com.',
    'ada..l@example.com',
    'ada@example.com, bob@example.com',
    'ada@example.com\r\nBcc: bob@example.com',
    'ada\u0000@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('rejects %j', (input) => {
    expect(parseEmailAddress(input)).toBeNull();
  });
});

describe('extractEmailCode', () => {
  it.each([
    '012345',
    ' 012 345 ',
    '012-345',
    '０１２３４５',
    'Code 012345. Use it within 10 minutes.',
  ])('finds the code in %j', (input) => {
    expect(extractEmailCode(input)).toBe('012345');
  });

  it('keeps the digits of an unfinished code', () => {
    expect(extractEmailCode('01a2')).toBe('012');
  });
});
