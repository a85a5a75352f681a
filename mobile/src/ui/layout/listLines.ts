export interface ListSection<Item> {
  key: string;
  title?: string;
  /** A count or total, opposite the title. */
  detail?: string;
  items: readonly Item[];
}

export type ListLine<Item> =
  | { kind: 'title'; key: string; title: string; detail?: string }
  | { kind: 'items'; key: string; items: readonly Item[]; first: boolean; last: boolean };

/** Flattens sections into the lines of a virtualised list, `columns` items to a line. */
export function listLines<Item>(
  sections: readonly ListSection<Item>[],
  columns: number,
  keyOf: (item: Item) => string,
): ListLine<Item>[] {
  const lines: ListLine<Item>[] = [];
  for (const { key, title, detail, items } of sections) {
    if (title && items.length > 0) lines.push({ kind: 'title', key, title, detail });
    for (let at = 0; at < items.length; at += columns) {
      const line = items.slice(at, at + columns);
      lines.push({
        kind: 'items',
        key: `${key}/${line.map(keyOf).join()}`,
        items: line,
        first: at === 0,
        last: at + columns >= items.length,
      });
    }
  }
  return lines;
}
