import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet} from 'react-native';

import {Card} from 'components/content/Card';
import {HorizontalStack, Icon} from 'components/core';
import {AlertAreaMap} from 'components/radar/AlertAreaMap';
import {Typography} from 'components/text';
import {CARD_PADDING} from 'theme';
import type {Alert} from 'types/alert';
import type {SavedLocation} from 'types/location';
import {isInsideWarnedPolygon} from 'weather/alerts/coverage';

function describeRelation(alert: Alert, location: SavedLocation | undefined, isInside: boolean): string {
  const areaName = alert.category === 'warning' ? 'the warned area' : 'the alert area';
  if (!location?.coordinates) {
    return `Can’t tell whether you are inside ${areaName}`;
  }
  const subject = location.isCurrent ? 'Your location' : location.name;
  return `${subject} is ${isInside ? 'inside' : 'outside'} ${areaName}`;
}

interface WarnedAreaCardProps {
  /** Has at least one polygon. */
  alert: Alert;
  location: SavedLocation | undefined;
}

export function WarnedAreaCard({alert, location}: WarnedAreaCardProps): ReactNode {
  const coordinates = location?.coordinates ?? null;
  const isInside = coordinates !== null && isInsideWarnedPolygon(alert, coordinates);
  return (
    <Card gap={0} style={styles.card}>
      {/* A render error in the map must not hide the alert's text. */}
      <ErrorBoundary fallback={null}>
        <AlertAreaMap alert={alert} coordinates={coordinates} />
      </ErrorBoundary>
      <HorizontalStack gap={8} style={styles.relation}>
        <Icon name={coordinates ? 'locate' : 'help-circle-outline'} color={isInside ? 'danger' : 'textSecondary'} />
        <Typography variant="small" weight="bold">
          {describeRelation(alert, location, isInside)}
        </Typography>
      </HorizontalStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden'},
  relation: {paddingHorizontal: CARD_PADDING, paddingVertical: 12},
});
