import {Linking} from 'react-native';

import {createFakeDevice, type FakeDevice} from 'dev/device/fakeDevice';
import {FAKE_VIEWS} from 'dev/device/fakeViews';
import {emulateFontScale} from 'dev/preview/emulateFontScale';
import {PERSISTENT_SCENARIOS} from 'dev/scenarios/persistentScenarios';
import {SCENARIOS} from 'dev/scenarios/scenarios';
import type {Scenario} from 'dev/scenarios/setUp';
import type {NativeViews} from 'services/nativeViews';
import {createId} from 'utils/id';

const DEFAULT_SCENARIO_NAME = 'sandbox';

export const PREVIEW_SCENARIOS = new Map<string, Scenario>(Object.entries({...PERSISTENT_SCENARIOS, ...SCENARIOS}));

export interface Launch {
  id: string;
  scenarioName: string;
  device: FakeDevice;
  nativeViews: NativeViews;
  /** `performance.now()` when the device was ready. */
  startTime: number;
}

export async function launchScenario(scenarioName: string): Promise<Launch> {
  const scenario = PREVIEW_SCENARIOS.get(scenarioName);
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${scenarioName}". Expected one of: ${[...PREVIEW_SCENARIOS.keys()].join(', ')}.`,
    );
  }
  const device = createFakeDevice();
  await scenario.setUp(device);
  return {
    id: createId(),
    scenarioName,
    device,
    nativeViews: {...FAKE_VIEWS, ...scenario.nativeViews},
    startTime: performance.now(),
  };
}

/** Applies the `scenario`, `latency` and `fontScale` query parameters. */
export async function launchInitialScenario(): Promise<Launch> {
  const url = await Linking.getInitialURL();
  const parameters = new URLSearchParams(url?.split('?')[1]);
  const fontScale = Number(parameters.get('fontScale'));
  if (fontScale > 1) {
    emulateFontScale(fontScale);
  }
  const launch = await launchScenario(parameters.get('scenario') ?? DEFAULT_SCENARIO_NAME);
  if (parameters.has('latency')) {
    launch.device.providers.setLatency(Number(parameters.get('latency')));
  }
  return launch;
}
