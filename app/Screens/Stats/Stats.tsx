import { useNavigationState } from '@react-navigation/native';
import type { FC } from 'react';

import Button from '@Components/basics/Button';
import TabScreen from '@Components/layout/TabScreen';
import MonthSelector from '@Components/pickers/MonthSelector';
import { SCREEN_NAMES } from '@Constants/strings/common';
import { useToday } from '@Hooks/useToday';
import type { TabProps } from '@Types/navigation';
import type { Month } from '@Types/time';
import { monthOf } from '@Utils/days';

import MonthFigures from './Components/MonthFigures';
import { useCanReport } from './hooks/useCanReport';

const Stats: FC<TabProps<'Stats'>> = ({ route, navigation }) => {
  const present = monthOf(useToday());
  const month = route.params?.month ?? present;
  // Not `useIsFocused`, which is false while the report is open beside the figures.
  const isShown = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  const canReport = useCanReport(isShown);
  const showMonth = (choice: Month): void =>
    navigation.setParams({ month: choice === present ? undefined : choice });

  return (
    <TabScreen fullWidth title={SCREEN_NAMES.stats}>
      <MonthSelector month={month} onChange={showMonth} />
      {/* Behind another tab the figures would be worked out again at every tick. */}
      {isShown && (
        <MonthFigures month={month}>
          {canReport && (
            <Button
              icon="sparkles"
              label={SCREEN_NAMES.report}
              onPress={() => navigation.navigate('Report', { month })}
            />
          )}
        </MonthFigures>
      )}
    </TabScreen>
  );
};

export default Stats;
