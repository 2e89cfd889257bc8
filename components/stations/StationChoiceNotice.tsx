import type {ReactNode} from 'react';

import {Notice} from 'components/content/Notice';
import type {StationListProps, StationProps} from 'components/stations/StationList';
import {useIsOnline} from 'hooks/useDeviceState';
import {useObservation} from 'hooks/useObservation';
import {useSource} from 'hooks/useSource';
import {useIsFetchingObservation} from 'hooks/useStationChoice';
import {useStationReport} from 'hooks/useStationReport';
import {joinParts} from 'utils/text';

function ListedStationNotice({location, station, substituteText}: StationProps & {substituteText?: string}): ReactNode {
  const isOnline = useIsOnline();
  const isSwitching = useIsFetchingObservation(location);
  const {hasFailed, retry} = useSource(location, 'observation');
  const {isUnusable} = useStationReport(location, station);
  if (isUnusable) {
    const message = joinParts([`${station.name} has no recent report.`, substituteText], ' ');
    return <Notice tone="info" icon="information-circle-outline" message={message} />;
  }
  if (isOnline && isSwitching) {
    return null;
  }
  const condition = isOnline ? 'its report loads' : 'you’re back online';
  const message = `Your choice is saved. ${station.name} takes over as soon as ${condition}.`;
  // When every station has failed, the notice at the top of the screen has the Retry action.
  const action = isOnline && !hasFailed ? {label: 'Retry', onPress: retry} : undefined;
  return <Notice tone="info" icon="hourglass-outline" message={message} action={action} />;
}

/** Says why the station that the user chose is not the one in use. */
export function StationChoiceNotice({location, stations}: StationListProps): ReactNode {
  const {observation} = useObservation(location);
  const {stationId} = location;
  if (stationId === null || stationId === observation?.stationId) {
    return null;
  }
  const substituteText = observation ? `Showing ${observation.stationName} instead.` : undefined;
  const station = stations.find(({id}) => id === stationId);
  if (station) {
    return <ListedStationNotice location={location} station={station} substituteText={substituteText} />;
  }
  const message = joinParts([`The station you chose, ${stationId}, is no longer listed.`, substituteText], ' ');
  return <Notice tone="info" icon="information-circle-outline" message={message} />;
}
