import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import type { Track } from '@/api/types';
import type { Theme } from '@/theme/themes';

extend([a11yPlugin]);

/** Where a hue is most saturated. */
const MID_LIGHTNESS_PERCENT = 50;
const LIGHTNESS_STEP = 0.01;
/** A higher saturation looks neon on a light screen. */
const MAX_SATURATION_PERCENT = 55;
/** Darkened yellow turns olive, so the dark theme replaces these hues with orange. */
const YELLOW_HUE_RANGE_DEG = { min: 30, max: 70 };
const ORANGE_HUE_DEG = 18;

/** The cover's hue, darkened or lightened until all of the theme's text has WCAG AA contrast. */
export function getCoverColor(
  { dominantColor }: Pick<Track, 'dominantColor'>,
  { colors, isDark }: Theme,
): string {
  const textColors = [colors.text, colors.textSecondary, colors.accent];
  const { h, s } = colord(dominantColor ?? colors.primary).toHsl();
  const isYellow = h >= YELLOW_HUE_RANGE_DEG.min && h <= YELLOW_HUE_RANGE_DEG.max;
  const hue = isDark && isYellow ? ORANGE_HUE_DEG : h;
  // Doubling the saturation offsets the grey cast that darkening or lightening adds.
  let color = colord({
    h: hue,
    s: Math.min(s * 2, MAX_SATURATION_PERCENT),
    l: MID_LIGHTNESS_PERCENT,
  });
  while (!textColors.every((textColor) => color.isReadable(textColor))) {
    color = isDark ? color.darken(LIGHTNESS_STEP) : color.lighten(LIGHTNESS_STEP);
  }
  return color.toHex();
}
