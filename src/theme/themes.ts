import { applyOpacity, type Gradient } from './tokens';

export type ColorScheme = 'dark' | 'light';

/** A part of the app with its own accent. My Stories and the Reveal belong to `write`. */
export type Area = 'write' | 'radio' | 'profile';

const schemeColors = {
  dark: {
    background: '#14102A',
    surface: '#1E1740',
    surfaceRaised: '#251B4D',
    /** Translucent, so that a control suits a card, a gradient or a cover's color behind it. */
    control: applyOpacity('#C4B5FD', 0.1),
    text: '#F5F3FF',
    textSecondary: '#B0A6D9',
    border: applyOpacity('#C4B5FD', 0.16),
    track: applyOpacity('#C4B5FD', 0.16),
    primary: '#7C3AED',
    primaryText: '#C4B5FD',
    success: '#34D399',
    error: '#FF6B6B',
  },
  light: {
    background: '#F3F0FC',
    surface: '#FFFFFF',
    surfaceRaised: '#EDE4FB',
    control: applyOpacity('#FFFFFF', 0.7),
    text: '#211B3D',
    textSecondary: '#5F5685',
    border: applyOpacity('#7C3AED', 0.16),
    track: applyOpacity('#7C3AED', 0.14),
    primary: '#7C3AED',
    primaryText: '#5B21B6',
    success: '#047857',
    error: '#C62828',
  },
};

interface AreaPalette {
  /** For text and icons. */
  accent: string;
  /** For bars, rings and switches, which need no text contrast. */
  accentFill: string;
  backdrop: string;
  heroGradient: Gradient;
}

const areaPalettes: Record<ColorScheme, Record<Area, AreaPalette>> = {
  dark: {
    write: {
      accent: '#FFB74D',
      accentFill: '#FFB74D',
      backdrop: '#3A1F12',
      heroGradient: ['#2A1730', '#4A2408'],
    },
    radio: {
      accent: '#F9A8D4',
      accentFill: '#F9A8D4',
      backdrop: '#3F0F5C',
      heroGradient: ['#3B0764', '#7A1242'],
    },
    profile: {
      accent: '#C4B5FD',
      accentFill: '#A78BFA',
      backdrop: '#331A6B',
      heroGradient: ['#251B4D', '#4C1D95'],
    },
  },
  light: {
    write: {
      accent: '#9A4A08',
      accentFill: '#F57C00',
      backdrop: '#FFE6C7',
      heroGradient: ['#FFF8EF', '#FFE2BA'],
    },
    radio: {
      accent: '#BE185D',
      accentFill: '#DB2777',
      backdrop: '#FDE7F4',
      heroGradient: ['#F5EBFF', '#FDE0EF'],
    },
    profile: {
      accent: '#5B21B6',
      accentFill: '#7C3AED',
      backdrop: '#EEE7FF',
      heroGradient: ['#FAF7FF', '#E2D6FD'],
    },
  },
};

export interface Theme {
  isDark: boolean;
  heroGradient: Gradient;
  colors: (typeof schemeColors)[ColorScheme] &
    Omit<AreaPalette, 'heroGradient'> & { accentSoft: string };
}

export type ColorName = keyof Theme['colors'];

function createTheme(scheme: ColorScheme, area: Area): Theme {
  const { heroGradient, ...areaColors } = areaPalettes[scheme][area];
  const isDark = scheme === 'dark';
  const accentSoft = applyOpacity(areaColors.accentFill, isDark ? 0.18 : 0.12);
  return { isDark, heroGradient, colors: { ...schemeColors[scheme], ...areaColors, accentSoft } };
}

function createAreaThemes(scheme: ColorScheme): Record<Area, Theme> {
  return {
    write: createTheme(scheme, 'write'),
    radio: createTheme(scheme, 'radio'),
    profile: createTheme(scheme, 'profile'),
  };
}

export const themes: Record<ColorScheme, Record<Area, Theme>> = {
  dark: createAreaThemes('dark'),
  light: createAreaThemes('light'),
};
