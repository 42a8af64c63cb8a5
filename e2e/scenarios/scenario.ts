import type { Page } from '@playwright/test';
import type { Messages } from '../../src/i18n/messages';

export interface ScenarioContext {
  page: Page;
  /** The catalog of the page's language. Scenarios take every label from it. */
  messages: Messages;
  /** Hands the current screen to the runner, which takes a screenshot or audits it. */
  captureState(name: string): Promise<void>;
}

/** Opens the preview and visits some of its screens and states, at any window size and in any language. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
