import type { ListSection } from './listLines';

/** Gathers items under their titles, in the order that the titles first appear. */
export function sectionsBy<Item>(
  items: readonly Item[],
  titleOf: (item: Item) => string,
): ListSection<Item>[] {
  const sections = new Map<string, Item[]>();
  for (const item of items) {
    const title = titleOf(item);
    if (!sections.get(title)?.push(item)) sections.set(title, [item]);
  }
  return [...sections].map(([title, items]) => ({ key: title, title, items }));
}
