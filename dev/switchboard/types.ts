import type { Priority } from '../../domain/alerts/kinds';
import type { PushPayload } from '../../functions/src/gateways/push';

export interface Switches {
  /** How far the shared clock runs ahead of the real one. */
  clockOffsetMs: number;
  mailFails: boolean;
  pushFails: boolean;
}

export const DEFAULT_SWITCHES: Switches = { clockOffsetMs: 0, mailFails: false, pushFails: false };

export interface Mail {
  to: string;
  subject: string;
  body: string;
}

export interface Push {
  userId: string;
  payload: PushPayload;
  priority: Priority;
}

export type Recorded<Item> = Item & { id: number; at: number };
