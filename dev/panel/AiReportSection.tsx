import { type FC, useState } from 'react';
import { View } from 'react-native';

import Chip from '@Components/basics/Chip';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Section from '@Components/basics/Section';

import { devDevice } from '../device';
import type { ModelBehaviour } from '../standIns/aiReport';

const TITLE = 'AI model';

const BEHAVIOURS: Record<string, ModelBehaviour> = {
  Unavailable: 'unavailable',
  Answer: 'answer',
  Fail: 'fail',
  Hang: 'hang',
};

const AiReportSection: FC = () => {
  const { aiReport } = devDevice;
  const [chosen, setChosen] = useState(aiReport.behaviour);
  const choose = (behaviour: ModelBehaviour): void => {
    aiReport.behave(behaviour);
    setChosen(behaviour);
    // A real model is switched on outside the app, which asks again on coming back to the front.
    document.dispatchEvent(new Event('visibilitychange'));
  };
  return (
    <Section title={TITLE}>
      <View role="radiogroup" aria-label={TITLE} style={LAYOUT.wrap}>
        {Object.entries(BEHAVIOURS).map(([label, behaviour]) => (
          <Chip
            key={label}
            label={label}
            chosen={behaviour === chosen}
            onPress={() => choose(behaviour)}
          />
        ))}
      </View>
    </Section>
  );
};

export default AiReportSection;
