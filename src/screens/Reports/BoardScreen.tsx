import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { sortBoard } from '../../../domain/board';
import type { ClassRequest } from '../../../domain/model/requests';
import { ClassCard } from '../../components/ClassCard';
import { badgeOf } from '../../components/classLook';
import { Button, type HelpTopic, List, Screen, SummaryCard } from '../../components/common';
import { classSection, useDaySections } from '../../components/days';
import { type GroupView, InGroup } from '../../components/InGroup';
import { listState } from '../../components/listState';
import { ReopenButton } from '../../components/posterButtons';
import { Remark } from '../../components/Remark';
import type { ScreenProps } from '../../routes';
import { useBoardRequests, useNow, useOffline } from '../../store';

const HELP: HelpTopic[] = [
  {
    icon: 'board',
    title: 'Trouble comes first',
    body: 'Classes with no substitute, or with one who may not come, lead the board. Covered classes follow by day.',
  },
  {
    icon: 'undo',
    title: 'Reopen',
    body: 'It takes the class back from its substitute and asks the group again.',
  },
  {
    icon: 'timer',
    title: 'Head starts',
    body: 'Unless you have priority, someone else’s request shows here once its head start has ended.',
  },
];

const BoardCard = memo(function BoardCard({ request }: { request: ClassRequest }) {
  const navigation = useNavigation();
  const postAgain = () => navigation.navigate('RequestForm', { copyOf: request.id });
  return (
    <ClassCard
      item={request}
      hideDay={badgeOf(request).tone === 'covered'}
      footer={
        request.status === 'cancelled' ? (
          <Button compact label="Post again" icon="repeat" onPress={postAgain} />
        ) : (
          request.status === 'claimed' && <ReopenButton request={request} compact />
        )
      }
    />
  );
});

function Board({ group, me }: GroupView) {
  const navigation = useNavigation();
  const offline = useOffline();
  const now = useNow();
  const requests = useBoardRequests(me, group);
  const { uncovered, flagged, orphaned, covered } = useMemo(
    () => sortBoard(requests.items, now),
    [requests.items, now],
  );
  const troubled = [
    classSection('Not covered yet', uncovered, 'neutral'),
    classSection('Needs attention', flagged, 'attention'),
    classSection('Poster left the group', orphaned, 'attention'),
  ];
  const days = useDaySections(covered);

  return (
    <Screen title="Coverage board" body="list" help={HELP}>
      <List
        {...listState(requests)}
        sections={requests.status === 'ready' ? [...troubled, ...days] : []}
        keyOf={(request) => request.id}
        renderItem={(request) => <BoardCard request={request} />}
        header={
          requests.status === 'ready' && (
            <>
              <SummaryCard
                title={group.name}
                figures={[
                  { value: troubled.flatMap(({ data }) => data).length, label: 'to sort out' },
                  { value: covered.length, label: 'covered' },
                ]}
              />
              {offline && <Remark icon="offline" text="Connect to reopen a class" />}
            </>
          )
        }
        empty={{
          icon: 'board',
          title: 'Nobody needs a substitute',
          message: 'The group’s coming requests show here.',
          action: {
            label: 'Post a request',
            onPress: () => navigation.navigate('RequestForm', { groupId: group.id }),
          },
        }}
      />
    </Screen>
  );
}

export const BoardScreen = ({ route }: ScreenProps<'Board'>) => (
  <InGroup groupId={route.params.groupId} adminOnly>
    {(view) => <Board {...view} />}
  </InGroup>
);
