import type {ReactNode} from 'react';

import {AlertTopBar} from 'components/alerts/detail/AlertTopBar';
import {Button} from 'components/content/Button';
import {Card} from 'components/content/Card';
import {EmptyState} from 'components/content/EmptyState';
import {DetailScrollView} from 'components/content/Screen';
import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';
import {useShowAlertList} from 'hooks/useAlertNavigation';
import type {MissingAlertStatus} from 'hooks/useAlertById';
import {CARD_GAP, useTheme} from 'theme';
import type {SavedLocation} from 'types/location';

const FAILURE_STATES = {
  failed: {
    badge: 'alert-circle',
    title: 'Can’t load this alert',
    message: 'The National Weather Service can’t be reached. Assume that the alert is still in effect.',
  },
  offline: {
    badge: 'cloud-offline',
    title: 'You’re offline',
    message: 'This alert will load when you reconnect. Assume that it is still in effect.',
  },
  notFound: {
    badge: 'search',
    title: 'Alert not found',
    message: 'The National Weather Service doesn’t have this alert. It keeps alerts for about a week.',
  },
} as const;

function CardSkeleton(): ReactNode {
  return (
    <Card>
      <SkeletonBlock width="25%" height={12} />
      <SkeletonBlock height={16} />
      <SkeletonBlock height={16} />
      <SkeletonBlock width="60%" height={16} />
    </Card>
  );
}

function AlertSkeleton(): ReactNode {
  return (
    <Skeleton label="the alert" gap={CARD_GAP} style={{paddingTop: 8}}>
      <SkeletonBlock width="70%" height={30} />
      <SkeletonBlock height={14} />
      <SkeletonBlock width="85%" height={14} />
      <SkeletonBlock width="30%" height={24} />
      <CardSkeleton />
      <CardSkeleton />
      <CardSkeleton />
    </Skeleton>
  );
}

interface MissingAlertProps {
  status: MissingAlertStatus;
  location: SavedLocation | undefined;
  onRetry: () => void;
}

/** Alert Detail while it has no message to show. */
export function MissingAlert({status, location, onRetry}: MissingAlertProps): ReactNode {
  const {colors} = useTheme();
  const showAlertList = useShowAlertList(location);
  return (
    <>
      <AlertTopBar background={colors.inverse} foreground={colors.onInverse} icon="warning" label="Alert" />
      <DetailScrollView>
        {status === 'loading' ? (
          <AlertSkeleton />
        ) : (
          <EmptyState illustration="fog" {...FAILURE_STATES[status]}>
            <Button label="Retry" onPress={onRetry} />
            <Button variant="outlined" label="See current alerts" onPress={showAlertList} />
          </EmptyState>
        )}
      </DetailScrollView>
    </>
  );
}
