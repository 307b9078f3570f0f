import type { FC } from 'react';

import { TROUBLE } from '@Constants/strings/trouble';
import { useGoToTodayAction } from '@Hooks/useGoToTodayAction';

import TroubleScreen from './TroubleScreen';

/** Stands for a screen whose code can't be fetched. */
const NotLoadedScreen: FC = () => {
  const goToToday = useGoToTodayAction();
  return <TroubleScreen icon="cloud-offline-outline" {...TROUBLE.notLoaded} action={goToToday} />;
};

export default NotLoadedScreen;
