import type { Shell } from '@Types/shell';

export const createBrowserShell = (): Shell => {
  let uses24HourClock: boolean | undefined;
  return {
    uses24HourClock: () =>
      (uses24HourClock ??= !new Intl.DateTimeFormat(undefined, {
        hour: 'numeric',
      }).resolvedOptions().hour12),
    hideSplash: () => document.getElementById('splash')?.remove(),
    paintBackground: (color, isDark) => {
      const { style } = document.documentElement;
      style.background = color;
      style.colorScheme = isDark ? 'dark' : 'light';
      document.querySelector('meta[name=theme-color]')?.setAttribute('content', color);
    },
    celebrate: () => void navigator.vibrate?.(15),
    copyText: (text) => navigator.clipboard.writeText(text),
  };
};
