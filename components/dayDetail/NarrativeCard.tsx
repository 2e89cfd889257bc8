import type {ReactNode} from 'react';

import {ConditionIcon} from 'components/artwork/ConditionIcon';
import {Card, CardTitle} from 'components/content/Card';
import {DividedRows} from 'components/content/ListRow';
import {HorizontalStack, VerticalStack} from 'components/core';
import type {DayProps} from 'components/dayDetail/dayProps';
import {getLocationIcon} from 'components/locations/locationIcon';
import type {LocationProps} from 'components/locations/locationProps';
import {describeArea} from 'components/locations/locationText';
import {Typography} from 'components/text';
import {useNarrative} from 'hooks/useNarrative';
import {useSetting} from 'hooks/useSettings';
import {useIsLargeText} from 'theme';
import type {ForecastPeriod} from 'types/forecast';
import {spellOutUnits} from 'utils/text';
import {formatTemperature} from 'weather/format';

interface PeriodNarrativeProps extends LocationProps {
  title: string;
  period: ForecastPeriod;
}

function PeriodNarrative({location, title, period}: PeriodNarrativeProps): ReactNode {
  const isLargeText = useIsLargeText();
  const {text, isAwaitingMetric} = useNarrative(location, period);
  const temperature = formatTemperature(period.tempF, useSetting('tempUnit'));
  const extreme = period.isDaytime ? 'High' : 'Low';
  return (
    <VerticalStack gap={6}>
      <HorizontalStack
        accessible
        role="heading"
        aria-label={spellOutUnits(`${title}, ${extreme} ${temperature}`)}
        gap={8}
        justify="space-between"
        wrap={isLargeText}>
        <HorizontalStack gap={10} style={{flexShrink: 1}}>
          <ConditionIcon condition={period.condition} isDaytime={period.isDaytime} size={40} />
          <Typography weight="bold">{title}</Typography>
        </HorizontalStack>
        <HorizontalStack gap={6} align="baseline">
          <Typography variant="caption" color="textSecondary">
            {extreme}
          </Typography>
          <Typography variant="value" color={period.isDaytime ? 'text' : 'textSecondary'}>
            {temperature}
          </Typography>
        </HorizontalStack>
      </HorizontalStack>
      <Typography selectable>{text}</Typography>
      {isAwaitingMetric && (
        <Typography variant="caption" color="textSecondary">
          In °F and mph until the metric text loads.
        </Typography>
      )}
    </VerticalStack>
  );
}

export function NarrativeCard({location, day}: DayProps): ReactNode {
  return (
    <Card>
      <CardTitle icon={getLocationIcon(location)} title={describeArea(location) ?? location.name} />
      <DividedRows>
        {day.dayPeriod && <PeriodNarrative location={location} title={day.dayTitle} period={day.dayPeriod} />}
        {day.nightPeriod && <PeriodNarrative location={location} title={day.nightTitle} period={day.nightPeriod} />}
      </DividedRows>
    </Card>
  );
}
