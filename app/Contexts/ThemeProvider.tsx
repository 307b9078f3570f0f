import { StatusBar } from 'expo-status-bar';
import { createContext, type FC, type PropsWithChildren, useContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@Constants/theme';
import { usePlannerState } from '@Hooks/usePlannerState';

import { usePlanner } from './PlannerProvider';

const ThemeContext = createContext(DARK_THEME);

export const ThemeProvider: FC<PropsWithChildren> = ({ children }) => {
  const { shell } = usePlanner().device;
  const choice = usePlannerState((state) => state.settings.theme);
  const systemScheme = useColorScheme();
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
