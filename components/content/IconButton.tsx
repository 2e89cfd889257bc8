import type {ReactNode} from 'react';

import type {Action} from 'components/content/Button';
import {Icon, type IconName, Touchable, type TouchableProps} from 'components/core';
import type {ColorName} from 'theme';

interface IconButtonProps extends Action, Omit<TouchableProps, 'onPress' | 'children'> {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

/** `label` is read by screen readers only. */
export function IconButton({
  label,
  onPress,
  icon,
  color = 'primary',
  size = 24,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[{alignItems: 'center'}, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
