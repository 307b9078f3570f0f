import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import Icon from '@Components/basics/Icon';
import { LAYOUT } from '@Components/basics/layoutStyles';
import { RADIUS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { useSyncSummary } from '@Hooks/useSyncSummary';

interface StatusCardProps {
  cloudId?: string;
  caption: string;
  children?: ReactNode;
}

const StatusCard: FC<StatusCardProps> = ({ cloudId, caption, children }) => {
  const theme = useTheme();
  const { status, icon, isProblem } = useSyncSummary(cloudId);
  const tone = isProblem ? theme.goals.orange : theme.accent;
  return (
    <Card style={styles.card}>
      <View style={[LAYOUT.row, styles.heading]}>
        <View style={[LAYOUT.center, styles.badge, { backgroundColor: tone.tint }]}>
          <Icon name={icon} size={26} color={tone.text} />
        </View>
        <View style={LAYOUT.fill}>
          <AppText variant="heading" headingLevel={2}>
            {status}
          </AppText>
          <AppText variant="caption" quiet>
            {caption}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 12, padding: 14 },
  heading: { gap: 12 },
  badge: { width: 50, height: 50, borderRadius: RADIUS.pill },
});

export default StatusCard;
