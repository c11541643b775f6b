import { selectCalendarSync, useAction, useAppSelector } from '../store';
import { Banner } from './common';

const OFFER = 'Add the classes you cover to your phone’s calendar, with four reminders each.';

const STATES = {
  off: { tone: 'accent', title: 'Calendar sync is off', message: OFFER, button: 'Turn on' },
  undetermined: {
    tone: 'accent',
    title: 'Calendar sync is off',
    message: OFFER,
    button: 'Allow calendar access',
  },
  denied: {
    tone: 'attention',
    title: 'Calendar access is denied',
    message: 'Your claims stand, but your phone’s calendar will not remind you of them.',
    button: 'Open Settings',
  },
  failed: {
    tone: 'attention',
    title: 'Your calendar could not be updated',
    message: 'Understudy will try again. Until then, go by the times shown here.',
    button: null,
  },
} as const;

/** Shows nothing while sync is working. */
export function CalendarSyncBanner() {
  const sync = useAppSelector(selectCalendarSync);
  const allow = useAction('allowCalendar');
  if (sync === 'on') return null;
  const { button, message, ...look } = STATES[sync];
  return (
    <Banner
      {...look}
      icon="calendar"
      message={allow.error ?? message}
      action={button ? { label: button, busy: allow.pending, onPress: () => allow.run() } : undefined}
    />
  );
}
