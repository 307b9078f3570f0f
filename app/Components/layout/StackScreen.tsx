import { useNavigation } from '@react-navigation/native';
import { type FC, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMMON } from '@Constants/strings/common';
import { SIZE } from '@Constants/theme';
import { useFrame } from '@Contexts/PaneContext';
import { useTheme } from '@Contexts/ThemeProvider';
import { ToneProvider } from '@Contexts/ToneProvider';
import { useGoBack } from '@Hooks/useGoBack';
import type { GoalColor } from '@Types/entities';

import IconButton from '../basics/IconButton';
import { LAYOUT } from '../basics/layoutStyles';
import HeaderBar from './HeaderBar';
import ScrollArea from './ScrollArea';
import { useColumn } from './useColumn';

interface StackScreenProps {
  title: string;
  /** The browser tab's title, where the header's would not do. */
  pageTitle?: string;
  /** The goal's colour, which the title and the controls then take. */
  color?: GoalColor;
  /** An icon button at the right of the header. */
  action?: ReactNode;
  /** Buttons at the foot, which stay above the keyboard. */
  footer?: ReactNode;
  /** The child is a list that scrolls itself; give its content `useColumn()`. */
  holdsList?: boolean;
  children: ReactNode;
}

/** Any screen that opens over the tabs. */
const StackScreen: FC<StackScreenProps> = ({
  title,
  pageTitle = title,
  color,
  action,
  footer,
  holdsList,
  children,
}) => {
  const theme = useTheme();
  const frame = useFrame();
  const column = useColumn();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const { top, bottom } = frame === 'dialog' ? { top: 0, bottom: 0 } : insets;

  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title: pageTitle }), [navigation, pageTitle]);

  const leave =
    frame === 'page' ? (
      <IconButton icon="chevron-back" size={25} label={COMMON.back} onPress={goBack} />
    ) : (
      <IconButton icon="close" size={24} label={COMMON.close} onPress={goBack} />
    );

  return (
    <ToneProvider color={color}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={frame !== 'dialog'}
        keyboardVerticalOffset={-bottom}
        style={[styles.stretch, { paddingTop: top }]}
      >
        <HeaderBar
          title={title}
          color={color && theme.goals[color].text}
          sideButtons={1}
          left={leave}
          right={action}
        />
        {holdsList ? (
          children
        ) : (
          <ScrollArea contentContainerStyle={[column, styles.content]}>{children}</ScrollArea>
        )}
        {footer && <View style={[column, LAYOUT.wrap, styles.footer]}>{footer}</View>}
        <View style={{ height: bottom }} />
      </KeyboardAvoidingView>
    </ToneProvider>
  );
};

const styles = StyleSheet.create({
  // Not `flex: 1`, which would collapse in a dialog that takes its height from its content.
  stretch: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, gap: SIZE.gap, paddingTop: 4, paddingBottom: 16 },
  footer: { paddingTop: SIZE.gap, paddingBottom: 16 },
});

export default StackScreen;
