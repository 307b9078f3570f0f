import type { FC, ReactNode } from 'react';

import { DATES } from '@Constants/strings/common';
import type { Month } from '@Types/time';
import { monthName } from '@Utils/dayNames';
import { addMonths } from '@Utils/days';

import Stepper from './Stepper';

interface MonthStepperProps {
  month: Month;
  onChange(month: Month): void;
  onTitlePress(): void;
  children?: ReactNode;
}

const MonthStepper: FC<MonthStepperProps> = ({ month, onChange, ...props }) => (
  <Stepper
    {...props}
    title={monthName(month)}
    previousLabel={DATES.previousMonth}
    nextLabel={DATES.nextMonth}
    onStep={(direction) => onChange(addMonths(month, direction))}
  />
);

export default MonthStepper;
