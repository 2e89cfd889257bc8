import {locateOnScale, type Scale, type ScaleLocation} from 'weather/scale';

export interface Comfort extends ScaleLocation {
  label: 'Dry' | 'Comfortable' | 'Pleasant' | 'Sticky' | 'Humid' | 'Oppressive' | 'Miserable';
}

const DEWPOINT_SCALE_F: Scale<Pick<Comfort, 'label'>> = [
  {min: 20, max: 49, label: 'Dry'},
  {min: 50, max: 54, label: 'Comfortable'},
  {min: 55, max: 59, label: 'Pleasant'},
  {min: 60, max: 64, label: 'Sticky'},
  {min: 65, max: 69, label: 'Humid'},
  {min: 70, max: 74, label: 'Oppressive'},
  {min: 75, max: 84, label: 'Miserable'},
];

export function getComfort(dewpointF: number): Comfort {
  return locateOnScale(dewpointF, DEWPOINT_SCALE_F);
}
