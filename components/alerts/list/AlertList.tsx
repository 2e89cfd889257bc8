import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AlertListNotices} from 'components/alerts/list/AlertListNotices';
import {AlertListSkeleton} from 'components/alerts/list/AlertListSkeleton';
import {AlertRow} from 'components/alerts/list/AlertRow';
import {AlertsUnavailableState} from 'components/alerts/list/AlertsUnavailableState';
import {NoAlertsState} from 'components/alerts/list/NoAlertsState';
import type {LocationAlertsProps} from 'components/alerts/locationAlertsProps';
import {PullToRefresh} from 'components/content/PullToRefresh';
import {Section} from 'components/content/Section';
import {Typography} from 'components/text';
import {useAlertsRefresh} from 'hooks/useAlerts';
import {CARD_GAP, SCREEN_MARGIN} from 'theme';
import type {Alert} from 'types/alert';
import type {LocationAlerts} from 'weather/alerts/locationAlerts';

interface Heading {
  id: string;
  title: string;
  explanation: string;
}

type ListItem = Alert | Heading;

const LAST_KNOWN_HEADING: Heading = {
  id: 'lastKnown',
  title: 'Last known',
  explanation: 'From an earlier check. May still be in effect.',
};
const ELSEWHERE_HEADING: Heading = {
  id: 'elsewhere',
  title: 'Elsewhere in the county',
  explanation: 'Nearby, but not over this location.',
};

function isHeading(item: ListItem): item is Heading {
  return 'explanation' in item;
}

function createSection(heading: Heading, alerts: Alert[]): ListItem[] {
  return alerts.length > 0 ? [heading, ...alerts] : [];
}

function createItems({active, lastKnown, elsewhere}: LocationAlerts): ListItem[] {
  return [...active, ...createSection(LAST_KNOWN_HEADING, lastKnown), ...createSection(ELSEWHERE_HEADING, elsewhere)];
}

function HeadingRow({title, explanation}: Heading): ReactNode {
  return (
    <Section title={title}>
      <Typography variant="small" color="textSecondary" style={styles.explanation}>
        {explanation}
      </Typography>
    </Section>
  );
}

function EmptyList({location, alerts}: LocationAlertsProps): ReactNode {
  switch (alerts.status) {
    case 'ready':
      return <NoAlertsState location={location} />;
    case 'loading':
      return <AlertListSkeleton />;
    case 'failed':
    case 'offline':
      return <AlertsUnavailableState location={location} alerts={alerts} />;
  }
}

export function AlertList({location, alerts}: LocationAlertsProps): ReactNode {
  const manualRefresh = useAlertsRefresh(location);
  const items = createItems(alerts);
  return (
    <FlashList
      testID="alert-list"
      data={items}
      keyExtractor={({id}) => id}
      getItemType={item => (isHeading(item) ? 'heading' : 'alert')}
      renderItem={({item}) => (
        <View style={styles.item}>
          {isHeading(item) ? <HeadingRow {...item} /> : <AlertRow location={location} alert={item} />}
        </View>
      )}
      // By default the visible rows keep their position, which would insert a new warning above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={<AlertListNotices location={location} alerts={alerts} hasRows={items.length > 0} />}
      ListEmptyComponent={<EmptyList location={location} alerts={alerts} />}
      ListEmptyComponentStyle={styles.emptyList}
      refreshControl={<PullToRefresh {...manualRefresh} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
  item: {paddingTop: CARD_GAP},
  emptyList: {flexGrow: 1, paddingTop: CARD_GAP},
  explanation: {paddingHorizontal: 4, marginTop: -6, marginBottom: -4},
});
