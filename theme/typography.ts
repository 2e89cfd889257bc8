import {Lato_300Light} from '@expo-google-fonts/lato/300Light';
import {Lato_400Regular} from '@expo-google-fonts/lato/400Regular';
import {Lato_700Bold} from '@expo-google-fonts/lato/700Bold';
import {Lato_900Black} from '@expo-google-fonts/lato/900Black';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import type {TextStyle} from 'react-native';

export const FONT_ASSETS = {Lato_300Light, Lato_400Regular, Lato_700Bold, Lato_900Black, Ionicons};

/** Each weight is its own family. `fontWeight` stays unset, or Android falls back to the system font. */
export const FONT_FAMILIES = {
  light: 'Lato_300Light',
  regular: 'Lato_400Regular',
  bold: 'Lato_700Bold',
  black: 'Lato_900Black',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  display: {fontSize: 104, lineHeight: 112, fontFamily: FONT_FAMILIES.light, letterSpacing: -3},
  numeral: {fontSize: 42, lineHeight: 50, fontFamily: FONT_FAMILIES.light, letterSpacing: -0.5},
  title: {fontSize: 28, lineHeight: 34, fontFamily: FONT_FAMILIES.black},
  value: {fontSize: 28, lineHeight: 34, fontFamily: FONT_FAMILIES.bold},
  heading: {fontSize: 20, lineHeight: 24, fontFamily: FONT_FAMILIES.black},
  body: {fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular},
  small: {fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular},
  caption: {fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular},
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: FONT_FAMILIES.black,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Body text can double in size. Larger type grows by the same 16 points, as the system's own text styles do. */
export function getMaxFontScale(fontSize: number): number {
  return Math.min(2, 1 + TEXT_STYLES.body.fontSize / fontSize);
}
