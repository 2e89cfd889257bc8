import {clampValue} from 'utils/math';

/** An inclusive range of integers. */
interface Segment {
  min: number;
  max: number;
}

/** Adjacent segments in ascending order. */
export type Scale<Details> = readonly [Segment & Details, ...(Segment & Details)[]];

export interface ScaleLocation {
  /** The index of the segment. */
  index: number;
  /** From 0 to 1 along a bar whose segments have equal width. */
  position: number;
}

/** Locates `value`, rounded as it is displayed. A value outside the scale belongs to the nearest end. */
export function locateOnScale<Details>(value: number, scale: Scale<Details>): Details & ScaleLocation {
  const roundedValue = Math.round(value);
  const segment = scale.findLast(({min}) => roundedValue >= min) ?? scale[0];
  const index = scale.indexOf(segment);
  // The half step keeps a segment's minimum off the boundary with the previous segment.
  const fraction = (roundedValue - segment.min + 0.5) / (segment.max - segment.min + 1);
  return {...segment, index, position: (index + clampValue(fraction, 0, 1)) / scale.length};
}
