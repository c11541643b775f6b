import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import indexFile from '../../firestore.indexes.json';
import { missingIndexes } from '../support/indexes';
import { QUERY_LOGS } from '../support/queryLogs';

// The emulator checks no index, so this runs last, on the queries that the other suites really sent.
test.each(Object.entries(QUERY_LOGS))('every query of the %s has its index', (_side, log) => {
  const queries = [...new Set(readFileSync(log, 'utf8').split('\n'))]
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  const missingFrom = (file) => [
    ...new Set(queries.flatMap((query) => missingIndexes(query, file)).map((index) => JSON.stringify(index))),
  ];

  expect(missingFrom({ indexes: [] }), 'recorded queries that need an index').not.toEqual([]);
  expect(missingFrom(indexFile), 'entries to add to firestore.indexes.json').toEqual([]);
});
