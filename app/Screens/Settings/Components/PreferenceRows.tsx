import type { FC } from 'react';

import { LATEST_DAY_START_HOUR } from '@Constants/limits';
import { THEME_NAMES } from '@Constants/strings/common';
import { SETTINGS } from '@Constants/strings/settings';
import { useTimeName } from '@Hooks/useTimeName';
import type { TimeOfDay } from '@Types/time';
import { twoDigits } from '@Utils/days';

import ChoiceRow from './ChoiceRow';

const DAY_START_HOURS = Array.from({ length: LATEST_DAY_START_HOUR + 1 }, (_, hour) => hour);

const PreferenceRows: FC = () => {
  const timeName = useTimeName();
  return (
    <>
      <ChoiceRow
        setting="theme"
        icon="contrast-outline"
        title={SETTINGS.theme}
        choices={['dark', 'light', 'system']}
        nameOf={(theme) => THEME_NAMES[theme]}
      />
      <ChoiceRow
        setting="weekStart"
        icon="calendar-outline"
        title={SETTINGS.weekStart}
        choices={['mon', 'sun']}
        nameOf={(day) => SETTINGS.weekStarts[day]}
      />
      <ChoiceRow
        setting="dayStartsAt"
        icon="moon-outline"
        title={SETTINGS.dayStartsAt}
        note={SETTINGS.dayStartsAtNote}
        choices={DAY_START_HOURS}
        nameOf={(hour) =>
          hour === 0 ? SETTINGS.midnight : timeName(`${twoDigits(hour)}:00` as TimeOfDay)
        }
      />
    </>
  );
};

export default PreferenceRows;
