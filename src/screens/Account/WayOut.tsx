import { Banner, Card, LinkRow, SectionHeading, useConfirm } from '../../components/common';
import { selectAccount, useAction, useAppSelector } from '../../store';

/** For someone who is signed in but cannot reach Settings yet. */
export function WayOut() {
  const email = useAppSelector(selectAccount)?.email;
  const signOut = useAction('signOut');
  const erase = useAction('deleteAccount');
  const confirm = useConfirm();

  async function askToErase() {
    const question = {
      title: 'Delete this account?',
      message: `The account of ${email} is erased for good.`,
      confirmLabel: 'Delete',
      danger: true,
    };
    if (await confirm(question)) await erase.run();
  }

  return (
    <>
      <SectionHeading title="Wrong address?" />
      <Card rows>
        <LinkRow
          icon="signOut"
          label="Sign out"
          trailing={null}
          disabled={signOut.disabled}
          onPress={() => signOut.run()}
        />
        <LinkRow
          icon="delete"
          tone="danger"
          label="Delete this account"
          trailing={null}
          disabled={erase.disabled}
          onPress={askToErase}
        />
      </Card>
      <Banner tone="danger" message={signOut.error ?? erase.error} />
    </>
  );
}
