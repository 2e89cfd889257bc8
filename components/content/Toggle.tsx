import type {ReactNode} from 'react';
import {Switch} from 'react-native';

import {useServices} from 'hooks/useRuntime';
import {useTheme} from 'theme';

interface ToggleProps {
  /** Read by screen readers only. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The platform's switch in the theme's colors. */
export function Toggle({label, value, onChange}: ToggleProps): ReactNode {
  const {colors} = useTheme();
  const {system} = useServices();
  // react-native-web reads the color of the enabled thumb from a prop that React Native does not declare.
  const thumbColors = {thumbColor: colors.onInverse, activeThumbColor: colors.onInverse};

  function changeValue(nextValue: boolean): void {
    system.playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <Switch
      accessibilityLabel={label}
      value={value}
      onValueChange={changeValue}
      trackColor={{false: colors.inactive, true: colors.primary}}
      ios_backgroundColor={colors.inactive}
      hitSlop={10}
      {...thumbColors}
    />
  );
}
