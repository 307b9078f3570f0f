import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { WIDGET_NOTES } from '@Constants/strings/widget';
import { useTheme } from '@Contexts/ThemeProvider';
import type { WidgetNote } from '@Rules/widgetFace';
import type { WidgetSize } from '@Types/widget';

import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import { LAYOUT } from '../basics/layoutStyles';
import RingStack from '../rings/RingStack';
import { WIDGET_LOOKS } from './styles';

const ICONS = { allDone: 'checkmark', nothingPlanned: 'add', outOfDate: 'arrow-forward' } as const;

interface WidgetNoticeProps {
  note: WidgetNote;
  fraction: number;
  size: WidgetSize;
}

const WidgetNotice: FC<WidgetNoticeProps> = ({ note, fraction, size }) => {
  const { styles, noteRing } = WIDGET_LOOKS[size];
  const tone = useTheme().accent;
  return (
    <View style={[LAYOUT.fill, LAYOUT.center]}>
      <View style={{ marginBottom: noteRing / 6 }}>
        <RingStack rings={[{ key: note, tone, fraction }]} size={noteRing} stroke={noteRing / 8} />
        <View style={[StyleSheet.absoluteFill, LAYOUT.center]}>
          <Icon name={ICONS[note]} size={noteRing / 2} color={tone.text} />
        </View>
      </View>
      <AppText centered style={styles.heading}>
        {WIDGET_NOTES[note].title}
      </AppText>
      <AppText centered quiet style={styles.small}>
        {WIDGET_NOTES[note].line}
      </AppText>
    </View>
  );
};

export default WidgetNotice;
