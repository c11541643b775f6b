import { selectDevice, useAction, useAppSelector } from '../store';
import { Banner } from './common';

/** Shows nothing while notifications are allowed. */
export function NotificationsOffBanner() {
  const { notifications } = useAppSelector(selectDevice);
  const allow = useAction('allowNotifications');
  if (notifications === null || notifications === 'granted') return null;
  return (
    <Banner
      icon="alertOff"
      title="Notifications are off on this phone"
      message={allow.error ?? 'Alerts still reach your Inbox and your email.'}
      action={{
        label: notifications === 'denied' ? 'Open Settings' : 'Turn on notifications',
        busy: allow.pending,
        onPress: () => allow.run(),
      }}
    />
  );
}
