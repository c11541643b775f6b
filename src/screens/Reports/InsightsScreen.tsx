import { groupBy } from '../../../domain/lists';
import type { ClassRequest } from '../../../domain/model/requests';
import { formatPeriod, isWithin, type Period, slicesOf } from '../../../domain/periods';
import { coverage, payrollCsv, taught } from '../../../domain/reports';
import { countClasses, plural } from '../../../domain/text';
import { dateIn } from '../../../domain/time';
import { Card, type HelpTopic, List, Row, Screen, SummaryCard, Text } from '../../components/common';
import { Legend } from '../../components/Legend';
import { type GroupView, InGroup } from '../../components/InGroup';
import { listState } from '../../components/listState';
import type { ScreenProps } from '../../routes';
import { useGroupHistory, useNow } from '../../store';
import { useTheme } from '../../theme';
import { BarChart } from './BarChart';
import { formatWait, NO_FIGURE } from './figures';
import { SubstituteCard } from './SubstituteCard';
import { useCsvFooter } from './useCsvFooter';
import { usePeriodPicker } from './usePeriodPicker';

const HELP: HelpTopic[] = [
  {
    icon: 'chart',
    title: 'What counts',
    body: 'Classes that are over, on the studio’s date. Cancelled ones are left out, and one that didn’t happen counts as not covered.',
  },
  {
    icon: 'timer',
    title: 'Time to cover',
    body: 'From posting to the claim that held. Half the classes were covered faster.',
  },
  {
    icon: 'file',
    title: 'Payroll CSV',
    body: 'One row for each completed cover in the period, sorted by substitute. Tap a name to check its covers, or to mark one that didn’t happen.',
  },
];

function CoverageChart({ requests, period }: { requests: ClassRequest[]; period: Period }) {
  const { colors, dark, tones } = useTheme();
  // One is dark and one light, so that they differ without their hues.
  const met = { label: 'Covered', color: tones.covered.mark };
  const missed = { label: 'Not covered', color: dark ? colors.outline : tones.attention.border };
  const { unit, slices } = slicesOf(period);
  const bars = slices.map((slice) => {
    const { covered, uncovered } = coverage(requests.filter(({ date }) => isWithin(date, slice)));
    return {
      key: slice.from,
      label: slice.label,
      caption: String(covered + uncovered),
      description: `${formatPeriod(slice)}: ${covered} covered, ${uncovered} not covered`,
      parts: [
        { ...met, value: covered },
        { ...missed, value: uncovered },
      ],
    };
  });
  return (
    <Card>
      <Row wrap spread>
        <Text variant="heading" headingLevel={2}>
          Classes by {unit}
        </Text>
        <Legend entries={[met, missed]} />
      </Row>
      <BarChart bars={bars} />
    </Card>
  );
}

function Insights({ group, me }: GroupView) {
  const { period, picker } = usePeriodPicker(dateIn(useNow(), group.timezone));
  const history = useGroupHistory(me, period);
  const { requests, covers } = history.status === 'ready' ? history : { requests: [], covers: [] };
  const { covered, uncovered, share, medianWait } = coverage(requests);
  const substitutes = [...groupBy(taught(covers), (cover) => cover.user_id).values()].sort(
    (a, b) => b.length - a.length,
  );
  const footer = useCsvFooter({
    label: 'Share payroll CSV',
    name: `Payroll ${period.from} to ${period.to}`,
    ready: substitutes.length > 0,
    csv: () => payrollCsv(covers),
  });

  return (
    <Screen title="Insights" body="list" help={HELP} {...footer}>
      <List
        {...listState(history)}
        sections={[
          {
            key: 'payroll',
            title: 'Payroll',
            count: plural(substitutes.length, 'substitute'),
            data: substitutes,
          },
        ]}
        keyOf={([cover]) => cover.user_id}
        renderItem={(theirs) => <SubstituteCard covers={theirs} />}
        header={
          <>
            {picker}
            {share !== null && (
              <>
                <SummaryCard
                  title={group.name}
                  figures={[
                    // Never rounded up to 100% while a class went uncovered.
                    {
                      value: `${Math.min(Math.round(share * 100), uncovered > 0 ? 99 : 100)}%`,
                      label: 'covered',
                    },
                    {
                      value: medianWait === null ? NO_FIGURE : formatWait(medianWait),
                      label: 'median to cover',
                    },
                  ]}
                  note={`${covered} of ${countClasses(covered + uncovered)} had a substitute`}
                />
                <CoverageChart requests={requests} period={period} />
              </>
            )}
          </>
        }
        empty={{
          icon: 'chart',
          title: 'No covers in this period',
          message: 'A class counts once it is over. Try an earlier or a longer period.',
        }}
      />
    </Screen>
  );
}

export const InsightsScreen = ({ route }: ScreenProps<'Insights'>) => (
  <InGroup groupId={route.params.groupId} adminOnly>
    {(view) => <Insights {...view} />}
  </InGroup>
);
