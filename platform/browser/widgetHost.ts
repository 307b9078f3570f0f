import type { WidgetHost } from '@Types/widget';

const APP_WINDOW = 'dayrondo';

/** Brings the named window forward as it is, so that nothing half typed in it is lost. */
const showWindow = (name: string, path: string, features?: string): boolean => {
  const shown = window.open('', name, features);
  if (shown?.location.href === 'about:blank') shown.location.replace(location.origin + path);
  shown?.focus();
  return shown !== null && shown !== window;
};

export const createBrowserWidgetHost = (): WidgetHost => ({
  daysAhead: 0,
  // Zero clears the badge. Not every browser has one.
  publish: async ({ days: [today] }) =>
    navigator.setAppBadge?.(today ? today.total - today.done : 0),
  windows: {
    showWidget: () => {
      window.name = APP_WINDOW;
      return showWindow('dayrondo-widget', '/widget', 'popup,width=340,height=460');
    },
    showApp: () => showWindow(APP_WINDOW, '/'),
  },
});
