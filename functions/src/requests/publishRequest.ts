import { refuse } from '../../../domain/refusals';
import type { Action } from '../server';
import { publishRequests } from './publishRequests';

export const publishRequest: Action<'publishRequest'> = async (server, caller, posting) => {
  const { refused } = await publishRequests(server, caller, { classes: [posting] });
  const details = refused[posting.request_id];
  if (details) refuse(details.reason, details);
};
