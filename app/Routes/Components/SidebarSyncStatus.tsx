import type { FC } from 'react';

import Fact from '@Components/basics/Fact';
import Touchable from '@Components/basics/Touchable';
import { usePlannerState } from '@Hooks/usePlannerState';
import { useSyncSummary } from '@Hooks/useSyncSummary';

import { navigationRef } from '../moves';
import { useRouteStyles } from '../styles';

const SidebarSyncStatus: FC = () => {
  const styles = useRouteStyles();
  const hasStarted = usePlannerState((state) => state.syncControls !== null);
  const { status, icon } = useSyncSummary();
  return (
    hasStarted && (
      <Touchable onPress={() => navigationRef.navigate('Sync')} style={styles.sidebarItem}>
        <Fact icon={icon} text={status} />
      </Touchable>
    )
  );
};

export default SidebarSyncStatus;
