import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();

/** ISO 8601 in UTC. */
export const timestampSchema = z.iso.datetime();

/** Soft hyphens, zero-width spaces, word joiners and direction controls, which come along with copied text. */
const INVISIBLE_MARK_PATTERN =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
/** Joiners and fillers have a use inside words, but show nothing by themselves. */
const BLANK_TEXT_PATTERN = /^[ \p{Default_Ignorable_Code_Point}]+$/u;

/**
 * Removes invisible marks, composes accents and collapses whitespace to single spaces. Control
 * characters and lone surrogates count as whitespace, because PostgreSQL rejects some of them.
 */
export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_MARK_PATTERN, '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .replace(BLANK_TEXT_PATTERN, '')
    .trim();
}

export const emailSchema = z
  .string('Enter an email address.')
  .overwrite(normalizeText)
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .pipe(z.email('Enter an email address like name@example.com.'));

/** One line of user text that may be empty. `noun` names the field in messages: "the address". */
export function createOptionalTextSchema(
  noun: string,
  maxLength: number,
): z.ZodString {
  return z
    .string(`Enter ${noun}.`)
    .overwrite(normalizeText)
    .max(maxLength, `Keep ${noun} to ${maxLength} characters or fewer.`);
}

export function createTextSchema(noun: string, maxLength: number): z.ZodString {
  return createOptionalTextSchema(noun, maxLength).min(1, `Enter ${noun}.`);
}

/** Accepts the values of a lowercase enum in any letter case, with surrounding spaces. */
export function createEnumInputSchema<Enum extends z.ZodEnum>(
  schema: Enum,
): z.ZodPreprocess<Enum, z.input<Enum>> {
  return z.preprocess(
    (value: z.input<Enum>) =>
      typeof value === 'string' ? value.trim().toLowerCase() : value,
    schema,
  );
}

export function createListSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodOptional<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(30),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const locationParamsSchema = z.object({ locationId: idSchema });
export const deviceParamsSchema = z.object({ deviceId: idSchema });
export const eventParamsSchema = z.object({ eventId: idSchema });
