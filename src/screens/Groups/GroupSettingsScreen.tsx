import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { ACTIONS } from '../../../domain/actions';
import { whyNotOwner } from '../../../domain/groups';
import { ActionButton } from '../../components/ActionButton';
import { SectionHeading, TextField } from '../../components/common';
import { EditScreen } from '../../components/EditScreen';
import type { ScreenProps } from '../../routes';
import { useAction } from '../../store';
import { InGroup, type GroupView } from '../../components/InGroup';
import { TimeZoneField } from './TimeZoneField';

const resolver = zodResolver(ACTIONS.updateGroup.omit({ group_id: true }));

function GroupSettings({ group, me, onDeleted }: GroupView & { onDeleted: () => void }) {
  const { id: group_id, name, timezone, currency } = group;
  const update = useAction('updateGroup');
  const form = useForm({
    resolver,
    defaultValues: { name, timezone, currency, priority_window_min: String(group.priority_window_min) },
  });
  const { control } = form;

  return (
    <EditScreen
      title="Group settings"
      form={form}
      action={update}
      toInput={(changes) => ({ group_id, ...changes })}
    >
      <TextField control={control} name="name" label="Group name" autoCapitalize="words" />
      <TextField
        control={control}
        name="priority_window_min"
        label="Head start (minutes)"
        hint="How long priority members see a new request before the others. 0 turns it off."
        inputMode="numeric"
      />
      <TimeZoneField control={control} name="timezone" />
      <TextField
        control={control}
        name="currency"
        label="Currency"
        hint="For the pay on new requests, such as USD, EUR or GBP."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {!whyNotOwner(group, me) && (
        <>
          <SectionHeading title="Closing down" tone="danger" />
          <ActionButton
            kind="danger"
            icon="delete"
            label="Delete group"
            action="deleteGroup"
            input={{ group_id }}
            question={{
              title: `Delete ${name}?`,
              message:
                'Its coming requests are cancelled and every member is removed. Substitutes keep their own record of past covers. This cannot be undone.',
              confirmLabel: 'Delete',
              danger: true,
            }}
            done="Group deleted"
            onDone={onDeleted}
          />
        </>
      )}
    </EditScreen>
  );
}

export const GroupSettingsScreen = ({ route, navigation }: ScreenProps<'GroupSettings'>) => (
  <InGroup adminOnly {...route.params}>
    {(view) => <GroupSettings {...view} onDeleted={() => navigation.popTo('Tabs', { screen: 'Groups' })} />}
  </InGroup>
);
