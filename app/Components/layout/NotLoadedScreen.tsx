import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';

import { TROUBLE } from '@Constants/strings/trouble';

import TroubleScreen from './TroubleScreen';

/** Stands for a screen whose code can't be fetched. */
const NotLoadedScreen: FC = () => {
  const navigation = useNavigation();
  const goToToday = (): void => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
  return (
    <TroubleScreen
      icon="cloud-offline-outline"
      {...TROUBLE.notLoaded}
      action={{ label: TROUBLE.goToToday, onPress: goToToday }}
    />
  );
};

export default NotLoadedScreen;
