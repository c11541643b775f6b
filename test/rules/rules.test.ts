import { beforeAll, describe, expect, test } from 'vitest';
import { TABLE } from './table';
import { openTrial } from './trial';

let trial: Awaited<ReturnType<typeof openTrial>>;

beforeAll(async () => {
  trial = await openTrial();
  return trial.close;
});

describe.each(Object.entries(TABLE))('%s', (_subject, rows) => {
  for (const row of rows) {
    test(`${row.name}: ${row.allowed.join(', ') || 'nobody'}`, async () => {
      expect(await trial.whoCan(row)).toEqual(row.allowed.toSorted());
    });
  }
});
