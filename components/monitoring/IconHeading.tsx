import type {ReactNode} from 'react';

import {HorizontalStack, Icon, type IconName, VerticalStack} from 'components/core';
import {Typography} from 'components/text';
import {useTheme} from 'theme';

const CIRCLE_SIZE = 44;

interface IconHeadingProps {
  icon: IconName;
  title: string;
  subtitle: string;
  tone?: 'primary' | 'danger';
}

/** The heading of a card, beside an icon in a tinted circle. */
export function IconHeading({icon, title, subtitle, tone = 'primary'}: IconHeadingProps): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Background`];
  return (
    <HorizontalStack gap={12} align="flex-start">
      <VerticalStack
        align="center"
        justify="center"
        style={{width: CIRCLE_SIZE, height: CIRCLE_SIZE, borderRadius: CIRCLE_SIZE / 2, backgroundColor}}>
        <Icon name={icon} size={22} color={tone} />
      </VerticalStack>
      <VerticalStack flex={1}>
        <Typography role="heading" weight="black">
          {title}
        </Typography>
        <Typography variant="small" color="textSecondary">
          {subtitle}
        </Typography>
      </VerticalStack>
    </HorizontalStack>
  );
}
