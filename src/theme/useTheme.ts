import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { themes, type Area, type Theme } from './themes';
import { useThemeStore } from './themeStore';

export const AreaContext = createContext<Area>('write');

/** Returns the theme of `area`, which defaults to that of the enclosing `Screen`. */
export function useTheme(area?: Area): Theme {
  const enclosingArea = use(AreaContext);
  const preference = useThemeStore((state) => state.preference);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return themes[preference === 'system' ? systemScheme : preference][area ?? enclosingArea];
}

/** Returns a hook that yields the styles of `buildStyles`, which runs once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
