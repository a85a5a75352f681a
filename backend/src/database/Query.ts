import type { Filter, Scalar } from '../services/DocumentStore';
import type { Collection } from './Collection';

type Field<Doc> = keyof Doc & string;

export interface Query<Doc> {
  collection: Collection<Doc>;
  filters: Filter[];
  orderBy: string | null;
  descending: boolean;
}

export interface QueryShape<Equal = string, Contains = string, Order = string> {
  /** Each must equal the value given, or one of a list of values. */
  where?: readonly Equal[];
  /** A list that must hold the value given. */
  contains?: Contains;
  orderBy?: Order;
  descending?: boolean;
}

/** Bounds on the `orderBy` field. `from` and `to` are included; `after` and `before` are not. */
export type Bounds<Value> = Partial<Record<keyof typeof BOUNDS, Value>>;

const BOUNDS = { from: '>=', after: '>', to: '<=', before: '<' } as const;

const matching = (field: string, value: Scalar | Scalar[]): Filter =>
  Array.isArray(value)
    ? { field, operator: 'in', value: [...new Set(value)] }
    : { field, operator: '==', value };

/** Every query that the loaded repositories can make. `firestore.indexes.json` follows from these. */
export const definedQueries: (QueryShape & { collection: string })[] = [];

/** Declares a query once, at module level, so that its index is known without running it. */
export function defineQuery<
  Doc,
  const Equal extends Field<Doc> = never,
  const Contains extends Field<Doc> = never,
  const Order extends Field<Doc> = never,
>(collection: Collection<Doc>, shape: QueryShape<Equal, Contains, Order> = {}) {
  const { where = [], contains, orderBy = null, descending = false } = shape;
  definedQueries.push({ ...shape, collection: collection.name });

  return (
    values: { [Name in Equal]: Doc[Name] | readonly Doc[Name][] } & Record<Contains, Scalar>,
    bounds: Bounds<Doc[Order]> = {},
  ): Query<Doc> => {
    const filters = where.map((field) => matching(field, values[field] as Scalar | Scalar[]));
    if (contains) filters.push({ field: contains, operator: 'array-contains', value: values[contains] });
    for (const [bound, operator] of Object.entries(BOUNDS)) {
      const value = bounds[bound as keyof typeof BOUNDS] as Scalar | undefined;
      if (orderBy && value !== undefined) filters.push({ field: orderBy, operator, value });
    }
    return { collection, filters, orderBy, descending };
  };
}
