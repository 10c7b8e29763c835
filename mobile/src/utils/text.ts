/** `formatCount(2, 'camera')` returns "2 cameras". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "A", "A and B" or "A, B and C". */
export function formatList(items: string[]): string {
  const leadingItems = items.slice(0, -1).join(', ');
  return [leadingItems, items.at(-1)].filter(Boolean).join(' and ');
}

/** Joins the truthy parts with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Removes letter case, accents and punctuation. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'’]/g, '')
    .replace(/[\s_/-]+/g, ' ')
    .toLowerCase()
    .trim();
}
