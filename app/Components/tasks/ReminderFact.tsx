import type { FC } from 'react';

import { TASKS } from '@Constants/strings/tasks';
import { useTimeName } from '@Hooks/useTimeName';
import type { TimeOfDay } from '@Types/time';

import Fact from '../basics/Fact';

const ReminderFact: FC<{ time: TimeOfDay }> = ({ time }) => {
  const timeName = useTimeName();
  const text = timeName(time);
  return <Fact icon="notifications-outline" text={text} label={TASKS.reminderAt(text)} />;
};

export default ReminderFact;
