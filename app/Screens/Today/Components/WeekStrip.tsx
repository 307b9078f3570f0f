import type { FC } from 'react';
import { View } from 'react-native';

import IconButton from '@Components/basics/IconButton';
import { LAYOUT } from '@Components/basics/layoutStyles';
import { SwipeArea } from '@Components/gestures/deferredGestures';
import { useTabWidth } from '@Components/layout/tabMeasures';
import WeekGrid from '@Components/pickers/WeekGrid';
import DayCell from '@Components/rings/DayCell';
import { DATES } from '@Constants/strings/common';
import { SIZE } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { useIsWide } from '@Hooks/useIsWide';
import { usePlannerState } from '@Hooks/usePlannerState';
import { addDays, weekOf } from '@Utils/days';

import { useTodayStyles } from '../styles';
import type { DayProps } from './DayHeading';

const WeekStrip: FC<DayProps> = ({ day, onChoose }) => {
  const styles = useTodayStyles();
  const isWide = useIsWide();
  const weekStart = usePlannerState((state) => state.settings.weekStart);
  const turn = (direction: number): void => onChoose(addDays(day, 7 * direction));
  // The arrows take what seven full-sized days leave.
  const spare = SIZE.gutter + (useTabWidth({ hasAside: true }) - 7 * SIZE.target) / 2;
  const style = [styles.weekArrow, { width: spare }];
  const arrow = { size: 16, color: useTheme().quiet, style };

  return (
    <View style={styles.strip}>
      <IconButton
        {...arrow}
        icon="chevron-back"
        label={DATES.previousWeek}
        onPress={() => turn(-1)}
      />
      <View style={LAYOUT.fill}>
        <SwipeArea onSwipe={turn}>
          <WeekGrid
            days={weekOf(day, weekStart)}
            renderDay={(date) => (
              <DayCell
                day={date}
                scope="active"
                chosen={date === day}
                discSize={30}
                ringSize={isWide ? 34 : 26}
                onChoose={onChoose}
              />
            )}
          />
        </SwipeArea>
      </View>
      <IconButton
        {...arrow}
        icon="chevron-forward"
        label={DATES.nextWeek}
        onPress={() => turn(1)}
      />
    </View>
  );
};

export default WeekStrip;
