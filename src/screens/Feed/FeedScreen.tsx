import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ClassRequest } from '../../../domain/model/requests';
import {
  Chip,
  Chips,
  Column,
  type EmptyStateProps,
  type HelpTopic,
  List,
  Row,
  Screen,
  Segmented,
} from '../../components/common';
import { classSection } from '../../components/days';
import { listState } from '../../components/listState';
import {
  preferencesChanged,
  selectFeed,
  selectFeedStatus,
  selectGroups,
  selectPassedFeed,
  selectPreferences,
  useAppDispatch,
  useAppSelector,
  useRetry,
} from '../../store';
import { FeedCard } from './FeedCard';
import { PostedTogether } from './PostedTogether';

const HELP: HelpTopic[] = [
  {
    icon: 'feed',
    title: 'First to claim teaches it',
    body: 'These are the open classes in your groups that you are listed to teach. An SOS stays on top.',
  },
  {
    icon: 'hide',
    title: 'A pass is silent',
    body: 'Nobody is told, not even an admin. Turn on “Show passed” to change your mind.',
  },
  {
    icon: 'key',
    title: 'The handoff comes with the claim',
    body: 'Claim a class to get its door code and the notes on its regulars.',
  },
];

const ORDERS = [
  { value: 'newest', label: 'Newest' },
  { value: 'soonest', label: 'Soonest' },
] as const;

export function FeedScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { feedOrder } = useAppSelector(selectPreferences);
  const groups = useAppSelector(selectGroups);
  const feed = useAppSelector(selectFeed);
  const passed = useAppSelector(selectPassedFeed);
  const state = listState({ status: useAppSelector(selectFeedStatus), retry: useRetry() });
  const [chosenGroup, chooseGroup] = useState('');
  const [showPassed, setShowPassed] = useState(false);
  const group = groups.find(({ id }) => id === chosenGroup);

  const { open, sections } = useMemo(() => {
    const inGroup = (request: ClassRequest) => !group || request.group_id === group.id;
    const open = feed.filter(inGroup);
    const sections = [
      classSection(
        'Urgent',
        open.filter(({ sos }) => sos),
        'danger',
      ),
      classSection('Passed', showPassed ? passed.filter(inGroup) : [], 'neutral'),
      classSection(
        'Open to you',
        open.filter(({ sos }) => !sos),
      ),
    ];
    return { open, sections };
  }, [feed, passed, group, showPassed]);

  const filters = (
    <>
      <Row>
        <Column grow>
          <Segmented
            label="Order"
            options={ORDERS}
            value={feedOrder}
            onChange={(order) => dispatch(preferencesChanged({ feedOrder: order }))}
          />
        </Column>
        <Chip label="Show passed" selected={showPassed} onPress={() => setShowPassed(!showPassed)} />
      </Row>
      {groups.length > 1 && (
        <Chips
          scroll
          label="Group"
          options={[
            { value: '', label: 'All groups' },
            ...groups.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={group?.id ?? ''}
          onChange={chooseGroup}
        />
      )}
      <PostedTogether requests={open} />
    </>
  );

  const empty: EmptyStateProps = {
    icon: 'feed',
    title: 'No open requests',
    message:
      groups.length > 0
        ? 'When a colleague needs a substitute for a format you teach, it shows here at once.'
        : 'Requests come from your groups. Create one, or accept an invite.',
    action: group
      ? { label: 'Show all groups', kind: 'secondary', onPress: () => chooseGroup('') }
      : {
          label: 'See your groups',
          kind: 'secondary',
          onPress: () => navigation.navigate('Tabs', { screen: 'Groups' }),
        },
  };

  return (
    <Screen title="Feed" help={HELP} body="list">
      <List
        {...state}
        header={groups.length > 0 && filters}
        sections={sections}
        keyOf={({ id }) => id}
        renderItem={(request) => <FeedCard request={request} />}
        empty={empty}
      />
    </Screen>
  );
}
