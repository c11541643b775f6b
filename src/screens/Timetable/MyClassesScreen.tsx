import { useState } from 'react';
import { type HelpTopic, Screen, Segmented } from '../../components/common';
import type { ScreenProps } from '../../routes';
import { selectOwnClasses, useAppSelector } from '../../store';
import { PastRequestList, SavedClassList, StudioList } from './ownLists';

const HELP: HelpTopic[] = [
  {
    icon: 'repeat',
    title: 'Nothing to set up',
    body: 'Every class you post is kept here with its handoff. Weekly ones make up your timetable.',
  },
  {
    icon: 'key',
    title: 'One door code for each studio',
    body: 'Change it once, and your upcoming requests there can change with it.',
  },
  {
    icon: 'lock',
    title: 'Only you see your timetable',
    body: 'A saved class reaches no group until you post it.',
  },
];

const LISTS = { Saved: SavedClassList, Studios: StudioList, Past: PastRequestList };
const VIEWS = (['Saved', 'Studios', 'Past'] as const).map((value) => ({ value, label: value }));

export function MyClassesScreen({ navigation }: ScreenProps<'MyClasses'>) {
  const [view, setView] = useState<keyof typeof LISTS>('Saved');
  const add = { label: 'Add a class', onPress: () => navigation.navigate('SavedClass') };
  const hasClasses = useAppSelector(selectOwnClasses).length > 0;
  const Shown = LISTS[view];
  return (
    <Screen title="My classes" help={HELP} body="list" add={view === 'Saved' && hasClasses ? add : undefined}>
      <Shown add={add} header={<Segmented label="Show" options={VIEWS} value={view} onChange={setView} />} />
    </Screen>
  );
}
