import type {MapStyleElement} from 'react-native-maps';

import type {MapColors} from 'theme/mapColors';

const HIDDEN = [{visibility: 'off'}];

/** A map without green or yellow, on which any saturated color is an echo or a warning. Later rules take precedence. */
export function createGoogleMapStyle({land, water, road, majorBorder, label}: MapColors): MapStyleElement[] {
  return [
    {elementType: 'geometry', stylers: [{color: land}]},
    {elementType: 'labels.icon', stylers: HIDDEN},
    {elementType: 'labels.text.fill', stylers: [{color: label}]},
    {elementType: 'labels.text.stroke', stylers: [{color: land}]},
    {featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{color: majorBorder}]},
    {featureType: 'poi', stylers: HIDDEN},
    {featureType: 'road', elementType: 'geometry', stylers: [{color: road}]},
    {featureType: 'transit', stylers: HIDDEN},
    {featureType: 'water', elementType: 'geometry', stylers: [{color: water}]},
  ];
}
