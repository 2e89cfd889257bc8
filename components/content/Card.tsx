import {memo, type PropsWithChildren, type ReactNode} from 'react';
import type {ViewStyle} from 'react-native';

import {
  HorizontalStack,
  Icon,
  type IconName,
  type StackProps,
  Touchable,
  type TouchableProps,
  VerticalStack,
} from 'components/core';
import {Typography} from 'components/text';
import {CARD_PADDING, CARD_RADIUS, useTheme} from 'theme';

function useCardStyle(): ViewStyle {
  const {colors} = useTheme();
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
    borderCurve: 'continuous',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: CARD_PADDING,
  };
}

export function Card({gap = 12, style, ...props}: StackProps): ReactNode {
  return <VerticalStack gap={gap} style={[useCardStyle(), style]} {...props} />;
}

/** A card that is one button. It must contain no other control. */
export function TouchableCard({style, ...props}: TouchableProps): ReactNode {
  return <Touchable style={[useCardStyle(), style]} {...props} />;
}

interface CardTitleProps extends PropsWithChildren {
  title: string;
  icon?: IconName;
}

/** `children` appear at the trailing edge. */
export const CardTitle = memo(function CardTitle({title, icon, children}: CardTitleProps): ReactNode {
  return (
    <HorizontalStack gap={6}>
      {icon && <Icon name={icon} size={15} color="textSecondary" />}
      <Typography role="heading" variant="label" color="textSecondary" style={{flexGrow: 1}}>
        {title}
      </Typography>
      {children}
    </HorizontalStack>
  );
});
