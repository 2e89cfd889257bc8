import type {ReactNode} from 'react';
import {ActivityIndicator, type ViewStyle} from 'react-native';

import {HorizontalStack, Icon, type IconName, Touchable, type TouchableProps} from 'components/core';
import {Typography} from 'components/text';
import {BUTTON_RADIUS, type ColorName, useTheme} from 'theme';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Appearance {
  foreground: ColorName;
  background?: ColorName;
  shape: ViewStyle;
}

const FULL_SHAPE: ViewStyle = {minHeight: 52, borderRadius: BUTTON_RADIUS, paddingHorizontal: 16, paddingVertical: 8};

const APPEARANCES = {
  filled: {foreground: 'onPrimary', background: 'primary', shape: FULL_SHAPE},
  destructive: {foreground: 'onDanger', background: 'danger', shape: FULL_SHAPE},
  outlined: {foreground: 'primary', shape: {...FULL_SHAPE, borderWidth: 2}},
  pill: {foreground: 'onPrimary', background: 'primary', shape: {borderRadius: 999, paddingHorizontal: 16}},
  text: {foreground: 'primary', shape: {}},
} satisfies Record<string, Appearance>;

interface ButtonProps extends Action, Omit<TouchableProps, 'onPress' | 'children'> {
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({label, onPress, variant = 'filled', icon, isBusy, style, ...props}: ButtonProps): ReactNode {
  const {colors} = useTheme();
  const {foreground, background, shape}: Appearance = APPEARANCES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[shape, {borderColor: colors[foreground], backgroundColor: background && colors[background]}, style]}
      {...props}>
      <HorizontalStack gap={6} justify="center">
        {isBusy ? <ActivityIndicator color={colors[foreground]} /> : icon && <Icon name={icon} color={foreground} />}
        <Typography weight="black" color={foreground} align="center">
          {label}
        </Typography>
      </HorizontalStack>
    </Touchable>
  );
}
