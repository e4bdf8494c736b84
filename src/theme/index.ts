export type { Area, ColorName } from './themes';
export { useIsThemeHydrated, useThemeStore, type ThemePreference } from './themeStore';
export * from './tokens';
export { typography, type TextVariant } from './typography';
export { useAppFonts } from './useAppFonts';
export { useIsLargeText } from './useIsLargeText';
export { AreaContext, createStylesHook, useTheme } from './useTheme';
