import cors from 'cors';
import express from 'express';
import { DEFAULT_SWITCHES, type Mail, type Push, type Recorded, type Switches } from './types';

const KEPT = 20_000;
const LISTED = 100;

/**
 * The one place where the function workers, the app, the panel and the tests meet: it holds the clock,
 * the failure switches, and the mail and pushes sent.
 */
export function createSwitchboard(sweep: () => Promise<unknown>, initial?: Partial<Switches>) {
  const switches = { ...DEFAULT_SWITCHES, ...initial };
  const app = express().use(cors({ origin: /^http:\/\/(127\.0\.0\.1|localhost):\d+$/ }), express.json());

  app.get('/switches', (_request, response) => response.json(switches));
  app.post('/switches', (request, response) => response.json(Object.assign(switches, request.body)));
  app.post('/advance', async (request, response) => {
    switches.clockOffsetMs += (request.body as { ms: number }).ms;
    await sweep();
    response.json(switches);
  });

  function record<Item>(route: string, recipient: keyof Item, failure: keyof Switches) {
    const items: Recorded<Item>[] = [];
    let id = 0;
    app.post(route, (request, response) => {
      if (switches[failure]) return response.status(503).send('Switched to failing.');
      items.push({ ...(request.body as Item), id: ++id, at: Date.now() + switches.clockOffsetMs });
      if (items.length > KEPT) items.shift();
      return response.json({ id });
    });
    app.get(route, ({ query }, response) =>
      response.json(items.filter((item) => !query.to || item[recipient] === query.to).slice(-LISTED)),
    );
  }
  record<Mail>('/mails', 'to', 'mailFails');
  record<Push>('/pushes', 'userId', 'pushFails');

  return app;
}
