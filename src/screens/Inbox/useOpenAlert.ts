import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import type { Notification } from '../../../domain/model/notifications';
import { useToast } from '../../components/common';
import { useOpenPath } from '../../links';
import {
  type RootState,
  selectGroups,
  selectInvites,
  selectKnowsAllGroups,
  selectKnowsAllOpen,
  selectOpenRequests,
  useAction,
} from '../../store';

/** A single class explains itself on its own screen. A list would only be silently empty. */
function whyGone(state: RootState, { invite, request_id, request_ids }: Notification) {
  if (invite) {
    if (!selectKnowsAllGroups(state) || selectInvites(state).some(({ id }) => id === invite.id)) return null;
    const joined = selectGroups(state).some(({ name }) => name === invite.group_name);
    return joined ? null : 'That invite was answered, withdrawn or has lapsed.';
  }
  const mayBeOpen =
    !selectKnowsAllOpen(state) || selectOpenRequests(state).some(({ id }) => request_ids.includes(id));
  return request_id || mayBeOpen ? null : 'None of those classes is open any more.';
}

export function useOpenAlert() {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const openPath = useOpenPath();
  const toast = useToast();
  const { run: markRead } = useAction('markRead');

  return useCallback(
    async (item: Notification, link: string) => {
      const [groupId] = item.group_ids;
      const gone = whyGone(store.getState(), item);
      if (item.kind === 'poster_left' && groupId) navigation.navigate('Board', { groupId });
      else if (gone) toast(gone);
      else openPath(link);

      if (item.read) return;
      const marked = await markRead(item.id);
      if (!marked.ok && marked.reason !== 'offline') toast(marked.message);
    },
    [markRead, navigation, openPath, store, toast],
  );
}
