import { Screen } from '../../components/common';
import { NoGroupState } from '../../components/NoGroupState';
import type { ScreenProps } from '../../routes';
import { selectGroups, useAppSelector } from '../../store';
import { GoneState } from './GoneState';
import { RequestForm } from './RequestForm';
import { useFormStart } from './useFormStart';

export function RequestFormScreen({ route, navigation }: ScreenProps<'RequestForm'>) {
  const params = route.params ?? {};
  const { start, status, retry } = useFormStart(params);
  const hasGroup = useAppSelector(selectGroups).length > 0;

  if (start && (hasGroup || start.draft))
    return (
      <RequestForm
        key={start.name}
        start={start}
        onDone={() =>
          navigation.isFocused() &&
          ((params.id ?? params.copyOf) ? navigation.goBack() : navigation.popToTop())
        }
      />
    );

  return (
    <Screen title={params.id ? 'Edit request' : 'New request'}>
      {start ? <NoGroupState /> : <GoneState status={status} retry={retry} />}
    </Screen>
  );
}
