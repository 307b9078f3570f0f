import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { toastStore } from '@Services/feedback';

import { deferred } from '../basics/deferred';
import ToastCard from './ToastCard';

export const ToastBanner = deferred(() => import('./ToastBanner'), undefined, ToastCard);

// Each toast gets a banner of its own: the library drops a message that comes while one is leaving.
const ToastHost: FC = () => {
  const toast = useStore(toastStore, (state) => state.toast);
  const { top } = useSafeAreaInsets();
  return (
    toast && (
      <View style={[styles.place, { top: top + 6 }]}>
        <ToastBanner key={toast.id} toast={toast} />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  place: { position: 'absolute', alignSelf: 'center', width: '95%', maxWidth: 480 },
});

export default ToastHost;
