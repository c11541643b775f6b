import { useNavigation } from '@react-navigation/native';
import { timeIn } from '../../../domain/time';
import {
  Button,
  EmptyState,
  type EmptyStateProps,
  type HelpTopic,
  List,
  Row,
  Screen,
  SummaryCard,
} from '../../components/common';
import { listState } from '../../components/listState';
import {
  selectDashboardStatus,
  selectFigures,
  selectMemberships,
  selectMyClasses,
  selectNothingSaved,
  selectNow,
  selectProfile,
  useAppSelector,
  useReader,
  useRetry,
} from '../../store';
import { DashboardItem } from './DashboardItem';
import { useDashboardSections } from './useDashboardSections';

const HELP: HelpTopic[] = [
  {
    icon: 'covered',
    title: 'Green means someone is coming',
    body: 'A plain card is still open, a red one is an SOS, and an amber one needs a word from someone.',
  },
  {
    icon: 'add',
    title: 'Post in three taps',
    body: 'Each class you post is saved. Next time tap “+”, the class, and Post.',
  },
  {
    icon: 'key',
    title: 'The door code works with no signal',
    body: 'Your next cover stays on top, with its handoff kept safely on this phone.',
  },
];

const greetingAt = (time: string) =>
  time < '12:00' ? 'Good morning' : time < '18:00' ? 'Good afternoon' : 'Good evening';

function Greeting() {
  const { timezone } = useReader();
  const greeting = useAppSelector((state) => greetingAt(timeIn(selectNow(state), timezone)));
  const firstName = useAppSelector((state) => selectProfile(state)?.display_name.split(' ')[0]);
  const { stillOpen, coveringThisWeek } = useAppSelector(selectFigures);
  const known = useAppSelector(selectDashboardStatus) === 'ready';
  return (
    <SummaryCard
      title={`${greeting}, ${firstName}`}
      figures={[
        { value: known ? stillOpen : '–', label: 'still open' },
        { value: known ? coveringThisWeek : '–', label: 'covering this week' },
      ]}
    />
  );
}

export function DashboardScreen() {
  const navigation = useNavigation();
  const sections = useDashboardSections();
  const status = useAppSelector(selectDashboardStatus);
  const retry = useRetry();
  const noClasses = useAppSelector((state) => selectMyClasses(state).length === 0);
  const nothingSaved = useAppSelector(selectNothingSaved);
  const alone = useAppSelector((state) => selectMemberships(state).length === 0);

  const post = () => (nothingSaved ? navigation.navigate('RequestForm') : navigation.navigate('QuickPost'));
  const empty: EmptyStateProps = {
    icon: 'calendarCheck',
    title: 'No classes to cover',
    message: alone
      ? 'Requests go to a group that you trust. Create or join one in the Groups tab.'
      : 'Can’t teach a class? Post it once, and your group sees it right away.',
    action: { label: 'Post a request', onPress: post },
  };
  const emptyBelowRows = status === 'ready' && noClasses && sections.some(({ data }) => data.length > 0);

  return (
    <Screen
      title="Dashboard"
      actions={[{ icon: 'chart', label: 'My covers', onPress: () => navigation.navigate('MyCovers') }]}
      help={HELP}
      body="list"
      add={{ label: 'New request', onPress: post }}
    >
      <List
        {...listState({ status, retry })}
        header={
          <>
            <Greeting />
            <Row>
              <Button
                grow
                compact
                icon="repeat"
                label="My classes"
                onPress={() => navigation.navigate('MyClasses')}
              />
              <Button
                grow
                compact
                icon="away"
                label="Time off"
                onPress={() => navigation.navigate('TimeOff')}
              />
            </Row>
          </>
        }
        sections={sections}
        keyOf={({ key }) => key}
        renderItem={(row) => <DashboardItem row={row} />}
        empty={empty}
        footer={emptyBelowRows && <EmptyState {...empty} />}
      />
    </Screen>
  );
}
