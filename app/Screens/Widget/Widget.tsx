import type { FC } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LAYOUT } from '@Components/basics/layoutStyles';
import Loading from '@Components/basics/Loading';
import WidgetView from '@Components/widget/WidgetView';
import { WIDGET } from '@Constants/strings/widget';
import { usePlanner } from '@Contexts/PlannerProvider';
import { usePlannerState } from '@Hooks/usePlannerState';
import { useToday } from '@Hooks/useToday';
import { useView } from '@Hooks/useView';
import { widgetDay } from '@Rules/widgetSnapshot';
import { attemptWithUndo } from '@Services/feedback';
import { setTaskDone } from '@Store/actions/tasks';
import type { ScreenProps } from '@Types/navigation';
import type { WidgetTask } from '@Types/widget';

const Widget: FC<ScreenProps<'Widget'>> = ({ navigation }) => {
  const planner = usePlanner();
  const day = useToday();
  const dDays = usePlannerState((state) => state.dDays);
  const rings = useView((views) => views.ringsOn(day, 'active'));
  if (!rings) return <Loading />;

  // A ticked task leaves the list, so Undo is the only way back from a slip.
  const checkOff = async ({ id }: WidgetTask): Promise<void> => {
    const task = rings.flatMap(({ tasks }) => tasks).find((shown) => shown.id === id);
    if (!task) return;
    await attemptWithUndo(WIDGET.ticked, async () => {
      await setTaskDone(planner, task, true);
      return () => setTaskDone(planner, task, false);
    });
  };

  const openApp = (): void => {
    if (!planner.device.widget.windows?.showApp()) navigation.popTo('Tabs', { screen: 'Today' });
  };

  return (
    <SafeAreaView style={LAYOUT.fill}>
      <WidgetView
        day={widgetDay({ day, rings }, dDays)}
        size="window"
        onCheckOff={checkOff}
        onOpen={openApp}
      />
    </SafeAreaView>
  );
};

export default Widget;
