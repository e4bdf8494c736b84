import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createModerator } from '../../src/generator/moderation/moderator.js';
import { redactPersonNames } from '../../src/generator/names/redactPersonNames.js';
import { getTodaysHeadlines } from '../../src/news/headlines.js';
import { INVENTED_HEADLINES } from '../../src/news/inventedHeadlines.js';

const NOON = new Date('2030-06-01T12:00:00Z');

describe('getTodaysHeadlines', () => {
  it('returns the same headlines throughout a UTC day', () => {
    expect(getTodaysHeadlines(new Date('2030-06-01T00:00:00Z'))).toEqual(
      getTodaysHeadlines(new Date('2030-06-01T23:59:59Z')),
    );
  });

  it('returns six new headlines on each of 21 days', () => {
    const headlines = Array.from({ length: 21 }, (_, day) =>
      getTodaysHeadlines(addDays(NOON, day)),
    );

    expect(new Set(headlines.flat()).size).toBe(6 * 21);
  });
});

describe('INVENTED_HEADLINES', () => {
  it('all pass moderation', async () => {
    const moderator = createModerator();

    const results = await Promise.all(
      INVENTED_HEADLINES.map((text) => moderator.moderateText({ text })),
    );

    expect(INVENTED_HEADLINES.filter((_, index) => !results[index]?.isAllowed)).toEqual([]);
  });

  it('lose no word to name redaction', () => {
    expect(INVENTED_HEADLINES.map(redactPersonNames)).toEqual(INVENTED_HEADLINES);
  });
});
