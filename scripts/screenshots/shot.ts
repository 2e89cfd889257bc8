import type {Page} from '@playwright/test';

import type {ScenarioName} from 'dev/scenarios/scenarios';

export type Step = (page: Page) => Promise<unknown>;

/** One screen in one state. */
export interface Shot {
  name: string;
  scenario: ScenarioName;
  steps?: Step[];
  /** The screenshot is taken once this text or accessibility label is visible. */
  expectedText: string | RegExp;
  /** Captures one screenful instead of the whole scrollable content. */
  keepsViewport?: boolean;
}

export function openTab(name: string): Step {
  return page => page.getByRole('tab', {name}).click();
}

export function pressControl(name: string | RegExp, role: 'button' | 'radio' | 'switch' | 'tab' = 'button'): Step {
  return page => page.getByRole(role, {name}).first().click();
}

export function typeText(text: string): Step {
  return page => page.locator('input:focus').fill(text);
}
