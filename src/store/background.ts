import { shallowEqual } from 'react-redux';
import { inTime } from '../repositories/failures';
import { readOnce, type Source } from '../repositories/source';
import type { Services } from '../services';
import { ALERT_LISTS, reconcileAlerts } from './reconcile/alerts';
import { reconcileCalendar } from './reconcile/calendar';
import { reportFailure } from './report';
import { selectDoorSources, selectStandingSources } from './selectors/standing';
import { listConfirmed, listsPut } from './slices/lists';
import { accountChanged } from './slices/session';
import { type Context, createStore } from './store';
import { openCache } from './sync/cache';
import { readPermissions } from './sync/device';
import { inTurn } from './sync/follow';
import { readLastAccount } from './sync/session';

const ESSENTIAL = ['memberships', ...ALERT_LISTS];
/** iOS allows about 30 seconds in all, and there are two rounds of reads. */
const ROUND_MS = 10_000;

async function fetchAll({ backend, store }: Context, sources: Source<unknown>[]) {
  const fetchOne = async (source: Source<unknown>) =>
    store.dispatch(listConfirmed({ key: source.key, docs: await readOnce(backend.firestore, source) }));
  await inTime(Promise.all(sources.map(fetchOne)), ROUND_MS);
}

/** One round of syncing with no screen. With no signal it rejects, having still erased lapsed handoffs. */
export async function refreshInBackground(services: Services): Promise<void> {
  const store = createStore(services.clock.now());
  const context = { ...services, store };
  const account = await readLastAccount(context);
  if (typeof account === 'string' || !account?.proven) return;

  const cache = openCache(context, account.uid);
  store.dispatch(listsPut(await inTurn(() => cache.load())));
  store.dispatch(accountChanged(account));
  try {
    await readPermissions(context);
    await fetchAll(
      context,
      selectStandingSources(store.getState()).filter(({ key }) => ESSENTIAL.includes(key)),
    );
    await fetchAll(context, selectDoorSources(store.getState()));
  } finally {
    await inTurn(async () => {
      const signedOutMeanwhile = !shallowEqual(account, await readLastAccount(context));
      if (signedOutMeanwhile) return;
      await cache.save();
      await reconcileAlerts(context).catch(reportFailure('show notifications'));
      await reconcileCalendar(context);
    });
  }
}
