import { phoneState, type PermissionSetting } from '../browser/phoneState';
import { tapNotification } from '../browser/standIns/notifications';
import { useStored, type Stored } from '../browser/stored';
import { Log, Toggle, when } from './parts';

const SETTINGS: Record<PermissionSetting, string> = {
  undetermined: 'Will allow when asked',
  refuses: 'Will deny when asked',
  granted: 'Allowed',
  denied: 'Denied',
};

function Permission({ label, setting }: { label: string; setting: Stored<PermissionSetting> }) {
  return (
    <label className="panel-row">
      {label}
      <select
        value={useStored(setting)}
        onChange={(event) => setting.set(event.target.value as PermissionSetting)}
      >
        {Object.entries(SETTINGS).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

const alarm = (minutes: number) => (minutes < 60 ? `${minutes} min` : `${minutes / 60} h`);

export function Phone() {
  return (
    <>
      <section>
        <Toggle label="Network" on={useStored(phoneState.connected)} onChange={phoneState.connected.set} />
        <Permission label="Calendar permission" setting={phoneState.calendarPermission} />
        <Permission label="Notification permission" setting={phoneState.notificationPermission} />
      </section>
      <Log title="Phone calendar" empty="No events. A claimed class appears here with its alarms.">
        {useStored(phoneState.events).map(({ eventId, title, startsAt, location, alarms }) => (
          <li key={eventId}>
            {title}
            <small>
              {when(startsAt)} · {location}
            </small>
            <small>Alarms {alarms.map(alarm).join(', ')} before</small>
          </li>
        ))}
      </Log>
      <Log title="Notification tray" empty="Empty.">
        {useStored(phoneState.tray).map((notification) => (
          <li key={notification.id}>
            <button onClick={() => tapNotification(notification)}>
              {notification.urgent && <span className="panel-priority high">urgent</span>}
              {notification.title}
              <small>{notification.body}</small>
            </button>
          </li>
        ))}
      </Log>
      <Log title="Scheduled notifications" empty="None.">
        {useStored(phoneState.scheduled).map(({ id, title, at }) => (
          <li key={id}>
            {title}
            <small>{when(at)}</small>
          </li>
        ))}
      </Log>
      <Log title="Other apps opened" empty="None. A phone would open maps, calls, texts and Settings.">
        {useStored(phoneState.opened)
          .slice(-5)
          .map(({ app, target }, index) => (
            <li key={index}>
              {app}
              <small>{target}</small>
            </li>
          ))}
      </Log>
    </>
  );
}
