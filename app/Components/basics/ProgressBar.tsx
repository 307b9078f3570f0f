import type { FC } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@Constants/theme';
import { themedStyles } from '@Hooks/themedStyles';

import AppText from './AppText';
import { LAYOUT } from './layoutStyles';

interface ProgressBarProps {
  label: string;
  done: number;
  total: number;
}

const ProgressBar: FC<ProgressBarProps> = ({ label, done, total }) => {
  const styles = useStyles();
  const percent = total > 0 ? Math.round((100 * done) / total) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={LAYOUT.stack}
    >
      <AppText variant="caption" quiet>
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: theme.accent.track },
  bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: theme.accent.ring },
}));

export default ProgressBar;
