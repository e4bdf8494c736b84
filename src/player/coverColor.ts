import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import type { Track } from '@/api/types';
import type { Theme } from '@/theme/themes';

extend([a11yPlugin]);

const LIGHTNESS_STEP = 0.01;
/** Offsets the grey cast of a colour that is moved towards black or white. */
const SATURATION_BOOST = 0.25;

/** The cover's colour, darkened or lightened until all of the theme's text has WCAG AA contrast. */
export function getCoverColor(
  { dominantColor }: Pick<Track, 'dominantColor'>,
  { colors, isDark }: Theme,
): string {
  const textColors = [colors.text, colors.textSecondary, colors.accent];
  let color = colord(dominantColor ?? colors.primary).saturate(SATURATION_BOOST);
  while (!textColors.every((textColor) => color.isReadable(textColor))) {
    color = isDark ? color.darken(LIGHTNESS_STEP) : color.lighten(LIGHTNESS_STEP);
  }
  return color.toHex();
}
