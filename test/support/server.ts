import { randomUUID } from 'node:crypto';
import { recordingServer } from '../../dev/functions/server';
import { createCast } from '../../dev/sample/cast';
import type { Mail, Push } from '../../dev/switchboard/types';
import { sweep } from '../../functions/src/sweep';

/**
 * The functions in this process, with a project and a stopped clock of their own. No trigger fires there:
 * events wait in the outbox until `advance`.
 */
export function createTestServer({
  projectId = `demo-${randomUUID().slice(0, 8)}`,
  start = Date.now(),
} = {}) {
  const clock = { now: start };
  const failing = { mail: false, push: false };
  const mails: Mail[] = [];
  const pushes: Push[] = [];
  const recorder =
    <Item>(gateway: keyof typeof failing, items: Item[]) =>
    (item: Item) => {
      if (failing[gateway]) throw new Error(`The ${gateway} gateway is switched to failing.`);
      items.push(item);
    };
  const server = recordingServer(
    { now: async () => clock.now, onMail: recorder('mail', mails), onPush: recorder('push', pushes) },
    projectId,
  );

  /** Moves the clock, then runs the sweep, which also empties the outbox. */
  function advance(ms = 0) {
    clock.now += ms;
    return sweep(server);
  }

  return { ...createCast(server), server, db: server.db, projectId, clock, failing, mails, pushes, advance };
}
