import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';

import ListRow from '@Components/basics/ListRow';
import { COMMON, SCREEN_NAMES } from '@Constants/strings/common';
import { usePlannerState } from '@Hooks/usePlannerState';
import { useSyncSummary } from '@Hooks/useSyncSummary';

const SyncRow: FC = () => {
  const navigation = useNavigation();
  const hasStarted = usePlannerState((state) => state.syncControls !== null);
  const { status, icon } = useSyncSummary();
  return (
    <ListRow
      icon={icon}
      title={SCREEN_NAMES.sync}
      subtitle={hasStarted ? status : COMMON.loading}
      onPress={() => navigation.navigate('Sync')}
    />
  );
};

export default SyncRow;
