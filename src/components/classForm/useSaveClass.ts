import { useState } from 'react';
import { useStore } from 'react-redux';
import type { ClassRequest } from '../../../domain/model/requests';
import type { SavedClass, Studio } from '../../../domain/model/timetable';
import { FIELD_LABELS } from '../../../domain/requests/fields';
import { listWords, plural } from '../../../domain/text';
import { STUDIO_FIELDS, upcomingAt } from '../../../domain/timetable/saving';
import { useServices } from '../../services';
import {
  type RootState,
  selectListedRequest,
  selectPostedRequests,
  selectSaved,
  useAction,
  useAppSelector,
} from '../../store';
import { useConfirm, useToast } from '../common';

interface Saving {
  studio: Studio;
  savedClass?: SavedClass;
  /** A request that already has the studio's new details. */
  except?: string;
}

/** Saves a studio, alone or with a class. A new door code or address is offered to its upcoming requests. */
export function useSaveClass() {
  const { clock } = useServices();
  // As the form opened: a save that timed out already shows in the store.
  const [{ studios }] = useState(useAppSelector(selectSaved));
  // Read afresh each time: the question can outlast the form that raised it.
  const store = useStore<RootState>();
  const save = useAction('saveClass');
  const edit = useAction('editRequest');
  const confirm = useConfirm();
  const toast = useToast();

  async function update(requests: ClassRequest[], changes: Partial<Studio>) {
    const outcomes = await Promise.all(
      requests.map((request) => {
        const { id, revision } = selectListedRequest(store.getState(), request.id) ?? request;
        return edit.run({ request_id: id, revision, ...changes });
      }),
    );
    const failed = requests.filter((_, index) => !outcomes[index]?.ok);
    const failure = outcomes.find((outcome) => !outcome.ok);
    if (!failure) return toast(`${plural(requests.length, 'request')} updated`);
    const title = `${plural(failed.length, 'request')} not updated`;
    if (await confirm({ title, message: failure.message, confirmLabel: 'Try again' }))
      await update(failed, changes);
  }

  async function offerUpdate({ studio, except }: Saving) {
    const before = studios.find(({ id }) => id === studio.id);
    if (!before) return;
    const changed = STUDIO_FIELDS.filter((name) => before[name] !== studio[name]);
    const requests = upcomingAt(before, selectPostedRequests(store.getState()), clock.now()).filter(
      ({ id }) => id !== except,
    );
    if (changed.length === 0 || requests.length === 0) return;
    const what = listWords(changed.map((name) => FIELD_LABELS[name].toLowerCase()));
    const agreed = await confirm({
      title: `Update ${plural(requests.length, 'upcoming request')}?`,
      message: `The ${what} of ${studio.name} changed. Your requests there can change with it, and their substitutes are told.`,
      confirmLabel: 'Update',
      cancelLabel: 'Leave them',
    });
    if (agreed) await update(requests, Object.fromEntries(changed.map((name) => [name, studio[name]])));
  }

  async function run(saving: Saving) {
    const outcome = await save.run(saving);
    if (outcome.ok) await offerUpdate(saving);
    return outcome;
  }

  return { ...save, pending: save.pending || edit.pending, run };
}
