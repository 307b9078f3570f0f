import { useNavigation } from '@react-navigation/native';
import type { FC, ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import Icon from '@Components/basics/Icon';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Touchable from '@Components/basics/Touchable';
import NoGoalsYet from '@Components/layout/NoGoalsYet';
import RingStack from '@Components/rings/RingStack';
import { COMMON, numeral } from '@Constants/strings/common';
import { STATS } from '@Constants/strings/stats';
import { useTheme } from '@Contexts/ThemeProvider';
import { useGoalRowCount } from '@Hooks/useGoalRowCount';
import type { GoalFigures, MonthStats } from '@Rules/stats';
import { wholeMinutes } from '@Utils/durationNames';

import { styles } from '../styles';

const COLUMN_SHARES = [6, 5, 6];

const rowName = ({ goal, done, total, rate, seconds }: GoalFigures): string =>
  [
    goal.name,
    goal.archived && STATS.archived,
    COMMON.progress(done, total),
    rate !== null && STATS.percent(rate),
    STATS.timerMinutes(wholeMinutes(seconds)),
  ]
    .filter(Boolean)
    .join(', ');

interface CellsProps {
  figures: readonly string[];
  isHeading?: boolean;
  /** The first cell. */
  children: ReactNode;
}

const Cells: FC<CellsProps> = ({ figures, isHeading, children }) => (
  <View style={styles.cells}>
    <View style={[LAYOUT.row, styles.name]}>{children}</View>
    <View style={styles.figures}>
      {figures.map((figure, column) => (
        <AppText
          key={column}
          variant={isHeading ? 'tiny' : 'label'}
          quiet={isHeading}
          style={[styles.figure, { flex: COLUMN_SHARES[column] }]}
        >
          {figure}
        </AppText>
      ))}
    </View>
  </View>
);

const GoalLine: FC<{ row: GoalFigures; year: string }> = ({ row, year }) => {
  const { goal, done, total, rate, seconds } = row;
  const navigation = useNavigation();
  const theme = useTheme();
  const ring = { key: goal.id, tone: theme.goals[goal.color], fraction: total && done / total };
  return (
    <Touchable
      aria-label={rowName(row)}
      accessibilityHint={STATS.opensYear}
      onPress={() => navigation.navigate('GoalYear', { goalId: goal.id, year })}
      style={[styles.tableLine, styles.goalLine]}
    >
      <Cells figures={[`${done}/${total}`, STATS.percent(rate), numeral(wholeMinutes(seconds))]}>
        <View>
          <RingStack rings={[ring]} size={19} stroke={3.5} />
        </View>
        <View style={LAYOUT.fill}>
          <AppText>{goal.name}</AppText>
          {goal.archived && (
            <AppText variant="tiny" quiet>
              {STATS.archived}
            </AppText>
          )}
        </View>
      </Cells>
      <Icon name="chevron-forward" size={14} color={theme.quiet} />
    </Touchable>
  );
};

const GoalTable: FC<{ stats: MonthStats }> = ({ stats: { goals, month } }) => {
  const drawn = useGoalRowCount(goals.length);
  if (goals.length === 0) return <NoGoalsYet />;
  return (
    <Card role="group" aria-label={STATS.goals} style={styles.table}>
      <View aria-hidden style={styles.tableLine}>
        <Cells isHeading figures={STATS.columns}>
          <AppText variant="tiny" quiet>
            {STATS.goal}
          </AppText>
        </Cells>
        <View style={styles.chevronPlace} />
      </View>
      {goals.slice(0, drawn).map((row) => (
        <GoalLine key={row.goal.id} row={row} year={month.slice(0, 4)} />
      ))}
      <AppText variant="caption" quiet style={styles.hint}>
        {STATS.chooseGoal}
      </AppText>
    </Card>
  );
};

export default GoalTable;
