import type { FC } from 'react';
import { View } from 'react-native';

import ListRow from '@Components/basics/ListRow';
import { D_DAYS } from '@Constants/strings/dDays';
import { useTheme } from '@Contexts/ThemeProvider';

import { styles } from '../styles';

interface PinnedSwitchProps {
  value: boolean;
  onChange(pinned: boolean): void;
}

const PinnedSwitch: FC<PinnedSwitchProps> = ({ value, onChange }) => {
  const { quiet } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={D_DAYS.pinned}
      aria-checked={value}
      icon={value ? 'bookmark' : 'bookmark-outline'}
      title={D_DAYS.pinned}
      subtitle={D_DAYS.pinnedLine}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value ? styles.trackOn : { borderColor: quiet }]}>
          <View style={[styles.knob, value ? styles.knobOn : { backgroundColor: quiet }]} />
        </View>
      }
    />
  );
};

export default PinnedSwitch;
