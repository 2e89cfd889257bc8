import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {HorizontalStack, Icon} from 'components/core';
import {LocationDropdown} from 'components/locations/LocationDropdown';
import type {LocationProps} from 'components/locations/locationProps';
import {describeArea} from 'components/locations/locationText';
import {Typography} from 'components/text';
import {MIN_TOUCH_SIZE, SCREEN_MARGIN} from 'theme';

/** The part of the dropdown's touch target that lies above, and below, its line of text. */
const TOUCH_OVERHANG = 12;

interface AlertsSubtitleProps extends LocationProps {
  checkText?: string;
}

/** The line below the title of the Alerts tab: the location dropdown and the age of the last check. */
export function AlertsSubtitle({location, checkText}: AlertsSubtitleProps): ReactNode {
  return (
    <HorizontalStack wrap style={styles.line}>
      <LocationDropdown location={location} style={styles.dropdown}>
        <HorizontalStack gap={4}>
          <Typography variant="small" weight="bold" color="primary" numberOfLines={1}>
            {describeArea(location) ?? location.name}
          </Typography>
          <Icon name="chevron-down" size={14} color="primary" />
        </HorizontalStack>
      </LocationDropdown>
      <Typography variant="small" color="textSecondary">
        {checkText}
      </Typography>
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  line: {
    columnGap: 8,
    paddingLeft: SCREEN_MARGIN,
    // Keeps the dropdown off the touch target of the bell.
    marginRight: SCREEN_MARGIN + MIN_TOUCH_SIZE,
    paddingVertical: TOUCH_OVERHANG,
    marginTop: -2 * TOUCH_OVERHANG,
    marginBottom: -8,
    zIndex: 1,
  },
  dropdown: {maxWidth: '100%', paddingVertical: TOUCH_OVERHANG, marginVertical: -TOUCH_OVERHANG},
});
