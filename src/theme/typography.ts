import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android ignores `fontWeight` for fonts loaded at run time. */
const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifSemibold: 'Literata_600SemiBold',
} as const;

const { regular, semibold, bold, extrabold, serif, serifItalic, serifSemibold } = fontFamilies;

export const typography = {
  display: { fontFamily: extrabold, fontSize: 52, lineHeight: 60, letterSpacing: -1.5 },
  title: { fontFamily: extrabold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  headline: { fontFamily: extrabold, fontSize: 23, lineHeight: 29, letterSpacing: -0.4 },
  section: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: bold, fontSize: 11, lineHeight: 15 },
  eyebrow: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  storyTitle: { fontFamily: serifSemibold, fontSize: 32, lineHeight: 40 },
  lyric: { fontFamily: serifSemibold, fontSize: 23, lineHeight: 31 },
  storyStrong: { fontFamily: serifSemibold, fontSize: 18, lineHeight: 27 },
  story: { fontFamily: serif, fontSize: 18, lineHeight: 27 },
  storySmall: { fontFamily: serif, fontSize: 17, lineHeight: 24 },
  narrator: { fontFamily: serifItalic, fontSize: 18, lineHeight: 27 },
  narratorSmall: { fontFamily: serifItalic, fontSize: 15, lineHeight: 22 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
