import { libraryScenarios } from './libraryScenarios';
import type { Scenario } from './scenario';

export const SCENARIOS: Record<string, Scenario> = {
  ...libraryScenarios,
};
