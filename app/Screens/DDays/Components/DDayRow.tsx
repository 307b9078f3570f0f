import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import IconButton from '@Components/basics/IconButton';
import Touchable from '@Components/basics/Touchable';
import { D_DAYS } from '@Constants/strings/dDays';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useTheme } from '@Contexts/ThemeProvider';
import { useTextWidth } from '@Hooks/useTextWidth';
import { useToday } from '@Hooks/useToday';
import { dDayLabel } from '@Rules/dDays';
import { attempt } from '@Services/feedback';
import { editDDay } from '@Store/actions/dDays';
import type { DDay } from '@Types/entities';
import { shortDayName } from '@Utils/dayNames';

import { styles } from '../styles';

interface DDayRowProps {
  dDay: DDay;
}

const DDayRow: FC<DDayRowProps> = ({ dDay }) => {
  const { id, title, targetDate, pinned } = dDay;
  const planner = usePlanner();
  const navigation = useNavigation();
  const { accent, quiet } = useTheme();
  const today = useToday();
  const columnWidth = useTextWidth(72);
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('DDayEditor', { dDayId: id })}
        style={styles.body}
      >
        <AppText variant="heading" color={accent.text} style={{ minWidth: columnWidth }}>
          {dDayLabel(targetDate, today)}
        </AppText>
        <View style={[styles.words, { flexBasis: columnWidth }]}>
          <AppText>{title}</AppText>
          <AppText variant="caption" quiet>
            {shortDayName(targetDate, today)}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        role="switch"
        aria-checked={pinned}
        label={D_DAYS.pin(title)}
        icon={pinned ? 'bookmark' : 'bookmark-outline'}
        color={pinned ? accent.text : quiet}
        onPress={() => attempt(() => editDDay(planner, dDay, { pinned: !pinned }))}
      />
    </Card>
  );
};

export default DDayRow;
