import { expect } from 'vitest';
import { GROUP, iso, START, test } from './support/studio';

const TOO_LONG = 'x'.repeat(501);

/** For each field: how a message names it, and values that are wrong. */
const INVALID = {
  group_id: [/^Group /, [undefined, '', 'harbor']],
  studio: [/^Studio /, [undefined, '', '   ', TOO_LONG]],
  title: [/^Class title /, [undefined, '\n', TOO_LONG]],
  format: [/^Format /, [undefined, ' ', TOO_LONG]],
  starts_at: [
    /^Start time /,
    [undefined, 'tomorrow', '2094-03-05T06:15', '2094-02-30T06:15:00Z', iso(START), iso(START - 1)],
  ],
  duration_min: [/^Duration .*15 and 240/, [undefined, '', 14, 241, 60.5, 'an hour']],
  level: [/^Level /, ['expert']],
  expected_attendance: [/^Expected attendance .*0 and 500/, [-1, 501, 1.5, 'a few']],
  pay_minor: [/^Pay /, [-1, 45.5, 1e12]],
  address: [/^Address .*500/, [TOO_LONG]],
  door_code: [/^Door code /, [TOO_LONG, 42]],
  music: [/^Music .*500/, [TOO_LONG]],
  mat_orientation: [/^Mat orientation .*500/, [TOO_LONG]],
  regulars_notes: [/^Regulars notes .*500/, [TOO_LONG]],
  notes: [/^Notes .*500/, [TOO_LONG]],
};

test.for(['publishRequest', 'editRequest'])('%s names each invalid field', async (name, { studio }) => {
  const valid = name === 'editRequest' ? await (await studio.post()).input() : await studio.form();
  const before = await studio.versions();
  for (const [field, [message, values]] of Object.entries(INVALID)) {
    // An edit may leave a field out.
    for (const value of values.filter((each) => each !== undefined || name !== 'editRequest')) {
      expect
        .soft(await studio.refusal('poster', name, { ...valid, [field]: value }), `${field}: ${value}`)
        .toEqual({ reason: 'invalid', fields: { [field]: expect.stringMatching(message) } });
    }
  }
  expect(await studio.versions()).toEqual(before);
});

test('several invalid fields are named at once', async ({ studio }) => {
  const { fields } = await studio.refusal(
    'poster',
    'publishRequest',
    await studio.form({ title: '', duration_min: 5 }),
  );
  expect(Object.keys(fields)).toEqual(['title', 'duration_min']);
});

test('values at the edges, and as people type them, are stored as meant', async ({ studio }) => {
  const accepted = [
    ['duration_min', 15, 15],
    ['duration_min', ' 240 ', 240],
    ['expected_attendance', 0, 0],
    ['expected_attendance', '500', 500],
    ['expected_attendance', '', null],
    ['notes', 'é'.repeat(500), 'é'.repeat(500)],
    ['notes', 'Line one\nLine two', 'Line one\nLine two'],
    ['notes', 'Cut short 🧘'.slice(0, -1), 'Cut short'],
    ['title', 'Flow 🧘🧘'.slice(0, -1), 'Flow 🧘'],
    ['title', '  Slow \n Flow ', 'Slow Flow'],
    ['format', ' group  FITNESS', 'Group fitness'],
    ['door_code', ' 0042# ', '0042#'],
    ['starts_at', START + 1, START + 1],
  ];
  for (const [field, typed, stored] of accepted) {
    const request = await studio.post({ [field]: typed });
    expect
      .soft({ ...(await request.read()), ...(await request.private('handoff')) }[field], field)
      .toEqual(stored);
  }
});

test('group settings name each invalid field', async ({ studio }) => {
  const invalid = [
    ['name', ' ', /^Group name /],
    ['timezone', 'Harbor/Side', /time zone/],
    ['currency', '$', /^Currency /],
    ['priority_window_min', -1, /^Head start .*0 and 1440/],
    ['priority_window_min', 1441, /^Head start .*0 and 1440/],
  ];
  for (const [field, value, message] of invalid) {
    expect
      .soft(await studio.refusal('owner', 'updateGroup', { group_id: GROUP, [field]: value }))
      .toEqual({ reason: 'invalid', fields: { [field]: expect.stringMatching(message) } });
  }
});
