import * as z from 'zod';
import {
  codeInput,
  currencyInput,
  emailInput,
  formatsInput,
  groupNameInput,
  headStartInput,
  idInput,
  paragraphInput,
  timezoneInput,
  typedCurrencyInput,
  userIdInput,
} from './inputs';
import { LIMITS } from './limits';
import { ROLES } from './model/groups';
import { faultsOf, type Reason, reasonSchema, type RefusalDetails, REFUSALS, refuse } from './refusals';
import { draftFieldsInput, editFieldsInput, requestFieldsInput } from './requests/fields';

/** A list whose length is checked, and refused by name, before any of its items. */
const cappedList = <Item extends z.ZodType>(item: Item, max: number, reason: Reason) =>
  z
    .custom<z.input<Item>[]>((list) => !Array.isArray(list) || list.length <= max, {
      error: REFUSALS[reason],
      params: { reason },
    })
    .pipe(z.array(item).min(1, 'The list is empty.'));

const nothing = z.object({}).nullish();
const group = z.object({ group_id: idInput });
const member = group.extend({ user_id: userIdInput });
const invite = z.object({ invite_id: idInput });
const request = z.object({ request_id: idInput });
const seenRequest = request.extend({ revision: z.int().min(0) });
const posting = requestFieldsInput.extend({ ...request.shape, sos: z.boolean().default(false) });

/** Every callable, with its input. */
export const ACTIONS = {
  sendCode: z.object({ email: emailInput }),
  redeemCode: z.object({ email: emailInput, code: codeInput }),
  exportData: nothing,
  deleteAccount: nothing,
  sendReport: z
    .object({
      report_id: idInput,
      request_id: idInput.optional(),
      user_id: userIdInput.optional(),
      reason: paragraphInput('Reason'),
    })
    .refine((report) => report.request_id ?? report.user_id, 'Name a request or a person.'),

  createGroup: group.extend({
    name: groupNameInput,
    timezone: timezoneInput,
    currency: currencyInput.default('USD'),
  }),
  updateGroup: group.extend({
    name: groupNameInput.optional(),
    timezone: timezoneInput.optional(),
    currency: typedCurrencyInput.optional(),
    priority_window_min: headStartInput.optional(),
  }),
  handOverGroup: member,
  deleteGroup: group,
  updateMember: member.extend({
    qualified_formats: formatsInput.optional(),
    is_priority: z.boolean().optional(),
    role: z.enum(ROLES).optional(),
  }),
  /** Leaving is removing oneself. */
  removeMember: member,

  checkInvites: group.extend({ emails: cappedList(emailInput, LIMITS.invitesPerDay, 'too_many_invites') }),
  inviteMembers: group.extend({
    invites: cappedList(
      z.object({ email: emailInput, qualified_formats: formatsInput.default([]) }),
      LIMITS.invitesPerDay,
      'too_many_invites',
    ),
  }),
  answerInvite: invite.extend({ accept: z.boolean() }),
  resendInvite: invite,
  revokeInvite: invite,

  saveDraft: draftFieldsInput.extend({
    ...request.shape,
    partial_start: z
      .string()
      .pipe(z.templateLiteral([z.iso.date().optional(), 'T', z.iso.time({ precision: -1 }).optional()]))
      .nullable()
      .default(null),
    currency: currencyInput.nullable().default(null),
  }),
  discardDraft: request,
  publishRequest: posting,
  publishRequests: z.object({
    classes: cappedList(posting, LIMITS.classesPerPost, 'too_many_classes').refine(
      (classes) => new Set(classes.map((each) => each.request_id)).size === classes.length,
      'Each class needs an id of its own.',
    ),
  }),
  editRequest: editFieldsInput.extend(seenRequest.shape),
  sendSos: request,
  cancelRequest: request,
  claimRequest: seenRequest,
  /** Accepts a changed class, answers "Still on?", or takes back "I can't make it". */
  confirmClaim: seenRequest,
  releaseClaim: seenRequest,
  /** "I can't make it" */
  flagClaim: seenRequest,
  reopenRequest: seenRequest,
  /** "Didn't happen" */
  markNoShow: request,
};

export type ActionName = keyof typeof ACTIONS;
export const ACTION_NAMES = Object.keys(ACTIONS) as ActionName[];
export type ActionInput<Name extends ActionName> = z.input<(typeof ACTIONS)[Name]>;
export type ParsedInput<Name extends ActionName> = z.output<(typeof ACTIONS)[Name]>;

/** Addresses that need no invite. */
export interface KnownAddresses {
  members: string[];
  pending: string[];
}

interface Results {
  redeemCode: { token: string };
  exportData: { json: string };
  checkInvites: KnownAddresses;
  inviteMembers: KnownAddresses & { invited: string[] };
  /** A refused class does not hold back the others. `refused` is keyed by request id. */
  publishRequests: { posted: string[]; refused: Record<string, RefusalDetails> };
}
export type ActionResult<Name extends ActionName> = Name extends keyof Results ? Results[Name] : void;

export function parseInput<Name extends ActionName>(name: Name, input: unknown): ParsedInput<Name> {
  const parsed = ACTIONS[name].safeParse(input);
  if (parsed.success) return parsed.data as ParsedInput<Name>;
  const { issues } = parsed.error;
  const limit = issues.find((issue) => issue.code === 'custom')?.params;
  const fields = faultsOf(parsed.error);
  return refuse(reasonSchema.catch('invalid').parse(limit?.reason), { fields });
}
