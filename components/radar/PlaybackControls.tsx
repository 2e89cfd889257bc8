import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {IconButton} from 'components/content/IconButton';
import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';
import {HorizontalStack, VerticalStack} from 'components/core';
import type {LocationProps} from 'components/locations/locationProps';
import {FrameScrubber} from 'components/radar/FrameScrubber';
import {RadarLegend} from 'components/radar/RadarLegend';
import {Typography} from 'components/text';
import {useClockValue} from 'hooks/useNow';
import {type RadarProps, useSelectedFrame} from 'hooks/useRadar';
import {useRadarPlayback} from 'hooks/useRadarPlayback';
import {useTimeFormat} from 'hooks/useTimeFormat';
import {useIsLargeText, useTheme} from 'theme';
import {spellOutUnits} from 'utils/text';
import {formatAge, formatClockTime} from 'utils/timeFormat';

const PLAY_BUTTON_SIZE = 48;

function PlaybackSkeleton(): ReactNode {
  return (
    <Skeleton label="the radar" gap={20}>
      <HorizontalStack gap={14}>
        <SkeletonBlock width={PLAY_BUTTON_SIZE} height={PLAY_BUTTON_SIZE} />
        <VerticalStack flex={1} gap={12}>
          <Typography weight="bold" color="textSecondary">
            Loading radar…
          </Typography>
          <SkeletonBlock height={4} />
        </VerticalStack>
      </HorizontalStack>
      <SkeletonBlock height={6} />
    </Skeleton>
  );
}

export function PlaybackControls({radar, location}: RadarProps & LocationProps): ReactNode {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const timeFormat = useTimeFormat(location);
  const {frame, index, frameCount} = useSelectedFrame(radar);
  const {isPlaying, togglePlayback, pause, seekToFrame} = useRadarPlayback(radar);
  const isLoading = useStore(radar.status, status => status === 'loading');
  const age = useClockValue(now => formatAge(frame?.time ?? now, now));
  if (!frame) {
    return <PlaybackSkeleton />;
  }

  const clockTime = formatClockTime(frame.time, timeFormat);
  return (
    <>
      <HorizontalStack gap={14}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          color="onPrimary"
          onPress={togglePlayback}
          style={[styles.playButton, {backgroundColor: colors.primary}]}
        />
        <VerticalStack flex={1}>
          <VerticalStack aria-hidden style={[styles.timestamp, !isLargeText && styles.timestampRow]}>
            <Typography variant="heading" testID="radar-timestamp">
              {clockTime}
            </Typography>
            <Typography variant="small" color="textSecondary">
              {isLoading ? 'Updating…' : age}
            </Typography>
          </VerticalStack>
          <FrameScrubber
            index={index}
            frameCount={frameCount}
            valueText={`${clockTime}, ${spellOutUnits(age)}`}
            onDragStart={pause}
            onSeek={seekToFrame}
          />
        </VerticalStack>
      </HorizontalStack>
      <RadarLegend />
    </>
  );
}

const styles = StyleSheet.create({
  playButton: {width: PLAY_BUTTON_SIZE, height: PLAY_BUTTON_SIZE, borderRadius: PLAY_BUTTON_SIZE / 2},
  // Overlaps the empty top of the scrubber's touch target.
  timestamp: {marginBottom: -8},
  timestampRow: {flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between'},
});
