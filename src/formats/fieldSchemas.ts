import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

const MAX_TIMESTAMP = 8.64e15;
// The length is bounded because parseISO takes quadratic time on some malformed text.
const DATE_TEXT = /^\d{4}-\d\d-\d\d.{0,40}$/;
const SPACE_BEFORE_OFFSET = / (?=[+-]\d\d:?\d\d$)/;

/** Accepts a number too, since an unquoted title such as 404 is one. */
export const textSchema = z.union([z.string(), z.number().transform(String)]);

export const countSchema = z
  .union([z.number(), z.string().regex(/^\d+$/).transform(Number)])
  .pipe(z.int().nonnegative());

export const flagSchema = z.union([z.boolean(), z.literal([0, 1]).transform(Boolean), z.stringbool()]);

function parseDateText(text: string): number {
  // SnippetsLab writes the hour after midnight as 24, on the same date.
  return parseISO(text.replace(SPACE_BEFORE_OFFSET, '').replace(' 24:', ' 00:')).getTime();
}

const dateTextSchema = z.string().trim().regex(DATE_TEXT).transform(parseDateText);

/** Milliseconds since the epoch, from a number, ISO 8601 text, or text such as `2020-05-24 21:01:04 -0300`. */
export const timestampSchema = z
  .union([z.number().transform(Math.round), countSchema, dateTextSchema])
  .refine(timestamp => Math.abs(timestamp) <= MAX_TIMESTAMP);

/** Gives an empty array for a missing or null value. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .nullish()
    .transform(items => items ?? []);
}
