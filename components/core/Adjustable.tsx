import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface AdjustableProps extends ViewProps {
  /** `step` is 1 or -1. */
  onStep: (step: number) => void;
}

/** A view whose value a screen reader increments and decrements. */
export function Adjustable({onStep, ...props}: AdjustableProps): ReactNode {
  return (
    <View
      accessible
      // The `slider` role does not give a view the adjustable trait on iOS.
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent}) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
      {...props}
    />
  );
}
