import { describe, expect } from 'vitest';
import { DAY, ELIGIBLE, GROUP, HOUR, OTHER_GROUP, START, test, times } from './support/studio';

/** START is midnight in Tokyo, so these quiet hours have 7 hours to run. */
const ASLEEP = { timezone: 'Asia/Tokyo', quiet_hours: { from: '22:00', until: '07:00' } };
const MORNING = START + 7 * HOUR;
const AWAY = { away: [{ from: START, until: START + DAY }] };

describe('quiet hours, in the person’s own zone', () => {
  test.for([
    ['new_request', 'sub', 'post', 5 * DAY],
    ['nudge', 'sub', 'post', 48 * HOUR + 1],
    ['uncovered', 'poster', 'post', DAY + 1],
    ['still_on', 'sub', 'covered', DAY + 1],
  ])(
    'hold back %s until they end, while the Inbox has it at once',
    async ([kind, who, make, ahead], { studio }) => {
      await studio.setProfile(who, ASLEEP);
      await studio[make]({ ahead });
      expect((await studio.newsAt(START + 1))[kind]).toContain(who);
      await studio.newsAt(MORNING - 1);
      expect([studio.pushesTo(who), studio.mailsTo(who)]).toEqual([[], []]);
      for (const at of [MORNING, MORNING + HOUR]) {
        expect(await studio.newsAt(at)).toEqual({});
        expect(studio.pushesTo(who).filter((push) => push.startsWith(kind))).toHaveLength(1);
      }
    },
  );

  test('hold up nobody else, and drop what was claimed in the night', async ({ studio }) => {
    await studio.setProfile('sub', ASLEEP);
    await studio.setProfile('rival', { quiet_hours: ASLEEP.quiet_hours });
    const request = await studio.post({ ahead: 5 * DAY });
    await studio.advance();
    await request.act('rival', 'claimRequest');
    await studio.newsAt(MORNING);
    expect([studio.pushesTo('rival'), studio.pushesTo('sub')]).toEqual([['new_request normal'], []]);
  });
});

test.for([
  ['a muted group', { muted_groups: [GROUP] }, [true, 0, 0]],
  ['another group muted', { muted_groups: [OTHER_GROUP] }, [true, 1, 1]],
  ['this kind of mail off', { mail_off: ['new_request'] }, [true, 1, 0]],
  ['time off', AWAY, [false, 0, 0]],
  ['time off just ended', { away: [{ from: START - DAY, until: START }] }, [true, 1, 1]],
])(
  'with %s, a new request makes [Inbox, pushes, mails] as it should',
  async ([, settings, expected], { studio }) => {
    await studio.setProfile('sub', settings);
    await studio.post();
    const inInbox = (await studio.news()).new_request.includes('sub');
    expect([inInbox, studio.pushesTo('sub').length, studio.mailsTo('sub').length]).toEqual(expected);
  },
);

test.for([
  ['cancelRequest', 'cancelled'],
  ['reopenRequest', 'reopened'],
])('an SOS, an edit and %s get through every preference', async ([name, kind], { studio }) => {
  await studio.setProfile('sub', {
    ...ASLEEP,
    ...AWAY,
    muted_groups: [GROUP],
    mail_off: ['sos', 'edited', kind],
  });
  const request = await studio.post({ sos: true });
  for (const [who, action] of [
    ['sub', 'claimRequest'],
    ['poster', 'editRequest'],
    ['poster', name],
  ]) {
    await studio.advance();
    await request.act(who, action, { studio: 'Annex' });
  }
  await studio.advance();
  expect(studio.pushesTo('sub')).toEqual(['sos high', 'edited normal', `${kind} normal`]);
  expect(studio.mailsTo('sub')).toHaveLength(3);
});

test('28 classes posted together across groups are one alert to a colleague who is in both', async ({
  studio,
}) => {
  for (const uid of ['poster', 'sub']) await studio.join(uid, OTHER_GROUP);
  await studio.settle();
  const classes = await Promise.all(
    times(28, (index) => studio.form({ group_id: index % 2 ? GROUP : OTHER_GROUP })),
  );
  await studio.act('poster', 'publishRequests', { classes });
  const counts = (await studio.items()).map(({ user_id, request_ids }) => `${user_id} ${request_ids.length}`);
  expect(counts.sort()).toEqual(['admin 14', 'outsider 14', 'owner 14', 'rival 14', 'sub 28']);
  expect(studio.mailsTo('sub')).toMatchObject([{ subject: expect.stringContaining('28 classes') }]);
});

test('classes whose head starts end together are one alert too', async ({ studio }) => {
  await studio.setMember('sub', { is_priority: true });
  await studio.act('poster', 'publishRequests', {
    classes: await Promise.all(times(5, (day) => studio.form({ ahead: (day + 3) * DAY }))),
  });
  expect(await studio.newsAt(START + HOUR)).toEqual({ new_request: ELIGIBLE });
});

test.for([
  ['2094-03-13T06:15:00-05:00', 'Sat 13 Mar, 6:15 AM', 'Sat 13 Mar, 11:15 (06:15 New York time)'],
  ['2094-03-14T06:15:00-04:00', 'Sun 14 Mar, 6:15 AM', 'Sun 14 Mar, 10:15 (06:15 New York time)'],
  ['2094-03-02T01:30:00Z', 'Mon 1 Mar, 8:30 PM', 'Tue 2 Mar, 01:30 (Mon 1 Mar, 20:30 New York time)'],
])(
  'mail about a class at %s gives each reader their own time',
  async ([start, inNewYork, inLisbon], { studio }) => {
    await studio.setProfile('rival', { timezone: 'Europe/Lisbon', hour12: false });
    await studio.post({ starts_at: Date.parse(start) });
    await studio.advance();
    const firstLines = ['sub', 'rival'].map((uid) => studio.mailsTo(uid)[0].body.split('\n')[0]);
    expect(firstLines).toEqual([inNewYork, inLisbon].map((time) => `Vinyasa Flow at Harbor Studio, ${time}`));
  },
);
