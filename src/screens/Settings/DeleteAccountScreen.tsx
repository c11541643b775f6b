import { Card, Explainer, Screen, Text, useConfirm, useToast } from '../../components/common';
import { Submit } from '../../components/Submit';
import { useAction } from '../../store';
import { ExportRow } from './ExportRow';

const LAST_QUESTION = {
  title: 'Delete your account?',
  message: 'This cannot be undone.',
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep it',
  danger: true,
};

export function DeleteAccountScreen() {
  const erase = useAction('deleteAccount');
  const confirm = useConfirm();
  const toast = useToast();

  async function submit() {
    if ((await confirm(LAST_QUESTION)) && (await erase.run()).ok) toast('Your account was deleted');
  }

  return (
    <Screen
      title="Delete account"
      footer={
        <Submit
          action={erase}
          kind="danger"
          label="Delete my account"
          verb="delete your account"
          onPress={submit}
        />
      }
    >
      <Text muted>All of this happens at once, and cannot be undone.</Text>
      <Card gap="lg">
        <Explainer icon="cancel" title="Your requests are cancelled" body="Anyone covering one is told." />
        <Explainer
          icon="undo"
          title="Your covers reopen"
          body="Each poster is told, so that they can find someone else."
        />
        <Explainer
          icon="owner"
          title="Your groups pass on"
          body="Each goes to its longest-standing admin, or else member."
        />
        <Explainer
          icon="delete"
          title="Your personal data is erased"
          body="In other people’s history you become “Former member”."
        />
      </Card>
      <Card rows>
        <ExportRow />
      </Card>
    </Screen>
  );
}
