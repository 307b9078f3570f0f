import { type FC, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { LAYOUT } from '@Components/basics/layoutStyles';
import TroubleScreen from '@Components/layout/TroubleScreen';
import { TROUBLE } from '@Constants/strings/trouble';
import { usePlanner } from '@Contexts/PlannerProvider';
import { usePlannerState } from '@Hooks/usePlannerState';

interface LaunchGateProps {
  hasFonts: boolean;
  children: ReactNode;
}

/** Holds the screens back until today's tasks are read, and speaks up when the store can't be used. */
const LaunchGate: FC<LaunchGateProps> = ({ hasFonts, children }) => {
  const { device, views, reopen } = usePlanner();
  const phase = usePlannerState((state) => state.phase);
  const hasToday = usePlannerState(
    (state) => state.phase === 'ready' && Boolean(views.tasksOn(state.today)),
  );
  const [hasOpened, setHasOpened] = useState(false);
  if (!hasOpened && hasToday && hasFonts) setHasOpened(true);
  const isInTrouble = phase === 'newer' || phase === 'unreadable';

  useEffect(() => {
    if (isInTrouble) device.shell.hideSplash();
  }, [device, isInTrouble]);

  // After trouble the screens stay mounted, so that an open editor keeps its text.
  return (
    <>
      {hasOpened && <View style={isInTrouble ? LAYOUT.hidden : LAYOUT.fill}>{children}</View>}
      {phase === 'newer' && <TroubleScreen {...TROUBLE.newer} icon="arrow-up" />}
      {phase === 'unreadable' && (
        <TroubleScreen
          {...TROUBLE.unreadable}
          action={{ label: TROUBLE.tryAgain, onPress: reopen }}
        />
      )}
    </>
  );
};

export default LaunchGate;
