import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@Constants/theme';
import { useTone } from '@Contexts/ToneProvider';

import Emblem from '../rings/Emblem';
import AppText from './AppText';
import Button from './Button';
import Icon, { type IconName } from './Icon';
import { LAYOUT } from './layoutStyles';

interface EmptyStateProps {
  title: string;
  line: string;
  /** Drawn inside an empty ring. Without it the app's own three rings are drawn. */
  icon?: IconName;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

const EmptyState: FC<EmptyStateProps> = ({ title, line, icon, action, children }) => {
  const tone = useTone();
  return (
    <View style={[LAYOUT.center, styles.place]}>
      {icon ? (
        <View style={[LAYOUT.center, styles.ring, { borderColor: tone.track }]}>
          <Icon name={icon} size={36} color={tone.text} />
        </View>
      ) : (
        <Emblem size={132} />
      )}
      <AppText variant="heading" headingLevel={2} centered style={[styles.text, styles.apart]}>
        {title}
      </AppText>
      <AppText quiet centered style={styles.text}>
        {line}
      </AppText>
      {action && <Button {...action} style={[styles.action, styles.apart]} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  place: { flexGrow: 1, gap: 8, paddingHorizontal: 16, paddingVertical: 28 },
  ring: { width: 96, height: 96, borderRadius: RADIUS.pill, borderWidth: 10 },
  text: { width: '100%', maxWidth: 300 },
  apart: { marginTop: 14 },
  action: { minWidth: 190, maxWidth: '100%', borderRadius: RADIUS.pill },
});

export default EmptyState;
