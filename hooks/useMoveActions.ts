import {AccessibilityInfo} from 'react-native';
import {useStore} from 'zustand';

import {useRuntime} from 'hooks/useRuntime';
import {moveLocation} from 'storage/locations';
import type {SavedLocation} from 'types/location';

const MOVES = [
  {name: 'moveUp', label: 'Move up', offset: -1},
  {name: 'moveDown', label: 'Move down', offset: 1},
] as const;

interface MoveAction {
  name: (typeof MOVES)[number]['name'];
  label: string;
  onPress: () => void;
}

/** Returns the moves by one row that are possible for `location`. They reorder the list without a drag. */
export function useMoveActions(location: SavedLocation): MoveAction[] {
  const store = useRuntime().storage.locations;
  const index = useStore(store, locations => locations.findIndex(({id}) => id === location.id));
  const rowCount = useStore(store, locations => locations.length);

  function moveToIndex(toIndex: number): void {
    moveLocation(store, location.id, toIndex);
    AccessibilityInfo.announceForAccessibility(`${location.name} is now ${toIndex + 1} of ${rowCount}`);
  }

  const possibleMoves = MOVES.filter(({offset}) => index + offset >= 0 && index + offset < rowCount);
  return possibleMoves.map(({name, label, offset}) => ({name, label, onPress: () => moveToIndex(index + offset)}));
}
