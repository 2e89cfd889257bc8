import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet} from 'react-native';

import {Card} from 'components/content/Card';
import {HorizontalStack, Icon, VerticalStack} from 'components/core';
import {AlertAreaMap} from 'components/radar/AlertAreaMap';
import {Typography} from 'components/text';
import {useLocations} from 'hooks/useLocations';
import {CARD_PADDING} from 'theme';
import type {Alert} from 'types/alert';
import type {SavedLocation} from 'types/location';
import {isInsideWarnedPolygon} from 'weather/alerts/warnedArea';
import {getExactCoordinates} from 'weather/savedLocation';

/** Returns null when the position of `location` is too uncertain to tell. */
function isLocationInside(alert: Alert, location: SavedLocation | undefined): boolean | null {
  const coordinates = location && getExactCoordinates(location);
  return coordinates ? isInsideWarnedPolygon(alert, coordinates) : null;
}

interface WarnedAreaCardProps {
  /** Has at least one polygon. */
  alert: Alert;
  location: SavedLocation | undefined;
  isInEffect: boolean;
}

function describeRelation({alert, location, isInEffect}: WarnedAreaCardProps, isInside: boolean | null): string {
  const areaName = alert.category === 'warning' ? 'the warned area' : 'the alert area';
  if (isInside === null) {
    return `Can’t tell whether you ${isInEffect ? 'are' : 'were'} inside ${areaName}`;
  }
  const subject = location?.isCurrent === false ? location.name : 'Your location';
  return `${subject} ${isInEffect ? 'is' : 'was'} ${isInside ? 'inside' : 'outside'} ${areaName}`;
}

function RelationRow(props: WarnedAreaCardProps): ReactNode {
  const {alert, location, isInEffect} = props;
  const isInside = isLocationInside(alert, location);
  return (
    <HorizontalStack gap={8}>
      <Icon
        name={isInside === null ? 'help-circle-outline' : 'locate'}
        color={isInside && isInEffect ? 'danger' : 'textSecondary'}
      />
      <Typography variant="small" weight="bold">
        {describeRelation(props, isInside)}
      </Typography>
    </HorizontalStack>
  );
}

export function WarnedAreaCard({alert, location, isInEffect}: WarnedAreaCardProps): ReactNode {
  // One notification stands for every monitored location in the county, and it opens for only one of them.
  const otherInsideLocations = useLocations().filter(
    other => other.id !== location?.id && isLocationInside(alert, other),
  );
  return (
    <Card gap={0} style={styles.card}>
      {/* A render error in the map must not hide the alert's text. */}
      <ErrorBoundary fallback={null}>
        <AlertAreaMap alert={alert} coordinates={location?.coordinates ?? null} />
      </ErrorBoundary>
      <VerticalStack gap={8} style={styles.relation}>
        {otherInsideLocations.map(other => (
          <RelationRow key={other.id} alert={alert} location={other} isInEffect={isInEffect} />
        ))}
        <RelationRow alert={alert} location={location} isInEffect={isInEffect} />
      </VerticalStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden'},
  relation: {paddingHorizontal: CARD_PADDING, paddingVertical: 12},
});
