import { type FC, useState } from 'react';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import Icon from '@Components/basics/Icon';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Touchable from '@Components/basics/Touchable';
import { CARRY_OVER } from '@Constants/strings/today';
import { useTheme } from '@Contexts/ThemeProvider';
import { useBusy } from '@Hooks/useBusy';
import { useView } from '@Hooks/useView';
import type { Day } from '@Types/time';

import { useCarryOver } from '../hooks/useCarryOver';
import { useTodayStyles } from '../styles';
import OfferButtons from './OfferButtons';
import PastDueList from './PastDueList';

interface PastDueCardProps {
  day: Day;
}

const PastDueCard: FC<PastDueCardProps> = ({ day }) => {
  const styles = useTodayStyles();
  const { quiet } = useTheme();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const [isBusy, run] = useBusy();
  const carry = useCarryOver(day);
  const isExpected = useView((views) => !carry && views.hasSeenPastDue());

  // Holding the card's place keeps the tasks below from jumping under a finger when it arrives.
  if (isExpected) {
    return (
      <Card aria-busy style={[LAYOUT.center, styles.pastDuePlace]}>
        <AppText quiet>{CARRY_OVER.counting}</AppText>
      </Card>
    );
  }
  if (!carry?.pastDue.length) return null;

  return (
    <Card style={styles.pastDue}>
      <Touchable
        aria-expanded={isUnfolded}
        onPress={() => setIsUnfolded(!isUnfolded)}
        style={[LAYOUT.row, styles.pastDueHeading]}
      >
        <AppText style={LAYOUT.fill}>{CARRY_OVER.heading(carry.pastDue.length)}</AppText>
        <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} color={quiet} />
      </Touchable>
      <OfferButtons offers={carry.offers} isBusy={isBusy} run={run} />
      {isUnfolded && <PastDueList tasks={carry.pastDue} isBusy={isBusy} run={run} />}
    </Card>
  );
};

export default PastDueCard;
