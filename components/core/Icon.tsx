import {Ionicons, type IoniconsIconName} from '@react-native-vector-icons/ionicons/static';
import {memo, type ReactNode} from 'react';
import type {TextProps} from 'react-native';

import {type ColorName, useTheme} from 'theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: TextProps['style'];
}

/** Icons are hidden from screen readers: the text or the control beside an icon carries its meaning. */
export const Icon = memo(function Icon({name, size = 20, color = 'text', style}: IconProps): ReactNode {
  const {colors} = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
});
