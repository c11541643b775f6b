import * as z from 'zod';
import { canSee } from '../../../domain/eligibility';
import { refuse } from '../../../domain/refusals';
import { collection, membershipOf, profiles } from '../data/collections';
import { quotas, spend } from '../data/quotas';
import { readAll, transact } from '../data/reading';
import type { Delivery } from '../outbox/delivery';
import { enqueue } from '../outbox/events';
import { readPublished } from '../requests/loading';
import type { Action, Server } from '../server';
import { findAccount } from './directory';

/** Complaints to the operator. `user_id` is who complains. */
export const reports = collection(
  'reports',
  z.object({
    user_id: z.string(),
    reported_id: z.string(),
    request_id: z.string().nullable(),
    reason: z.string(),
    created_at: z.number(),
  }),
);

export const sendReport: Action<'sendReport'> = (
  server,
  { uid },
  { report_id, request_id, user_id, reason },
) =>
  transact(server, async (tx, now) => {
    const { db } = server;
    const refs = { report: reports(db).doc(report_id), quota: quotas(db).doc(uid) };
    const fetched = await readAll(tx, Object.values(refs));
    const earlier = fetched(refs.report);
    if (earlier?.user_id === uid) return;
    if (earlier) refuse('id_taken');

    async function posterOf(requestId: string) {
      const [request = refuse('not_found')] = await readPublished(db, tx, [requestId]);
      const member = (await tx.get(membershipOf(db, request.group_id, uid))).data();
      return member && canSee(member, request) ? request.poster_id : refuse('not_found');
    }
    const person = async () =>
      user_id && (await tx.get(profiles(db).doc(user_id))).exists ? user_id : refuse('no_such_member');
    const reported_id = await (request_id ? posterOf(request_id) : person());

    tx.set(refs.quota, spend(fetched(refs.quota), 'reports', 1, now));
    tx.create(refs.report, {
      user_id: uid,
      reported_id,
      request_id: request_id ?? null,
      reason,
      created_at: now,
    });
    enqueue(db, tx, { type: 'report', report_id }, now);
  });

export async function announceReport(server: Server, reportId: string, now: number): Promise<Delivery[]> {
  const report = (await reports(server.db).doc(reportId).get()).data();
  if (!report) return [];
  const lines = [
    `From: ${(await findAccount(server, { uid: report.user_id }))?.email ?? report.user_id}`,
    `About: profiles/${report.reported_id}`,
    ...(report.request_id ? [`Request: requests/${report.request_id}`] : []),
    '',
    report.reason,
  ];
  return [
    {
      key: reportId,
      at: now,
      send: () => server.mail.send(server.operatorEmail, `Understudy report ${reportId}`, lines.join('\n')),
    },
  ];
}
