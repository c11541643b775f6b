import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { dateIn } from '../../../domain/time';
import { type HelpTopic, List, LoadingState, Screen, useToast } from '../../components/common';
import { NotificationsOffBanner } from '../../components/NotificationsOffBanner';
import { sectionsByDate } from '../../components/days';
import { listState } from '../../components/listState';
import {
  selectDevice,
  selectToday,
  selectUnreadCount,
  useAction,
  useAppSelector,
  useInbox,
  useReader,
} from '../../store';
import { InboxItem } from './InboxItem';
import { useOpenAlert } from './useOpenAlert';

const HELP: HelpTopic[] = [
  {
    icon: 'inbox',
    title: 'Every alert lands here',
    body: 'The Inbox fills even with notifications off. Unread alerts are bold; tap one to open its class or invite.',
  },
  {
    icon: 'alert',
    title: 'Too many?',
    body: 'Settings has quiet hours, muted groups and which alerts also come by email. An SOS always gets through.',
  },
];

export function InboxScreen() {
  const navigation = useNavigation();
  const toast = useToast();
  const inbox = useInbox();
  const open = useOpenAlert();
  const { timezone } = useReader();
  const today = useAppSelector(selectToday);
  const unread = useAppSelector(selectUnreadCount);
  const permission = useAppSelector(selectDevice).notifications ?? 'granted';
  const markAllRead = useAction('markAllRead');

  const sections = useMemo(
    () =>
      sectionsByDate(inbox.items, (item) => dateIn(item.created_at, timezone), today).map(
        ({ count, ...day }) => day,
      ),
    [inbox.items, timezone, today],
  );

  async function readAll() {
    const outcome = await markAllRead.run();
    toast(outcome.ok ? 'All marked as read' : outcome.message);
  }

  return (
    <Screen
      title="Inbox"
      body="list"
      help={HELP}
      actions={[
        {
          icon: 'readAll',
          label: 'Mark all read',
          disabled: unread === 0 || markAllRead.pending,
          onPress: readAll,
        },
      ]}
    >
      <List
        {...listState(inbox)}
        sections={sections}
        keyOf={(item) => item.id}
        renderItem={(item) => <InboxItem item={item} onOpen={open} />}
        onEndReached={inbox.loadMore}
        header={permission !== 'granted' && <NotificationsOffBanner />}
        footer={inbox.loadingMore && <LoadingState />}
        empty={{
          icon: 'inbox',
          title: 'No alerts yet',
          message: 'New requests, claims and invites from your groups land here.',
          action: {
            label: 'See your groups',
            onPress: () => navigation.navigate('Tabs', { screen: 'Groups' }),
          },
        }}
      />
    </Screen>
  );
}
