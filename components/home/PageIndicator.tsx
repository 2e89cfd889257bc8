import type {ReactNode} from 'react';
import {View} from 'react-native';

import {HorizontalStack, Icon} from 'components/core';
import type {LocationProps} from 'components/locations/locationProps';
import {useSelectableLocations} from 'hooks/useLocations';
import {type ColorName, useTheme} from 'theme';

interface PageIndicatorProps extends LocationProps {
  color: ColorName;
}

/** One mark per location: an arrow for the current location and a dot for each saved one. */
export function PageIndicator({location, color}: PageIndicatorProps): ReactNode {
  const {colors} = useTheme();
  const locations = useSelectableLocations();
  if (locations.length < 2) {
    return null;
  }
  return (
    <HorizontalStack gap={6}>
      {locations.map(({id, isCurrent}) => {
        const isSelected = id === location.id;
        const opacity = isSelected ? 1 : 0.5;
        return isCurrent ? (
          <Icon key={id} name="navigate" size={11} color={color} style={{opacity}} />
        ) : (
          <View
            key={id}
            style={{width: isSelected ? 16 : 6, height: 6, borderRadius: 3, backgroundColor: colors[color], opacity}}
          />
        );
      })}
    </HorizontalStack>
  );
}
