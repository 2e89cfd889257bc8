import type {Launch} from 'dev/preview/launchScenario';

/** Lets the console, the screenshots and the benchmarks drive the preview. */
export interface PreviewHandle extends Launch {
  /** Restarts the app without reloading the page. Resolves with the test id that the new app's frame will have. */
  launchScenario: (scenarioName: string) => Promise<string>;
}

declare global {
  var preview: PreviewHandle;
}
