import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {type Action, Button} from 'components/content/Button';
import {Card} from 'components/content/Card';
import {HorizontalStack, VerticalStack} from 'components/core';
import type {LocationProps} from 'components/locations/locationProps';
import {PlaybackControls} from 'components/radar/PlaybackControls';
import {Typography} from 'components/text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useIsOnline} from 'hooks/useDeviceState';
import type {RadarProps} from 'hooks/useRadar';
import {FLOATING_SHADOW, useIsLargeText} from 'theme';

/** The height in every state at a font scale of 1, so that the map does not shift. */
export const RADAR_CARD_HEIGHT = 108;

interface RadarProblemProps {
  title: string;
  message: string;
  action: Action;
}

function RadarProblem({title, message, action}: RadarProblemProps): ReactNode {
  const Stack = useIsLargeText() ? VerticalStack : HorizontalStack;
  useAnnouncement(title);
  return (
    <Stack gap={12}>
      <VerticalStack gap={2} style={styles.problemText}>
        <Typography role="heading" weight="black">
          {title}
        </Typography>
        <Typography variant="small" color="textSecondary">
          {message}
        </Typography>
      </VerticalStack>
      <Button variant="pill" {...action} />
    </Stack>
  );
}

interface RadarCardProps extends RadarProps, LocationProps {
  onRecenter: () => void;
}

function RadarCardContent({radar, location, onRecenter}: RadarCardProps): ReactNode {
  const status = useStore(radar.status);
  const hasFrames = useStore(radar.frames, frames => frames.length > 0);
  const isOnline = useIsOnline();
  if (status === 'outsideCoverage') {
    return (
      <RadarProblem
        title="No radar here"
        message="US radar doesn’t cover this area."
        action={{label: 'Go back', onPress: onRecenter}}
      />
    );
  }
  if (status === 'failed' && !hasFrames) {
    return (
      <RadarProblem
        title="Radar unavailable"
        message={
          isOnline ? 'Rain and snow can’t be shown right now.' : 'You’re offline, so rain and snow can’t be shown.'
        }
        action={{label: 'Retry', onPress: radar.retry}}
      />
    );
  }
  return <PlaybackControls radar={radar} location={location} />;
}

/** The playback controls, or the reason why there is no loop. */
export function RadarCard(props: RadarCardProps): ReactNode {
  return (
    <Card gap={2} justify="center" style={styles.card}>
      <RadarCardContent {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {minHeight: RADAR_CARD_HEIGHT, paddingVertical: 14, boxShadow: FLOATING_SHADOW},
  problemText: {flexGrow: 1, flexShrink: 1},
});
