import { backup } from './backup';
import { collections } from './collections';
import { common } from './common';
import { dates } from './dates';
import { editor } from './editor';
import { history } from './history';
import { importProblems } from './importProblems';
import { importSources } from './importSources';
import { library } from './library';
import { search } from './search';
import { selection } from './selection';
import { settings } from './settings';
import { snippet } from './snippet';
import { startup } from './startup';
import { taxonomy } from './taxonomy';
import { validation } from './validation';

export const en = {
  /** The BCP 47 tag that collates titles. */
  locale: 'en',
  backup,
  collections,
  common,
  dates,
  editor,
  history,
  importProblems,
  importSources,
  library,
  search,
  selection,
  settings,
  snippet,
  startup,
  taxonomy,
  validation,
};
