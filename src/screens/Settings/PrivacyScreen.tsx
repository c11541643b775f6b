import { PRIVACY_SECTIONS } from '../../../domain/privacy';
import { Column, Screen, SectionHeading, Text } from '../../components/common';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      {PRIVACY_SECTIONS.map(({ heading, text }) => (
        <Column key={heading} gap="sm">
          <SectionHeading title={heading} />
          <Text muted selectable>
            {text}
          </Text>
        </Column>
      ))}
    </Screen>
  );
}
