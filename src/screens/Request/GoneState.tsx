import { useNavigation } from '@react-navigation/native';
import { EmptyState, Placeholder } from '../../components/common';
import { listState } from '../../components/listState';
import type { Status } from '../../store';

/** Why a link leads to no request. The rules do not say which of the reasons it is. */
export function GoneState(source: { status: Status; retry: () => void }) {
  const navigation = useNavigation();
  if (source.status !== 'gone') return <Placeholder {...listState(source)} />;
  return (
    <EmptyState
      icon="hide"
      tone="neutral"
      title="This request is gone"
      message="Its group was deleted, you are no longer a member, or it has not opened to you yet."
      action={{
        label: 'Go to the Feed',
        onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true }),
      }}
    />
  );
}
