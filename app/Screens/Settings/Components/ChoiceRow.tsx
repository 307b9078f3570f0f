import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import type { IconName } from '@Components/basics/Icon';
import { LAYOUT } from '@Components/basics/layoutStyles';
import ListRow from '@Components/basics/ListRow';
import MenuItem from '@Components/overlays/MenuItem';
import Sheet from '@Components/overlays/Sheet';
import { usePlanner } from '@Contexts/PlannerProvider';
import { usePlannerState } from '@Hooks/usePlannerState';
import { attempt } from '@Services/feedback';
import { changeSettings } from '@Store/actions/settings';
import type { Settings } from '@Types/settings';

interface ChoiceRowProps<Name extends keyof Settings> {
  setting: Name;
  icon: IconName;
  title: string;
  note?: string;
  choices: readonly Settings[Name][];
  nameOf(choice: Settings[Name]): string;
}

const ChoiceRow = <Name extends keyof Settings>({
  setting,
  icon,
  title,
  note,
  choices,
  nameOf,
}: ChoiceRowProps<Name>): ReactNode => {
  const planner = usePlanner();
  const value = usePlannerState((state) => state.settings[setting]);
  const [isChoosing, setIsChoosing] = useState(false);
  const choose = (choice: Settings[Name]): void => {
    setIsChoosing(false);
    void attempt(() => changeSettings(planner, { [setting]: choice }));
  };
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={nameOf(value)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={title} onClose={() => setIsChoosing(false)}>
          {note !== undefined && <AppText quiet>{note}</AppText>}
          <View role="radiogroup" aria-label={title} style={LAYOUT.stack}>
            {choices.map((choice) => (
              <MenuItem
                key={choice}
                title={nameOf(choice)}
                chosen={choice === value}
                onPress={() => choose(choice)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
};

export default ChoiceRow;
