import type { FC, ReactNode } from 'react';

import AppText from '@Components/basics/AppText';
import Button from '@Components/basics/Button';
import EmptyState from '@Components/basics/EmptyState';
import Section from '@Components/basics/Section';
import StackScreen from '@Components/layout/StackScreen';
import { PINNED_D_DAYS_SHOWN } from '@Constants/limits';
import { SCREEN_NAMES } from '@Constants/strings/common';
import { D_DAYS } from '@Constants/strings/dDays';
import { usePlannerState } from '@Hooks/usePlannerState';
import { useToday } from '@Hooks/useToday';
import { nearestFirst } from '@Rules/dDays';
import type { DDay } from '@Types/entities';
import type { ScreenProps } from '@Types/navigation';

import DDayRow from './Components/DDayRow';

const renderRow = (dDay: DDay): ReactNode => <DDayRow key={dDay.id} dDay={dDay} />;

const DDays: FC<ScreenProps<'DDays'>> = ({ navigation }) => {
  const today = useToday();
  const stored = usePlannerState((state) => state.dDays);
  const dDays = nearestFirst(stored, today);
  const past = dDays.filter(({ targetDate }) => targetDate < today);
  const add = { label: D_DAYS.newDDay, onPress: () => navigation.navigate('DDayEditor') };

  return (
    <StackScreen
      title={SCREEN_NAMES.dDays}
      footer={dDays.length > 0 && <Button grow icon="add" {...add} />}
    >
      {dDays.length === 0 && (
        <EmptyState
          icon="hourglass-outline"
          title={D_DAYS.empty}
          line={D_DAYS.emptyLine}
          action={add}
        />
      )}
      {dDays.filter(({ targetDate }) => targetDate >= today).map(renderRow)}
      {past.length > 0 && <Section title={D_DAYS.past}>{past.map(renderRow)}</Section>}
      {dDays.filter(({ pinned }) => pinned).length > PINNED_D_DAYS_SHOWN && (
        <AppText variant="caption" quiet>
          {D_DAYS.tooManyPinned}
        </AppText>
      )}
    </StackScreen>
  );
};

export default DDays;
