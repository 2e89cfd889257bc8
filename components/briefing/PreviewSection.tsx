import type {ReactNode} from 'react';

import {PreviewBody} from 'components/briefing/PreviewBody';
import {Card} from 'components/content/Card';
import {Notice} from 'components/content/Notice';
import {Section} from 'components/content/Section';
import {Divider, HorizontalStack, Icon} from 'components/core';
import type {LocationProps} from 'components/locations/locationProps';
import {Typography} from 'components/text';
import {useBriefingPreview} from 'hooks/useBriefings';
import {useClockValue} from 'hooks/useNow';
import type {SourceState} from 'hooks/useSource';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {BriefingDraft} from 'types/briefing';
import {formatTimeWithDay} from 'utils/timeFormat';

function MissingForecastNotice({status, retry}: SourceState): ReactNode {
  switch (status) {
    case 'offline':
      return <Notice icon="cloud-offline-outline" message="Offline — the forecast loads when you’re back online" />;
    case 'noForecast':
      return <Notice tone="info" icon="help-circle-outline" message="There is no forecast for this spot." />;
    case 'failed':
      return (
        <Notice
          tone="info"
          icon="alert-circle-outline"
          message="The forecast is unavailable."
          action={{label: 'Retry', onPress: retry}}
        />
      );
    default:
      return null;
  }
}

interface PreviewSectionProps extends LocationProps {
  draft: Omit<BriefingDraft, 'locationId'>;
}

/** The next notification of `draft`, and when it arrives. */
export function PreviewSection({draft, location}: PreviewSectionProps): ReactNode {
  const preview = useBriefingPreview(draft, location);
  const timeFormat = useTimeFormat();
  const deliveryText = useClockValue(now => formatTimeWithDay(preview.deliveryTime, now, timeFormat));
  return (
    <Section title="Preview">
      <Card style={{paddingVertical: 12}}>
        <PreviewBody preview={preview} iconSize={40}>
          <Typography weight="bold">{preview.title}</Typography>
        </PreviewBody>
        <Divider />
        <HorizontalStack gap={6}>
          <Icon name={draft.enabled ? 'time-outline' : 'notifications-off-outline'} size={16} color="textSecondary" />
          <Typography variant="small" color="textSecondary">
            {draft.enabled ? `Next briefing: ${deliveryText}` : 'This briefing is turned off'}
          </Typography>
        </HorizontalStack>
      </Card>
      <MissingForecastNotice status={preview.status} retry={preview.retry} />
    </Section>
  );
}
