import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from 'components/content/IconButton';
import {HorizontalStack, Icon} from 'components/core';
import {PageIndicator} from 'components/home/PageIndicator';
import {LocationDropdown} from 'components/locations/LocationDropdown';
import {describeArea} from 'components/locations/locationText';
import {Typography} from 'components/text';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {SavedLocation} from 'types/location';

interface TopBarProps {
  location?: SavedLocation;
  isOnSky?: boolean;
  /** Replaces the area name and the page indicator. */
  summary?: string;
}

/** The location switcher and the Settings button. */
export function TopBar({location, isOnSky, summary}: TopBarProps): ReactNode {
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const color = isOnSky ? 'onSky' : 'text';
  const subtitle = summary ?? (location && describeArea(location));
  return (
    <HorizontalStack style={[styles.bar, {paddingTop: insets.top + 12}]}>
      {location && (
        <LocationDropdown location={location} style={{flexShrink: 1}}>
          <HorizontalStack gap={6}>
            <Typography variant="heading" color={color} numberOfLines={2}>
              {location.name}
            </Typography>
            <Icon name="chevron-down" size={18} color={color} />
          </HorizontalStack>
          <HorizontalStack wrap style={styles.subtitle}>
            {subtitle !== undefined && (
              <Typography variant="small" color={isOnSky ? 'onSky' : 'textSecondary'} numberOfLines={1}>
                {subtitle}
              </Typography>
            )}
            {summary === undefined && <PageIndicator location={location} color={color} />}
          </HorizontalStack>
        </LocationDropdown>
      )}
      <IconButton
        icon="settings-outline"
        label="Settings"
        color={color}
        onPress={() => navigation.navigate('Settings')}
        style={styles.settings}
      />
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  bar: {paddingLeft: 20, paddingRight: 10, paddingBottom: 6, pointerEvents: 'box-none'},
  subtitle: {minHeight: 20, columnGap: 10},
  // The button is centered on the title's line.
  settings: {marginLeft: 'auto', alignSelf: 'flex-start', marginTop: -10},
});
