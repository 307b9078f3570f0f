import { useNavigation } from '@react-navigation/native';

import { TROUBLE } from '@Constants/strings/trouble';

/** The button on a screen that leads nowhere else. */
export const useGoToTodayAction = (): { label: string; onPress(): void } => {
  const navigation = useNavigation();
  return {
    label: TROUBLE.goToToday,
    onPress: () => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
  };
};
