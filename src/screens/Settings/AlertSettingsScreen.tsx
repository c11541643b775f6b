import { MAIL_TOPICS } from '../../../domain/alerts/preferences';
import { plural } from '../../../domain/text';
import { zoneName } from '../../../domain/time';
import {
  Banner,
  Card,
  Column,
  LinkRow,
  Row,
  Screen,
  SectionHeading,
  SwitchRow,
  Text,
} from '../../components/common';
import { NotificationsOffBanner } from '../../components/NotificationsOffBanner';
import { useProfileSettings } from '../../components/useProfileSettings';
import { WallClockField } from '../../components/WallClockPicker';
import { selectGroups, useAppSelector } from '../../store';

const USUAL_QUIET_HOURS = { from: '22:00', until: '07:00' };
const QUIET_ENDS = [
  ['from', 'From'],
  ['until', 'Until'],
] as const;

export function AlertSettingsScreen() {
  const groups = useAppSelector(selectGroups);
  const { profile, offline, save, setListed, listSwitch } = useProfileSettings();
  if (!profile) return null;
  const { quiet_hours: quiet, mail_off, blocked_inviters } = profile;

  return (
    <Screen title="Alerts">
      <NotificationsOffBanner />
      <Text muted>
        {offline
          ? 'Connect to make changes'
          : 'SOS and changes to a class you are covering always get through.'}
      </Text>

      <SectionHeading title="Also by email" />
      <Card rows>
        {MAIL_TOPICS.map(({ label, kinds }) => (
          <SwitchRow
            key={label}
            label={label}
            value={!kinds.some((kind) => mail_off.includes(kind))}
            disabled={offline}
            onChange={(on) => setListed('mail_off', kinds, !on)}
          />
        ))}
      </Card>

      <SectionHeading title="At night" />
      <Card rows>
        <SwitchRow
          label="Quiet hours"
          detail={`Alerts wait until they end, ${zoneName(profile.timezone)} time.`}
          value={quiet !== null}
          disabled={offline}
          onChange={(on) => save({ quiet_hours: on ? USUAL_QUIET_HOURS : null })}
        />
      </Card>
      {quiet && (
        <Row gap="md" align="flex-start">
          {QUIET_ENDS.map(([end, label]) => (
            <Column key={end} grow>
              <WallClockField
                mode="time"
                label={label}
                value={quiet[end]}
                onChange={(time) => void save({ quiet_hours: { ...quiet, [end]: time } })}
              />
            </Column>
          ))}
        </Row>
      )}
      {quiet && quiet.from === quiet.until && (
        <Banner tone="attention" message="Quiet hours start and end at the same time, so no alert waits." />
      )}

      {groups.length > 0 && (
        <>
          <SectionHeading title="Mute a group" />
          <Card rows>
            {groups.map(({ id, name }) => (
              <SwitchRow key={id} label={`Mute ${name}`} {...listSwitch('muted_groups', id)} />
            ))}
          </Card>
        </>
      )}

      {blocked_inviters.length > 0 && (
        <>
          <SectionHeading title="Blocked invites" />
          <Card rows>
            <LinkRow
              icon="block"
              label={`Unblock ${plural(blocked_inviters.length, 'sender')}`}
              detail="Their invites will show again."
              trailing={null}
              disabled={offline}
              onPress={() => save({ blocked_inviters: [] })}
            />
          </Card>
        </>
      )}
    </Screen>
  );
}
