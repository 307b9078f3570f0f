import { type FC, useState } from 'react';

import { DATES } from '@Constants/strings/common';
import { useToday } from '@Hooks/useToday';
import type { Month } from '@Types/time';
import { monthOf } from '@Utils/days';

import Button from '../basics/Button';
import Sheet from '../overlays/Sheet';
import MonthChoices from './MonthChoices';
import MonthStepper from './MonthStepper';

interface MonthSelectorProps {
  month: Month;
  onChange(month: Month): void;
}

/** A screen's month: arrows, a picker behind its name, and a way back to the present. */
const MonthSelector: FC<MonthSelectorProps> = ({ month, onChange }) => {
  const [isPicking, setIsPicking] = useState(false);
  const present = monthOf(useToday());
  const choose = (choice: Month): void => {
    setIsPicking(false);
    onChange(choice);
  };
  return (
    <>
      <MonthStepper month={month} onChange={onChange} onTitlePress={() => setIsPicking(true)}>
        {month !== present && (
          <Button
            kind="link"
            label={DATES.today}
            aria-label={DATES.backToToday}
            onPress={() => onChange(present)}
          />
        )}
      </MonthStepper>
      {isPicking && (
        <Sheet title={DATES.chooseMonth} onClose={() => setIsPicking(false)}>
          <MonthChoices month={month} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
};

export default MonthSelector;
