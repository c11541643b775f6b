import { useNavigation } from '@react-navigation/native';
import { EmptyState } from './common';

export function NoGroupState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="groups"
      title="First, a group"
      message="A request goes only to people you trust. Create a group, or accept an invite to one."
      action={{
        label: 'Go to Groups',
        onPress: () => navigation.navigate('Tabs', { screen: 'Groups' }, { pop: true }),
      }}
    />
  );
}
