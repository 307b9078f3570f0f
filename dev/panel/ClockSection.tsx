import { type FC, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import Chip from '@Components/basics/Chip';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Section from '@Components/basics/Section';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { spellWallTime, wallTimeAt } from '@Utils/wallClock';

import { devDevice } from '../device';

const MOVES = {
  '+2 minutes': 2 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
  '−1 day': -DAY_MS,
};

const ClockSection: FC = () => {
  const { clock } = devDevice;
  const now = useSyncExternalStore(clock.onMinute, () => wallTimeAt(clock.now()));
  return (
    <Section title={`Clock: ${spellWallTime(now)}`}>
      <View style={LAYOUT.wrap}>
        {Object.entries(MOVES).map(([label, milliseconds]) => (
          <Chip key={label} label={label} onPress={() => clock.move(milliseconds)} />
        ))}
        <Chip label="Real time" onPress={clock.reset} />
      </View>
    </Section>
  );
};

export default ClockSection;
