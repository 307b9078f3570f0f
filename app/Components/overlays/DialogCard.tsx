import type { FC } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS, RADIUS, SIZE } from '@Constants/theme';
import { themedStyles } from '@Hooks/themedStyles';

import FadeIn from '../basics/FadeIn';
import { LAYOUT } from '../basics/layoutStyles';
import type { OverlayProps } from './Overlay';
import OverlayTitle from './OverlayTitle';
import Scrim from './Scrim';

const DialogCard: FC<OverlayProps> = ({ title, onClose, children }) => {
  const styles = useDialogStyles();
  const { top } = useSafeAreaInsets();
  return (
    <FadeIn style={LAYOUT.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[LAYOUT.fill, LAYOUT.center, { paddingTop: top }]}
      >
        <Scrim onPress={onClose} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.card}
          contentContainerStyle={styles.content}
        >
          <OverlayTitle title={title} onClose={onClose} />
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </FadeIn>
  );
};

export const useDialogStyles = themedStyles((theme) => ({
  card: {
    flexGrow: 0,
    width: '92%',
    maxWidth: 420,
    maxHeight: '88%',
    borderRadius: RADIUS.overlay,
    backgroundColor: theme.background,
    boxShadow: FIXED_COLORS.shadow,
  },
  content: { gap: SIZE.gap, padding: 16, paddingTop: 10 },
}));

export default DialogCard;
