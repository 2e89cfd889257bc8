import type {ReactNode} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';

import {
  type ColorName,
  FONT_FAMILIES,
  type FontWeight,
  getMaxFontScale,
  TEXT_STYLES,
  type TextVariant,
  useTheme,
} from 'theme';

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Typography({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...props
}: TypographyProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(TEXT_STYLES[variant].fontSize)}
      style={[
        TEXT_STYLES[variant],
        {color: colors[color], textAlign: align, flexShrink: 1},
        weight && {fontFamily: FONT_FAMILIES[weight]},
        style,
      ]}
      {...props}
    />
  );
}
