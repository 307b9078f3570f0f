import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FIXED_COLORS, RADIUS, SIZE } from '@Constants/theme';
import { themedStyles } from '@Hooks/themedStyles';

import AppText from './AppText';
import { LAYOUT } from './layoutStyles';
import Touchable from './Touchable';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

const Segments = <Value extends string>(props: SegmentsProps<Value>): ReactNode => {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const chosen = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={chosen}
            onPress={() => props.onChange(value)}
            style={[LAYOUT.center, styles.segment, chosen && styles.chosen]}
          >
            <AppText variant="label" centered color={chosen ? FIXED_COLORS.onFill : undefined}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.field, backgroundColor: theme.card },
  segment: {
    flex: 1,
    minHeight: SIZE.target,
    borderRadius: RADIUS.field,
    borderWidth: 3,
    borderColor: theme.card,
  },
  chosen: { backgroundColor: FIXED_COLORS.selection },
}));

export default Segments;
