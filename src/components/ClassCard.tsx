import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { formatMoney } from '../../domain/money';
import { requestIdOf, selectUid, useAppSelector, useReader } from '../store';
import { type AnyClass, badgeOf, describePeople, noteOf } from './classLook';
import { ClassSummary, ClassTime } from './ClassSummary';
import { Card, Column, Row, Text } from './common';
import { Remark } from './Remark';

interface Props {
  item: AnyClass;
  /** For a card under a heading that names its day. */
  hideDay?: boolean;
  /** More lines, below the card's own. */
  children?: ReactNode;
  /** Buttons. */
  footer?: ReactNode;
}

/** A request, a draft or a cover. A tap opens it. */
export const ClassCard = memo(function ClassCard({ item, hideDay, children, footer }: Props) {
  const navigation = useNavigation();
  const uid = useAppSelector(selectUid);
  const note = noteOf(item, uid, useReader());
  const badge = badgeOf(item);
  const posted = item.status === 'draft' ? null : item;
  const open = () =>
    posted
      ? navigation.navigate('RequestDetail', { id: requestIdOf(posted) })
      : navigation.navigate('RequestForm', { id: item.id });

  return (
    <Card testID="class-card" tone={badge.tone} gap="xs" onPress={open} footer={footer}>
      <ClassSummary format={item.format} title={item.title} studio={item.studio} badge={badge} />
      {posted && <ClassTime span={posted} hideDay={hideDay} />}
      <Row align="flex-start">
        <Column grow>
          <Remark icon={posted ? 'person' : 'lock'} text={describePeople(item, uid)} numberOfLines={2} />
        </Column>
        {posted?.pay_minor != null && (
          <Text variant="label">{formatMoney(posted.pay_minor, posted.currency)}</Text>
        )}
      </Row>
      {note && <Remark {...note} />}
      {children}
    </Card>
  );
});
