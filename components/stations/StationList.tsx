import type {ReactNode} from 'react';

import {ChoiceRow, ControlRow, RowGroup} from 'components/content/ListRow';
import {Notice} from 'components/content/Notice';
import {Section} from 'components/content/Section';
import type {LocationProps} from 'components/locations/locationProps';
import {formatObservedTemperature} from 'components/stations/stationText';
import {useNow} from 'hooks/useNow';
import {useUnits} from 'hooks/useSettings';
import {useChooseStation} from 'hooks/useStationChoice';
import {useStationReport} from 'hooks/useStationReport';
import type {Station} from 'types/observation';
import {joinParts} from 'utils/text';
import {formatAge} from 'utils/timeFormat';
import {formatDistance, joinMeasurement} from 'weather/format';

export interface StationProps extends LocationProps {
  station: Station;
}

function StationRow({location, station}: StationProps): ReactNode {
  const now = useNow();
  const {tempUnit, windUnit} = useUnits();
  const chooseStation = useChooseStation(location.id);
  const {observation, isUnusable} = useStationReport(location, station);
  const subtitle = joinParts([
    joinMeasurement(formatDistance(station.distanceKm, windUnit)),
    observation && formatObservedTemperature(observation, tempUnit),
    observation && formatAge(observation.observedAt, now),
    isUnusable && 'No recent report',
  ]);
  const rowProps = {
    title: station.name,
    subtitle,
    icon: isUnusable ? 'time-outline' : 'radio-outline',
  } as const;
  return location.isCurrent ? (
    <ControlRow {...rowProps} />
  ) : (
    <ChoiceRow {...rowProps} isSelected={station.id === location.stationId} onPress={() => chooseStation(station.id)} />
  );
}

export interface StationListProps extends LocationProps {
  stations: Station[];
}

export function StationList({location, stations}: StationListProps): ReactNode {
  const chooseStation = useChooseStation(location.id);
  return (
    <>
      {location.isCurrent ? (
        <Notice
          tone="info"
          icon="navigate-outline"
          message="Your current location moves with you, so its station is always automatic. To choose one, add this place in Locations."
        />
      ) : (
        <RowGroup>
          <ChoiceRow
            icon="locate-outline"
            title="Automatic"
            subtitle="The nearest with a recent report"
            isSelected={location.stationId === null}
            onPress={() => chooseStation(null)}
          />
        </RowGroup>
      )}
      <Section title="Nearby stations">
        <RowGroup>
          {stations.map(station => (
            <StationRow key={station.id} location={location} station={station} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
