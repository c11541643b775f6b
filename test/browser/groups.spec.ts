import { checkScreen, expect, phoneOf, server, test } from '../support/browser';
import { answer, button, field, fill, isOn, openGroup, openTab, sees, tap } from './steps';

const stored = async (path: string) => (await server.db.doc(path).get()).data();

test('an admin sets a member’s formats, priority and role', async ({ cast, open }) => {
  const [ana, ben] = [
    await cast.person('Ana Ruiz'),
    await cast.person('Ben Okafor', { formats: ['Barre', 'Aerial hoop'] }),
  ];
  const group = await cast.group(ana, [ben]);
  const page = await open(ana);
  await openGroup(page);
  await checkScreen(page, 'group');
  await tap(page, 'Members');
  await expect(button(page, /Ben Okafor/)).toContainText('All formats');
  await tap(page, /Ben Okafor/);
  await page.getByRole('switch', { name: 'Priority' }).click();
  await page.getByRole('switch', { name: 'Admin' }).click();
  await checkScreen(page, 'member');
  await tap(page, 'Use these');
  await tap(page, 'Save changes');

  await expect(button(page, /Ben Okafor/)).toContainText('Barre, Aerial hoop');
  expect(await stored(`memberships/${group}_${ben.uid}`)).toMatchObject({ role: 'admin', is_priority: true });
});

test('group settings refuse bad values, lose nothing, and save only what changed', async ({ cast, open }) => {
  const ana = await cast.person('Ana');
  const group_id = await cast.group(ana);
  const page = await open(ana);
  await openGroup(page, 'Group settings');
  await fill(page, { 'Head start (minutes)': '1441', Currency: '€' });
  await tap(page, 'Save changes');
  await expect(page.getByRole('alert')).toHaveText([/Head start/, /Currency/]);
  await checkScreen(page, 'group-settings');

  await tap(page, 'Back');
  await answer(page, 'Keep editing');
  await expect(field(page, 'Head start (minutes)')).toHaveValue('1441');

  await fill(page, { 'Head start (minutes)': '45', Currency: 'brl' });
  await tap(page, 'Time zone: New York');
  await checkScreen(page, 'time-zone');
  await fill(page, { 'Search by city': 'são paulo' });
  await answer(page, /Sao Paulo/);
  await cast.act(ana, 'updateGroup', { group_id, name: 'Renamed meanwhile' });
  await tap(page, 'Save changes');
  await sees(page, 'Sao Paulo time');
  expect(await stored(`groups/${group_id}`)).toMatchObject({
    name: 'Renamed meanwhile',
    priority_window_min: 45,
    currency: 'BRL',
    timezone: 'America/Sao_Paulo',
  });
});

test('removing a member first names the covers that will be flagged', async ({ cast, open }) => {
  const [ana, ben] = [await cast.person('Ana'), await cast.person('Ben')];
  const request = await cast.post(ana, await cast.group(ana, [ben]), { title: 'Sunrise Flow' });
  await cast.claim(ben, request);
  const [admin, member] = [await open(ana), await open(ben)];
  await openGroup(member);
  await expect(button(member, 'Leave group')).toBeEnabled();
  await expect(button(member, /Invite people|Group settings|Coverage board|Insights/)).toHaveCount(0);

  await openGroup(admin, 'Members', /Ben/, 'Remove from group');
  await expect(admin.getByRole('dialog')).toContainText(/flagged[\s\S]*Sunrise Flow/);
  await checkScreen(admin, 'remove-member');
  await answer(admin, 'Remove');
  await isOn(admin, 'Members');
  await expect(button(admin, /Ben/)).toHaveCount(0);
  await sees(member, 'You are not a member of this group.');
});

test('the owner hands over before leaving, and the new owner can delete the group', async ({
  cast,
  open,
}) => {
  const [ana, ben] = [await cast.person('Ana'), await cast.person('Ben')];
  const group = await cast.group(ana, [ben]);
  const page = await open(ana);
  await openGroup(page);
  await sees(page, 'hand the group over');
  await expect(button(page, 'Leave group')).toHaveCount(0);
  for (const name of ['Members', /Ben/, 'Hand over the group']) await tap(page, name);
  await answer(page, 'Hand over');
  await sees(page, 'Ben now owns the group');
  for (const name of ['Back', 'Back', 'Leave group']) await tap(page, name);
  await answer(page, 'Leave');
  await sees(page, 'No groups yet');

  const heir = await open(ben);
  await openGroup(heir, 'Group settings', 'Delete group');
  await answer(heir, 'Delete');
  await isOn(heir, 'Groups');
  expect(await stored(`groups/${group}`)).toBeUndefined();
});

test('an admin asks to be told of each claim, but not while offline', async ({ cast, open }) => {
  const ana = await cast.person('Ana');
  const group = await cast.group(ana);
  const page = await open(ana);
  await openGroup(page);
  const watch = page.getByRole('switch', { name: 'Tell me of each claim' });
  await watch.click();
  await expect(watch).toBeChecked();
  await expect.poll(async () => (await stored(`profiles/${ana.uid}`)).watched_groups).toEqual([group]);

  await phoneOf(page).set({ connected: false });
  await expect(watch).toBeDisabled();
  await sees(page, 'Connect to make changes');
});

test('a member reports a person', async ({ cast, open }) => {
  const [ana, ben] = [await cast.person('Ana'), await cast.person('Ben')];
  await cast.group(ana, [ben]);
  const page = await open(ben);
  await openGroup(page, 'Members', /Ana/, 'Report this person');
  await fill(page, { Reason: 'Posts classes that do not exist.' });
  await answer(page, 'Send report');
  await sees(page, 'Report sent');
  await expect(page.getByRole('switch')).toHaveCount(0);
  await checkScreen(page, 'member-read-only');
});

test('sheets and dialogs take focus, keep it, and give it back', async ({ cast, open }) => {
  const page = await open(await cast.person('Ana'));
  await openTab(page, 'Groups');
  await button(page, 'Create group').press('Enter');
  const sheet = page.getByRole('dialog', { name: 'New group' });
  for (let presses = 0; presses < 8; presses++) {
    await expect(sheet.locator(':focus')).toHaveCount(1);
    await page.keyboard.press('Tab');
  }

  await fill(page, { 'Group name': 'typed' });
  await page.keyboard.press('Home');
  await page.keyboard.type('Half ');
  await button(sheet, 'Close').press('Enter');
  await page.keyboard.press('Tab');
  await expect(button(page, 'Keep editing')).toBeFocused();
  await expect(page.locator('[aria-modal]'), 'iOS cannot stack modals safely').toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(sheet.locator(':focus')).toHaveCount(1);
  await answer(page, /^Time zone/);
  await answer(page, /London/);
  await expect(button(sheet, 'Time zone: London')).toBeVisible();
  await expect(field(page, 'Group name')).toHaveValue('Half typed');

  // A tap outside the sheet.
  await page.mouse.click(100, 100);
  await answer(page, 'Discard');
  await expect(button(page, 'Create group')).toBeFocused();
});

test('the longest names fit the narrowest phone', async ({ cast, open }) => {
  const longest = (start: string) =>
    `${start} Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh de la Santísima Trinidad`
      .slice(0, 80)
      .trim();
  const formats = ['Restorative candlelight yin for athletes', 'Yoga'];
  const ana = await cast.person(longest('Ana'), { formats });
  const ben = await cast.person(longest('Ben'), { formats });
  const group = await cast.group(
    ana,
    [[ben, { is_priority: true, role: 'admin', qualified_formats: formats }]],
    { name: longest('Studio') },
  );
  await cast.invite(ana, group, `${'a'.repeat(40)}${cast.newEmail('long')}`);
  await cast.invite(ben, await cast.group(ben, [], { name: longest('Loft') }), ana.email);
  const page = await open(ana, { viewport: { width: 320, height: 640 } });

  async function fits(name: string) {
    await checkScreen(page, `long-${name}`);
    const overflowing = await page
      .getByRole('main')
      .locator('[dir=auto]')
      .evaluateAll((texts) =>
        texts
          .filter((text) => text.getBoundingClientRect().right > innerWidth)
          .map((text) => text.textContent),
      );
    expect(overflowing).toEqual([]);
  }

  await openTab(page, 'Groups');
  await sees(page, 'Loft');
  await fits('groups');
  for (const [name, row] of Object.entries({ group: /2 members/, members: 'Members', member: /^Ben/ })) {
    await tap(page, row);
    await sees(page, 'Wolfe');
    await fits(name);
  }
});
