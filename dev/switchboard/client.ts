import type { Addresses } from '../addresses';
import { requestJson } from '../requestJson';
import type { Mail, Push, Recorded, Switches } from './types';

export function switchboardClient(addresses: Addresses) {
  const origin = addresses.origin('switchboard');
  const log = <Item extends object>(route: string) => ({
    record: (item: Item) => requestJson('POST', origin + route, item),
    /** The latest hundred, oldest first: everyone's, or one recipient's. */
    list: (to = '') => requestJson<Recorded<Item>[]>('GET', `${origin}${route}?to=${encodeURIComponent(to)}`),
  });
  return {
    read: () => requestJson<Switches>('GET', `${origin}/switches`),
    set: (change: Partial<Switches>) => requestJson<Switches>('POST', `${origin}/switches`, change),
    /** Moves the shared clock forward, and returns once the sweep has caught up with it. */
    advance: (ms: number) => requestJson<Switches>('POST', `${origin}/advance`, { ms }),
    mails: log<Mail>('/mails'),
    pushes: log<Push>('/pushes'),
  };
}

export type Switchboard = ReturnType<typeof switchboardClient>;

export const codeIn = ({ body }: Mail) => /[?&]code=(\d+)/.exec(body)?.[1];
