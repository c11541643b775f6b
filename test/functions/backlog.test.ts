import { expect } from 'vitest';
import { chunks } from '../../domain/lists';
import { DAY, GROUP, HOUR, test, times } from './support/studio';

test(
  'one sweep catches up on a day’s stop with 5,000 classes due, and sends nothing stale',
  { timeout: 600_000 },
  async ({ studio }) => {
    // With the owner as poster and only admin, each class makes one alert.
    await studio.setMember('admin', { role: 'member' });
    for (const uid of ['owner', 'sub'])
      await studio.setProfile(uid, { mail_off: ['expired', 'reminder_ack'] });
    const open = await (await studio.post({ by: 'owner', ahead: 13 * HOUR })).read();
    const claimed = await (await studio.covered({ by: 'owner', ahead: HOUR })).read();
    const copies = times(4998, (index) => {
      const id = `copy${index}`;
      return [`requests/${id}`, index < 999 ? { ...claimed, id, cover_id: id } : { ...open, id }];
    });
    for (const some of chunks(copies, 500)) await studio.seed(Object.fromEntries(some));

    await studio.advance(DAY);

    const count = async (collection: string, field: string, value: unknown) =>
      (await studio.db.collection(collection).where(field, '==', value).count().get()).data().count;
    expect({
      completed: await count('requests', 'status', 'completed'),
      expired: await count('requests', 'status', 'expired'),
      acks: await count('coverAcks', 'user_id', 'sub'),
      tally: (await studio.doc(`tallies/${GROUP}_sub`)).covered,
      reminders: await count('notifications', 'kind', 'reminder_ack'),
      notCovered: await count('notifications', 'kind', 'expired'),
      pushes: studio.pushes.length,
      events: await studio.all('events'),
    }).toEqual({
      completed: 1000,
      expired: 4000,
      acks: 1000,
      tally: 1000,
      reminders: 1000,
      notCovered: 4000,
      pushes: 5000,
      events: [],
    });
  },
);
