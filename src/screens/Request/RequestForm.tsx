import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { DeleteButton } from '../../components/ActionButton';
import { CONNECT_TO_CLAIM } from '../../components/ClaimOrPass';
import { ClassFields } from '../../components/classForm/ClassFields';
import { FaultsNotice, RestoredNotice } from '../../components/classForm/notices';
import type { ClassForm } from '../../components/classForm/useClassForm';
import { Banner, Button, Card, Row, Screen, SwitchField, SwitchRow } from '../../components/common';
import { Reach } from '../../components/Reach';
import { Remark } from '../../components/Remark';
import { selectSaved, useAppSelector, useOffline } from '../../store';
import { StartField } from './StartField';
import type { FormStart } from './useFormStart';
import { isWeekly, useRequestForm } from './useRequestForm';

function PostingOptions({ form }: { form: ClassForm }) {
  const saved = useAppSelector(selectSaved);
  const { control } = form;
  const [weekly, group_id, studio, title, starts_at] = useWatch({
    control,
    name: ['weekly', 'group_id', 'studio', 'title', 'starts_at'],
  });
  return (
    <Card rows>
      <SwitchRow
        icon="repeat"
        label="I teach this every week"
        detail="Puts it on your timetable, to post in three taps next time."
        value={isWeekly({ weekly, group_id, studio, title, starts_at }, saved)}
        onChange={(on) => form.setValue('weekly', on)}
      />
      <SwitchField
        control={control}
        name="sos"
        icon="sos"
        label="Post as SOS"
        detail="An urgent alert to everyone at once, with no head start."
      />
    </Card>
  );
}

export function RequestForm({ start, onDone }: { start: FormStart; onDone: () => void }) {
  const navigation = useNavigation();
  const offline = useOffline();
  const { editing, draft } = start;
  const { form, failure, sending, drafting, ...sender } = useRequestForm(start, onDone);
  const [groupId, format, sos] = useWatch({ control: form.control, name: ['group_id', 'format', 'sos'] });
  const { timezone, currency } = sender.localityOf(groupId);
  const existingId = failure?.request_id;

  const footer = (
    <>
      <Banner
        tone="danger"
        message={failure?.message}
        action={
          existingId
            ? {
                label: 'See that request',
                onPress: () => navigation.navigate('RequestDetail', { id: existingId }),
              }
            : undefined
        }
      />
      <FaultsNotice form={form} />
      {offline && <Remark icon="offline" text={editing ? 'Connect to save changes' : CONNECT_TO_CLAIM} />}
      {sender.claimed ? (
        <Remark icon="alert" text="Your substitute is told what changed." />
      ) : (
        <Reach groupId={groupId} format={format} />
      )}
      <Row>
        {!editing && (
          <Button
            grow
            label="Save draft"
            busy={drafting}
            disabled={offline || sending}
            onPress={sender.saveDraft}
          />
        )}
        <Button
          grow
          kind="main"
          label={editing ? 'Save changes' : sos ? 'Publish SOS' : 'Publish'}
          busy={sending}
          disabled={offline || drafting}
          onPress={sender.submit}
        />
      </Row>
    </>
  );

  return (
    <Screen title={editing ? 'Edit request' : draft ? 'Draft' : 'New request'} body="form" footer={footer}>
      <RestoredNotice startOver={sender.startOver} />
      <ClassFields
        form={form}
        when={<StartField form={form} timezone={timezone} />}
        currency={currency}
        groupFixed={editing !== undefined}
        formatFixed={sender.claimed}
      />
      {!editing && <PostingOptions form={form} />}
      {draft && (
        <DeleteButton
          noun="draft"
          message="Nobody else has seen it."
          action="discardDraft"
          input={{ request_id: draft.id }}
          onDone={sender.leave}
        />
      )}
    </Screen>
  );
}
