import type { FC } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COMMON } from '@Constants/strings/common';
import { useTheme } from '@Contexts/ThemeProvider';

import FadeIn from './FadeIn';

// Most reads end within a frame or two, and a spinner that only flickers is worse than none.
const PATIENCE_MS = 150;

const Loading: FC = () => (
  <FadeIn delay={PATIENCE_MS} style={styles.place}>
    <ActivityIndicator aria-label={COMMON.loading} color={useTheme().quiet} />
  </FadeIn>
);

const styles = StyleSheet.create({ place: { padding: 24 } });

export default Loading;
