import { memo } from 'react';
import { describeNotification } from '../../../domain/alerts/wording';
import type { Notification, NotificationKind } from '../../../domain/model/notifications';
import { formatClock } from '../../../domain/time';
import { Card, Column, Dot, type IconName, Row, Text, Tile } from '../../components/common';
import { useReader } from '../../store';
import { space, type Tone, useTheme } from '../../theme';

const LOOKS: Record<NotificationKind, [IconName, Tone]> = {
  new_request: ['feed', 'accent'],
  nudge: ['timer', 'accent'],
  sos: ['sos', 'danger'],
  claimed: ['covered', 'covered'],
  confirmed: ['calendarCheck', 'covered'],
  released: ['undo', 'attention'],
  reopened: ['undo', 'attention'],
  cancelled: ['cancel', 'neutral'],
  edited: ['edit', 'attention'],
  cant_make_it: ['warning', 'attention'],
  substitute_left: ['signOut', 'attention'],
  poster_left: ['signOut', 'attention'],
  uncovered: ['timer', 'attention'],
  not_confirmed: ['warning', 'attention'],
  expired: ['error', 'neutral'],
  still_on: ['help', 'attention'],
  reminder_ack: ['thanks', 'accent'],
  no_show: ['block', 'neutral'],
  invite: ['invite', 'accent'],
};

interface Props {
  item: Notification;
  onOpen: (item: Notification, link: string) => void;
}

export const InboxItem = memo(function InboxItem({ item, onOpen }: Props) {
  const { colors } = useTheme();
  const reader = useReader();
  const { title, body, link } = describeNotification(item, reader);
  const time = formatClock(item.created_at, reader);
  const [icon, tone] = LOOKS[item.kind];
  return (
    <Card testID="inbox-item" onPress={() => onOpen(item, link)}>
      <Row gap="md" align="flex-start">
        <Tile icon={icon} tone={item.read ? 'neutral' : tone} size={36} />
        <Column grow gap="none">
          <Row align="flex-start">
            <Text variant={item.read ? 'body' : 'strong'} grow>
              {title}
            </Text>
            <Row gap="xs" style={{ paddingTop: space.xs }}>
              <Text variant="caption" tone={item.read ? 'neutral' : 'accent'}>
                {time}
              </Text>
              {!item.read && (
                <Row role="img" aria-label="Unread">
                  <Dot color={colors.accent} />
                </Row>
              )}
            </Row>
          </Row>
          <Text variant="small" muted={item.read} numberOfLines={8}>
            {body}
          </Text>
        </Column>
      </Row>
    </Card>
  );
});
