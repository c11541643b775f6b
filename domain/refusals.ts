import * as z from 'zod';
import { LIMITS } from './limits';

export const REFUSALS = {
  signed_out: 'Sign in to continue.',
  unproven: 'Confirm your email address to continue.',
  no_profile: 'Add your name to continue.',
  invalid: 'Some details need another look.',
  busy: 'Understudy is busy. Try again in a moment.',

  wrong_code: 'That code is not right. Use the one in the newest email.',
  code_expired: 'That code has expired or was already used. Ask for a new one.',
  too_many_tries: `That code was tried ${LIMITS.codeTries} times. Ask for a new one.`,
  too_many_codes: `An address gets at most ${LIMITS.codesPerHour} codes an hour. Try again later.`,
  mail_failed: 'The email could not be sent. Check the address and try again.',

  not_member: 'You are not a member of this group.',
  not_admin: 'Only an admin of the group can do that.',
  not_owner: 'Only the owner of the group can do that.',
  no_such_member: 'That person is no longer in the group.',
  owner_stays: 'The owner stays an admin of the group until they hand it over.',
  id_taken: 'That id is already in use. Start again from a new form.',
  invite_not_found: 'That invite is not for this address, or no longer exists.',
  invite_used: 'That invite was already answered.',
  invite_revoked: 'That invite was withdrawn. Ask an admin for a new one.',
  invite_lapsed: `That invite lapsed after ${LIMITS.inviteDays} days. Ask an admin to send it again.`,

  not_found: 'That request is no longer available to you.',
  not_poster: 'Only the person who posted this request can do that.',
  not_claimer: 'You are not covering this class.',
  own_request: 'This is your own request.',
  not_qualified: 'You are not listed for this format. An admin of the group can add it.',
  head_start: 'Priority members have a head start on this request.',
  already_covered: 'Already covered',
  already_published: 'This request is already posted. Open it to make changes.',
  duplicate: 'You have already posted this class.',
  started: 'This class has already started.',
  ended: 'This class is over.',
  cancelled: 'This request was cancelled.',
  changed: 'This request changed since you looked. Check it and try again.',
  overlap: 'This class overlaps another that you are covering.',
  not_open: 'This class has a substitute, so it needs no SOS.',
  not_claimed: 'Nobody is covering this class.',
  not_completed: 'Only a completed cover can be marked.',
  too_late_to_release: 'A class cannot be released inside 4 hours. Use “I can’t make it”.',
  release_instead: 'You can still release this class, so that someone else can claim it.',
  group_fixed: 'The group cannot change once a request is posted.',
  format_fixed: 'The format cannot change while the class is covered.',

  too_many_members: `A group holds at most ${LIMITS.members} members.`,
  too_many_groups: `A person can be in at most ${LIMITS.groups} groups.`,
  too_far_ahead: `Start time must be at most ${LIMITS.daysAhead} days ahead.`,
  too_many_classes: `One post holds at most ${LIMITS.classesPerPost} classes.`,
  too_many_requests: `You can post at most ${LIMITS.requestsPerDay} requests a day.`,
  too_many_invites: `You can send at most ${LIMITS.invitesPerDay} invites a day.`,
  too_many_reports: `You can send at most ${LIMITS.reportsPerDay} reports a day.`,
} as const;
export type Reason = keyof typeof REFUSALS;

export const reasonSchema = z.custom<Reason>(
  (name) => typeof name === 'string' && Object.hasOwn(REFUSALS, name),
);

/** The `details` of a callable's error. */
export const refusalDetailsSchema = z.object({
  reason: reasonSchema,
  /** A message for each field at fault. */
  fields: z.record(z.string(), z.string()).optional(),
  /** The request that a `duplicate` points to. */
  request_id: z.string().optional(),
});
export type RefusalDetails = z.infer<typeof refusalDetailsSchema>;

/** A message for each field at fault. */
export const faultsOf = ({ issues }: z.ZodError) =>
  Object.fromEntries(issues.map(({ path, message }) => [path.join('.') || 'input', message]));

export const describeRefusal = ({ reason, fields = {} }: RefusalDetails) =>
  Object.values(fields)[0] ?? REFUSALS[reason];

export class Refusal extends Error {
  readonly details: RefusalDetails;

  constructor(reason: Reason, more: Omit<RefusalDetails, 'reason'> = {}) {
    super(describeRefusal({ reason, ...more }));
    this.details = { reason, ...more };
  }
}

export function refuse(...args: ConstructorParameters<typeof Refusal>): never {
  throw new Refusal(...args);
}

/** Turns the answer of a `whyNot…` check into a refusal. */
export function enforce(reason: Reason | null): void {
  if (reason) refuse(reason);
}
