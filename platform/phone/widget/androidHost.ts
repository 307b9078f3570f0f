import { requestWidgetUpdate } from 'react-native-android-widget';

import type { TimeOfDay } from '@Types/time';
import type { WidgetHost } from '@Types/widget';
import { addDays, twoDigits } from '@Utils/days';
import { instantOf } from '@Utils/wallClock';

import { redrawWidgetAt } from '../../../modules/widget-alarm/widgetAlarm';
import { ANDROID_WIDGET } from '../appIds';
import { drawAndroidWidget } from './AndroidWidget';

export const createAndroidWidgetHost = (): WidgetHost => ({
  // Android runs the app's own code for every redraw, and that reads the new day from the store.
  daysAhead: 0,
  publish: async ({ dayStartsAt, days: [today] }) => {
    await requestWidgetUpdate({
      widgetName: ANDROID_WIDGET,
      renderWidget: (bounds) => drawAndroidWidget(today, bounds),
    });
    if (!today) return;
    const dayStart = `${twoDigits(dayStartsAt)}:00` as TimeOfDay;
    redrawWidgetAt(ANDROID_WIDGET, instantOf(`${addDays(today.day, 1)}T${dayStart}`));
  },
});
