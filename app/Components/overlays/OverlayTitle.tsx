import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON } from '@Constants/strings/common';
import { useTheme } from '@Contexts/ThemeProvider';

import AppText from '../basics/AppText';
import IconButton from '../basics/IconButton';
import { LAYOUT } from '../basics/layoutStyles';
import type { OverlayProps } from './Overlay';

const OverlayTitle: FC<Omit<OverlayProps, 'children'>> = ({ title, onClose }) => (
  <View style={LAYOUT.row}>
    <AppText variant="heading" headingLevel={2} style={LAYOUT.fill}>
      {title}
    </AppText>
    <IconButton
      icon="close"
      label={COMMON.close}
      color={useTheme().quiet}
      onPress={onClose}
      style={styles.close}
    />
  </View>
);

const styles = StyleSheet.create({ close: { marginRight: -5 } });

export default OverlayTitle;
