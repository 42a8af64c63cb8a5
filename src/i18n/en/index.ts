import { common } from './common';
import { dates } from './dates';
import { library } from './library';
import { selection } from './selection';
import { snippet } from './snippet';
import { startup } from './startup';
import { validation } from './validation';

export const en = {
  /** The BCP 47 tag that collates titles. */
  locale: 'en',
  common,
  dates,
  library,
  selection,
  snippet,
  startup,
  validation,
};
