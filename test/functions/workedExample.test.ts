import { expect } from 'vitest';
import { coverage, earnings, invoiceCsv, monthOf, payrollCsv } from '../../domain/reports';
import { GROUP, MINUTE, OTHER_GROUP, test } from './support/studio';

/** March at a New York studio: title, start, pay, minutes until claimed, and all that happened next. */
const MONTH = [
  ['Réveil Flow', '03-03T06:15:00-05:00', 4500, 10, ['sub claimRequest']],
  [
    'Released',
    '03-05T18:00:00-05:00',
    4000,
    40,
    ['sub claimRequest', 'sub releaseClaim', 'rival claimRequest'],
  ],
  ['Cancelled', '03-08T09:00:00-05:00', 9900, 5, ['sub claimRequest', 'poster cancelRequest']],
  ['No-show', '03-10T09:00:00-05:00', 9900, 5, ['sub claimRequest']],
  ['Never claimed', '03-12T09:00:00-05:00', 9900, 0, []],
  ['Yin, for "free"', '03-20T12:00:00-04:00', null, 20, ['sub claimRequest']],
  ['=1+1', '03-31T23:30:00-04:00', 4550, 90, ['sub claimRequest']],
  ['April', '04-01T06:00:00-04:00', 9900, 5, ['sub claimRequest']],
];

const csvOf = (...lines: string[]) => `\uFEFF${lines.join('\r\n')}`;

test('totals, tallies and both CSVs agree with a month worked out in advance', async ({ studio }) => {
  const requests = {};
  for (const [title, start, pay_minor, minutes, calls] of MONTH) {
    requests[title] = await studio.post({ title, pay_minor, starts_at: Date.parse(`2094-${start}`) });
    studio.clock.now += minutes * MINUTE;
    for (const call of calls) await requests[title].act(...call.split(' '));
  }
  await studio.join('sub', OTHER_GROUP);
  await studio.covered({
    by: 'outsider',
    group_id: OTHER_GROUP,
    studio: 'Estúdio',
    title: 'Chão',
    pay_minor: 3000,
    starts_at: Date.parse('2094-03-25T10:00:00Z'),
  });
  await studio.newsAt(requests.April.end);
  await requests['No-show'].act('admin', 'markNoShow');

  const inMarch = async (collection: string, field: string, value: string) =>
    (await studio.all(collection)).filter((each) => each[field] === value && monthOf(each) === '2094-03');

  expect(coverage(await inMarch('requests', 'group_id', GROUP))).toEqual({
    covered: 4,
    uncovered: 2,
    share: 4 / 6,
    medianWait: 30 * MINUTE,
  });
  expect((await studio.all('tallies')).filter(({ group_id }) => group_id === GROUP)).toMatchObject([
    { user_id: 'poster', covered: 0, had_covered: 5 },
    { user_id: 'rival', covered: 1, had_covered: 0 },
    { user_id: 'sub', covered: 4, had_covered: 0 },
  ]);

  const payroll = await inMarch('covers', 'group_id', GROUP);
  expect(earnings(payroll)).toEqual([{ currency: 'USD', pay_minor: 13050 }]);
  expect(payrollCsv(payroll)).toBe(
    csvOf(
      'Substitute,Date,Time,Studio,Class,Format,Minutes,Covered for,Pay,Currency',
      'Rita Rossi,2094-03-05,18:00,Harbor Studio,Released,Yoga,60,Paula Petit,40.00,USD',
      'Zoë Sandoval,2094-03-03,06:15,Harbor Studio,Réveil Flow,Yoga,60,Paula Petit,45.00,USD',
      'Zoë Sandoval,2094-03-20,12:00,Harbor Studio,"Yin, for ""free""",Yoga,60,Paula Petit,,USD',
      `Zoë Sandoval,2094-03-31,23:30,Harbor Studio,"'=1+1",Yoga,60,Paula Petit,45.50,USD`,
    ),
  );

  // The substitute's own record outlasts both groups.
  await studio.remove('sub');
  await studio.act('outsider', 'deleteGroup', { group_id: OTHER_GROUP });
  const own = await inMarch('covers', 'user_id', 'sub');
  const [paid] = await requests['Réveil Flow'].covers();
  expect(new Set(earnings(own))).toEqual(
    new Set([
      { currency: 'USD', pay_minor: 9050 },
      { currency: 'EUR', pay_minor: 3000 },
    ]),
  );
  expect(invoiceCsv(own, new Set([paid.id]))).toBe(
    csvOf(
      'Date,Time,Studio,Class,Format,Minutes,Covered for,Pay,Currency,Paid',
      '2094-03-03,06:15,Harbor Studio,Réveil Flow,Yoga,60,Paula Petit,45.00,USD,Yes',
      '2094-03-20,12:00,Harbor Studio,"Yin, for ""free""",Yoga,60,Paula Petit,,USD,No',
      '2094-03-25,10:00,Estúdio,Chão,Yoga,60,Otto Olsen,30.00,EUR,No',
      `2094-03-31,23:30,Harbor Studio,"'=1+1",Yoga,60,Paula Petit,45.50,USD,No`,
    ),
  );
});
