import { type FC, useState } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Button from '@Components/basics/Button';
import IconButton from '@Components/basics/IconButton';
import Touchable from '@Components/basics/Touchable';
import { COMMON, DATES } from '@Constants/strings/common';
import { TODAY } from '@Constants/strings/today';
import { useTheme } from '@Contexts/ThemeProvider';
import { useToday } from '@Hooks/useToday';
import { useView } from '@Hooks/useView';
import { sumOfRings } from '@Rules/rings';
import type { Day } from '@Types/time';
import { distanceName, headingDayName } from '@Utils/dayNames';

import { useTodayStyles } from '../styles';
import DayMenu, { type DayMenuStep } from './DayMenu';

export interface DayProps {
  day: Day;
  onChoose(day: Day): void;
}

const DayHeading: FC<DayProps> = ({ day, onChoose }) => {
  const styles = useTodayStyles();
  const today = useToday();
  const { quiet } = useTheme();
  const [menu, setMenu] = useState<DayMenuStep | null>(null);
  const { done, total } = sumOfRings(useView((views) => views.ringsOn(day, 'active')) ?? []);
  const progress = total > 0 && COMMON.progress(done, total);
  const isToday = day === today;

  return (
    <View style={styles.heading}>
      <Touchable
        accessibilityHint={TODAY.goToDate}
        onPress={() => setMenu('date')}
        style={styles.date}
      >
        <AppText quiet>
          {[distanceName(day, today), !isToday && progress].filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="heading">{headingDayName(day, today)}</AppText>
      </Touchable>
      <View style={styles.headingEnd}>
        {isToday ? (
          <AppText variant="caption" quiet>
            {progress}
          </AppText>
        ) : (
          <Button
            kind="link"
            label={DATES.today}
            aria-label={DATES.backToToday}
            onPress={() => onChoose(today)}
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          color={quiet}
          label={TODAY.dayMenu}
          onPress={() => setMenu('all')}
        />
      </View>
      {menu && <DayMenu day={day} step={menu} onStep={setMenu} onChoose={onChoose} />}
    </View>
  );
};

export default DayHeading;
