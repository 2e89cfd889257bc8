import type {PropsWithChildren, ReactNode} from 'react';

import {ConditionIcon} from 'components/artwork/ConditionIcon';
import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';
import {HorizontalStack, Icon, VerticalStack} from 'components/core';
import {Typography} from 'components/text';
import type {BriefingPreview} from 'hooks/useBriefings';
import {useIsLargeText} from 'theme';
import {spellOutUnits} from 'utils/text';

/** Below this, "Thunderstorms" does not fit beside the icon. */
const MIN_SCREEN_WIDTH_FOR_ROW = 200;

interface PreviewBodyProps extends PropsWithChildren {
  preview: BriefingPreview;
  iconSize: number;
}

/** The next text of a briefing beside its condition. `children` appear above the text. */
export function PreviewBody({preview, iconSize, children}: PreviewBodyProps): ReactNode {
  const {status, body, forecastPeriod} = preview;
  const Stack = useIsLargeText(MIN_SCREEN_WIDTH_FOR_ROW) ? VerticalStack : HorizontalStack;
  return (
    <Stack gap={10}>
      <VerticalStack align="center" justify="center" style={{width: iconSize, height: iconSize}}>
        {forecastPeriod ? (
          <ConditionIcon condition={forecastPeriod.condition} isDaytime={forecastPeriod.isDaytime} size={iconSize} />
        ) : (
          <Icon name="partly-sunny-outline" size={iconSize * 0.75} color="textSecondary" />
        )}
      </VerticalStack>
      <VerticalStack style={{flexGrow: 1, flexShrink: 1}}>
        {children}
        {status === 'loading' ? (
          <Skeleton label="the preview" style={{paddingVertical: 4}}>
            <SkeletonBlock width="80%" height={12} />
          </Skeleton>
        ) : (
          <Typography variant="small" aria-label={spellOutUnits(body)}>
            {body}
          </Typography>
        )}
      </VerticalStack>
    </Stack>
  );
}
