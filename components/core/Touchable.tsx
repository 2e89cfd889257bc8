import type {ReactNode} from 'react';
import {Pressable, type PressableProps, type ViewProps} from 'react-native';

import {MIN_TOUCH_SIZE} from 'theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** The base of every control: a button role, the minimum touch size, and pressed and disabled feedback. */
export function Touchable({style, disabled, ...props}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center'},
        style,
        pressed && {opacity: 0.6},
        disabled && {opacity: 0.4},
      ]}
      {...props}
    />
  );
}
