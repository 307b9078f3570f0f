import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';

import MenuItem from '@Components/overlays/MenuItem';
import Sheet from '@Components/overlays/Sheet';
import DayChoices from '@Components/pickers/DayChoices';
import { PLANNING_PAGES } from '@Constants/destinations';
import { TODAY } from '@Constants/strings/today';
import { useToday } from '@Hooks/useToday';
import type { Day } from '@Types/time';
import { fullDayName } from '@Utils/dayNames';

import { useCarryOver } from '../hooks/useCarryOver';

export type DayMenuStep = 'all' | 'date';

interface DayMenuProps {
  day: Day;
  step: DayMenuStep;
  /** Null closes the menu. */
  onStep(step: DayMenuStep | null): void;
  onChoose(day: Day): void;
}

const DayMenu: FC<DayMenuProps> = ({ day, step, onStep, onChoose }) => {
  const navigation = useNavigation();
  const today = useToday();
  const offers = useCarryOver(day)?.offers ?? [];
  const closeAnd = (act: () => unknown): void => {
    onStep(null);
    act();
  };

  return (
    <Sheet
      title={step === 'date' ? TODAY.goToDate : fullDayName(day, today)}
      onClose={() => onStep(null)}
    >
      {step === 'date' ? (
        <DayChoices day={day} onChoose={(choice) => closeAnd(() => onChoose(choice))} />
      ) : (
        <>
          {offers.map((offer) => (
            <MenuItem
              key={offer.title}
              {...offer}
              icon="arrow-forward"
              onPress={() => closeAnd(offer.onPress)}
            />
          ))}
          <MenuItem icon="calendar-outline" title={TODAY.goToDate} onPress={() => onStep('date')} />
          {PLANNING_PAGES.map(({ name, icon, label }) => (
            <MenuItem
              key={name}
              icon={`${icon}-outline`}
              title={label}
              onPress={() => closeAnd(() => navigation.navigate(name))}
            />
          ))}
        </>
      )}
    </Sheet>
  );
};

export default DayMenu;
