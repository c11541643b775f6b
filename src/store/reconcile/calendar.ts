import type { Cover } from '../../../domain/model/requests';
import { endOf } from '../../../domain/time';
import type { CalendarEntry, CalendarEvent, DeviceCalendar } from '../../device/types';
import { selectProfile } from '../selectors/account';
import { isTaught, selectRecentCovers } from '../selectors/classes';
import { selectAllLive } from '../selectors/lists';
import { selectCoversSince } from '../selectors/standing';
import { deviceChanged, selectDevice } from '../slices/device';
import type { Context } from '../store';

const ALARM_MINUTES = [1440, 240, 60, 30];

const entryFor = (cover: Cover): CalendarEntry => ({
  requestId: cover.request_id,
  title: `Cover: ${cover.title}`,
  startsAt: cover.starts_at,
  endsAt: endOf(cover),
  timeZone: cover.timezone,
  location: [cover.studio, cover.address].filter(Boolean).join(', '),
  notes: `Covering for ${cover.poster_name}. The handoff is in Understudy.`,
  alarms: ALARM_MINUTES,
});

/** Alarms are not compared: a person may change them, and some calendars keep only one. */
const COMPARED = ['title', 'startsAt', 'endsAt', 'location', 'notes'] as const;
const matches = (event: CalendarEvent, entry: CalendarEntry) =>
  COMPARED.every((field) => event[field] === entry[field]);

/** `covers` is complete from `since` onwards. Earlier events are classes once taught, and they stay. */
async function align(calendar: DeviceCalendar, covers: Cover[], since: number) {
  const known = new Set(covers.map((cover) => cover.request_id));
  const missing = new Map(covers.filter(isTaught).map((cover) => [cover.request_id, entryFor(cover)]));
  for (const event of await calendar.list()) {
    const entry = missing.get(event.requestId);
    missing.delete(event.requestId);
    if (entry && !matches(event, entry)) await calendar.update(event.eventId, entry);
    if (!entry && (known.has(event.requestId) || event.startsAt >= since))
      await calendar.remove(event.eventId);
  }
  for (const entry of missing.values()) await calendar.add(entry);
}

/** Gives each cover exactly one event, going only by what the server has confirmed. */
export async function reconcileCalendar({ device, store }: Context): Promise<void> {
  const state = store.getState();
  if (selectDevice(state).calendar !== 'granted' || !selectAllLive(state, ['profile', 'covers'])) return;
  const covers = selectProfile(state)?.calendar_sync ? selectRecentCovers(state) : [];
  try {
    await align(device.calendar, covers, selectCoversSince(state));
    store.dispatch(deviceChanged({ calendarFailed: false }));
  } catch (error) {
    store.dispatch(deviceChanged({ calendarFailed: true }));
    throw error;
  }
}
