import type { Priority } from '../../../domain/alerts/kinds';
import type { NotificationKind } from '../../../domain/model/notifications';

export interface PushPayload {
  notification_id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** A path inside the app. */
  link: string;
  /** Whether the person wants this kind by mail. */
  by_mail: boolean;
}

/** The server's half of push. The phone's half, `register()`, is in the app's notifications adapter. */
export interface PushGateway {
  /** A rejection has the alert tried again later. */
  send(userId: string, payload: PushPayload, priority: Priority): Promise<void>;
}
