import type {ReactNode} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';

export interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function VerticalStack({gap, align, justify, flex, style, ...props}: StackProps): ReactNode {
  return <View style={[{gap, alignItems: align, justifyContent: justify, flex}, style]} {...props} />;
}

interface HorizontalStackProps extends StackProps {
  /** Moves the children that do not fit to the next line. */
  wrap?: boolean;
}

export function HorizontalStack({align = 'center', wrap, style, ...props}: HorizontalStackProps): ReactNode {
  return (
    <VerticalStack
      align={align}
      style={[{flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap'}, style]}
      {...props}
    />
  );
}
