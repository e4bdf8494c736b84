import '@/i18n';

import { formatTimeAgo } from './formatTimeAgo';

const NOW = Date.parse('2027-01-11T12:00:00Z');

it.each([
  ['2027-01-11T12:05:00Z', 'Just now'],
  ['2027-01-11T11:59:30Z', 'Just now'],
  ['2027-01-11T11:58:00Z', '2 min ago'],
  ['2027-01-11T09:00:00Z', '3 h ago'],
  ['2027-01-10T11:00:00Z', '1 day ago'],
])('formats %s as %s', (timestamp, expectedText) => {
  expect(formatTimeAgo(timestamp, NOW)).toBe(expectedText);
});
