import { type FC, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import Chip from '@Components/basics/Chip';
import { LAYOUT } from '@Components/basics/layoutStyles';
import GoalDot from '@Components/rings/GoalDot';
import { FORMS } from '@Constants/strings/common';
import { ToneProvider } from '@Contexts/ToneProvider';
import { useIsWide } from '@Hooks/useIsWide';
import { usePlannerState } from '@Hooks/usePlannerState';
import type { Goal } from '@Types/entities';

import { styles } from '../styles';

/** How much of the chips before the chosen one stays in view. */
const LEAD = 120;

interface GoalChoicesProps {
  chosen: Goal;
  onChoose(goal: Goal): void;
}

const GoalChoices: FC<GoalChoicesProps> = ({ chosen, onChoose }) => {
  const isWide = useIsWide();
  const strip = useRef<ScrollView>(null);
  const live = usePlannerState((state) => state.goals);
  const goals = live.includes(chosen) ? live : [...live, chosen];
  if (goals.length < 2) return null;

  const reveal = ({ nativeEvent }: LayoutChangeEvent): void =>
    strip.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - LEAD), animated: false });

  const chips = (
    <View role="radiogroup" aria-label={FORMS.goal} style={isWide ? LAYOUT.wrap : LAYOUT.row}>
      {goals.map((goal) => (
        <ToneProvider key={goal.id} color={goal.color}>
          <Chip
            label={goal.name}
            leading={<GoalDot color={goal.color} />}
            chosen={goal === chosen}
            onLayout={goal === chosen ? reveal : undefined}
            onPress={() => onChoose(goal)}
          />
        </ToneProvider>
      ))}
    </View>
  );

  return isWide ? (
    chips
  ) : (
    <ScrollView
      ref={strip}
      horizontal
      style={styles.choices}
      contentContainerStyle={styles.choicesContent}
    >
      {chips}
    </ScrollView>
  );
};

export default GoalChoices;
