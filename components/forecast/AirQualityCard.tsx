import type {ReactNode} from 'react';

import {Card, CardTitle} from 'components/content/Card';
import {ScaleBar} from 'components/content/ScaleBar';
import {HorizontalStack, Icon, Touchable, VerticalStack} from 'components/core';
import {AirQualityCredit} from 'components/forecast/AirQualityCredit';
import {ScaleCardSkeleton} from 'components/forecast/ScaleCardSkeleton';
import {SourceFallback} from 'components/forecast/SourceFallback';
import type {LocationProps} from 'components/locations/locationProps';
import {Typography} from 'components/text';
import {useAirQuality} from 'hooks/useAirQuality';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {AQI_COLORS} from 'theme';
import {spellOutUnits} from 'utils/text';
import {getAqiCategory} from 'weather/airQuality';
import {MISSING_VALUE} from 'weather/format';

const TITLE = 'Air quality';

export function AirQualityCard({location}: LocationProps): ReactNode {
  const navigation = useRootNavigation();
  const {reading, status, retry} = useAirQuality(location);
  if (!reading) {
    return (
      <Card gap={8} style={{flexGrow: 1}}>
        <CardTitle icon="leaf-outline" title={TITLE} />
        <SourceFallback subject={TITLE} status={status} retry={retry}>
          <ScaleCardSkeleton label="air quality" />
        </SourceFallback>
      </Card>
    );
  }

  const category = getAqiCategory(reading.usAqi);
  const pm25Text = `PM2.5: ${reading.pm25 === null ? MISSING_VALUE : `${reading.pm25} µg/m³`}`;
  return (
    <Card gap={6} style={{flexGrow: 1}}>
      <Touchable
        aria-label={`${TITLE}, US AQI ${reading.usAqi}, ${category.label}, ${spellOutUnits(pm25Text)}`}
        onPress={() => navigation.navigate('AirQuality', {locationId: location.id})}
        style={{gap: 8}}>
        <CardTitle icon="leaf-outline" title={TITLE}>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </CardTitle>
        <VerticalStack gap={6}>
          <HorizontalStack wrap align="baseline" style={{columnGap: 6}}>
            <Typography variant="value">{reading.usAqi}</Typography>
            <Typography variant="small" weight="bold">
              {category.label}
            </Typography>
          </HorizontalStack>
          <ScaleBar segmentColors={AQI_COLORS} position={category.position} />
          <Typography variant="small" color="textSecondary">
            {pm25Text}
          </Typography>
        </VerticalStack>
      </Touchable>
      <AirQualityCredit />
    </Card>
  );
}
