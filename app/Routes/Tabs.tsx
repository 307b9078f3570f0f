import { useNavigationState } from '@react-navigation/native';
import {
  type ComponentProps,
  type FC,
  memo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Platform, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { CurvedBottomBarExpo } from 'react-native-curved-bottom-bar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scale } from 'react-native-size-scaling';

import IconButton from '@Components/basics/IconButton';
import { LAYOUT } from '@Components/basics/layoutStyles';
import ErrorBoundary from '@Components/layout/ErrorBoundary';
import { TABS } from '@Constants/destinations';
import { SCREEN_NAMES } from '@Constants/strings/common';
import { FIXED_COLORS, SIZE } from '@Constants/theme';
import { useIsWide } from '@Hooks/useIsWide';
import Today from '@Screens/Today/Today';

import Destination from './Components/Destination';
import { goToToday, startNewTask } from './moves';
import { deferredScreen } from './screens';
import { useRouteStyles } from './styles';

export const TAB_SCREENS = {
  Today: memo(Today),
  Calendar: deferredScreen(() => import('@Screens/Calendar/Calendar')),
  Inbox: deferredScreen(() => import('@Screens/Inbox/Inbox')),
  Stats: deferredScreen(() => import('@Screens/Stats/Stats')),
};

// Its published types predate React Navigation 7, and make every prop a required one.
const CurvedNavigator = CurvedBottomBarExpo.Navigator as FC<
  Partial<ComponentProps<typeof CurvedBottomBarExpo.Navigator>> & { screenLayout?: unknown }
>;

// The library sizes its bar by the screen's diagonal, which would double it in a narrow window on a
// large monitor. So the bar is scaled back to size, and what stands on it is scaled up again.
const ZOOM = scale(SIZE.tabBar) / SIZE.tabBar;

const OnBar: FC<PropsWithChildren<{ width: number }>> = ({ width, children }) => (
  <View style={[LAYOUT.center, { width: width * ZOOM, height: SIZE.tabBar * ZOOM }]}>
    <View style={{ width, transform: [{ scale: ZOOM }] }}>{children}</View>
  </View>
);

const Plus = memo(function Plus() {
  return (
    <IconButton
      icon="add"
      size={32}
      color={FIXED_COLORS.onFill}
      label={SCREEN_NAMES.newTask}
      onPress={startNewTask}
      style={useRouteStyles().plus}
    />
  );
});

/** In a browser a tab that is not on show is still in the page, where the keyboard could reach it. */
const TabScene: FC<PropsWithChildren<{ name: string }>> = ({ name, children }) => {
  const isShown = useNavigationState((state) => state.routes[state.index]?.name === name);
  return (
    <View style={isShown || Platform.OS !== 'web' ? LAYOUT.fill : LAYOUT.hidden}>
      <ErrorBoundary onGoToToday={goToToday}>{children}</ErrorBoundary>
    </View>
  );
};

const tabScene = ({
  route,
  children,
}: PropsWithChildren<{ route: { name: string } }>): ReactElement => (
  <TabScene name={route.name}>{children}</TabScene>
);

const Tabs: FC = () => {
  const styles = useRouteStyles();
  const isWide = useIsWide();
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const barStyle: ViewStyle = {
    bottom,
    transform: [{ scale: 1 / ZOOM }],
    transformOrigin: 'bottom',
  };

  return (
    <View style={styles.tabs}>
      <CurvedNavigator
        initialRouteName="Today"
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
        screenOptions={{ headerShown: false }}
        screenLayout={tabScene}
        borderTopLeftRight
        width={width * ZOOM}
        height={SIZE.tabBar}
        circleWidth={56}
        bgColor={FIXED_COLORS.tabBar}
        style={isWide ? LAYOUT.hidden : [styles.bar, barStyle]}
        renderCircle={() => <OnBar width={SIZE.tabBar}>{!isWide && <Plus />}</OnBar>}
        tabBar={({ routeName, selectedTab }: { routeName: string; selectedTab: string }) => (
          <OnBar width={(width - SIZE.tabBar) / TABS.length}>
            {TABS.filter(({ name }) => name === routeName && !isWide).map((tab) => (
              <Destination inBar key={tab.name} place={tab} isCurrent={tab.name === selectedTab} />
            ))}
          </OnBar>
        )}
      >
        {TABS.map(({ name, label }, index) => (
          <CurvedBottomBarExpo.Screen
            key={name}
            name={name}
            component={TAB_SCREENS[name]}
            position={index < 2 ? 'LEFT' : 'RIGHT'}
            options={{ title: label }}
          />
        ))}
      </CurvedNavigator>
      {!isWide && <View style={[styles.barFoot, { height: bottom }]} />}
    </View>
  );
};

export default Tabs;
