import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { MailGateway } from '../../functions/src/gateways/mail';
import { mailPushGateway } from '../../functions/src/gateways/mailPush';
import type { Server } from '../../functions/src/server';
import { PROJECT_ID } from '../addresses';
import { addresses, stayLocal } from '../launcher/environment';
import { switchboardClient } from '../switchboard/client';
import type { Mail, Push } from '../switchboard/types';
import { watchTraffic } from './traffic';

export const switchboard = switchboardClient(addresses);

function adminApp(projectId: string) {
  stayLocal();
  const known = getApps().find(({ name }) => name === projectId);
  const app = known ?? initializeApp({ projectId }, projectId);
  if (!known) getFirestore(app).settings(watchTraffic);
  return app;
}

interface StandIns {
  now: () => Promise<number>;
  /** Each rejects to make its gateway fail. */
  onMail: (mail: Mail) => unknown;
  onPush: (push: Push) => unknown;
}

/** A `Server` on the emulators. A recorded push goes on through the production gateway, so its mail shows. */
export function recordingServer({ now, onMail, onPush }: StandIns, projectId = PROJECT_ID): Server {
  const app = adminApp(projectId);
  const mail: MailGateway = { send: async (to, subject, body) => void (await onMail({ to, subject, body })) };
  const base = { auth: getAuth(app), mail, pagesUrl: addresses.functionUrl('pages') };
  return {
    ...base,
    db: getFirestore(app),
    push: {
      async send(userId, payload, priority) {
        await onPush({ userId, payload, priority });
        await mailPushGateway(base).send(userId, payload, priority);
      },
    },
    now,
    appUrl: process.env.UNDERSTUDY_APP_URL ?? `${addresses.origin('web')}/`,
    operatorEmail: 'operator@example.test',
  };
}

/** Shares its clock, mail and pushes with every other process, through the switchboard. */
export const devServer = () =>
  recordingServer({
    now: async () => Date.now() + (await switchboard.read()).clockOffsetMs,
    onMail: switchboard.mails.record,
    onPush: switchboard.pushes.record,
  });
