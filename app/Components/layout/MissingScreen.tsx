import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';

import { SCREEN_NAMES } from '@Constants/strings/common';
import { TROUBLE } from '@Constants/strings/trouble';

import EmptyState from '../basics/EmptyState';
import StackScreen from './StackScreen';

/** For an unknown address, or a record that has been deleted. */
const MissingScreen: FC = () => {
  const navigation = useNavigation();
  const goToToday = (): void => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
  return (
    <StackScreen title={SCREEN_NAMES.notFound}>
      <EmptyState
        icon="compass-outline"
        {...TROUBLE.notFound}
        action={{ label: TROUBLE.goToToday, onPress: goToToday }}
      />
    </StackScreen>
  );
};

export default MissingScreen;
