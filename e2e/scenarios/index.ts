import { backupScenarios } from './backupScenarios';
import { collectionScenarios } from './collectionScenarios';
import { contentScenarios } from './contentScenarios';
import { editorScenarios } from './editorScenarios';
import { historyScenarios } from './historyScenarios';
import { libraryScenarios } from './libraryScenarios';
import type { Scenario } from './scenario';
import { searchScenarios } from './searchScenarios';
import { settingsScenarios } from './settingsScenarios';
import { snippetScenarios } from './snippetScenarios';
import { taxonomyScenarios } from './taxonomyScenarios';

export const SCENARIOS: Record<string, Scenario> = {
  ...backupScenarios,
  ...collectionScenarios,
  ...editorScenarios,
  ...historyScenarios,
  ...libraryScenarios,
  ...searchScenarios,
  ...settingsScenarios,
  ...snippetScenarios,
  ...contentScenarios,
  ...taxonomyScenarios,
};
