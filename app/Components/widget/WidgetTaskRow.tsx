import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import type { WidgetSize, WidgetTask } from '@Types/widget';

import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import { LAYOUT } from '../basics/layoutStyles';
import Touchable from '../basics/Touchable';
import { WIDGET_LOOKS } from './styles';

interface WidgetTaskRowProps {
  task: WidgetTask;
  size: WidgetSize;
  isTicked: boolean;
  onCheckOff(task: WidgetTask): unknown;
}

const WidgetTaskRow: FC<WidgetTaskRowProps> = ({ task, size, isTicked, onCheckOff }) => {
  const { styles, ring } = WIDGET_LOOKS[size];
  const tone = useTheme().goals[task.color];
  const isCard = size === 'window';
  return (
    <View style={[styles.row, isCard && [ownStyles.card, { backgroundColor: tone.tint }]]}>
      <Touchable
        role="checkbox"
        aria-label={task.title}
        aria-checked={isTicked}
        onPress={() => onCheckOff(task)}
        style={[LAYOUT.center, styles.lead]}
      >
        <View
          style={[
            LAYOUT.center,
            styles.box,
            { borderColor: tone.ring },
            isTicked && { backgroundColor: tone.ring },
          ]}
        >
          {isTicked && <Icon name="checkmark" size={ring - 4} color={tone.onFill} />}
        </View>
      </Touchable>
      <AppText
        numberOfLines={isCard ? undefined : 1}
        style={[styles.title, isCard && ownStyles.cardTitle]}
      >
        {task.title}
      </AppText>
    </View>
  );
};

const ownStyles = StyleSheet.create({
  card: { marginBottom: 6, borderRadius: RADIUS.card },
  cardTitle: { paddingVertical: 6 },
});

export default WidgetTaskRow;
