import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Typography} from 'components/text';
import {ALERT_COLORS} from 'theme';

export interface AlertCountProps {
  /** Null when no active alert is known and alerts cannot be checked. */
  alertCount: number | null;
}

/** Overlaps the corner of the tab icon. Screen readers get the count from the tab's label. */
export function AlertCountBadge({alertCount}: AlertCountProps): ReactNode {
  if (alertCount === 0) {
    return null;
  }
  const {background, foreground} = alertCount === null ? ALERT_COLORS.other : ALERT_COLORS.warning;
  return (
    <View aria-hidden style={[styles.badge, {backgroundColor: background}]}>
      <Typography variant="caption" weight="black" allowFontScaling={false} style={{color: foreground}}>
        {alertCount ?? '?'}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -3,
    right: -11,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 9,
    alignItems: 'center',
  },
});
