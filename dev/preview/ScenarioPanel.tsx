import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ChoiceRow, RowGroup} from 'components/content/ListRow';
import {Section} from 'components/content/Section';
import {VerticalStack} from 'components/core';
import {Typography} from 'components/text';
import {NotificationControls} from 'dev/notifications/NotificationControls';
import {DeviceControls} from 'dev/preview/DeviceControls';
import {type Launch, PREVIEW_SCENARIOS} from 'dev/preview/launchScenario';

interface ScenarioPanelProps {
  launch: Launch;
  onLaunch: (scenarioName: string) => void;
}

export function ScenarioPanel({launch, onLaunch}: ScenarioPanelProps): ReactNode {
  const isLive = launch.scenarioName === 'live';
  return (
    <SafeAreaProvider>
      <ScrollView contentContainerStyle={{gap: 12}}>
        <VerticalStack gap={4}>
          <Typography role="heading" variant="heading">
            {isLive ? 'Live data' : 'Sample data'}
          </Typography>
          <Typography variant="small">
            {isLive ? 'The weather is real.' : 'The weather and alerts are invented.'} The map and notifications are
            simulated.
          </Typography>
        </VerticalStack>
        <DeviceControls device={launch.device} />
        <NotificationControls key={launch.id} device={launch.device} />
        <Section title="Scenarios">
          <RowGroup>
            {[...PREVIEW_SCENARIOS].map(([name, {description}]) => (
              <ChoiceRow
                key={name}
                title={name}
                subtitle={description}
                isSelected={name === launch.scenarioName}
                onPress={() => onLaunch(name)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollView>
    </SafeAreaProvider>
  );
}
