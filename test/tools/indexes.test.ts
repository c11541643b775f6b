import { expect, test } from 'vitest';
import { missingIndexes } from '../support/indexes';

const is = (fieldPath, op = 'EQUAL') => ({ fieldFilter: { field: { fieldPath }, op } });
const all = (op, ...filters) => ({ compositeFilter: { op, filters } });
const query = (filters, order = [], allDescendants = false) => ({
  from: [{ collectionId: 'things', allDescendants }],
  where: all('AND', ...filters),
  orderBy: order.map(field).map(({ fieldPath, order }) => ({ field: { fieldPath }, direction: order })),
});
const field = (name) => ({
  fieldPath: name.replace('-', ''),
  order: name[0] === '-' ? 'DESCENDING' : 'ASCENDING',
});
const index = (names) => ({
  collectionGroup: 'things',
  queryScope: 'COLLECTION',
  fields: names.split(' ').map(field),
});
const having = (...indexes) => ({ indexes: indexes.map(index) });
const overriding = (indexes) => ({
  indexes: [],
  fieldOverrides: [{ collectionGroup: 'things', fieldPath: 'a', indexes }],
});

test.each([
  ['equalities alone', query([is('a'), is('b', 'IN')]), having()],
  ['one ranged and ordered field', query([is('a', 'LESS_THAN')], ['-a', '-__name__']), having()],
  ['equalities in any order', query([is('a'), is('b'), is('c', 'LESS_THAN')]), having('b a c')],
  ['two merged indexes', query([is('a'), is('b')], ['-c']), having('a -c', 'b -c')],
  [
    'a collection group with its override',
    query([is('a')], [], true),
    overriding([{ queryScope: 'COLLECTION_GROUP', order: 'ASCENDING' }]),
  ],
])('needs nothing more for %s', (_name, sent, file) => {
  expect(missingIndexes(sent, file)).toEqual([]);
});

test.each([
  ['an equality with a range', query([is('a'), is('b', 'LESS_THAN')]), having(), 'a b'],
  ['the other direction', query([is('a')], ['-b']), having('a b'), 'a -b'],
  ['an index with a field too many', query([is('a')], ['c']), having('a b c'), 'a c'],
  ['an index with a field too few', query([is('a'), is('b')], ['c']), having('a c'), 'a b c'],
  ['one side of an or', query([all('OR', is('a'), is('b'))], ['c']), having('a c'), 'b c'],
  ['a field exempt from indexing', query([is('a')]), overriding([]), 'a'],
  [
    'a sum',
    { structuredQuery: query([is('a')], ['b']), aggregations: [{ sum: { field: { fieldPath: 'c' } } }] },
    having('a b'),
    'a b c',
  ],
  ['a collection group', query([is('a')], [], true), having(), 'a'],
])('names the missing index for %s', (_name, sent, file, fields) => {
  expect(missingIndexes(sent, file)).toMatchObject([{ fields: index(fields).fields }]);
});
