import Constants from 'expo-constants';
import { ActionButton } from '../../components/ActionButton';
import { Card, Column, LinkRow, Row, Screen, SectionHeading, Text } from '../../components/common';
import { Mark } from '../../components/Mark';
import { NameCard } from '../../components/NameCard';
import type { ScreenProps } from '../../routes';
import { selectAccount, selectProfile, useAppSelector } from '../../store';
import { AppearanceChoices } from './AppearanceChoices';
import { CalendarSwitch } from './CalendarSwitch';
import { ExportRow } from './ExportRow';

const SIGN_OUT = {
  title: 'Sign out?',
  message:
    'Saved lists, door codes, unsent forms and Understudy’s calendar events are removed from this phone. Your classes stay in your account.',
  confirmLabel: 'Sign out',
};

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const profile = useAppSelector(selectProfile);
  const account = useAppSelector(selectAccount);
  return (
    <Screen title="Settings">
      <NameCard
        name={profile?.display_name ?? ''}
        detail={account?.email ?? ''}
        onPress={() => navigation.navigate('Profile')}
      />
      <Card rows>
        <LinkRow icon="repeat" label="My classes" onPress={() => navigation.navigate('MyClasses')} />
        <LinkRow icon="money" label="My covers" onPress={() => navigation.navigate('MyCovers')} />
        <LinkRow icon="alert" label="Alerts" onPress={() => navigation.navigate('AlertSettings')} />
        <CalendarSwitch />
      </Card>

      <SectionHeading title="Appearance" />
      <AppearanceChoices />

      <SectionHeading title="Account" />
      <Card rows>
        <LinkRow icon="key" label="Password" onPress={() => navigation.navigate('Password')} />
        <LinkRow icon="privacy" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <ExportRow />
        <LinkRow
          icon="delete"
          tone="danger"
          label="Delete my account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <ActionButton
        grow={false}
        icon="signOut"
        label="Sign out"
        action="signOut"
        input={undefined}
        question={SIGN_OUT}
      />

      <SectionHeading title="About" />
      <Card>
        <Row gap="md">
          <Mark size={40} />
          <Column grow gap="none">
            <Text variant="strong">Understudy {Constants.expoConfig?.version}</Text>
            <Text variant="small" muted>
              No ads. Your data stays in your groups.
            </Text>
          </Column>
        </Row>
      </Card>
    </Screen>
  );
}
