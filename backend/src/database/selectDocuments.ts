import type { Filter, StoredDocument, StoreQuery } from '../services/DocumentStore';

const TYPE_ORDER = ['object', 'boolean', 'number', 'string'];

/** Firestore's order: null, booleans, numbers, then text. */
function compare(a: unknown, b: unknown) {
  const byType = TYPE_ORDER.indexOf(typeof a) - TYPE_ORDER.indexOf(typeof b);
  if (byType !== 0 || a === b) return byType;
  return (a as string) < (b as string) ? -1 : 1;
}

function passes(actual: unknown, { operator, value }: Filter) {
  if (operator === '==') return actual === value;
  if (operator === 'in') return value.some((allowed) => allowed === actual);
  if (operator === 'array-contains') return Array.isArray(actual) && actual.includes(value);
  if (typeof actual !== typeof value) return false;
  const order = compare(actual, value);
  return { '>=': order >= 0, '>': order > 0, '<=': order <= 0, '<': order < 0 }[operator];
}

/** Where a document stands in a query's order. */
export const positionOf = ({ id, fields }: StoredDocument, orderBy: string | null) =>
  orderBy ? [fields[orderBy], id] : [id];

/** Answers a query from documents at hand, as Firestore would. */
export function selectDocuments(documents: StoredDocument[], query: StoreQuery): StoredDocument[] {
  const { filters, orderBy, descending, after, limit } = query;
  const order = (a: unknown[], b: unknown[]) =>
    (compare(a[0], b[0]) || compare(a[1], b[1])) * (descending ? -1 : 1);
  return documents
    .filter(
      (document) =>
        filters.every((filter) => passes(document.fields[filter.field], filter)) &&
        (!orderBy || orderBy in document.fields) &&
        (!after || order(positionOf(document, orderBy), after) > 0),
    )
    .sort((a, b) => order(positionOf(a, orderBy), positionOf(b, orderBy)))
    .slice(0, limit);
}
