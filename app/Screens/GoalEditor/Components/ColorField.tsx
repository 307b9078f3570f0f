import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import Icon from '@Components/basics/Icon';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Touchable from '@Components/basics/Touchable';
import Field from '@Components/forms/Field';
import { GOAL_COLORS } from '@Constants/goalColors';
import { COLOR_NAMES, GOALS } from '@Constants/strings/goals';
import { RADIUS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import type { GoalColor } from '@Types/entities';

interface ColorFieldProps {
  value: GoalColor;
  onChange(color: GoalColor): void;
}

const ColorField: FC<ColorFieldProps> = ({ value, onChange }) => {
  const { goals } = useTheme();
  return (
    <Field label={GOALS.color}>
      <Card role="radiogroup" aria-label={GOALS.color} style={styles.grid}>
        {GOAL_COLORS.map((color) => {
          const { ring, onFill } = goals[color];
          const chosen = color === value;
          return (
            <Touchable
              key={color}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(color)}
              style={styles.choice}
            >
              <View
                style={[
                  LAYOUT.center,
                  styles.swatch,
                  { borderColor: ring },
                  chosen && { backgroundColor: ring },
                ]}
              >
                {chosen && <Icon name="checkmark" size={24} color={onFill} />}
              </View>
              <AppText variant="caption" quiet={!chosen}>
                {COLOR_NAMES[color]}
              </AppText>
            </Touchable>
          );
        })}
      </Card>
    </Field>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 6 },
  choice: {
    flexGrow: 1,
    minWidth: '24%',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
  },
  swatch: { width: 42, height: 42, borderRadius: RADIUS.pill, borderWidth: 7 },
});

export default ColorField;
