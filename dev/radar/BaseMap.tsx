import {Fragment, memo, type ReactNode} from 'react';
import {Path, Text} from 'react-native-svg';

import {CITIES} from 'dev/providers/geography/cities';
import {COUNTIES, hasListedCity} from 'dev/providers/geography/counties';
import {loadOutlines} from 'dev/radar/outlines';
import {formatPath, getScreenPoint} from 'dev/radar/screenProjection';
import {FONT_FAMILIES} from 'theme';
import {useMapColors} from 'theme/mapColors';
import type {Coordinates} from 'types/location';
import type {Viewport} from 'types/map';

const MIN_COUNTY_ZOOM = 5.5;
const MIN_CITY_LABEL_ZOOM = 4.5;
const MIN_COUNTY_LABEL_ZOOM = 7.8;
/** Clears the location marker. */
const LABEL_OFFSET = 29;

const COUNTIES_WITHOUT_CITY = COUNTIES.filter(county => !hasListedCity(county));

interface ViewportProps {
  viewport: Viewport;
}

export const BaseMap = memo(function BaseMap({viewport}: ViewportProps): ReactNode {
  const {land, minorBorder, majorBorder} = useMapColors();
  const {neighbors, states, counties} = loadOutlines();
  const statePath = formatPath(states, viewport);
  return (
    <>
      <Path d={formatPath(neighbors, viewport)} fill={land} stroke={land} strokeWidth={2} strokeLinejoin="round" />
      <Path d={statePath} fill={land} />
      {viewport.zoom >= MIN_COUNTY_ZOOM && (
        <Path d={formatPath(counties, viewport)} fill="none" stroke={minorBorder} strokeWidth={0.6} />
      )}
      <Path d={statePath} fill="none" stroke={majorBorder} strokeWidth={viewport.zoom / 7} strokeLinejoin="round" />
    </>
  );
});

interface LabelsProps extends ViewportProps {
  places: (Coordinates & {name: string})[];
  fontSize: number;
  offset?: number;
}

function Labels({viewport, places, fontSize, offset = 0}: LabelsProps): ReactNode {
  const {land, label} = useMapColors();
  return places.map((place, index) => {
    const {left, top} = getScreenPoint(place, viewport);
    const isVisible = left > 0 && left < viewport.width && top > 0 && top < viewport.height;
    const props = {
      transform: `translate(${left} ${top + offset})`,
      fontSize,
      fontFamily: FONT_FAMILIES.bold,
      textAnchor: 'middle',
    } as const;
    return (
      isVisible && (
        <Fragment key={index}>
          <Text {...props} stroke={land} strokeWidth={3} strokeLinejoin="round">
            {place.name}
          </Text>
          <Text {...props} fill={label}>
            {place.name}
          </Text>
        </Fragment>
      )
    );
  });
}

export const MapLabels = memo(function MapLabels({viewport}: ViewportProps): ReactNode {
  return (
    <>
      {viewport.zoom >= MIN_COUNTY_LABEL_ZOOM && (
        <Labels viewport={viewport} places={COUNTIES_WITHOUT_CITY} fontSize={10} />
      )}
      {viewport.zoom >= MIN_CITY_LABEL_ZOOM && (
        <Labels viewport={viewport} places={CITIES} fontSize={12} offset={LABEL_OFFSET} />
      )}
    </>
  );
});
