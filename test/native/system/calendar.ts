/** Follows expo-calendar's Swift and Kotlin sources, including where the two differ. */
import assert from 'node:assert';
import { ANSWERS } from './parts';

const ios = process.env.EXPO_OS === 'ios';
let lastId = 0;

export const SOURCES = {
  iCloud: { id: 'icloud', type: 'caldav', name: 'iCloud' },
  google: { id: 'google', type: ios ? 'caldav' : 'com.google', name: 'Gmail' },
};

export const phoneCalendar = {
  answer: ANSWERS.granted,
  calendars: [],
  events: [],
  reset(source = SOURCES.iCloud) {
    this.answer = ANSWERS.granted;
    this.calendars = [{ id: 'home', title: 'Home', allowsModifications: true, source }];
    this.events = [];
  },
};

const rowOf = (rows, id) => rows.find((row) => row.id === id);

function search(calendarIds, from, to, { alarms }) {
  return phoneCalendar.events
    .filter((row) => calendarIds.length === 0 || calendarIds.includes(row.calendarId))
    .filter((row) => rowOf(phoneCalendar.calendars, row.calendarId).isVisible !== false)
    .filter((row) => row.endDate >= from && row.startDate <= to)
    .map((row) => Object.assign(new Event(), row, alarms ? {} : { alarms: [] }));
}

function checked(details) {
  assert(typeof details.startDate === 'string' && typeof details.endDate === 'string', 'Dates cross as text');
  return details;
}

class Event {
  async update(details) {
    Object.assign(rowOf(phoneCalendar.events, this.id), checked(details));
  }
  async delete() {
    phoneCalendar.events = phoneCalendar.events.filter((row) => row.id !== this.id);
  }
}

class Calendar {
  async update(details) {
    Object.assign(rowOf(phoneCalendar.calendars, this.id), details);
  }
  async createEvent(details) {
    const row = { ...checked(details), id: `${++lastId}`, calendarId: this.id };
    phoneCalendar.events.push(row);
    return Object.assign(new Event(), row);
  }
  async listEvents(from, to) {
    return search([this.id], from, to, { alarms: ios });
  }
}

const calendarOf = (row) => Object.assign(new Calendar(), row);

export const calendarModule = {
  ExpoCalendar: Calendar,
  ExpoCalendarEvent: Event,
  ExpoCalendarAttendee: Event,
  ExpoCalendarReminder: Event,
  getCalendarPermissions: async () => phoneCalendar.answer,
  async requestCalendarPermissions(writeOnly) {
    assert(!writeOnly, 'Updating and deleting need full access');
    return phoneCalendar.answer;
  },
  async getCalendars(type) {
    assert(!ios || type === 'event', 'Any other type needs access to reminders');
    return phoneCalendar.calendars.map(calendarOf);
  },
  getDefaultCalendarSync: () => calendarOf(phoneCalendar.calendars[0]),
  async createCalendar(details) {
    if (ios)
      assert(
        details.entityType === 'event' && details.sourceId === 'icloud',
        'That account takes no calendar',
      );
    else assert(details.name && details.source.isLocalAccount && details.accessLevel && details.color);
    const row = { source: SOURCES.iCloud, ...details, id: `${++lastId}`, allowsModifications: true };
    phoneCalendar.calendars.push(row);
    return calendarOf(row);
  },
  listEvents: async (calendarIds, from, to) => search(calendarIds, from, to, { alarms: true }),
};
