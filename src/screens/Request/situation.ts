import type { ClassRequest, Cover } from '../../../domain/model/requests';
import { REFUSALS } from '../../../domain/refusals';
import { whyOver } from '../../../domain/requests/permissions';
import type { Status } from '../../store';

const ENDINGS: Partial<Record<Cover['status'], string>> = {
  released: 'You released this class.',
  reopened: 'This class was reopened, so your claim has ended.',
  no_show: 'This cover was marked as not having happened.',
  cancelled: REFUSALS.cancelled,
};

interface Situation {
  title?: string;
  message: string | undefined;
}

/** Why there is less to do here than an alert may have promised. */
export function situationOf(
  request: ClassRequest | undefined,
  cover: Cover | undefined,
  uid: string,
  now: number,
): Situation {
  const ending = cover && ENDINGS[cover.status];
  if (!request) return { message: ending };
  if (request.status === 'cancelled')
    return {
      message: request.poster_left
        ? `This request was cancelled, and ${request.poster_name} has left the group.`
        : REFUSALS.cancelled,
    };
  if (whyOver(request, now) === 'started') return { message: 'This class started without a substitute.' };
  if (request.status === 'claimed' && ![request.poster_id, request.claimed_by].includes(uid))
    return {
      title: REFUSALS.already_covered,
      message: ending ?? `${request.claimer_name} claimed this class.`,
    };
  if (request.poster_left)
    return { message: ending ?? `${request.poster_name} has left the group. Ask an admin about this class.` };
  return { message: ending };
}

export const HANDOFF_READERS =
  'Only the poster, the substitute and admins see the door code and regulars notes.';

/** Why the door code and regulars notes are not on show. */
export function whyNoHandoff(
  { status, allowed }: { status: Status; allowed: boolean },
  request?: ClassRequest,
) {
  if (request?.handoff_state === 'erased')
    return 'The door code and regulars notes were erased 30 days after the class.';
  if (!allowed || status === 'gone') return `Door code hidden. ${HANDOFF_READERS}`;
  if (status === 'offline') return 'Connect to see the door code and regulars notes.';
  return status === 'failed' ? 'The door code could not be loaded. Trying again…' : 'Loading the door code…';
}
