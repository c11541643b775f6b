import type { ReactNode } from 'react';
import { Card, Column, Icon, Row, Text, Tile, type IconName } from './common';

const LONGEST_TITLE = 32;

interface NameCardProps {
  name: string;
  detail: string;
  /** Stands in for the name's initials. */
  icon?: IconName;
  /** The card heads its screen. */
  large?: boolean;
  children?: ReactNode;
  footer?: ReactNode;
  onPress?: () => void;
}

/** A group, a person or an invite. */
export function NameCard({ name, detail, icon, large, children, footer, onPress }: NameCardProps) {
  return (
    <Card onPress={onPress} footer={footer}>
      <Row gap="md">
        <Row grow gap="md" align="flex-start">
          <Tile name={name} icon={icon} size={large ? 48 : 40} />
          <Column grow gap="xs">
            <Column gap="none">
              <Text
                variant={large && name.length <= LONGEST_TITLE ? 'title' : 'strong'}
                headingLevel={large ? 2 : undefined}
              >
                {name}
              </Text>
              <Text variant="small" muted numberOfLines={onPress && 2}>
                {detail}
              </Text>
            </Column>
            {children}
          </Column>
        </Row>
        {onPress && <Icon name="next" size={16} />}
      </Row>
    </Card>
  );
}
