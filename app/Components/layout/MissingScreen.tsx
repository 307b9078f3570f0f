import type { FC } from 'react';

import { SCREEN_NAMES } from '@Constants/strings/common';
import { TROUBLE } from '@Constants/strings/trouble';
import { useGoToTodayAction } from '@Hooks/useGoToTodayAction';

import EmptyState from '../basics/EmptyState';
import StackScreen from './StackScreen';

/** For an unknown address, or a record that has been deleted. */
const MissingScreen: FC = () => {
  const goToToday = useGoToTodayAction();
  return (
    <StackScreen title={SCREEN_NAMES.notFound}>
      <EmptyState icon="compass-outline" {...TROUBLE.notFound} action={goToToday} />
    </StackScreen>
  );
};

export default MissingScreen;
