import type { NavigationProp, NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Day, Month } from './time';

export type TabParams = {
  Today: { day?: Day } | undefined;
  Calendar: { day?: Day; view?: 'month' | 'super' } | undefined;
  Inbox: undefined;
  Stats: { month?: Month } | undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  GoalDay: { day: Day; goalId: string };
  TaskDetail: { taskId: string };
  TaskEditor: { taskId?: string; day?: Day | 'inbox'; goalId?: string; focus?: 'memo' } | undefined;
  Goals: undefined;
  GoalEditor: { goalId?: string } | undefined;
  Routines: undefined;
  RoutineEditor: { routineId?: string } | undefined;
  DDays: undefined;
  DDayEditor: { dDayId?: string } | undefined;
  Report: { month: Month };
  GoalYear: { goalId: string; year?: string };
  Search: undefined;
  Settings: undefined;
  Sync: undefined;
  Export: undefined;
  Restore: undefined;
  Import: undefined;
  RecentlyDeleted: undefined;
  Privacy: undefined;
  Widget: undefined;
  NotFound: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

export interface ScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
  navigation: NativeStackNavigationProp<StackParams, Name>;
}

export interface TabProps<Name extends keyof TabParams> {
  route: RouteProp<TabParams, Name>;
  navigation: NavigationProp<TabParams & StackParams, Name>;
}
