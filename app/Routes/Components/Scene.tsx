import { type FC, type ReactNode, useLayoutEffect, useRef } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@Components/basics/layoutStyles';
import { useDialogStyles } from '@Components/overlays/DialogCard';
import Scrim from '@Components/overlays/Scrim';
import { type Frame, FrameContext } from '@Contexts/PaneContext';
import { usePaneWidth } from '@Hooks/usePaneWidth';
import { useReturnFocus } from '@Hooks/useReturnFocus';

import { navigationRef } from '../moves';
import { useRouteStyles } from '../styles';

const ROLES = { page: 'main', pane: 'complementary', dialog: 'dialog' } as const;

/** Takes what lies under a dialog out of reach of the keyboard and of screen readers. */
export const coveredProps = (isCovered: boolean): object => ({
  inert: isCovered,
  'aria-hidden': isCovered,
});

interface SceneProps {
  title: string | undefined;
  frame: Frame;
  isFirst: boolean;
  isShown: boolean;
  isCovered: boolean;
  children: ReactNode;
}

const Scene: FC<SceneProps> = ({ title, frame, isFirst, isShown, isCovered, children }) => {
  const styles = useRouteStyles();
  const dialogStyles = useDialogStyles();
  const width = usePaneWidth();
  const { top } = useSafeAreaInsets();
  const isDialog = frame === 'dialog';
  const scene = useRef<View>(null);
  // As a prop, each role would get its own HTML tag, and a resize would remount the screen.
  useLayoutEffect(() => {
    (scene.current as Partial<Element> | null)?.setAttribute?.('role', ROLES[frame]);
  }, [frame]);
  useReturnFocus(isFirst ? undefined : scene);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isDialog}
      {...coveredProps(isCovered)}
      style={[
        styles[frame],
        frame === 'pane' && { width },
        isDialog && { paddingTop: top },
        !isShown && LAYOUT.hidden,
      ]}
    >
      {isDialog && <Scrim onPress={navigationRef.goBack} />}
      <View
        ref={scene}
        tabIndex={-1}
        aria-label={title}
        aria-modal={isDialog || undefined}
        style={[styles.scene, isDialog ? [dialogStyles.card, styles.dialogCard] : LAYOUT.fill]}
      >
        <FrameContext value={frame}>{children}</FrameContext>
      </View>
    </KeyboardAvoidingView>
  );
};

export default Scene;
