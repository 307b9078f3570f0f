import { useEffect, useState } from 'react';

import { usePlanner } from '@Contexts/PlannerProvider';
import type { Limitation, Permission } from '@Types/notifier';

type NotifierStatus = [permission?: Permission, limitation?: Limitation];

/** Empty until the system has answered. */
export const useNotifierStatus = (): NotifierStatus => {
  const { notifier, lifecycle } = usePlanner().device;
  const [status, setStatus] = useState<NotifierStatus>([]);
  useEffect(() => {
    const look = (): void =>
      void Promise.all([notifier.permission(), notifier.limitation()]).then(setStatus, () =>
        setStatus(['denied']),
      );
    look();
    const stops = [notifier.onPermissionChange(look), lifecycle.onForeground(look)];
    return () => stops.forEach((stop) => stop());
  }, [notifier, lifecycle]);
  return status;
};
