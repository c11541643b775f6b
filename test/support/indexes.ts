interface Filter {
  compositeFilter?: { op: string; filters: Filter[] };
  fieldFilter?: Condition;
  unaryFilter?: Condition;
}
interface Condition {
  field: { fieldPath: string };
  op: string;
}

/** A query as Firestore receives it. */
export interface WireQuery {
  from: { collectionId?: string; allDescendants?: boolean }[];
  where?: Filter;
  orderBy?: { field: { fieldPath: string }; direction: string }[];
}

interface WireAggregation {
  structuredQuery: WireQuery;
  aggregations: Partial<Record<'sum' | 'avg', Pick<Condition, 'field'>>>[];
}

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}
interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}
export interface IndexFile {
  indexes: Index[];
  fieldOverrides?: {
    collectionGroup: string;
    fieldPath: string;
    indexes: { queryScope?: string; order?: string; arrayConfig?: string }[];
  }[];
}

const EQUALITY = /^(EQUAL|IN|IS_NULL|IS_NAN|ARRAY_CONTAINS(_ANY)?)$/;

const same = (a: IndexField, b?: IndexField) =>
  a.fieldPath === b?.fieldPath && a.order === b.order && a.arrayConfig === b.arrayConfig;
/** An equality is served in either direction. */
const matches = (a: IndexField, b: IndexField) =>
  a.fieldPath === b.fieldPath && a.arrayConfig === b.arrayConfig;

/** Firestore runs each alternative of an `or` as a query of its own. */
function alternatives(filter?: Filter): Condition[][] {
  if (!filter) return [[]];
  if (!filter.compositeFilter) return [[(filter.fieldFilter ?? filter.unaryFilter)!]];
  const parts = filter.compositeFilter.filters.map(alternatives);
  if (filter.compositeFilter.op === 'OR') return parts.flat();
  return parts.reduce((all, part) => all.flatMap((left) => part.map((right) => [...left, ...right])), [[]]);
}

function shape(query: WireQuery, conditions: Condition[], summed: string[]) {
  const equal: IndexField[] = conditions
    .filter(({ op }) => EQUALITY.test(op))
    .map(({ field, op }) => ({
      ...field,
      ...(op.startsWith('ARRAY') ? { arrayConfig: 'CONTAINS' } : { order: 'ASCENDING' }),
    }));
  const sorted: IndexField[] = (query.orderBy ?? []).map((by) => ({ ...by.field, order: by.direction }));
  const byName = sorted.at(-1)?.fieldPath === '__name__' ? sorted.pop() : undefined;
  const order = sorted.at(-1)?.order ?? 'ASCENDING';
  const ranges = conditions.filter(({ op }) => !EQUALITY.test(op)).map(({ field }) => field.fieldPath);
  for (const fieldPath of [...ranges.sort(), ...summed]) {
    if (!sorted.some((field) => field.fieldPath === fieldPath)) sorted.push({ fieldPath, order });
  }
  if (byName && byName.order !== order) sorted.push(byName);
  return { equal, sorted };
}

function hasSingleFieldIndex(file: IndexFile, { collectionGroup, queryScope }: Index, field: IndexField) {
  const overrideOf = (path: string) =>
    file.fieldOverrides?.find((one) => one.collectionGroup === collectionGroup && one.fieldPath === path);
  const override =
    overrideOf(field.fieldPath) ?? overrideOf(field.fieldPath.split('.')[0]!) ?? overrideOf('*');
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some(
    (index) =>
      (index.queryScope ?? 'COLLECTION') === queryScope &&
      same(field, { ...index, fieldPath: field.fieldPath }),
  );
}

/** The indexes that production Firestore would ask for before it ran this query. */
export function missingIndexes(sent: WireQuery | WireAggregation, file: IndexFile): Index[] {
  const { structuredQuery: query, aggregations } =
    'from' in sent ? { structuredQuery: sent, aggregations: [] } : sent;
  const summed = aggregations.flatMap(({ sum, avg }) => (sum ?? avg)?.field.fieldPath ?? []);
  const { collectionId: collectionGroup, allDescendants } = query.from[0]!;
  // Only a recursive delete names no collection, and it needs no index.
  if (!collectionGroup) return [];
  const queryScope = allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION';

  return alternatives(query.where).flatMap((conditions) => {
    const { equal, sorted } = shape(query, conditions, summed);
    const needed = { collectionGroup, queryScope, fields: [...equal, ...sorted] };
    if (sorted.length === 0 || needed.fields.length === 1) {
      return needed.fields.every((field) => hasSingleFieldIndex(file, needed, field)) ? [] : [needed];
    }
    // Indexes that end in the same order are merged, so together they must cover the equalities.
    const prefixes = file.indexes
      .filter((index) => index.collectionGroup === collectionGroup && index.queryScope === queryScope)
      .filter(({ fields }) => sorted.every((field, i) => same(field, fields.at(i - sorted.length))))
      .map(({ fields }) => fields.slice(0, -sorted.length))
      .filter((prefix) => prefix.every((field) => equal.some((other) => matches(field, other))));
    const covered = equal.every((field) => prefixes.flat().some((other) => matches(field, other)));
    return prefixes.length > 0 && covered ? [] : [needed];
  });
}
