import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { attempt } from '@Services/feedback';
import { reconcileReminders } from '@Services/reminders/reconcile';
import { applyCheckOff, refreshWidget } from '@Services/widget';
import type { Planner } from '@Store/planner';

import { CHECK_OFF, drawAndroidWidget } from './AndroidWidget';

/** Android starts the app with no screen to draw its widget or to pass on a tap. */
export const registerWidgetEvents = (planner: Planner): void => {
  if (Platform.OS !== 'android') return;
  registerWidgetTaskHandler(async (event) => {
    if (event.widgetAction === 'WIDGET_DELETED') return;
    if (event.clickAction === CHECK_OFF) {
      const copy = String(event.clickActionData?.copy);
      await attempt(() => applyCheckOff(planner, { copy, tappedAt: planner.device.clock.now() }));
    }
    await refreshWidget(planner);
    if (planner.store.getState().phase === 'ready') await reconcileReminders(planner);
    else event.renderWidget(drawAndroidWidget(undefined, event.widgetInfo));
  });
};
