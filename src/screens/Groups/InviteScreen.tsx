import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { describeFormats } from '../../../domain/formats';
import { LIMITS } from '../../../domain/limits';
import {
  readRoster,
  ROSTER_TOO_LARGE,
  type Roster,
  type RosterPerson,
  type RosterProblem,
} from '../../../domain/roster';
import { plural } from '../../../domain/text';
import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  Icon,
  LinkRow,
  List,
  Row,
  Screen,
  Sheet,
  Text,
  TextField,
  useLeaveGuard,
  useToast,
  type HelpTopic,
} from '../../components/common';
import { FormatsField } from '../../components/FormatFields';
import { Submit } from '../../components/Submit';
import type { ScreenProps } from '../../routes';
import { useServices } from '../../services';
import { useAction, useTask } from '../../store';
import { InGroup, type GroupView } from '../../components/InGroup';
import { useRosterCheck, type Standing } from './useRosterCheck';

const HELP: HelpTopic[] = [
  {
    icon: 'copy',
    title: 'Paste what you have',
    body: 'One address, the recipients of an email, or cells copied from a spreadsheet.',
  },
  {
    icon: 'file',
    title: 'Columns',
    body: 'Only the email is needed. A formats column sets what each person can cover. The order does not matter.',
  },
  {
    icon: 'mail',
    title: 'What they get',
    body: `One email each. The invite waits in their Groups tab for ${LIMITS.inviteDays} days.`,
  },
];

function PersonPreview({ person, standing }: { person: RosterPerson; standing?: Standing }) {
  return (
    <Card>
      <Row>
        <Column grow gap="none">
          <Text variant="strong">{person.name ?? person.email}</Text>
          {person.name ? <Text variant="small">{person.email}</Text> : null}
          {!standing && (
            <Text variant="small" muted>
              {describeFormats(person.formats)}
            </Text>
          )}
        </Column>
        {standing && <Badge label={standing} />}
      </Row>
    </Card>
  );
}

function Invite({ group }: GroupView) {
  const { files } = useServices().device;
  const send = useAction('inviteMembers');
  const toast = useToast();
  const { control, watch } = useForm({ defaultValues: { text: '', formats: [] as string[] } });
  const { text, formats } = watch();
  const [file, setFile] = useState<{ name: string; roster: Roster }>();
  const [choosingFormats, setChoosingFormats] = useState(false);
  const leave = useLeaveGuard(text.trim() !== '');

  const roster = useMemo(() => file?.roster ?? readRoster(text), [file, text]);
  const { people, problems } = roster;
  const { known, typing, failed, note } = useRosterCheck(group.id, roster);
  const present = people.filter(({ email }) => known.has(email));
  const newcomers = people
    .filter(({ email }) => !known.has(email))
    .map((person) => (person.formats.length > 0 ? person : { ...person, formats }));
  // A half-typed address is no fault yet.
  const faults = file || (!typing && text.trim()) ? problems : [];

  const pick = useTask(
    async () => {
      const picked = await files.pick();
      if (!picked) return;
      const tooLarge = { people: [], problems: [{ line: null, message: ROSTER_TOO_LARGE }] };
      setFile({
        name: picked.name,
        roster: picked.size > LIMITS.rosterBytes ? tooLarge : readRoster(await picked.text()),
      });
    },
    { worksOffline: true },
  );

  async function submit() {
    const invites = newcomers.map(({ email, formats }) => ({ email, qualified_formats: formats }));
    const outcome = await send.run({ group_id: group.id, invites });
    if (!outcome.ok) return;
    const { invited, members, pending } = outcome.value;
    toast(`${plural(invited.length, 'invite')} sent`);
    // Rows that were left out stay on screen, to be mended.
    if (problems.length > 0) note({ members, pending: [...pending, ...invited] });
    else leave();
  }

  const source = (
    <>
      {!file && (
        <TextField
          control={control}
          name="text"
          label="Email addresses"
          placeholder="Type an address, or paste a whole list or spreadsheet"
          multiline
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <Card rows>
        {file ? (
          <LinkRow
            icon="file"
            label={file.name}
            detail="Remove this file"
            trailing={<Icon name="close" />}
            onPress={() => setFile(undefined)}
          />
        ) : (
          <LinkRow icon="file" label="Choose a CSV file" onPress={() => pick.run()} />
        )}
        <LinkRow
          icon="filter"
          label="Formats they can cover"
          detail={describeFormats(formats)}
          onPress={() => setChoosingFormats(true)}
        />
      </Card>
      <Banner tone="danger" message={pick.error} />
      {failed && (
        <Banner
          tone="attention"
          message="Present members could not be marked. They get no invite if you send."
        />
      )}
    </>
  );

  return (
    <Screen
      title="Invite people"
      body="list"
      help={HELP}
      reason={!send.offline && newcomers.length === 0 && `Add someone who is not yet in ${group.name}`}
      footer={
        <Submit
          action={send}
          label={newcomers.length > 0 ? `Send ${plural(newcomers.length, 'invite')}` : 'Send invites'}
          verb="invite people"
          disabled={newcomers.length === 0}
          onPress={submit}
        />
      }
    >
      <List<RosterPerson | RosterProblem>
        header={source}
        sections={[
          { key: 'faults', title: 'Left out', tone: 'attention', count: faults.length, data: faults },
          { key: 'new', title: 'To invite', count: newcomers.length, data: newcomers },
          { key: 'present', title: 'Need no invite', tone: 'neutral', count: present.length, data: present },
        ]}
        keyOf={(item) => ('email' in item ? item.email : String(faults.indexOf(item)))}
        renderItem={(item) =>
          'email' in item ? (
            <PersonPreview person={item} standing={known.get(item.email)} />
          ) : (
            <Banner
              tone="attention"
              title={item.line ? `Line ${item.line}` : undefined}
              message={item.message}
            />
          )
        }
      />
      <Sheet
        title="Formats they can cover"
        visible={choosingFormats}
        onClose={() => setChoosingFormats(false)}
        footer={<Button kind="main" label="Done" onPress={() => setChoosingFormats(false)} />}
      >
        <FormatsField
          control={control}
          name="formats"
          label="Qualified formats"
          hint="With none chosen, they can cover all. Formats in a pasted sheet come first."
        />
      </Sheet>
    </Screen>
  );
}

export const InviteScreen = ({ route }: ScreenProps<'Invite'>) => (
  <InGroup adminOnly {...route.params}>
    {(view) => <Invite {...view} />}
  </InGroup>
);
