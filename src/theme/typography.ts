import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const textStyles = {
  /** Legible from the driver's seat. */
  placard: { fontFamily: fontFamilies.bold, fontSize: 38, lineHeight: 44, letterSpacing: -0.6 },
  hero: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  header: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  fare: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 20, letterSpacing: -0.1 },
  /** Without a line height, which shifts a text input's text down on iOS. */
  input: { fontFamily: fontFamilies.medium, fontSize: 16 },
  headline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.2,
  },
  row: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 15, letterSpacing: 0.1 },
  compactLabel: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  mapCredit: { fontFamily: fontFamilies.regular, fontSize: 10, lineHeight: 15 },
  signboard: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 16, letterSpacing: 0.5 },
  largeSignboard: { fontFamily: fontFamilies.bold, fontSize: 21, lineHeight: 26, letterSpacing: 1 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
