import type {ReactNode} from 'react';

import {getAlertAppearance} from 'components/alerts/alertAppearance';
import {Icon, VerticalStack} from 'components/core';
import {BUTTON_RADIUS} from 'theme';
import type {Alert} from 'types/alert';

const DIMENSIONS = {
  small: {tileSize: 28, iconSize: 17, borderRadius: 8},
  large: {tileSize: 44, iconSize: 24, borderRadius: BUTTON_RADIUS},
};

interface AlertIconTileProps {
  alert: Alert;
  size: keyof typeof DIMENSIONS;
}

export function AlertIconTile({alert, size}: AlertIconTileProps): ReactNode {
  const {background, foreground, icon} = getAlertAppearance(alert);
  const {tileSize, iconSize, borderRadius} = DIMENSIONS[size];
  return (
    <VerticalStack
      align="center"
      justify="center"
      style={{width: tileSize, height: tileSize, borderRadius, backgroundColor: background}}>
      <Icon name={icon} size={iconSize} style={{color: foreground}} />
    </VerticalStack>
  );
}
