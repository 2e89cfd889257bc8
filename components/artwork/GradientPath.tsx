import {type ReactNode, useId} from 'react';
import {Defs, LinearGradient, Path, type PathProps, Stop} from 'react-native-svg';

export type GradientColors = readonly [top: string, bottom: string];

interface GradientPathProps extends PathProps {
  colors: GradientColors;
}

/** A path that is filled with a vertical gradient. */
export function GradientPath({colors: [topColor, bottomColor], ...props}: GradientPathProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={topColor} />
          <Stop offset="1" stopColor={bottomColor} />
        </LinearGradient>
      </Defs>
      <Path fill={`url(#${gradientId})`} {...props} />
    </>
  );
}
