import { describe, expect, it } from 'vitest';
import { extractHeadline } from '../../src/news/pageHeadline.js';

describe('extractHeadline', () => {
  it.each([
    [
      'the Open Graph title first',
      '<title>Home</title><meta property="og:title" content="Goat wins vote">',
    ],
    [
      'the title when the Open Graph title is empty',
      '<meta property="og:title"><title>Goat wins vote</title>',
    ],
    ['the first heading when there is no title', '<h1>Goat <em>wins</em> vote</h1><h1>More</h1>'],
    ['a title without its site name', '<title>Goat wins vote | The Daily Example</title>'],
    ['a title with entities and line breaks', '<title>\n  Goat&nbsp;wins\r\n vote </title>'],
  ])('reads %s', (_description, html) => {
    expect(extractHeadline(html)).toBe('Goat wins vote');
  });

  it('truncates a title to 300 code points', () => {
    expect(extractHeadline(`<title>${'🐐'.repeat(400)}</title>`)).toBe('🐐'.repeat(300));
  });

  it('stops reading a page of deeply nested elements', () => {
    expect(extractHeadline(`${'<b>'.repeat(600_000)}<h1>Goat</h1>`)).toBeNull();
  });
});
