import type { ClassLine, Notification, NotificationKind } from '../model/notifications';
import { countClasses, FORMER_MEMBER, listWords } from '../text';
import { formatStart, type Reader } from '../time';

export const AFTER_COVER_MESSAGE =
  'These regulars are your colleague’s. Please don’t solicit them or invite them to your own classes.';

interface Facts {
  who: string;
  count: number;
  group: string;
}

const TITLES: Record<NotificationKind, (facts: Facts) => string> = {
  new_request: ({ count }) =>
    count > 1 ? `${count} classes need a substitute` : 'A class needs a substitute',
  sos: ({ who }) => `SOS: ${who} needs a substitute`,
  nudge: ({ count }) => (count > 1 ? `${count} classes are still open` : 'A class is still open'),
  claimed: ({ who }) => `${who} is covering`,
  confirmed: ({ who }) => `${who} confirmed`,
  released: ({ who }) => `${who} released a class`,
  reopened: ({ who }) => `${who} reopened a covered class`,
  cancelled: () => 'Your cover was cancelled',
  edited: ({ who }) => `${who} changed a class you cover`,
  cant_make_it: ({ who }) => `${who} can’t make it`,
  substitute_left: ({ who }) => `${who}, your substitute, left the group`,
  poster_left: ({ who, count }) => `${countClasses(count)} cancelled when ${who} left`,
  uncovered: () => 'No substitute yet',
  not_confirmed: ({ who }) => `${who} has not confirmed`,
  expired: () => 'Not covered',
  still_on: () => 'Still on?',
  reminder_ack: () => 'Thanks for covering',
  no_show: ({ who }) => `${who} marked that your cover didn’t happen`,
  invite: ({ who, group }) => `${who} invited you to ${group}`,
};

const NEXT_STEPS: Partial<Record<NotificationKind, string>> = {
  released: 'It is open again.',
  reopened: 'The claim has ended, and the class is open again.',
  cant_make_it: 'Reopen it to find someone else.',
  poster_left: 'Post again from the coverage board.',
  still_on: 'Confirm that you are coming.',
  reminder_ack: AFTER_COVER_MESSAGE,
  invite: 'Accept to post and cover classes with this group.',
};

export const describeClass = (line: Omit<ClassLine, 'id' | 'group_id'>, reader: Reader) =>
  `${line.title} at ${line.studio}, ${formatStart(line, reader)}`;

function linkOf({ kind, request_id }: Notification) {
  if (request_id) return `${kind === 'reminder_ack' ? 'after-cover' : 'request'}/${request_id}`;
  return kind === 'invite' || kind === 'poster_left' ? 'groups' : 'feed';
}

/** One wording for the Inbox, local notifications and mail. `link` is a path inside the app. */
export function describeNotification(notification: Notification, reader: Reader) {
  const { kind, classes, changes, request_ids, actor_name, invite } = notification;
  const more = request_ids.length - classes.length;
  const lines = [
    ...classes.map((line) => describeClass(line, reader)),
    more > 0 && `and ${more} more`,
    changes.length > 0 && `Changed: ${listWords(changes).toLowerCase()}.`,
    NEXT_STEPS[kind],
  ];
  return {
    title: TITLES[kind]({
      who: actor_name ?? FORMER_MEMBER,
      count: request_ids.length,
      group: invite?.group_name ?? '',
    }),
    body: lines.filter(Boolean).join('\n'),
    link: linkOf(notification),
  };
}
