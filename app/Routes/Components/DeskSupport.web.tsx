import { type FC, useEffect, useState } from 'react';

import { DESK } from '@Constants/strings/desk';
import { usePlanner } from '@Contexts/PlannerProvider';
import { usePlannerState } from '@Hooks/usePlannerState';
import { showToast } from '@Services/feedback';

import { listenToKeyboard } from '../keyboard/listenToKeyboard';
import ShortcutList from './ShortcutList';

/** What makes a browser tab a desktop app: shortcuts, updates and storage that lasts. */
const DeskSupport: FC = () => {
  const planner = usePlanner();
  const { store } = planner;
  const { desk } = planner.device;
  const hasRecords = usePlannerState((state) => state.goals.length + state.dDays.length > 0);
  const [showsShortcuts, setShowsShortcuts] = useState(false);

  useEffect(() => listenToKeyboard(planner, () => setShowsShortcuts(true)), [planner]);

  // Firefox puts this question to the user, so it waits until there is something to keep.
  useEffect(() => {
    if (hasRecords)
      void desk?.keepStorage().then((isStorageKept) => store.setState({ isStorageKept }));
  }, [desk, store, hasRecords]);

  useEffect(() => {
    const run = (): void => {
      showToast({ message: DESK.updateWaits });
      desk?.takeUpdate();
    };
    return desk?.onUpdateReady(() =>
      showToast({ message: DESK.updateReady, stays: true, action: { label: DESK.update, run } }),
    );
  }, [desk]);

  return showsShortcuts && <ShortcutList onClose={() => setShowsShortcuts(false)} />;
};

export default DeskSupport;
