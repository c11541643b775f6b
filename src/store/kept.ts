import * as z from 'zod';
import { groupSchema, inviteSchema, membershipSchema } from '../../domain/model/groups';
import { notificationSchema } from '../../domain/model/notifications';
import { coverAckSchema, passSchema, profileSchema } from '../../domain/model/people';
import {
  contactSchema,
  coverSchema,
  draftSchema,
  handoffSchema,
  requestSchema,
} from '../../domain/model/requests';
import { savedClassSchema, studioSchema } from '../../domain/model/timetable';
import { unreadSchema } from '../repositories/notifications';

/** The kinds of list that are saved in plain storage. A kind that is in neither table is never saved. */
export const PLAIN_KINDS = {
  profile: profileSchema,
  memberships: membershipSchema,
  group: groupSchema,
  members: membershipSchema,
  invites: inviteSchema,
  open: requestSchema,
  posted: requestSchema,
  claimed: requestSchema,
  drafts: draftSchema,
  covers: coverSchema,
  passes: passSchema,
  acks: coverAckSchema,
  inbox: notificationSchema,
  unread: unreadSchema,
};

/** The kinds that can hold a door code, regulars notes or someone else's phone number. */
export const SECRET_KINDS = {
  handoff: handoffSchema,
  contact: contactSchema,
  savedClasses: savedClassSchema,
  studios: studioSchema,
  unsent: z.object({
    key: z.string(),
    groupId: z.string().nullish(),
    becomes: z.string().optional(),
    keptAt: z.number(),
    values: z.unknown(),
  }),
};

type Schemas = typeof PLAIN_KINDS & typeof SECRET_KINDS;
export type Kind = keyof Schemas;
export type DocOf<K extends Kind> = z.infer<Schemas[K]>;

export const kindOf = (key: string) => key.replace(/\/.*/, '');
