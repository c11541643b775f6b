import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Cover } from '../../../domain/model/requests';
import { plural } from '../../../domain/text';
import { formatDate } from '../../../domain/time';
import { Card, Column, Icon, LinkRow, Row, Text, Tile, Touch } from '../../components/common';
import { space } from '../../theme';
import { formatEarnings } from './figures';

/** One substitute's line of the payroll. It opens onto the covers behind it. */
export function SubstituteCard({ covers }: { covers: [Cover, ...Cover[]] }) {
  const navigation = useNavigation();
  const [expanded, setExpanded] = useState(false);
  const [{ user_name }] = covers;
  const minutes = covers.reduce((sum, cover) => sum + cover.duration_min, 0);
  return (
    <Card rows testID="substitute">
      <Touch aria-expanded={expanded} onPress={() => setExpanded(!expanded)}>
        <Row gap="md" style={{ paddingVertical: space.md }}>
          <Tile name={user_name} />
          <Column grow gap="none">
            <Row wrap spread gap="none">
              <Text variant="strong">{user_name}</Text>
              <Text variant="strong">{formatEarnings(covers)}</Text>
            </Row>
            <Text variant="small" muted>
              {plural(covers.length, 'cover')} · {minutes} min
            </Text>
          </Column>
          <Icon name={expanded ? 'close' : 'down'} size={16} />
        </Row>
      </Touch>
      {expanded &&
        covers.map((cover) => (
          <LinkRow
            key={cover.id}
            label={cover.title}
            detail={[formatDate(cover.date, 'EEE d MMM'), `for ${cover.poster_name}`, formatEarnings([cover])]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => navigation.navigate('RequestDetail', { id: cover.request_id })}
          />
        ))}
    </Card>
  );
}
