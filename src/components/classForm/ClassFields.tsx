import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LEVELS } from '../../../domain/model/requests';
import { REFUSALS } from '../../../domain/refusals';
import { FIELD_LABELS, type FieldName } from '../../../domain/requests/fields';
import { LEVEL_LABELS } from '../../../domain/requests/wording';
import { selectGroups, selectProfile, useAppSelector } from '../../store';
import { space } from '../../theme';
import { Card, ChipsField, SectionHeading, Text, TextField } from '../common';
import { FormatField } from '../FormatFields';
import { Remark } from '../Remark';
import { DoorCodeField, StudioField } from './studioFields';
import type { ClassForm } from './useClassForm';

const LEVEL_OPTIONS = LEVELS.map((value) => ({ value, label: LEVEL_LABELS[value] }));

function Section({ title, secret, children }: { title: string; secret?: boolean; children: ReactNode }) {
  return (
    <>
      <SectionHeading title={title} />
      <Card gap="lg">
        {secret ? (
          <Remark
            icon="lock"
            tone="accent"
            text="Only you, your substitute and the group’s admins see this."
          />
        ) : (
          <Remark icon="groups" text="Everyone in the group sees this." />
        )}
        {children}
      </Card>
    </>
  );
}

interface Props {
  form: ClassForm;
  /** The fields that say when the class is. */
  when: ReactNode;
  currency: string;
  groupFixed?: boolean;
  formatFixed?: boolean;
}

/** The fields that a request and a saved class share. */
export function ClassFields({ form, when, currency, groupFixed, formatFixed }: Props) {
  const groups = useAppSelector(selectGroups);
  const profile = useAppSelector(selectProfile);
  const field = (name: FieldName) => ({ control: form.control, name, label: FIELD_LABELS[name] });
  const offered = groups.filter(({ id }) => !groupFixed || id === form.getValues('group_id'));

  return (
    <>
      <Section title="Class">
        <ChipsField
          {...field('group_id')}
          options={offered.map(({ id, name }) => ({ value: id, label: name }))}
          disabled={groupFixed}
          hint={groupFixed ? REFUSALS.group_fixed : undefined}
        />
        <TextField {...field('title')} placeholder="Such as Morning Flow" autoCapitalize="words" />
        <StudioField form={form} />
        <TextField {...field('address')} placeholder="Optional" autoCapitalize="words" />
        {when}
        <TextField {...field('duration_min')} inputMode="numeric" trailing={<Unit text="minutes" />} />
        <FormatField
          {...field('format')}
          suggestions={profile?.formats}
          disabled={formatFixed}
          hint={formatFixed ? REFUSALS.format_fixed : undefined}
        />
      </Section>
      <Section title="Private handoff" secret>
        <DoorCodeField form={form} />
        <TextField
          {...field('regulars_notes')}
          placeholder="Injuries, pregnancies, who needs options"
          multiline
        />
      </Section>
      <Section title="Good to know">
        <ChipsField {...field('level')} options={LEVEL_OPTIONS} />
        <TextField
          {...field('expected_attendance')}
          placeholder="Optional"
          inputMode="numeric"
          trailing={<Unit text="people" />}
        />
        <TextField
          {...field('pay_minor')}
          placeholder="Optional"
          inputMode="decimal"
          trailing={<Unit text={currency} />}
        />
        <TextField {...field('music')} placeholder="Playlist, speaker, volume" multiline />
        <TextField {...field('mat_orientation')} placeholder="Such as facing the mirror" />
        <TextField {...field('notes')} placeholder="Parking, props, locking up" multiline />
      </Section>
    </>
  );
}

const Unit = ({ text }: { text: string }) => (
  <Text muted style={styles.unit}>
    {text}
  </Text>
);

const styles = StyleSheet.create({ unit: { paddingRight: space.md } });
