import type {ReactNode} from 'react';

import {HorizontalStack, Icon, type IconName, Touchable} from 'components/core';
import {CAPSULE_MAX_FONT_SCALE, useFloatingStyle} from 'components/radar/useFloatingStyle';
import {Typography} from 'components/text';
import type {MapWarnings} from 'hooks/useMapWarnings';
import {ALERT_COLORS, type ColorPair, type Theme, useTheme} from 'theme';
import {formatCount} from 'utils/text';

interface Appearance extends ColorPair {
  icon: IconName;
  label: string;
}

/** Null without warnings. "No warnings" would be wrong under one that has no polygon, such as a Hurricane Warning. */
function getAppearance({status, alerts}: MapWarnings, {colors}: Theme): Appearance | null {
  if (status === 'failed') {
    return {
      icon: 'alert-circle',
      label: 'Warnings unavailable',
      background: colors.dangerBackground,
      foreground: colors.danger,
    };
  }
  if (status === 'loading') {
    return {
      icon: 'time-outline',
      label: 'Checking warnings…',
      background: colors.surface,
      foreground: colors.textSecondary,
    };
  }
  const label = `${formatCount(alerts.length, 'warning')} in view`;
  return alerts.length > 0 ? {icon: 'warning', label, ...ALERT_COLORS.warning} : null;
}

interface WarningsButtonProps {
  warnings: MapWarnings;
  onPress: () => void;
}

export function WarningsButton({warnings, onPress}: WarningsButtonProps): ReactNode {
  const floatingStyle = useFloatingStyle();
  const appearance = getAppearance(warnings, useTheme());
  if (!appearance) {
    return null;
  }
  const {icon, label, background, foreground} = appearance;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={{alignSelf: 'flex-start', maxWidth: '100%'}}>
      <HorizontalStack
        gap={6}
        style={[
          floatingStyle,
          {backgroundColor: background, borderWidth: 0, paddingHorizontal: 12, paddingVertical: 7},
        ]}>
        <Icon name={icon} size={16} style={{color: foreground}} />
        <Typography
          variant="small"
          weight="black"
          maxFontSizeMultiplier={CAPSULE_MAX_FONT_SCALE}
          style={{color: foreground}}>
          {label}
        </Typography>
        <Icon name="chevron-forward" size={14} style={{color: foreground}} />
      </HorizontalStack>
    </Touchable>
  );
}
