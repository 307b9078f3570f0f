import type { FC } from 'react';
import { View } from 'react-native';

import { LIGHT_THEME_SWITCH } from '@Constants/strings/common';
import { RADIUS } from '@Constants/theme';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useTheme } from '@Contexts/ThemeProvider';
import { themedStyles } from '@Hooks/themedStyles';
import { attempt } from '@Services/feedback';
import { changeSettings } from '@Store/actions/settings';

import Icon from '../basics/Icon';
import { LAYOUT } from '../basics/layoutStyles';
import Touchable from '../basics/Touchable';

const ThemeSwitch: FC = () => {
  const styles = useStyles();
  const planner = usePlanner();
  const { isDark, text, quiet } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={LIGHT_THEME_SWITCH}
      aria-checked={!isDark}
      onPress={() => attempt(() => changeSettings(planner, { theme: isDark ? 'light' : 'dark' }))}
      style={styles.target}
    >
      <View style={styles.pill}>
        <View style={[LAYOUT.center, styles.side, isDark && styles.chosen]}>
          <Icon name="moon" size={16} color={isDark ? text : quiet} />
        </View>
        <View style={[LAYOUT.center, styles.side, !isDark && styles.chosen]}>
          <Icon name="sunny" size={16} color={isDark ? quiet : text} />
        </View>
      </View>
    </Touchable>
  );
};

const useStyles = themedStyles((theme) => ({
  target: { padding: 5, borderRadius: RADIUS.pill },
  pill: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.card,
  },
  side: { width: 29, height: 29, borderRadius: RADIUS.pill, overflow: 'hidden' },
  chosen: { backgroundColor: theme.background },
}));

export default ThemeSwitch;
