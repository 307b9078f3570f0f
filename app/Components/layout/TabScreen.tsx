import type { FC, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE } from '@Constants/theme';
import { useIsPaneOpen } from '@Contexts/PaneContext';
import { themedStyles } from '@Hooks/themedStyles';
import { useIsWide } from '@Hooks/useIsWide';
import { usePaneWidth } from '@Hooks/usePaneWidth';

import AppText from '../basics/AppText';
import { LAYOUT } from '../basics/layoutStyles';
import ScrollArea from './ScrollArea';
import TabHeader from './TabHeader';
import { TAB_BAR_REACH, useTabContent } from './tabMeasures';
import TimerBar from './TimerBar';
import { useColumn } from './useColumn';

interface TabScreenProps {
  title: string;
  /** A side column for wide windows. A task's detail pane takes its place while open. */
  aside?: ReactNode;
  /** Uses all of a wide window's width. */
  fullWidth?: boolean;
  /** The child is a list that scrolls itself; give its content `useTabContent()`. */
  holdsList?: boolean;
  children: ReactNode;
}

const TabScreen: FC<TabScreenProps> = ({ title, aside, fullWidth, holdsList, children }) => {
  const styles = useStyles();
  const isWide = useIsWide();
  const isPaneOpen = useIsPaneOpen();
  const paneWidth = usePaneWidth();
  const content = useTabContent();
  const column = useColumn();
  const { top, bottom } = useSafeAreaInsets();
  const width = isWide && fullWidth && styles.fullWidth;
  const coveredFoot = bottom + (isWide ? 0 : TAB_BAR_REACH);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      <View style={[LAYOUT.fill, isWide && styles.wideMain]}>
        {isWide ? (
          <AppText headingLevel={1} style={styles.spokenOnly}>
            {title}
          </AppText>
        ) : (
          <TabHeader title={title} />
        )}
        <View style={[column, width]}>
          <TimerBar />
        </View>
        {holdsList ? (
          children
        ) : (
          <ScrollArea coveredFoot={coveredFoot} contentContainerStyle={[content, width]}>
            {children}
          </ScrollArea>
        )}
      </View>
      {isWide && aside && (
        <View style={[styles.aside, { width: paneWidth }, isPaneOpen && LAYOUT.hidden]}>
          <ScrollArea coveredFoot={coveredFoot} contentContainerStyle={styles.asideContent}>
            {aside}
          </ScrollArea>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, flexDirection: 'row' },
  wideMain: { paddingTop: 18 },
  fullWidth: { maxWidth: SIZE.fullColumn },
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
  aside: { borderLeftWidth: 1, borderLeftColor: theme.line },
  asideContent: { flexGrow: 1, gap: SIZE.gap, paddingHorizontal: 20, paddingVertical: 18 },
}));

export default TabScreen;
