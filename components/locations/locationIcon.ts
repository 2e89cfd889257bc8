import type {IconName} from 'components/core';
import type {SavedLocation} from 'types/location';

export function getLocationIcon({isCurrent}: SavedLocation): IconName {
  return isCurrent ? 'navigate-outline' : 'location-outline';
}
