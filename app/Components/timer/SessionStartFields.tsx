import type { FC } from 'react';
import { type Control, Controller } from 'react-hook-form';

import { FORMS } from '@Constants/strings/common';
import { SESSIONS } from '@Constants/strings/sessions';
import { usePlanner } from '@Contexts/PlannerProvider';
import type { SessionInput } from '@Store/actions/timer';

import DateField from '../forms/DateField';
import TimeField from '../forms/TimeField';
import { inputOf, type SessionValues } from './sessionValues';

interface SessionStartFieldsProps {
  control: Control<SessionValues>;
  opened: SessionInput;
}

const SessionStartFields: FC<SessionStartFieldsProps> = ({ control, opened }) => {
  const { clock } = usePlanner().device;
  // A session from a device whose clock runs ahead can still be edited.
  const checkStart = (_time: unknown, values: SessionValues): true | string =>
    inputOf(values, opened).startedAt <= Math.max(clock.now(), opened.startedAt) ||
    SESSIONS.startsInFuture;

  return (
    <>
      <Controller
        control={control}
        name="day"
        rules={{ deps: 'time' }}
        render={({ field: { value, onChange } }) => (
          <DateField label={SESSIONS.date} value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="time"
        rules={{ required: FORMS.required(SESSIONS.startTime), validate: checkStart }}
        render={({ field: { value, onChange }, fieldState }) => (
          <TimeField
            icon="time-outline"
            isRequired
            label={SESSIONS.startTime}
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
};

export default SessionStartFields;
