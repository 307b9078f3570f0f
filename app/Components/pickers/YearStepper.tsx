import type { FC } from 'react';

import { DATES } from '@Constants/strings/common';

import Stepper from './Stepper';

interface YearStepperProps {
  year: number;
  onStep(direction: 1 | -1): void;
}

const YearStepper: FC<YearStepperProps> = ({ year, onStep }) => (
  <Stepper
    title={String(year)}
    previousLabel={DATES.previousYear}
    nextLabel={DATES.nextYear}
    onStep={onStep}
  />
);

export default YearStepper;
