import { z } from 'zod';
import {
  ACCENT_COLORS,
  DEFAULT_SETTINGS,
  LOCALE_SETTINGS,
  MAX_FONT_SIZE,
  MIN_FONT_SIZE,
  type Settings,
  SORT_MODES,
  VIEW_MODES,
} from '../../domain/settings';
import { countSchema } from '../fieldSchemas';
import type { ItemNotice, ItemProblem } from '../importNotice';
import { isObject, parseOptionalFields } from '../parseFields';
import { createNotice } from '../readItem';

const settingsSchema = z.object({
  fontSize: countSchema.pipe(z.number().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE)).default(DEFAULT_SETTINGS.fontSize),
  accentColor: z.string().toLowerCase().pipe(z.enum(ACCENT_COLORS)).default(DEFAULT_SETTINGS.accentColor),
  viewMode: z.enum(VIEW_MODES).default(DEFAULT_SETTINGS.viewMode),
  sortMode: z.enum(SORT_MODES).default(DEFAULT_SETTINGS.sortMode),
  locale: z.enum(LOCALE_SETTINGS).default(DEFAULT_SETTINGS.locale),
});

/** A missing setting gets its default. So does an invalid one, with a notice. */
export function readSettings(value: unknown): { settings: Settings; notices: ItemNotice[] } {
  const fields = value ?? {};
  const problems: ItemProblem[] = isObject(fields) ? [] : [{ code: 'fieldIgnored', params: { field: 'settings' } }];
  const settings = parseOptionalFields(settingsSchema, isObject(fields) ? fields : {}, problem =>
    problems.push(problem),
  );
  return {
    settings,
    notices: problems.map(problem => createNotice('adjusted', { kind: 'settings', name: '', index: 0 }, problem)),
  };
}
