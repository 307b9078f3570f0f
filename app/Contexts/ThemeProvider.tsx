import { StatusBar } from 'expo-status-bar';
import {
  createContext,
  type FC,
  type PropsWithChildren,
  useContext,
  useEffect,
  useSyncExternalStore,
} from 'react';
import { Appearance } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@Constants/theme';
import { usePlannerState } from '@Hooks/usePlannerState';
import type { Subscribe } from '@Types/subscription';

import { usePlanner } from './PlannerProvider';

const ThemeContext = createContext(DARK_THEME);

const onSchemeChange: Subscribe = (listener) => {
  const subscription = Appearance.addChangeListener(() => listener());
  return () => subscription.remove();
};

/** In a browser, `useColorScheme` misses a change that comes just before a render. */
const useSystemScheme = (): ReturnType<typeof Appearance.getColorScheme> =>
  useSyncExternalStore(onSchemeChange, Appearance.getColorScheme);

export const ThemeProvider: FC<PropsWithChildren> = ({ children }) => {
  const { shell } = usePlanner().device;
  const choice = usePlannerState((state) => state.settings.theme);
  const systemScheme = useSystemScheme();
  const theme =
    (choice === 'system' ? systemScheme : choice) === 'light' ? LIGHT_THEME : DARK_THEME;

  useEffect(() => shell.paintBackground(theme.background, theme.isDark), [shell, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
};

export const useTheme = (): Theme => useContext(ThemeContext);
