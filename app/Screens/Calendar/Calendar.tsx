import type { FC } from 'react';
import { useWindowDimensions } from 'react-native';

import AppText from '@Components/basics/AppText';
import { SwipeArea } from '@Components/gestures/deferredGestures';
import { useTabWidth } from '@Components/layout/tabMeasures';
import TabScreen from '@Components/layout/TabScreen';
import MonthSelector from '@Components/pickers/MonthSelector';
import RingMonth from '@Components/rings/RingMonth';
import DayTasks from '@Components/tasks/DayTasks';
import { SCREEN_NAMES } from '@Constants/strings/common';
import { useAfterPaint } from '@Hooks/useAfterPaint';
import { useDayOnShow } from '@Hooks/useDayOnShow';
import { useIsWide } from '@Hooks/useIsWide';
import { useToday } from '@Hooks/useToday';
import type { TabProps } from '@Types/navigation';
import type { Month } from '@Types/time';
import { fullDayName } from '@Utils/dayNames';
import { addMonths, monthOf, openingDayOf } from '@Utils/days';

import SuperCalendar from './Components/SuperCalendar';
import ViewSwitch from './Components/ViewSwitch';
import { useNeighbouringMonths } from './hooks/useNeighbouringMonths';
import { useCalendarStyles } from './styles';

const Calendar: FC<TabProps<'Calendar'>> = ({ route, navigation }) => {
  const styles = useCalendarStyles();
  const today = useToday();
  const isWide = useIsWide();
  const [day, chooseDay] = useDayOnShow({ route, navigation });
  const month = monthOf(day);
  const isSuper = route.params?.view === 'super';
  const width = useTabWidth({ hasAside: !isSuper });
  const ringSize = Math.floor(Math.min(0.8 * (width / 7), 0.09 * useWindowDimensions().height, 88));
  useNeighbouringMonths(month);
  // A month of rings fills one frame. The old list stays until the next, so the page doesn't jump.
  const listedDay = useAfterPaint(day);

  const showMonth = (choice: Month): void => chooseDay(openingDayOf(choice, today));

  const chosenDay = !isSuper && (
    <>
      <AppText variant="heading" headingLevel={2} style={styles.dayName}>
        {fullDayName(listedDay ?? day, today)}
      </AppText>
      {listedDay && <DayTasks day={listedDay} scope="history" />}
    </>
  );

  return (
    <TabScreen fullWidth title={SCREEN_NAMES.calendar} aside={chosenDay}>
      <MonthSelector month={month} onChange={showMonth} />
      <ViewSwitch isSuper={isSuper} />
      <SwipeArea onSwipe={(direction) => showMonth(addMonths(month, direction))}>
        {isSuper ? (
          <SuperCalendar month={month} width={width} />
        ) : (
          <RingMonth day={day} scope="history" ringSize={ringSize} onChoose={chooseDay} />
        )}
      </SwipeArea>
      {!isWide && chosenDay}
    </TabScreen>
  );
};

export default Calendar;
