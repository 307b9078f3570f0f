import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '@Constants/theme';

interface ScrimProps {
  onPress(): void;
}

/** Not a button: the keyboard and screen readers use the close button instead. */
const Scrim: FC<ScrimProps> = ({ onPress }) => (
  <View
    aria-hidden
    onStartShouldSetResponder={() => true}
    onResponderRelease={() => onPress()}
    style={[StyleSheet.absoluteFill, styles.scrim]}
  />
);

const styles = StyleSheet.create({ scrim: { backgroundColor: FIXED_COLORS.scrim } });

export default Scrim;
