import {
  AlarmMethod,
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  listEvents,
  requestCalendarPermissions,
  SourceType,
  type ExpoCalendar,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { addMonths } from 'date-fns/addMonths';
import { Platform } from 'react-native';
import { toPermission } from './permission';
import type { CalendarEntry, CalendarEvent, DeviceCalendar } from './types';

const OWN = { title: 'Understudy', color: '#4338CA' };

/** A link in the notes opens the class, and marks the event as ours after a reinstall. */
const MARK = 'Added by Understudy: understudy://request/';
const MARKED = new RegExp(`\\s*${MARK}([\\w-]+)\\s*`);

/** iOS searches at most four years at once. */
const searchSpan = () => [addMonths(Date.now(), -30), addMonths(Date.now(), 15)] as const;

async function writableCalendars() {
  return (await getCalendars(EntityTypes.EVENT)).filter((each) => each.allowsModifications);
}

/** Google and Exchange accounts on an iPhone do not let an app add a calendar. */
function sourceThatTakesCalendars(calendars: ExpoCalendar[]) {
  return calendars
    .map((each) => each.source)
    .find(({ type, name }) => type === 'local' || (type === 'caldav' && name === 'iCloud'));
}

async function homesAmong(calendars: ExpoCalendar[]) {
  const own = calendars.filter((each) => each.title === OWN.title || each.name === OWN.title);
  // Android neither rings nor searches a hidden calendar, so every class would be added to it again.
  for (const hidden of own.filter((each) => each.isVisible === false)) {
    const shown = { title: hidden.title, isVisible: true };
    await hidden.update(shown);
  }
  const mustBorrow =
    Platform.OS === 'ios' && own.length === 0 && calendars.length > 0 && !sourceThatTakesCalendars(calendars);
  return mustBorrow ? [getDefaultCalendarSync()] : own;
}

function createHome(calendars: ExpoCalendar[]) {
  return createCalendar(
    Platform.OS === 'ios'
      ? { ...OWN, entityType: EntityTypes.EVENT, sourceId: sourceThatTakesCalendars(calendars)?.id }
      : {
          ...OWN,
          name: OWN.title,
          ownerAccount: OWN.title,
          accessLevel: CalendarAccessLevel.OWNER,
          source: { isLocalAccount: true, name: OWN.title, type: SourceType.LOCAL },
        },
  );
}

function toDetails(entry: CalendarEntry) {
  return {
    title: entry.title,
    startDate: new Date(entry.startsAt),
    endDate: new Date(entry.endsAt),
    timeZone: entry.timeZone,
    location: entry.location,
    notes: [entry.notes, MARK + entry.requestId].filter(Boolean).join('\n\n'),
    alarms: entry.alarms.map((minutes) => ({ relativeOffset: -minutes, method: AlarmMethod.ALERT })),
  };
}

function asOwnEvent(event: ExpoCalendarEvent): CalendarEvent | undefined {
  const notes = event.notes ?? '';
  const requestId = MARKED.exec(notes)?.[1];
  if (!requestId) return undefined;
  return {
    eventId: event.id,
    requestId,
    title: event.title,
    startsAt: new Date(event.startDate).getTime(),
    endsAt: new Date(event.endDate).getTime(),
    location: event.location ?? '',
    notes: notes.replace(MARKED, ''),
    alarms: (event.alarms ?? []).map((alarm) => -(alarm.relativeOffset ?? 0)).sort((a, b) => b - a),
  };
}

/** Searches, since `ExpoCalendarEvent.get` throws for a deleted event and on iOS wants another kind of id. */
async function findOwnEvent(eventId: string) {
  const homes = await homesAmong(await writableCalendars());
  const events = await Promise.all(homes.map((home) => home.listEvents(...searchSpan())));
  return events.flat().find((event) => event.id === eventId && asOwnEvent(event));
}

export const calendar: DeviceCalendar = {
  permission: async () => toPermission(await getCalendarPermissions()),
  requestPermission: async () => toPermission(await requestCalendarPermissions()),

  async list() {
    const homes = await homesAmong(await writableCalendars());
    // Given no calendar, `listEvents` searches them all. A calendar's own method drops alarms on Android.
    const events = homes.length > 0 ? await listEvents(homes, ...searchSpan()) : [];
    return events.flatMap((event) => asOwnEvent(event) ?? []);
  },

  async add(entry) {
    const calendars = await writableCalendars();
    const home = (await homesAmong(calendars))[0] ?? (await createHome(calendars));
    return (await home.createEvent(toDetails(entry))).id;
  },

  async update(eventId, entry) {
    await (await findOwnEvent(eventId))?.update(toDetails(entry));
  },

  async remove(eventId) {
    await (await findOwnEvent(eventId))?.delete();
  },
};
