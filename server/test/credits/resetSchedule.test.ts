import { expect, it } from 'vitest';
import { getNextResetTime } from '../../src/credits/resetSchedule.js';

const ANCHOR = new Date('2027-01-31T23:30:00Z');

it.each([
  ['the anchor itself', '2027-01-31T23:30:00Z', '2027-02-28T23:30:00Z'],
  ['a reset in a short month', '2027-02-28T23:30:00Z', '2027-03-31T23:30:00Z'],
  ['a moment before a reset', '2027-04-30T23:29:59Z', '2027-04-30T23:30:00Z'],
  ['a year of absence that ends in a leap year', '2028-02-10T00:00:00Z', '2028-02-29T23:30:00Z'],
])('schedules the next reset after %s', (_description, now, expected) => {
  expect(getNextResetTime(ANCHOR, new Date(now))).toEqual(new Date(expected));
});
