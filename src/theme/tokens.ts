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

export type Gradient = readonly [string, string];

/** Colours that are the same in both colour schemes. */
export const fixedColors = {
  ink: '#211B3D',
  white: '#FFFFFF',
  scrim: '#08051AB3',
  actionGradient: ['#FFB74D', '#F57C00'],
  proGradient: ['#7C3AED', '#5B21B6'],
  awards: { gold: '#FCD34D', silver: '#D8DEE9', bronze: '#E7A977' },
  avatars: ['#F9A8D4', '#81C784', '#64B5F6', '#FFB74D', '#C4B5FD', '#5EEAD4', '#FCA5A5'],
} as const;

/** Appends `opacity` (0 to 1) to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
