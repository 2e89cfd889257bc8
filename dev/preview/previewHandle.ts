import type {FakeDevice} from 'dev/device/fakeDevice';

/** Lets the console, the screenshots and the benchmarks drive the preview. */
export interface PreviewHandle {
  device: FakeDevice;
  /** Restarts the app without reloading the page. Resolves with the test id that the new app's frame will have. */
  launchScenario: (scenarioName: string) => Promise<string>;
}

declare global {
  var preview: PreviewHandle;
}
