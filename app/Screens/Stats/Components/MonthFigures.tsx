import type { FC, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { LAYOUT } from '@Components/basics/layoutStyles';
import Loading from '@Components/basics/Loading';
import { useTabWidth } from '@Components/layout/tabMeasures';
import type { Month } from '@Types/time';

import { useMonthStats } from '../hooks/useMonthStats';
import { CARD_PADDING, COLUMN_GAP, styles } from '../styles';
import DailyBars from './DailyBars';
import GoalTable from './GoalTable';
import Summary from './Summary';

const TWO_COLUMNS_FROM = 630;
const NARROWEST_TABLE = 320;
const ROOMY_FROM = 460;

interface MonthFiguresProps {
  month: Month;
  /** Stands under the table. */
  children: ReactNode;
}

const MonthFigures: FC<MonthFiguresProps> = ({ month, children }) => {
  const stats = useMonthStats(month);
  const width = useTabWidth({ hasAside: false });
  const { height } = useWindowDimensions();
  if (!stats) return <Loading />;

  const isSplit = width >= TWO_COLUMNS_FROM;
  const tableWidth = Math.max(NARROWEST_TABLE, Math.round(width * 0.4));
  const chartWidth = isSplit ? width - tableWidth - COLUMN_GAP : width;

  return (
    <View style={isSplit ? styles.columns : LAYOUT.stack}>
      <View style={isSplit ? [styles.column, { width: chartWidth }] : LAYOUT.stack}>
        <Summary stats={stats} isRoomy={chartWidth >= ROOMY_FROM} />
        <DailyBars
          key={month}
          stats={stats}
          width={chartWidth - 2 * CARD_PADDING}
          height={isSplit ? Math.round(Math.min(chartWidth * 0.55, height * 0.4)) : 92}
        />
      </View>
      <View style={isSplit ? [styles.column, LAYOUT.fill] : LAYOUT.stack}>
        <GoalTable stats={stats} />
        {children}
      </View>
    </View>
  );
};

export default MonthFigures;
