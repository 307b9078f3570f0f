import type { FC } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Touchable from '@Components/basics/Touchable';
import { useTheme } from '@Contexts/ThemeProvider';

import type { Offer } from '../hooks/useCarryOver';
import { useTodayStyles } from '../styles';

interface OfferButtonsProps {
  offers: readonly Offer[];
  isBusy: boolean;
  run(work: Offer['onPress']): unknown;
}

const OfferButtons: FC<OfferButtonsProps> = ({ offers, isBusy, run }) => {
  const styles = useTodayStyles();
  const { accent } = useTheme();
  return (
    <View style={[LAYOUT.wrap, styles.pastDueButtons]}>
      {offers.map(({ title, subtitle, onPress }) => (
        <Touchable
          key={title}
          disabled={isBusy}
          onPress={() => run(onPress)}
          style={styles.captioned}
        >
          <AppText variant="label" centered color={accent.text}>
            {title}
          </AppText>
          <AppText variant="tiny" centered quiet>
            {subtitle}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

export default OfferButtons;
