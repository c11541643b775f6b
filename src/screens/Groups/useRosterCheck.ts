import { useEffect, useState } from 'react';
import type { KnownAddresses } from '../../../domain/actions';
import { LIMITS } from '../../../domain/limits';
import type { Roster } from '../../../domain/roster';
import { useAction } from '../../store';

export type Standing = 'Member' | 'Invited';
type Known = ReadonlyMap<string, Standing>;

const TYPING_PAUSE_MS = 700;

const learn =
  ({ members, pending }: KnownAddresses) =>
  (known: Known): Known =>
    new Map([
      ...known,
      ...pending.map((email) => [email, 'Invited'] as const),
      ...members.map((email) => [email, 'Member'] as const),
    ]);

/** Once typing pauses, asks who is in the group or invited already: only the server knows members' addresses. */
export function useRosterCheck(group_id: string, roster: Roster) {
  const { run, offline, error } = useAction('checkInvites');
  const [known, setKnown] = useState<Known>(new Map());
  const [paused, setPaused] = useState<Roster>();

  useEffect(() => {
    async function check() {
      setPaused(roster);
      const emails = roster.people.map(({ email }) => email);
      if (offline || emails.length === 0 || emails.length > LIMITS.invitesPerDay) return;
      const outcome = await run({ group_id, emails });
      if (outcome.ok) setKnown(learn(outcome.value));
    }
    const timer = setTimeout(() => void check(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [group_id, roster, offline, run]);

  return {
    known,
    typing: paused !== roster,
    failed: error !== null,
    note: (addresses: KnownAddresses) => setKnown(learn(addresses)),
  };
}
