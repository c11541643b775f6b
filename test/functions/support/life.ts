import { randomUUID } from 'node:crypto';
import { addressOf, DAY, GROUP, HOUR, SECRETS, type Studio } from './studio';

/** Leaves a trace of `sub` in every kind of document. */
export async function liveALife(studio: Studio) {
  await studio.setProfile('sub', { phone: '+15550199' });
  await studio.setMember('sub', { role: 'admin' });
  await studio.act('sub', 'inviteMembers', { group_id: GROUP, invites: [{ email: addressOf('outsider') }] });
  await studio.act('sub', 'sendReport', { report_id: randomUUID(), user_id: 'dancer', reason: 'Spam' });
  await studio.act('sub', 'saveDraft', { request_id: randomUUID(), ...SECRETS });
  await studio.act(null, 'sendCode', { email: addressOf('sub') });
  await studio.seed({
    'profiles/sub/studios/one': { door_code: SECRETS.door_code },
    'profiles/sub/savedClasses/one': { title: 'Flow' },
    'profiles/sub/paidMarks/one': { cover_id: 'one' },
  });

  const postCovered = async (ahead: number) => {
    const request = await studio.post({ by: 'sub', ahead, notes: 'Ask for Zoë Sandoval’s key' });
    await request.act('rival', 'claimRequest');
    return request;
  };
  const requests = {
    taught: await studio.covered({ ahead: HOUR }),
    hadCovered: await postCovered(HOUR),
    holds: await studio.covered({ ahead: 5 * DAY }),
    hasCovered: await postCovered(5 * DAY),
    asks: await studio.post({ by: 'sub', ahead: 6 * DAY }),
  };
  await (await studio.post({ ahead: 6 * DAY })).pass('sub');
  studio.clock.now = requests.taught.end;
  await studio.settle();
  return requests;
}
