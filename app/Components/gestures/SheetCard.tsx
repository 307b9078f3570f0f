import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { FC } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE } from '@Constants/theme';
import { themedStyles } from '@Hooks/themedStyles';

import type { OverlayProps } from '../overlays/Overlay';
import OverlayTitle from '../overlays/OverlayTitle';

const SLIDE = { duration: 220 };

const Backdrop: FC<BottomSheetBackdropProps> = (props) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.55} />
);

// The library's own handle and background announce themselves as sliders.
const Handle: FC = () => <View style={useStyles().handle} />;

const Background: FC<BottomSheetBackgroundProps> = ({ style }) => (
  <View style={[style, useStyles().background]} />
);

const SheetCard: FC<OverlayProps> = ({ title, onClose, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <GestureHandlerRootView>
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        maxDynamicContentSize={height - insets.top - SIZE.target}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + 16 }]}>
            <OverlayTitle title={title} onClose={onClose} />
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
};

const useStyles = themedStyles((theme) => ({
  background: {
    borderTopLeftRadius: RADIUS.overlay,
    borderTopRightRadius: RADIUS.overlay,
    backgroundColor: theme.background,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    marginBottom: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.quiet,
  },
  content: { gap: SIZE.gap, paddingHorizontal: 14 },
}));

export default SheetCard;
