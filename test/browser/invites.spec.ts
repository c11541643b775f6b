import { checkScreen, expect, mailsTo, server, test } from '../support/browser';
import { answer, button, field, fill, isOn, openGroup, openTab, sees, tap } from './steps';

const invitesOf = async (group: string) =>
  (await server.db.collection('invites').where('group_id', '==', group).get()).docs.map((doc) => doc.data());

async function chooseFile(page, name: string, content: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose a CSV file')]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('45 instructors are invited from a pasted sheet in 6 taps or fewer', async ({ cast, open }) => {
  const ana = await cast.person('Ana');
  const group = await cast.group(ana);
  const emails = Array.from({ length: 45 }, () => cast.newEmail('teacher'));
  const sheet = [
    'Name\tEmail\tFormats',
    ...emails.map((email, row) => `Teacher ${row + 1}\t${email}\tyoga, Barre`),
  ].join('\n');
  const page = await open(ana);
  await isOn(page, 'Dashboard');
  await page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener('pointerdown', () => globalThis.taps++, true);
  });

  await openGroup(page, 'Invite people');
  await field(page, 'Email addresses').click();
  await page.keyboard.insertText(sheet);
  await sees(page, 'To invite');
  await checkScreen(page, 'invite-preview');
  await tap(page, 'Send 45 invites');
  await sees(page, '45 invites sent');

  const tapOnPaste = 1;
  expect((await page.evaluate(() => globalThis.taps)) + tapOnPaste).toBeLessThanOrEqual(6);
  const invites = await invitesOf(group);
  expect(invites.map(({ email }) => email).sort()).toEqual(emails.sort());
  expect(invites[0].qualified_formats).toEqual(['Yoga', 'Barre']);
});

test('the preview names bad rows and present members, and the good rows go through', async ({
  cast,
  open,
}) => {
  const [ana, ben] = [await cast.person('Ana'), await cast.person('Ben')];
  const group = await cast.group(ana, [ben]);
  const cleo = cast.newEmail('Cleo');
  const page = await open(ana);
  await openGroup(page, 'Invite people');
  await expect(button(page, 'Send invites')).toBeDisabled();
  await checkScreen(page, 'invite-empty');

  await fill(page, { 'Email addresses': `Name;Email\nBen;${ben.email}\nDev;dev@nowhere\nCléo;${cleo}` });
  await tap(page, /Formats they can cover/);
  await page.getByRole('checkbox', { name: 'Pilates' }).click();
  await answer(page, 'Done');
  await sees(page, 'Line 3');
  await sees(page, /^Member$/);
  await checkScreen(page, 'invite-problems');
  await tap(page, 'Send 1 invite');
  await sees(page, /^Invited$/);
  await sees(page, '“dev@nowhere” is not a valid email address.');
  expect((await invitesOf(group)).filter(({ status }) => status === 'pending')).toMatchObject([
    { email: cleo, qualified_formats: ['Pilates'] },
  ]);
});

test('a CSV file is read, and any other file gets advice', async ({ cast, open }) => {
  const ana = await cast.person('Ana');
  await cast.group(ana);
  const page = await open(ana);
  await openGroup(page, 'Invite people');
  for (const [content, advice] of [
    ['PK\x03\x04\0', 'choose Save As'],
    ['x'.repeat(1_000_001), 'over 1 MB'],
  ]) {
    await chooseFile(page, 'team.xlsx', content);
    await sees(page, advice);
    await tap(page, /Remove this file/);
  }
  await chooseFile(page, 'team.csv', `\uFEFFEmail,Name\r\n${cast.newEmail('Zoe')},Zoë Müller\r\n`);
  await sees(page, 'Zoë Müller');
  await tap(page, 'Send 1 invite');
  await sees(page, '1 invite sent');
});

test('an invite is resent, then revoked before its recipient’s eyes', async ({ cast, open }) => {
  const [ana, ben] = [await cast.person('Ana'), await cast.person('Ben')];
  await cast.invite(ana, await cast.group(ana), ben.email);
  const [admin, guest] = [await open(ana), await open(ben)];
  await openTab(guest, 'Groups');
  await expect(button(guest, /^Accept/)).toBeVisible();
  await expect.poll(() => mailsTo(ben)).toHaveLength(1);

  await openGroup(admin, 'Members', `Resend to ${ben.email}`);
  await sees(admin, 'Sent again');
  await checkScreen(admin, 'members');
  await tap(admin, `Revoke ${ben.email}`);
  await answer(admin, 'Revoke');
  await sees(guest, 'No groups yet');
});

test('a sender’s invites are blocked and unblocked, and an invite is declined', async ({ cast, open }) => {
  const [ana, ben] = [await cast.person('Ana'), await cast.person('Ben')];
  const group = await cast.group(ana);
  await cast.invite(ana, group, ben.email);
  const page = await open(ben, { path: '/groups' });
  await tap(page, 'Block or report Ana');
  await answer(page, 'Report this person');
  await expect(field(page, 'Reason')).toBeVisible();
  await answer(page, 'Close');
  await tap(page, 'Block or report Ana');
  await answer(page, /Block invites from Ana/);
  await sees(page, 'No groups yet');
  await checkScreen(page, 'groups-empty');

  for (const name of ['Settings', 'Alerts', /Unblock 1 sender/, 'Back', 'Back', /^Decline/])
    await tap(page, name);
  await answer(page, 'Decline');
  await sees(page, 'Invite declined');
  expect(await invitesOf(group)).toMatchObject([{ status: 'declined' }]);
});
