import { colord } from 'colord';

import { themes } from '@/theme/themes';

import { getCoverColor } from './coverColor';

describe.each(['dark', 'light'] as const)('in the %s scheme', (scheme) => {
  test.each(['#FFFFFF', '#000000', '#FFFF00', '#0000FF', null])(
    'secondary text has a contrast of 4.5 on the cover colour %s',
    (dominantColor) => {
      const theme = themes[scheme].radio;

      const coverColor = getCoverColor({ dominantColor }, theme);

      expect(colord(coverColor).contrast(theme.colors.textSecondary)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

test('a yellow cover gives an orange hue in the dark scheme', () => {
  const coverColor = getCoverColor({ dominantColor: '#F2C230' }, themes.dark.radio);

  expect(colord(coverColor).hue()).toBeLessThan(30);
});

test('a dark cover does not give a near-black backdrop', () => {
  const coverColor = getCoverColor({ dominantColor: '#05051A' }, themes.dark.radio);

  expect(colord(coverColor).toHsl().l).toBeGreaterThan(20);
});
