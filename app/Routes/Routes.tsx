import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  type ComponentType,
  type FC,
  type PropsWithChildren,
  type ReactElement,
  useMemo,
  useState,
} from 'react';

import ErrorBoundary from '@Components/layout/ErrorBoundary';
import ToastHost from '@Components/overlays/ToastHost';
import TaskMenuHost from '@Components/tasks/TaskMenuHost';
import { APP_NAME } from '@Constants/strings/common';
import { useTheme } from '@Contexts/ThemeProvider';
import { CAN_BE_WIDE } from '@Hooks/useIsWide';
import type { StackParams } from '@Types/navigation';

import AfterLaunch from './Components/AfterLaunch';
import PanedStack from './Components/PanedStack';
import { linking } from './linking';
import { goToToday, navigationRef } from './moves';
import { panedRouter } from './panedRouter';
import { type ScreenName, SCREENS } from './screens';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const guarded = ({ children }: PropsWithChildren): ReactElement => (
  <ErrorBoundary onGoToToday={goToToday}>{children}</ErrorBoundary>
);

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) =>
    [options?.title, APP_NAME].filter(Boolean).join(' – '),
};

const Routes: FC = () => {
  const { isDark, background } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo((): Theme => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background } };
  }, [isDark, background]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={guarded}
        UNSTABLE_router={panedRouter}
        layout={
          CAN_BE_WIDE
            ? ({ state, descriptors }) => <PanedStack state={state} descriptors={descriptors} />
            : undefined
        }
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(SCREENS).map(([name, { component, title }]) => (
          <Stack.Screen
            key={name}
            name={name as ScreenName}
            component={component as unknown as ComponentType}
            options={{ title }}
          />
        ))}
      </Stack.Navigator>
      <TaskMenuHost />
      <ToastHost />
      {isReady && <AfterLaunch />}
    </NavigationContainer>
  );
};

export default Routes;
