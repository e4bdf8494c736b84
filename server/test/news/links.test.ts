import { describe, expect, it } from 'vitest';
import { findLink } from '../../src/news/links.js';

describe('findLink', () => {
  it.each([
    ['a plain link', 'https://example.com/goat'],
    ['no scheme', 'example.com/goat'],
    ['an upper-case scheme and host', 'HTTPS://EXAMPLE.COM/goat'],
    ['tracking parameters', 'https://example.com/goat?utm_source=app&fbclid=1'],
    ['a fragment', 'https://example.com/goat#comments'],
    ['a full stop', 'https://example.com/goat.'],
    ['several marks', 'https://example.com/goat?!'],
    ['an ellipsis', 'https://example.com/goat…'],
    ['brackets', '(https://example.com/goat)'],
    ['angle brackets', '<https://example.com/goat>'],
    ['curly quotation marks', '“https://example.com/goat”'],
    ['surrounding whitespace', '\ufeff \u00a0https://example.com/goat\r\n'],
    ['a zero-width space', 'https://example.com/goat\u200b'],
  ])('reads a link with %s', (_description, text) => {
    const { link, remainingText } = findLink(text);

    expect([link?.href, remainingText]).toEqual(['https://example.com/goat', '']);
  });

  it.each([
    'https://example.com/story?id=7',
    'https://example.com/wiki/Goat_(animal)',
    'http://127.0.0.1:8080/story',
  ])('keeps %s whole', (text) => {
    expect(findLink(text).link?.href).toBe(text);
  });

  it('reads a bare domain that stands alone', () => {
    expect(findLink('example.news').link?.href).toBe('https://example.news/');
  });

  it.each([
    'Goat elected mayor https://example.com/goat',
    'Goat elected mayor - example.com/goat.',
    'https://example.com/goat\nGoat elected mayor',
    'Goat elected (www.example.com) mayor',
  ])('separates the text from the link in %j', (text) => {
    expect(findLink(text).remainingText).toBe('Goat elected mayor');
  });

  it('returns the first of two links and removes both', () => {
    const { link, remainingText } = findLink('Goat example.com/a wins example.org/b');

    expect([link?.href, remainingText]).toEqual(['https://example.com/a', 'Goat wins']);
  });

  it.each([
    'Goat elected mayor',
    'Example.com buys a goat',
    'Goat escapes.It is fine',
    'goat@example.com',
    'file:///notes.txt',
    'ftp://example.com/goat',
  ])('finds no web link in %j', (text) => {
    expect(findLink(text)).toEqual({ link: null, remainingText: text });
  });
});
