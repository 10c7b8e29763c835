import { z } from 'zod';

/** XML parsers give an absent element as undefined, a single one as itself, and several as an array. */
export function createXmlListSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return z.preprocess(value => [value].flat(), z.array(itemSchema)).default([]);
}
