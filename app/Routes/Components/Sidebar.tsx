import type { NavigationState } from '@react-navigation/native';
import type { FC } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@Components/basics/AppText';
import Button from '@Components/basics/Button';
import { LAYOUT } from '@Components/basics/layoutStyles';
import { crampedText } from '@Components/basics/typography';
import ThemeSwitch from '@Components/layout/ThemeSwitch';
import Emblem from '@Components/rings/Emblem';
import { SIDEBAR_PAGES, TABS } from '@Constants/destinations';
import { APP_NAME, SCREEN_NAMES } from '@Constants/strings/common';

import { startNewTask } from '../moves';
import { useRouteStyles } from '../styles';
import Destination from './Destination';
import { coveredProps } from './Scene';
import SidebarSyncStatus from './SidebarSyncStatus';

interface SidebarProps {
  state: NavigationState;
  isCovered: boolean;
}

const placeOf = ({ routes }: NavigationState): string => {
  const page = routes
    .filter((route) => SIDEBAR_PAGES.some(({ name }) => name === route.name))
    .pop();
  const tabs = routes[0]?.state;
  return page?.name ?? tabs?.routes[tabs.index ?? 0]?.name ?? 'Today';
};

const Sidebar: FC<SidebarProps> = ({ state, isCovered }) => {
  const styles = useRouteStyles();
  const { top, bottom } = useSafeAreaInsets();
  const current = placeOf(state);
  return (
    <View
      role="navigation"
      {...coveredProps(isCovered)}
      style={[styles.sidebar, { paddingTop: top, paddingBottom: bottom }]}
    >
      <ScrollView contentContainerStyle={styles.sidebarContent}>
        <View style={[LAYOUT.row, styles.brand]}>
          <Emblem size={30} />
          <AppText {...crampedText(24)}>{APP_NAME}</AppText>
        </View>
        <Button
          icon="add"
          label={SCREEN_NAMES.newTask}
          onPress={startNewTask}
          style={styles.newTask}
        />
        {TABS.map((tab) => (
          <Destination key={tab.name} place={tab} isCurrent={tab.name === current} />
        ))}
        <View style={styles.sidebarBreak} />
        {SIDEBAR_PAGES.map((page) => (
          <Destination key={page.name} place={page} isCurrent={page.name === current} />
        ))}
        <View style={styles.sidebarFoot}>
          <SidebarSyncStatus />
          <ThemeSwitch />
        </View>
      </ScrollView>
    </View>
  );
};

export default Sidebar;
