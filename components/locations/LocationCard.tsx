import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Sortable from 'react-native-sortables';

import {Card} from 'components/content/Card';
import {CardBoundary} from 'components/content/CardBoundary';
import {IconButton} from 'components/content/IconButton';
import {Toggle} from 'components/content/Toggle';
import {HorizontalStack, Icon} from 'components/core';
import {LocationProblemSummary} from 'components/locations/LocationProblemSummary';
import type {LocationProps} from 'components/locations/locationProps';
import {LocationWeather} from 'components/locations/LocationWeather';
import {BlockedAlertsNotice} from 'components/monitoring/BlockedAlertsNotice';
import {Typography} from 'components/text';
import {useLocationProblem} from 'hooks/useLocationProblem';
import {useMonitoring} from 'hooks/useMonitoring';
import {useHasPositionPermission} from 'hooks/usePosition';
import {CARD_PADDING, MIN_TOUCH_SIZE} from 'theme';

function MonitoringToggle({location}: LocationProps): ReactNode {
  const {isMonitored, setMonitored} = useMonitoring(location);
  return (
    <>
      <Toggle label={`Monitor alerts for ${location.name}`} value={isMonitored} onChange={setMonitored} />
      <Typography aria-hidden variant="small">
        Monitor alerts
      </Typography>
    </>
  );
}

interface LocationCardProps extends LocationProps {
  onOpenMenu: (locationId: string) => void;
}

export const LocationCard = memo(function LocationCard({location, onOpenMenu}: LocationCardProps): ReactNode {
  const lacksPermission = !useHasPositionPermission() && location.isCurrent;
  const problem = useLocationProblem(lacksPermission ? undefined : location);
  const {isBlocked} = useMonitoring(location);
  return (
    <Card testID="location-card" gap={0} style={styles.card}>
      <CardBoundary title={location.name}>
        {problem ? (
          <LocationProblemSummary location={location} problem={problem} />
        ) : (
          <LocationWeather location={location} />
        )}
      </CardBoundary>
      <HorizontalStack style={styles.controls}>
        <HorizontalStack flex={1} gap={12}>
          <MonitoringToggle location={location} />
        </HorizontalStack>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${location.name}`}
          size={20}
          color="textSecondary"
          onPress={() => onOpenMenu(location.id)}
        />
        <Sortable.Handle style={styles.handle}>
          <Icon name="reorder-three-outline" size={24} color="textSecondary" />
        </Sortable.Handle>
      </HorizontalStack>
      {isBlocked && (
        <View style={styles.notice}>
          <BlockedAlertsNotice />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden'},
  controls: {paddingLeft: CARD_PADDING, paddingRight: 6, paddingVertical: 2},
  handle: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
  notice: {paddingHorizontal: 8, paddingBottom: 8},
});
