import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, letterSpacing: -0.6 },
  screenTitle: { fontFamily: fonts.bold, fontSize: 26, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 22, letterSpacing: -0.3 },
  section: { fontFamily: fonts.bold, fontSize: 18 },
  button: { fontFamily: fonts.bold, fontSize: 15 },
  row: { fontFamily: fonts.medium, fontSize: 15 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  paragraph: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14 },
  secondary: { fontFamily: fonts.regular, fontSize: 12 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
