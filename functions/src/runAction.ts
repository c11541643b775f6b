import { GrpcStatus } from 'firebase-admin/firestore';
import { type ActionName, type ActionResult, parseInput } from '../../domain/actions';
import { refuse } from '../../domain/refusals';
import { deleteAccount } from './accounts/deleteAccount';
import { exportData } from './accounts/exportData';
import { redeemCode } from './accounts/redeemCode';
import { sendCode } from './accounts/sendCode';
import { createGroup } from './groups/createGroup';
import { deleteGroup } from './groups/deleteGroup';
import { handOverGroup } from './groups/handOverGroup';
import { removeMember } from './groups/removeMember';
import { updateGroup } from './groups/updateGroup';
import { updateMember } from './groups/updateMember';
import { answerInvite } from './invites/answerInvite';
import { checkInvites } from './invites/checkInvites';
import { inviteMembers } from './invites/inviteMembers';
import { resendInvite } from './invites/resendInvite';
import { revokeInvite } from './invites/revokeInvite';
import { cancelRequest } from './requests/cancelRequest';
import { claimRequest } from './requests/claimRequest';
import { confirmClaim } from './requests/confirmClaim';
import { editRequest } from './requests/editRequest';
import { flagClaim } from './requests/flagClaim';
import { markNoShow } from './requests/markNoShow';
import { publishRequest } from './requests/publishRequest';
import { publishRequests } from './requests/publishRequests';
import { releaseClaim } from './requests/releaseClaim';
import { reopenRequest } from './requests/reopenRequest';
import { sendSos } from './requests/sendSos';
import { sendReport } from './accounts/reports';
import { failedWith } from './errors';
import { discardDraft, saveDraft } from './requests/drafts';
import type { Action, Caller, Server } from './server';

/** These decide for themselves who may call. Every other action needs a proven address. */
const UNGUARDED = { sendCode, redeemCode, deleteAccount };

const GUARDED = {
  exportData,
  sendReport,
  createGroup,
  updateGroup,
  handOverGroup,
  deleteGroup,
  updateMember,
  removeMember,
  checkInvites,
  inviteMembers,
  answerInvite,
  resendInvite,
  revokeInvite,
  saveDraft,
  discardDraft,
  publishRequest,
  publishRequests,
  editRequest,
  sendSos,
  cancelRequest,
  claimRequest,
  confirmClaim,
  releaseClaim,
  flagClaim,
  reopenRequest,
  markNoShow,
};

const forAnyone: { [Name in ActionName]?: Action<Name, Caller | null> } = UNGUARDED;
const all: { [Name in ActionName]: Action<Name> } = { ...GUARDED, ...UNGUARDED };

/** Checks the caller and the input, and runs the action. It rejects with a `Refusal`. */
export async function runAction<Name extends ActionName>(
  server: Server,
  name: Name,
  caller: Caller | null,
  input: unknown,
): Promise<ActionResult<Name>> {
  try {
    const unguarded = forAnyone[name];
    if (unguarded) return await unguarded(server, caller, parseInput(name, input));
    if (!caller) refuse('signed_out');
    if (!caller.emailVerified) refuse('unproven');
    return await all[name](server, caller, parseInput(name, input));
  } catch (error) {
    if (failedWith(error, GrpcStatus.ABORTED)) refuse('busy');
    throw error;
  }
}
