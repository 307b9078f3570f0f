import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Touchable from '@Components/basics/Touchable';
import { PINNED_D_DAYS_SHOWN } from '@Constants/limits';
import { RADIUS } from '@Constants/theme';
import { useTone } from '@Contexts/ToneProvider';
import { themedStyles } from '@Hooks/themedStyles';
import { usePlannerState } from '@Hooks/usePlannerState';
import { useTextWidth } from '@Hooks/useTextWidth';
import { useToday } from '@Hooks/useToday';
import { dDayLabel, pinnedDDays } from '@Rules/dDays';

const NARROWEST_CARD = 90;

const PinnedDDays: FC = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const tone = useTone();
  const today = useToday();
  const dDays = usePlannerState((state) => state.dDays);
  const flexBasis = useTextWidth(NARROWEST_CARD);
  const shown = pinnedDDays(dDays, today).slice(0, PINNED_D_DAYS_SHOWN);
  if (shown.length === 0) return null;

  return (
    <View style={LAYOUT.wrap}>
      {shown.map(({ id, title, targetDate }) => {
        const label = dDayLabel(targetDate, today);
        return (
          <Touchable
            key={id}
            aria-label={`${label} ${title}`}
            onPress={() => navigation.navigate('DDays')}
            style={[styles.card, { flexBasis }]}
          >
            <AppText variant="heading" color={tone.text}>
              {label}
            </AppText>
            <AppText variant="caption" quiet numberOfLines={2}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  card: {
    flexGrow: 1,
    paddingLeft: 12,
    paddingRight: 6,
    paddingVertical: 9,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
}));

export default PinnedDDays;
