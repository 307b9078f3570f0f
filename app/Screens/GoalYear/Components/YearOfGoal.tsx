import { type FC, useMemo } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import { useTabWidth } from '@Components/layout/tabMeasures';
import YearStepper from '@Components/pickers/YearStepper';
import { CALENDAR } from '@Constants/strings/calendar';
import { COMMON } from '@Constants/strings/common';
import { YEAR } from '@Constants/strings/year';
import { SIZE } from '@Constants/theme';
import { useToday } from '@Hooks/useToday';
import { isClosed, sumOfRings } from '@Rules/rings';
import type { DayTally } from '@Rules/stats';
import type { Goal } from '@Types/entities';
import type { Day } from '@Types/time';
import { monthsFromTo } from '@Utils/days';
import { chunksOf } from '@Utils/lists';

import { useGoalHistory } from '../hooks/useGoalHistory';
import { styles, YEAR_PADDING } from '../styles';
import MonthOfRings from './MonthOfRings';
import RunCards from './RunCards';

const FOUR_COLUMNS_FROM = 520;

/** Days to come are left out: a routine always has a month of open rings ahead. */
const totalsName = (ofYear: readonly DayTally[], today: Day): string => {
  const rings = ofYear.filter(({ day }) => day <= today);
  if (rings.length === 0) return ofYear.length === 0 ? YEAR.noTasks : YEAR.noneDue;
  const { done, total } = sumOfRings(rings);
  const closed = CALENDAR.ringsClosed(rings.filter(isClosed).length, rings.length);
  return YEAR.soFar(`${closed} · ${COMMON.progress(done, total)}`);
};

interface YearOfGoalProps {
  goal: Goal;
  year: number;
  onStep(direction: 1 | -1): void;
}

const YearOfGoal: FC<YearOfGoalProps> = ({ goal, year, onStep }) => {
  const today = useToday();
  const months = useMemo(() => monthsFromTo(`${year}-01`, `${year}-12`), [year]);
  const { rings, runs } = useGoalHistory(goal.id, months);
  const width = Math.min(useTabWidth({ hasAside: false }), SIZE.column - 2 * SIZE.wideGutter);
  const columns = width >= FOUR_COLUMNS_FROM ? 4 : 3;
  // Seven cells to a month, and one cell's width between months.
  const cellSize = (width - 2 * YEAR_PADDING) / (8 * columns - 1);
  const isRead = months.every((month) => rings[month]);

  return (
    <>
      <RunCards {...runs} />
      <YearStepper year={year} onStep={onStep} />
      <Card tint={goal.color} style={styles.year}>
        <AppText variant="label" style={styles.monthName}>
          {isRead
            ? totalsName(
                months.flatMap((month) => rings[month] ?? []),
                today,
              )
            : YEAR.unknown}
        </AppText>
        {chunksOf(months, columns).map((row, index) => (
          <View key={index} style={styles.months}>
            {row.map((month) => (
              <MonthOfRings
                key={month}
                goalId={goal.id}
                month={month}
                rings={rings[month]}
                cellSize={cellSize}
              />
            ))}
          </View>
        ))}
      </Card>
      <AppText variant="caption" quiet style={styles.rule}>
        {YEAR.rule}
      </AppText>
    </>
  );
};

export default YearOfGoal;
