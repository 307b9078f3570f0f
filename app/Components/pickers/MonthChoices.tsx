import { type FC, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DATES } from '@Constants/strings/common';
import type { Month } from '@Types/time';
import { monthName } from '@Utils/dayNames';
import { firstDayOf, monthsFromTo, spellDay } from '@Utils/days';

import Chip from '../basics/Chip';
import { LAYOUT } from '../basics/layoutStyles';
import YearStepper from './YearStepper';

interface MonthChoicesProps {
  month: Month;
  onChoose(month: Month): void;
}

const MonthChoices: FC<MonthChoicesProps> = ({ month, onChoose }) => {
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  return (
    <>
      <YearStepper year={year} onStep={(direction) => setYear(year + direction)} />
      <View role="radiogroup" aria-label={DATES.chooseMonth} style={LAYOUT.wrap}>
        {monthsFromTo(`${year}-01`, `${year}-12`).map((choice) => (
          <Chip
            key={choice}
            label={spellDay(firstDayOf(choice), 'MMM')}
            aria-label={monthName(choice)}
            chosen={choice === month}
            onPress={() => onChoose(choice)}
            style={styles.month}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({ month: { flexGrow: 1, flexBasis: '30%' } });

export default MonthChoices;
