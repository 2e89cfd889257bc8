import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {HorizontalStack, Icon} from 'components/core';
import {LocationDropdown} from 'components/locations/LocationDropdown';
import type {LocationProps} from 'components/locations/locationProps';
import {CAPSULE_MAX_FONT_SCALE, useFloatingStyle} from 'components/radar/useFloatingStyle';
import {Typography} from 'components/text';

/** The distance from the status bar. */
export const TOP_BAR_MARGIN = 8;

/** The location dropdown. `children` are buttons at the trailing edge. */
export function RadarTopBar({location, children}: PropsWithChildren<LocationProps>): ReactNode {
  const floatingStyle = useFloatingStyle();
  return (
    <HorizontalStack gap={8} style={styles.bar}>
      <LocationDropdown location={location} style={[floatingStyle, styles.dropdown]}>
        <HorizontalStack gap={6}>
          <Typography weight="black" maxFontSizeMultiplier={CAPSULE_MAX_FONT_SCALE} numberOfLines={1}>
            {location.name}
          </Typography>
          <Icon name="chevron-down" size={16} />
        </HorizontalStack>
      </LocationDropdown>
      {children}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  bar: {pointerEvents: 'box-none'},
  dropdown: {flexShrink: 1, marginRight: 'auto', paddingHorizontal: 14},
});
