import * as z from 'zod';

/** `groups/{id}` */
export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  owner_id: z.string(),
  timezone: z.string(),
  currency: z.string(),
  priority_window_min: z.number(),
  /** Each priority member's formats, so that publishing reads one document in a group of any size. */
  priority_formats: z.record(z.string(), z.array(z.string())),
  member_count: z.number(),
  created_at: z.number(),
});
export type Group = z.infer<typeof groupSchema>;

export const ROLES = ['admin', 'member'] as const;

/** `memberships/{group_id}_{user_id}` */
export const membershipSchema = z.object({
  group_id: z.string(),
  user_id: z.string(),
  display_name: z.string(),
  /** What the member's profile says they teach. Only `qualified_formats` decides eligibility. */
  profile_formats: z.array(z.string()),
  role: z.enum(ROLES),
  qualified_formats: z.array(z.string()),
  is_priority: z.boolean(),
  joined_at: z.number(),
});
export type Membership = z.infer<typeof membershipSchema>;

/** `invites/{id}` */
export const inviteSchema = z.object({
  id: z.string(),
  group_id: z.string(),
  group_name: z.string(),
  email: z.string(),
  invited_by: z.string(),
  inviter_name: z.string(),
  qualified_formats: z.array(z.string()),
  status: z.enum(['pending', 'accepted', 'declined', 'revoked']),
  created_at: z.number(),
  sent_at: z.number(),
  resent: z.boolean().default(false),
  lapses_at: z.number(),
});
export type Invite = z.infer<typeof inviteSchema>;

/** `tallies/{group_id}_{user_id}`: completed covers given and received. */
export const tallySchema = z.object({
  group_id: z.string(),
  user_id: z.string(),
  covered: z.number().default(0),
  had_covered: z.number().default(0),
});
export type Tally = z.infer<typeof tallySchema>;
