import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { copyProfile } from '../../functions/src/accounts/copies';
import { liveALife } from './support/life';
import { addressOf, SECRETS, type Studio, test, times } from './support/studio';

/** Saves a profile as its owner would, and gives the trigger that this fires. */
async function save(studio: Studio, uid: string, fields: object) {
  const before = await studio.doc(`profiles/${uid}`);
  await studio.setProfile(uid, fields);
  return () => copyProfile(studio.server, uid, before, { ...before, ...fields });
}

test('a new name replaces every copy of the old, in whatever order the triggers come', async ({ studio }) => {
  await liveALife(studio);
  const holders = async (name: RegExp) =>
    Object.entries(await studio.dump()).flatMap(([path, data]) =>
      name.test(JSON.stringify(data)) ? path : [],
    );
  const copies = await holders(/"Zoë Sandoval"/);
  const triggers = [
    await save(studio, 'sub', { display_name: 'Zoë Typo' }),
    await save(studio, 'sub', { display_name: 'Zoë Marsh', formats: ['Barre'] }),
  ];
  for (const trigger of triggers.reverse()) await trigger();

  expect([await holders(/"Zoë (Sandoval|Typo)"/), await holders(/Zoë Marsh/)]).toEqual([
    [],
    expect.arrayContaining(copies),
  ]);
  expect(await studio.member('sub')).toMatchObject({
    profile_formats: ['Barre'],
    qualified_formats: ['Yoga'],
  });
});

test('a phone number is copied only to the contact of a live cover, and kept current there', async ({
  studio,
}) => {
  await studio.setProfile('poster', { phone: '+15550100' });
  const [request, released] = [await studio.covered(), await studio.covered()];
  expect(await request.private('contact')).toEqual({ poster_phone: '+15550100', claimer_phone: null });
  await released.act('sub', 'releaseClaim');
  for (const [uid, phone] of [
    ['sub', '+15550199'],
    ['poster', null],
  ])
    await (
      await save(studio, uid, { phone })
    )();
  expect(await request.private('contact')).toEqual({ poster_phone: null, claimer_phone: '+15550199' });

  await studio.newsAt(request.end);
  const { 'profiles/sub': _own, ...rest } = await studio.dump();
  expect(JSON.stringify(rest)).not.toContain('+1555');
});

describe('an export', () => {
  const exported = async (studio: Studio, uid: string) => (await studio.act(uid, 'exportData')).json;

  test('holds all of a person’s own data', async ({ studio }) => {
    await liveALife(studio);
    const data = JSON.parse(await exported(studio, 'sub'));
    expect(data).toMatchObject({
      email: addressOf('sub'),
      profile: { display_name: 'Zoë Sandoval', phone: '+15550199' },
    });
    for (const kind of [
      'memberships',
      'invites',
      'requests',
      'covers',
      'tallies',
      'passes',
      'notifications',
      'coverAcks',
      'reports',
      'savedClasses',
      'studios',
      'paidMarks',
    ])
      expect.soft(data[kind]?.length, kind).toBeGreaterThan(0);
    expect(data.requests).toContainEqual(
      expect.objectContaining({ ...SECRETS, starts_at: expect.stringMatching(/^2094-/) }),
    );
  });

  test('holds nothing that the rules would keep from them', async ({ studio }) => {
    await studio.setProfile('poster', { phone: '+15550100' });
    await (await studio.covered()).pass('rival');
    expect(await exported(studio, 'sub')).not.toMatch(/0042#|\+1555|poster@/);
    expect(await exported(studio, 'poster')).not.toContain('rival');
    await studio.remove('poster');
    expect(await exported(studio, 'poster')).not.toContain('0042#');
  });
});

describe('a report', () => {
  const report = (subject: object) => ({ report_id: randomUUID(), reason: 'Abusive notes', ...subject });

  test('of a request or a person goes to the operator, and to nobody else', async ({ studio }) => {
    const { id } = await studio.covered();
    for (const subject of [{ request_id: id }, { user_id: 'poster' }])
      await studio.act('sub', 'sendReport', report(subject));
    expect(await studio.news()).toEqual({});
    expect(studio.mails).toMatchObject(
      times(2, () => ({
        to: 'operator@example.test',
        body: expect.stringMatching(/sub@example.test.*profiles\/poster.*Abusive notes/s),
      })),
    );
  });

  test('needs a subject that the sender can see, and stops at 20 a day', async ({ studio }) => {
    await studio.setMember('rival', { is_priority: true });
    const send = (subject: object) => studio.attempt('sub', 'sendReport', report(subject));
    expect([
      await send({}),
      await send({ user_id: 'nobody' }),
      await send({ request_id: (await studio.post()).id }),
    ]).toEqual(['invalid', 'no_such_member', 'not_found']);
    for (let sent = 0; sent < 20; sent++) expect(await send({ user_id: 'poster' })).toBe('ok');
    expect(await send({ user_id: 'poster' })).toBe('too_many_reports');
  });
});
