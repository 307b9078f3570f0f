import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import Segments from '@Components/basics/Segments';
import { CALENDAR } from '@Constants/strings/calendar';
import type { TabProps } from '@Types/navigation';

const VIEWS = [
  { value: 'month', label: CALENDAR.month },
  { value: 'super', label: CALENDAR.superCalendar },
] as const;

const ViewSwitch = memo(function ViewSwitch({ isSuper }: { isSuper: boolean }) {
  const navigation = useNavigation<TabProps<'Calendar'>['navigation']>();
  return (
    <Segments
      label={CALENDAR.view}
      options={VIEWS}
      value={isSuper ? 'super' : 'month'}
      onChange={(choice) => navigation.setParams({ view: choice === 'super' ? choice : undefined })}
    />
  );
});

export default ViewSwitch;
