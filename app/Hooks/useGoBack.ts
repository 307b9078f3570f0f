import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves this screen, along with any pane that is open beside it. */
export const useGoBack = (): (() => void) => {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useCallback(() => {
    const routes = navigation.getState()?.routes ?? [];
    const position = routes.findIndex((route) => route.key === key);
    if (position > 0) navigation.dispatch(StackActions.pop(routes.length - position));
  }, [navigation, key]);
};
