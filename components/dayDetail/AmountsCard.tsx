import type {ReactNode} from 'react';

import {ConditionIcon} from 'components/artwork/ConditionIcon';
import {Card, CardTitle} from 'components/content/Card';
import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';
import {HorizontalStack, VerticalStack} from 'components/core';
import type {DayProps} from 'components/dayDetail/dayProps';
import {Reading} from 'components/forecast/Reading';
import {SourceFallback} from 'components/forecast/SourceFallback';
import {Typography} from 'components/text';
import {useGridForecast} from 'hooks/useGridForecast';
import {useSetting} from 'hooks/useSettings';
import {useSource} from 'hooks/useSource';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {ConditionCode} from 'types/condition';
import type {GridForecast} from 'types/forecast';
import {formatAmount} from 'weather/format';
import {type Amount, getPrecipitationTotals, listAmounts} from 'weather/precipitationAmounts';
import {formatWindow} from 'weather/timeWindow';

const TITLE = 'Expected amounts';

const KINDS: Record<Amount['kind'], {label: string; condition: ConditionCode}> = {
  rain: {label: 'Rain', condition: 'rain'},
  snow: {label: 'Snow', condition: 'snow'},
  ice: {label: 'Ice', condition: 'fzra'},
};

function Amounts({location, day, grid}: DayProps & {grid: GridForecast}): ReactNode {
  const tempUnit = useSetting('tempUnit');
  const timeFormat = useTimeFormat(location);
  const totals = getPrecipitationTotals(grid, day.amountWindow);
  if (!totals) {
    return <Typography color="textSecondary">Amounts aren’t forecast this far ahead.</Typography>;
  }
  const amounts = listAmounts(totals);
  return (
    <VerticalStack gap={6}>
      <HorizontalStack wrap style={{columnGap: 24, rowGap: 8}}>
        {amounts.length === 0 && <Typography weight="bold">No measurable precipitation</Typography>}
        {amounts.map(amount => (
          <HorizontalStack key={amount.kind} gap={10}>
            <ConditionIcon condition={KINDS[amount.kind].condition} size={40} />
            <Reading label={KINDS[amount.kind].label} value={formatAmount(amount, tempUnit)} />
          </HorizontalStack>
        ))}
      </HorizontalStack>
      <Typography variant="small" color="textSecondary">
        From {formatWindow(totals.window, timeFormat)}
      </Typography>
    </VerticalStack>
  );
}

export function AmountsCard({location, day}: DayProps): ReactNode {
  const grid = useGridForecast(location);
  const {statusWithoutData, retry} = useSource(location, 'gridForecast');
  return (
    <Card>
      <CardTitle icon="water-outline" title={TITLE} />
      {grid ? (
        <Amounts location={location} day={day} grid={grid} />
      ) : (
        <SourceFallback subject={TITLE} status={statusWithoutData} retry={retry}>
          <Skeleton label="the expected amounts" justify="space-around" style={{height: 48}}>
            <SkeletonBlock width="45%" height={16} />
            <SkeletonBlock width="75%" height={12} />
          </Skeleton>
        </SourceFallback>
      )}
    </Card>
  );
}
