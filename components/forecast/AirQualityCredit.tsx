import type {ReactNode} from 'react';

import {Touchable} from 'components/core';
import {Typography} from 'components/text';
import {useServices} from 'hooks/useRuntime';

/** The license of the data requires this link wherever the data is displayed. */
export function AirQualityCredit(): ReactNode {
  const {system} = useServices();
  return (
    <Touchable
      role="link"
      onPress={() => system.openUrl('https://open-meteo.com/')}
      style={{marginVertical: -8, paddingVertical: 8}}>
      <Typography variant="caption" color="textSecondary">
        US AQI, estimated by{' '}
        <Typography variant="caption" weight="bold" color="primary">
          Open-Meteo
        </Typography>{' '}
        and CAMS
      </Typography>
    </Touchable>
  );
}
