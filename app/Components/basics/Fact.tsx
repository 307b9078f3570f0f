import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@Contexts/ThemeProvider';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { LAYOUT } from './layoutStyles';

interface FactProps {
  icon: IconName;
  text?: string;
  /** What a screen reader says, where the icon carries part of the meaning. */
  label?: string;
}

/** A small quiet detail beside a task, such as its reminder time. */
const Fact: FC<FactProps> = ({ icon, text, label }) => (
  <View {...(label && { role: 'img', 'aria-label': label })} style={styles.fact}>
    <Icon name={icon} size={14} color={useTheme().quiet} />
    {text !== undefined && (
      <AppText variant="caption" quiet style={LAYOUT.shrink}>
        {text}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
});

export default Fact;
