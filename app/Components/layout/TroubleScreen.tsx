import type { ComponentProps, FC } from 'react';
import { ScrollView } from 'react-native';

import { themedStyles } from '@Hooks/themedStyles';

import EmptyState from '../basics/EmptyState';

const TroubleScreen: FC<ComponentProps<typeof EmptyState>> = (props) => {
  const styles = useStyles();
  return (
    <ScrollView role="alert" style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState icon="alert" {...props} />
    </ScrollView>
  );
};

const useStyles = themedStyles((theme) => ({
  screen: { backgroundColor: theme.background },
  content: { flexGrow: 1 },
}));

export default TroubleScreen;
