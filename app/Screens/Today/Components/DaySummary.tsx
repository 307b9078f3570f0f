import type { FC } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import { LAYOUT } from '@Components/basics/layoutStyles';
import MonthSelector from '@Components/pickers/MonthSelector';
import DayRings from '@Components/rings/DayRings';
import GoalDot from '@Components/rings/GoalDot';
import RingMonth from '@Components/rings/RingMonth';
import { CALENDAR } from '@Constants/strings/calendar';
import { useToday } from '@Hooks/useToday';
import { useView } from '@Hooks/useView';
import { isClosed } from '@Rules/rings';
import { monthOf, openingDayOf } from '@Utils/days';

import { useTodayStyles } from '../styles';
import type { DayProps } from './DayHeading';

/** Beside the list on a wide window: the month, and the day's rings drawn large. */
const DaySummary: FC<DayProps> = ({ day, onChoose }) => {
  const styles = useTodayStyles();
  const today = useToday();
  const rings = useView((views) => views.ringsOn(day, 'active')) ?? [];
  return (
    <>
      <MonthSelector
        month={monthOf(day)}
        onChange={(month) => onChoose(openingDayOf(month, today))}
      />
      <RingMonth day={day} scope="active" ringSize={30} onChoose={onChoose} />
      {rings.length > 0 && (
        <Card style={styles.summary}>
          <DayRings day={day} rings={rings} size={116} />
          <View style={styles.legend}>
            <AppText>{CALENDAR.ringsClosed(rings.filter(isClosed).length, rings.length)}</AppText>
            {rings.map(({ goal, done, total }) => (
              <View key={goal.id} aria-hidden style={LAYOUT.row}>
                <GoalDot color={goal.color} size={12} />
                <AppText variant="caption" quiet style={LAYOUT.fill}>
                  {`${goal.name} · ${done}/${total}`}
                </AppText>
              </View>
            ))}
          </View>
        </Card>
      )}
    </>
  );
};

export default DaySummary;
