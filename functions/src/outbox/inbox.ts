import { priorityOf } from '../../../domain/alerts/kinds';
import { wantsMail } from '../../../domain/alerts/preferences';
import { describeNotification } from '../../../domain/alerts/wording';
import { chunks } from '../../../domain/lists';
import type { Notification } from '../../../domain/model/notifications';
import type { Profile } from '../../../domain/model/people';
import { DAY } from '../../../domain/time';
import { expiresAt, notifications, profiles } from '../data/collections';
import { readEach } from '../data/reading';
import type { Server } from '../server';
import type { OutboxEvent } from './events';

const KEPT_FOR = 90 * DAY;
const PER_BATCH = 250;

export async function profilesById({ db }: Server, userIds: Iterable<string>) {
  const found = await readEach(
    db,
    [...new Set(userIds)].map((id) => profiles(db).doc(id)),
  );
  return new Map(found.map((profile) => [profile.id, profile]));
}

/** Leaves those of an earlier attempt as they are: they may have been read since. */
export async function fillInboxes({ db }: Server, event: OutboxEvent, items: Notification[]) {
  const refOf = ({ id }: Notification) => notifications(db).doc(id);
  const written = new Set(
    event.attempts > 0 ? (await readEach(db, items.map(refOf))).map(({ id }) => id) : [],
  );
  await Promise.all(
    chunks(
      items.filter(({ id }) => !written.has(id)),
      PER_BATCH,
    ).map((chunk) => {
      const batch = db.batch();
      for (const item of chunk) batch.create(refOf(item), { ...item, ...expiresAt(event.at + KEPT_FOR) });
      return batch.commit();
    }),
  );
}

export function push(server: Server, item: Notification, profile: Profile) {
  const { id, kind, user_id } = item;
  // An invite has a mail of its own, which also goes to addresses that have no account.
  const by_mail = kind !== 'invite' && wantsMail(profile, kind);
  return server.push.send(
    user_id,
    { notification_id: id, kind, by_mail, ...describeNotification(item, profile) },
    priorityOf(kind),
  );
}
