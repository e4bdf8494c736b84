export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  hero: 28,
  card: 22,
  button: 18,
  control: 14,
  thumbnail: 12,
  full: 999,
} as const;

export const SCREEN_GUTTER = spacing.lg;
export const MIN_TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 60;
/** The limit of the system's text size for all but the largest type. */
export const MAX_FONT_SCALE = 2;
/** The limit for text in a space that cannot grow or scroll, such as a header or a column. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export type Gradient = readonly [string, string];

/** Colors that are the same in both color schemes. */
export const fixedColors = {
  ink: '#211B3D',
  white: '#FFFFFF',
  scrim: '#08051AB3',
  actionGradient: ['#FFB74D', '#F57C00'],
  proGradient: ['#7C3AED', '#5B21B6'],
  goldGradient: ['#FCD34D', '#F5A623'],
  awards: { gold: '#FCD34D', silver: '#D8DEE9', bronze: '#E7A977' },
  /** For avatars, icon tiles and pictures. `ink` is legible on each. */
  pastels: {
    pink: '#F9A8D4',
    green: '#81C784',
    blue: '#64B5F6',
    amber: '#FFB74D',
    lilac: '#C4B5FD',
    teal: '#5EEAD4',
    coral: '#FCA5A5',
  },
} as const;

const PASTEL_COLORS = Object.values(fixedColors.pastels);

/** Cycles through `fixedColors.pastels`. */
export function getPastelColor(index: number): string {
  return PASTEL_COLORS[index % PASTEL_COLORS.length] ?? fixedColors.pastels.pink;
}

/** Appends `opacity` (0 to 1) to a `#RRGGBB` color. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
