import { httpsCallable } from 'firebase/functions';
import { type ActionInput, type ActionName, type ActionResult, parseInput } from '../../domain/actions';
import type { Backend } from './backend';
import { inTime } from './failures';

const LENGTHY: ActionName[] = [
  'deleteAccount',
  'deleteGroup',
  'exportData',
  'inviteMembers',
  'publishRequests',
];

/** Every callable is safe to retry, so giving up on a slow one loses nothing. */
export async function call<Name extends ActionName>(
  { functions }: Backend,
  name: Name,
  input: ActionInput<Name>,
): Promise<ActionResult<Name>> {
  parseInput(name, input);
  // The SDK sends an undefined field as null, which would clear a field that an edit left out.
  const data: unknown = JSON.parse(JSON.stringify(input ?? null));
  const timeout = LENGTHY.includes(name) ? 70_000 : 30_000;
  // The SDK's own timeout starts only once Auth has given it a token.
  const answer = await inTime(httpsCallable<unknown, ActionResult<Name>>(functions, name)(data), timeout);
  return answer.data;
}
