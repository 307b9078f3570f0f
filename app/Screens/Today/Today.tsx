import type { FC } from 'react';

import NoGoalsYet from '@Components/layout/NoGoalsYet';
import TabScreen from '@Components/layout/TabScreen';
import DayTasks from '@Components/tasks/DayTasks';
import { APP_NAME } from '@Constants/strings/common';
import { useDayOnShow } from '@Hooks/useDayOnShow';
import { usePlannerState } from '@Hooks/usePlannerState';
import { useView } from '@Hooks/useView';
import type { TabProps } from '@Types/navigation';

import DayHeading from './Components/DayHeading';
import DaySummary from './Components/DaySummary';
import PastDueCard from './Components/PastDueCard';
import PinnedDDays from './Components/PinnedDDays';
import ReconnectNotice from './Components/ReconnectNotice';
import WeekStrip from './Components/WeekStrip';

const Today: FC<TabProps<'Today'>> = (screen) => {
  const [day, showDay] = useDayOnShow(screen);
  const hasGoals = usePlannerState((state) => state.goals.length > 0);
  const hasTasks = useView((views) => Boolean(views.tasksOn(day)?.length));
  const hasBegun = hasGoals || hasTasks;

  return (
    <TabScreen title={APP_NAME} aside={hasBegun && <DaySummary day={day} onChoose={showDay} />}>
      <ReconnectNotice />
      <PinnedDDays />
      {hasBegun ? (
        <>
          <DayHeading day={day} onChoose={showDay} />
          <WeekStrip day={day} onChoose={showDay} />
          <PastDueCard key={day} day={day} />
          <DayTasks day={day} scope="active" />
        </>
      ) : (
        <NoGoalsYet />
      )}
    </TabScreen>
  );
};

export default Today;
