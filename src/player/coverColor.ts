import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import type { Track } from '@/api/types';
import type { Theme } from '@/theme/themes';

extend([a11yPlugin]);

const LIGHTNESS_STEP = 0.01;
/** A higher saturation looks neon on a light screen. */
const MAX_SATURATION_PERCENT = 55;

/** The cover's colour, darkened or lightened until all of the theme's text has WCAG AA contrast. */
export function getCoverColor(
  { dominantColor }: Pick<Track, 'dominantColor'>,
  { colors, isDark }: Theme,
): string {
  const textColors = [colors.text, colors.textSecondary, colors.accent];
  const { h, s, l } = colord(dominantColor ?? colors.primary).toHsl();
  // Doubling the saturation offsets the grey cast that darkening or lightening adds.
  let color = colord({ h, s: Math.min(s * 2, MAX_SATURATION_PERCENT), l });
  while (!textColors.every((textColor) => color.isReadable(textColor))) {
    color = isDark ? color.darken(LIGHTNESS_STEP) : color.lighten(LIGHTNESS_STEP);
  }
  return color.toHex();
}
