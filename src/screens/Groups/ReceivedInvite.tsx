import { useState } from 'react';
import { describeFormats } from '../../../domain/formats';
import type { Invite } from '../../../domain/model/groups';
import { ActionButton } from '../../components/ActionButton';
import { Column, IconButton, LinkRow, Row, Sheet, Text, useToast } from '../../components/common';
import { NameCard } from '../../components/NameCard';
import { ReportSheet } from '../../components/ReportSheet';
import { useProfileSettings } from '../../components/useProfileSettings';

export function ReceivedInvite({ invite }: { invite: Invite }) {
  const { id: invite_id, group_name, inviter_name, invited_by } = invite;
  const { offline, setListed } = useProfileSettings();
  const toast = useToast();
  const [sheet, setSheet] = useState<'options' | 'report'>();
  const close = () => setSheet(undefined);

  async function block() {
    close();
    if (await setListed('blocked_inviters', [invited_by], true))
      toast(`Invites from ${inviter_name} are blocked`, {
        label: 'Undo',
        onPress: () => setListed('blocked_inviters', [invited_by], false),
      });
  }

  const answers = (
    <>
      {offline && (
        <Text variant="small" muted>
          Connect to answer
        </Text>
      )}
      <Row>
        <ActionButton
          compact
          kind="main"
          label="Accept"
          accessibilityLabel={`Accept invite to ${group_name}`}
          action="answerInvite"
          input={{ invite_id, accept: true }}
          done={`You joined ${group_name}`}
        />
        <ActionButton
          compact
          label="Decline"
          accessibilityLabel={`Decline invite to ${group_name}`}
          action="answerInvite"
          input={{ invite_id, accept: false }}
          question={{
            title: 'Decline this invite?',
            message: `To join ${group_name} later, you will need a new one.`,
            confirmLabel: 'Decline',
            danger: true,
          }}
          done="Invite declined"
        />
        <IconButton
          icon="more"
          label={`Block or report ${inviter_name}`}
          disabled={offline}
          onPress={() => setSheet('options')}
        />
      </Row>
    </>
  );

  return (
    <>
      <NameCard
        icon="mail"
        name={group_name}
        detail={`From ${inviter_name} · ${describeFormats(invite.qualified_formats)}`}
        footer={answers}
      />
      <Sheet title="Unwanted invite?" visible={sheet === 'options'} onClose={close}>
        <Column gap="none">
          <LinkRow
            icon="block"
            label={`Block invites from ${inviter_name}`}
            detail="They are not told."
            trailing={null}
            onPress={block}
          />
          <LinkRow icon="flag" label="Report this person" onPress={() => setSheet('report')} />
        </Column>
      </Sheet>
      {sheet === 'report' && <ReportSheet subject={{ user_id: invited_by }} onClose={close} />}
    </>
  );
}
