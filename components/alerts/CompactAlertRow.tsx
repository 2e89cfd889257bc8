import type {ReactNode} from 'react';

import {AlertIconTile} from 'components/alerts/AlertIconTile';
import {ROW_TITLE_MAX_FONT_SCALE} from 'components/alerts/titleFontScale';
import {HorizontalStack, Icon, Touchable, VerticalStack} from 'components/core';
import {Typography} from 'components/text';
import type {ColorName} from 'theme';
import type {Alert} from 'types/alert';
import {spellOutUnits} from 'utils/text';

interface CompactAlertRowProps {
  alert: Alert;
  title: string;
  subtitle: string;
  subtitleColor?: ColorName;
  onPress: () => void;
}

/** An alert as one of several divided rows. */
export function CompactAlertRow({
  alert,
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  onPress,
}: CompactAlertRowProps): ReactNode {
  return (
    <Touchable
      aria-label={`${title}, ${spellOutUnits(subtitle)}`}
      onPress={() => onPress()}
      style={{paddingVertical: 8}}>
      <HorizontalStack gap={12}>
        <AlertIconTile alert={alert} size="small" />
        <VerticalStack flex={1}>
          <Typography weight="black" maxFontSizeMultiplier={ROW_TITLE_MAX_FONT_SCALE}>
            {title}
          </Typography>
          <Typography variant="small" color={subtitleColor}>
            {subtitle}
          </Typography>
        </VerticalStack>
        <Icon name="chevron-forward" color="textSecondary" />
      </HorizontalStack>
    </Touchable>
  );
}
