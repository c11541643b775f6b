import type { CalendarEvent, DeviceCalendar } from '../../../src/device/types';
import { phoneState } from '../phoneState';
import { standInPermission } from './permission';

const { events, calendarPermission } = phoneState;

function read(): CalendarEvent[] {
  if (calendarPermission.get() !== 'granted') throw new Error('Calendar permission is missing.');
  return events.get();
}

export const calendar: DeviceCalendar = {
  ...standInPermission(calendarPermission),
  list: async () => read(),
  async add({ timeZone, ...entry }) {
    const eventId = crypto.randomUUID();
    events.set([...read(), { ...entry, eventId }]);
    return eventId;
  },
  async update(eventId, { timeZone, ...entry }) {
    events.set(read().map((event) => (event.eventId === eventId ? { ...entry, eventId } : event)));
  },
  async remove(eventId) {
    events.set(read().filter((event) => event.eventId !== eventId));
  },
};
