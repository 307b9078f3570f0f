import { memo } from 'react';
import { Platform, View } from 'react-native';

import { FIXED_COLORS, RADIUS } from '@Constants/theme';
import { themedStyles } from '@Hooks/themedStyles';

import AppText from '../basics/AppText';
import { LAYOUT } from '../basics/layoutStyles';
import { crampedText } from '../basics/typography';

const LARGE_NUMBER = crampedText(16.5, 1.6);

/** A button is "selected" to a phone's screen reader, but can only be "pressed" in a browser. */
export const chosenDayProps = (chosen: boolean): object => ({
  [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: chosen,
});

interface DayNumberProps {
  number: number;
  size: number;
  chosen?: boolean;
  isToday?: boolean;
  quiet?: boolean;
}

const DayNumber = memo(function DayNumber(props: DayNumberProps) {
  const { number, size, chosen, isToday, quiet } = props;
  const styles = useStyles();
  return (
    <View
      style={[
        LAYOUT.center,
        styles.disc,
        { minWidth: size, minHeight: size },
        chosen ? styles.chosen : isToday && styles.today,
      ]}
    >
      <AppText
        {...(size < 28 ? { variant: 'caption' } : LARGE_NUMBER)}
        quiet={quiet}
        color={chosen ? FIXED_COLORS.onFill : undefined}
      >
        {number}
      </AppText>
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  disc: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  chosen: { backgroundColor: FIXED_COLORS.selection },
  today: { borderWidth: 1.5, borderColor: theme.accent.ring },
}));

export default DayNumber;
