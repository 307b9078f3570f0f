import type { FC } from 'react';
import { useStore } from 'zustand';

import { toastStore } from '@Services/feedback';

import { deferred } from '../basics/deferred';

export const ToastBanner = deferred(() => import('./ToastBanner'));

// Each toast gets a banner of its own: the library drops a message that comes while one is leaving.
const ToastHost: FC = () => {
  const toast = useStore(toastStore, (state) => state.toast);
  return toast && <ToastBanner key={toast.id} toast={toast} />;
};

export default ToastHost;
