import type { Firestore } from 'firebase-admin/firestore';
import { type Alert, audienceOf, concerns } from '../../../domain/alerts/audience';
import { notificationsOf, stillMatters } from '../../../domain/alerts/notifications';
import { deliveryTime } from '../../../domain/alerts/preferences';
import { chunks, groupBy, unique } from '../../../domain/lists';
import type { Notification } from '../../../domain/model/notifications';
import { isLive } from '../../../domain/requests/change';
import { membershipOf, memberships, notifications, passes } from '../data/collections';
import { deleteEach, list, readAll, readEach } from '../data/reading';
import { readPublished } from '../requests/loading';
import type { Server } from '../server';
import type { Delivery } from './delivery';
import type { OutboxEvent, WorkOf } from './events';
import { fillInboxes, profilesById, push } from './inbox';

/** The most values that an `in` filter takes. */
const IN_LIMIT = 30;

const passesOn = (db: Firestore, requestIds: string[]) =>
  chunks(unique(requestIds), IN_LIMIT).map((ids) => passes(db).where('request_id', 'in', ids));

/** Reads a whole group only for alerts that go to all who are eligible. */
async function membersFor(db: Firestore, groupId: string, alerts: Alert[]) {
  const everyone = memberships(db).where('group_id', '==', groupId);
  if (alerts.some(({ to }) => to.eligible && !to.only)) return list(everyone);
  const named = unique(alerts.flatMap(({ to, request }) => to.only ?? (to.poster ? request.poster_id : [])));
  const found = await Promise.all([
    readEach(
      db,
      named.map((userId) => membershipOf(db, groupId, userId)),
    ),
    alerts.some(({ to }) => to.admins) ? list(everyone.where('role', '==', 'admin')) : [],
  ]);
  return found.flat();
}

async function address(db: Firestore, event: OutboxEvent, alerts: Alert[]) {
  const passable = alerts.filter(({ to }) => to.eligible === 'unpassed').map(({ request }) => request.id);
  const passed = groupBy(
    (await Promise.all(passesOn(db, passable).map((query) => list(query)))).flat(),
    (pass) => pass.request_id,
  );
  // Passes go when their request ends, so after that nobody can be known not to have passed.
  const live = (await readPublished(db, db, passable)).filter(isLive).map(({ id }) => id);
  const current = alerts.filter(({ to, request }) => to.eligible !== 'unpassed' || live.includes(request.id));
  const addressed = await Promise.all(
    [...groupBy(current, ({ request }) => request.group_id)].map(async ([groupId, ofGroup]) => {
      const members = (await membersFor(db, groupId, ofGroup)).filter(
        ({ joined_at }) => joined_at <= event.at,
      );
      return ofGroup.flatMap((alert) =>
        audienceOf(alert, members, passed.get(alert.request.id) ?? []).map((userId) => ({ userId, alert })),
      );
    }),
  );
  return groupBy(addressed.flat(), ({ userId }) => userId);
}

async function writeItems(server: Server, event: OutboxEvent, alerts: Alert[]) {
  const byPerson = await address(server.db, event, alerts);
  const people = await profilesById(server, [
    ...byPerson.keys(),
    ...alerts.flatMap(({ actor_id }) => actor_id ?? []),
  ]);
  const items = [...people.values()].flatMap((profile) => {
    const theirs = (byPerson.get(profile.id) ?? [])
      .map(({ alert }) => alert)
      .filter((alert) => concerns(alert, profile, event.at));
    return notificationsOf(event, profile.id, theirs, (userId) => people.get(userId)?.display_name);
  });
  await fillInboxes(server, event, items);
  return { items, people };
}

/** The items still to deliver. Of those who have left the group since, only a substitute keeps theirs. */
async function readItems(server: Server, ids: string[], alerts: Alert[]) {
  const { db } = server;
  const waiting = await readEach(
    db,
    ids.map((id) => notifications(db).doc(id)),
  );
  const membershipsOf = ({ group_ids, user_id }: Notification) =>
    group_ids.map((id) => membershipOf(db, id, user_id).withConverter(null));
  const [fetched, people] = await Promise.all([
    readAll(db, waiting.flatMap(membershipsOf)),
    profilesById(
      server,
      waiting.map((item) => item.user_id),
    ),
  ]);
  const isForSubstitute = (item: Notification) =>
    alerts.some(({ kind, to }) => kind === item.kind && to.substitute === item.user_id);
  return {
    items: waiting.filter((item) => membershipsOf(item).some(fetched) || isForSubstitute(item)),
    people,
  };
}

/** Turns alerts about classes into Inbox items, and gives the deliveries that still matter. */
export async function announceClasses(
  server: Server,
  event: OutboxEvent,
  { alerts, finished }: WorkOf<'alerts'>,
  now: number,
): Promise<Delivery[]> {
  const { db } = server;
  const { items, people } = await (event.pending
    ? readItems(server, event.pending, alerts)
    : writeItems(server, event, alerts));
  if (!event.pending) await Promise.all(passesOn(db, finished).map(deleteEach));

  const requestIds = unique(items.flatMap((item) => item.request_ids));
  const current = new Map((await readPublished(db, db, requestIds)).map((request) => [request.id, request]));
  return items.flatMap((item) => {
    const profile = people.get(item.user_id);
    if (!profile || !item.request_ids.some((id) => stillMatters(item, current.get(id), now))) return [];
    const at = deliveryTime(item, profile, now);
    return at === null ? [] : { key: item.id, at, send: () => push(server, item, profile) };
  });
}
