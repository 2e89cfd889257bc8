import type {ReactNode} from 'react';

import {Touchable, type TouchableProps} from 'components/core';
import type {LocationProps} from 'components/locations/locationProps';
import {useMoveActions} from 'hooks/useMoveActions';
import {useShowLocation} from 'hooks/useShowLocation';

/** The upper part of a card. It opens Home and offers screen readers the actions that reorder the list. */
export function LocationButton({location, ...props}: LocationProps & TouchableProps): ReactNode {
  const showLocation = useShowLocation();
  const moveActions = useMoveActions(location);
  return (
    <Touchable
      onPress={() => showLocation(location.id)}
      accessibilityActions={moveActions.map(({name, label}) => ({name, label}))}
      onAccessibilityAction={event => moveActions.find(({name}) => name === event.nativeEvent.actionName)?.onPress()}
      {...props}
    />
  );
}
