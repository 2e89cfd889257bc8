import type {ReactNode} from 'react';

import {HorizontalStack, Icon, type IconName} from 'components/core';
import {Typography} from 'components/text';
import type {ColorPair} from 'theme';

interface ChipProps {
  label: string;
  colors: ColorPair;
  icon?: IconName;
}

/** A small capsule of text. It is not a control. */
export function Chip({label, colors, icon}: ChipProps): ReactNode {
  return (
    <HorizontalStack
      gap={4}
      style={{
        backgroundColor: colors.background,
        borderRadius: 16,
        paddingHorizontal: 10,
        paddingVertical: 4,
        maxWidth: '100%',
      }}>
      {icon && <Icon name={icon} size={13} style={{color: colors.foreground}} />}
      <Typography variant="caption" weight="black" style={{color: colors.foreground}}>
        {label}
      </Typography>
    </HorizontalStack>
  );
}
