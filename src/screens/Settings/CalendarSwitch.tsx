import { SwitchRow } from '../../components/common';
import { useProfileSettings } from '../../components/useProfileSettings';
import { selectCalendarSync, useAction, useAppSelector } from '../../store';

const WHEN_OFF = 'Put your covers in this phone’s calendar.';

const DETAILS = {
  on: 'Your covers are added, with reminders.',
  failed: 'The calendar could not be updated. It will be tried again.',
  off: WHEN_OFF,
  undetermined: WHEN_OFF,
  denied: 'Allow calendar access in the phone’s Settings.',
};

export function CalendarSwitch() {
  const sync = useAppSelector(selectCalendarSync);
  const allow = useAction('allowCalendar');
  const { offline, save } = useProfileSettings();
  return (
    <SwitchRow
      icon="calendarCheck"
      label="Calendar sync"
      detail={offline ? 'Connect to change this' : (allow.error ?? DETAILS[sync])}
      value={sync === 'on' || sync === 'failed'}
      disabled={offline}
      onChange={(on) => (on ? allow.run() : save({ calendar_sync: false }))}
    />
  );
}
