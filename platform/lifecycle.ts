import { addNetworkStateListener } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle } from '@Types/device';
import type { Subscribe } from '@Types/subscription';

const onEntering =
  (wanted: AppStateStatus): Subscribe =>
  (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === wanted) listener();
    });
    return () => subscription.remove();
  };

export const lifecycle: Lifecycle = {
  isInFront: () => AppState.currentState !== 'background',
  onForeground: onEntering('active'),
  onBackground: onEntering('background'),
  onOnline: (listener) => {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
