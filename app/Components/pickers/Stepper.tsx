import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';

import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import IconButton from '../basics/IconButton';
import { LAYOUT } from '../basics/layoutStyles';
import Touchable from '../basics/Touchable';

interface StepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep(direction: 1 | -1): void;
  onTitlePress?(): void;
  /** Stands just before the arrows. */
  children?: ReactNode;
}

/** A day's, month's or year's name with square arrows at the right. */
const Stepper: FC<StepperProps> = ({
  title,
  previousLabel,
  nextLabel,
  onStep,
  onTitlePress,
  children,
}) => {
  const { quiet } = useTheme();
  const name = (
    <AppText variant="heading" aria-live="polite" style={LAYOUT.shrink}>
      {title}
    </AppText>
  );
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        {onTitlePress ? (
          <Touchable onPress={onTitlePress} style={styles.title}>
            {name}
            <Icon name="chevron-down" size={15} color={quiet} />
          </Touchable>
        ) : (
          name
        )}
        {children}
      </View>
      <IconButton boxed icon="chevron-back" label={previousLabel} onPress={() => onStep(-1)} />
      <IconButton boxed icon="chevron-forward" label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
};

const styles = StyleSheet.create({
  // Only the words wrap, so the arrows stay under the finger whatever the next name's length.
  bar: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -5 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: SIZE.target,
  },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    minHeight: SIZE.target,
    marginLeft: -6,
    paddingHorizontal: 6,
    borderRadius: RADIUS.field,
  },
});

export default Stepper;
