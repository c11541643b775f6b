import { unique } from '../../domain/lists';
import type { Profile } from '../../domain/model/people';
import { selectProfile, useAction, useAppSelector } from '../store';
import { useToast } from './common';

type ListName = 'mail_off' | 'muted_groups' | 'watched_groups' | 'blocked_inviters';

/** Settings that are saved the moment they are switched. */
export function useProfileSettings() {
  const profile = useAppSelector(selectProfile);
  const { run, offline } = useAction('saveProfile');
  const toast = useToast();

  async function save(changes: Partial<Profile>) {
    const outcome = await run(changes);
    if (!outcome.ok) toast(outcome.message);
    return outcome.ok;
  }

  function setListed(name: ListName, items: readonly string[], listed: boolean) {
    const list = profile?.[name] ?? [];
    return save({
      [name]: listed ? unique([...list, ...items]) : list.filter((item) => !items.includes(item)),
    });
  }

  /** The props of a switch that is on while the list holds the item. */
  const listSwitch = (name: ListName, item: string) => ({
    value: profile?.[name].includes(item) ?? false,
    disabled: offline,
    onChange: (on: boolean) => setListed(name, [item], on),
  });

  return { profile, offline, save, setListed, listSwitch };
}
