import { type FC, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DATES } from '@Constants/strings/common';
import { SIZE } from '@Constants/theme';
import { usePlannerState } from '@Hooks/usePlannerState';
import { useToday } from '@Hooks/useToday';
import type { Day, Month } from '@Types/time';
import { addDays, daysAroundMonth, monthOf } from '@Utils/days';

import Button from '../basics/Button';
import { LAYOUT } from '../basics/layoutStyles';
import MonthChoices from './MonthChoices';
import MonthStepper from './MonthStepper';
import PlainDay from './PlainDay';
import WeekGrid from './WeekGrid';

interface DayChoicesProps {
  day: Day | null;
  onChoose(day: Day): void;
}

/** The app's own date picker: the system's would ignore the chosen week start. */
const DayChoices: FC<DayChoicesProps> = ({ day, onChoose }) => {
  const today = useToday();
  const weekStart = usePlannerState((state) => state.settings.weekStart);
  const [month, setMonth] = useState(monthOf(day ?? today));
  const [showsMonths, setShowsMonths] = useState(false);

  const chooseMonth = (choice: Month): void => {
    setMonth(choice);
    setShowsMonths(false);
  };
  if (showsMonths) return <MonthChoices month={month} onChoose={chooseMonth} />;

  return (
    <>
      <MonthStepper month={month} onChange={setMonth} onTitlePress={() => setShowsMonths(true)} />
      <View style={styles.sixWeeks}>
        <WeekGrid
          days={daysAroundMonth(month, weekStart)}
          renderDay={(choice) => (
            <PlainDay
              day={choice}
              discSize={36}
              chosen={choice === day}
              quiet={monthOf(choice) !== month}
              onChoose={onChoose}
            />
          )}
        />
      </View>
      <View style={LAYOUT.wrap}>
        <Button grow kind="plain" label={DATES.today} onPress={() => onChoose(today)} />
        <Button
          grow
          kind="plain"
          label={DATES.tomorrow}
          onPress={() => onChoose(addDays(today, 1))}
        />
      </View>
    </>
  );
};

// Room for the longest month, so that the arrows stay under the finger.
const styles = StyleSheet.create({ sixWeeks: { minHeight: 6 * SIZE.target + 22 } });

export default DayChoices;
