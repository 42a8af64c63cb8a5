import type { Messages } from '../messages';
import { common } from './common';
import { dates } from './dates';
import { importProblems } from './importProblems';
import { library } from './library';
import { selection } from './selection';
import { settings } from './settings';
import { snippet } from './snippet';
import { startup } from './startup';
import { taxonomy } from './taxonomy';
import { validation } from './validation';

export const zh: Messages = {
  locale: 'zh',
  common,
  dates,
  importProblems,
  library,
  selection,
  settings,
  snippet,
  startup,
  taxonomy,
  validation,
};
