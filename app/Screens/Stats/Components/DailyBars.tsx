import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import Icon from '@Components/basics/Icon';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Touchable from '@Components/basics/Touchable';
import { Path, Svg, Text } from '@Components/rings/drawing';
import { STATS } from '@Constants/strings/stats';
import { FONTS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { useNearestCell } from '@Hooks/useNearestCell';
import { useToday } from '@Hooks/useToday';
import type { MonthStats } from '@Rules/stats';
import { fullDayName, shortDayName } from '@Utils/dayNames';
import { dayOfMonth, firstDayOf } from '@Utils/days';

import { styles } from '../styles';

const ROOM_FOR_COUNTS = 17;
const NUMBERED_DAYS = [1, 5, 10, 15, 20, 25, 30];
const NUMBER_WIDTH = 34;

interface DailyBarsProps {
  stats: MonthStats;
  width: number;
  height: number;
}

const DailyBars: FC<DailyBarsProps> = ({ stats, width, height }) => {
  const { month, days, bestDay, isCurrent } = stats;
  const navigation = useNavigation();
  const theme = useTheme();
  const today = useToday();
  const step = width / days.length;

  const barName = (index: number, dayName: typeof fullDayName): string => {
    const { day = today, done = 0 } = days[index] ?? {};
    // Named from within its own year, which the month selector shows already.
    return STATS.bar(dayName(day, day), done);
  };
  const openDay = (index: number): void => {
    const day = days[index]?.day;
    const params = { day: day === today ? undefined : day };
    navigation.navigate('Tabs', { screen: 'Today', params }, { pop: true });
  };
  const { cell, props } = useNearestCell({
    count: days.length,
    initial: dayOfMonth(isCurrent ? today : (bestDay?.day ?? firstDayOf(month))) - 1,
    touchPointsFirst: true,
    cellAt: (x) => x / step,
    describe: (index) => barName(index, fullDayName),
    onOpen: openDay,
  });

  const hasCounts = step >= ROOM_FOR_COUNTS;
  const thickness = step * 0.62;
  const floor = height - 3;
  const unit = (floor - (hasCounts ? 22 : 4)) / (bestDay?.done ?? 1);
  const places = days.map(({ done }, index) => ({
    done,
    middle: (index + 0.5) * step,
    top: floor - Math.max(7, done * unit),
  }));
  const bars = places.filter(({ done }) => done > 0);
  // All bars are one path. Each is drawn too small, and a thick stroke rounds it out.
  const corner = Math.min(3, thickness * 0.45);
  const half = thickness / 2 - corner;
  const outlines = bars.map(
    ({ middle, top }) =>
      `M${middle - half} ${top + corner}h${2 * half}V${floor - corner}h${-2 * half}z`,
  );
  const dashes = places
    .filter(({ done }) => done === 0)
    .map(({ middle }) => `M${middle - thickness / 2 + 1} ${floor - 1}h${thickness - 2}`);

  return (
    <Card style={styles.chart}>
      <View style={styles.chartHeading}>
        <AppText variant="strong" headingLevel={2} style={LAYOUT.shrink}>
          {STATS.doneEachDay}
        </AppText>
        <Touchable onPress={() => openDay(cell)} style={styles.reading}>
          <AppText variant="caption" quiet style={LAYOUT.shrink}>
            {barName(cell, shortDayName)}
          </AppText>
          <Icon name="chevron-forward" size={14} color={theme.quiet} />
        </Touchable>
      </View>
      <Touchable aria-label={STATS.doneEachDay} {...props} style={styles.bars}>
        <View style={styles.passive}>
          <Svg aria-hidden width={width} height={height}>
            <Path
              d={`M${(cell + 0.5) * step} 0V${floor}`}
              stroke={theme.accent.ring}
              strokeDasharray="2 4"
            />
            <Path
              d={dashes.join('')}
              stroke={theme.quiet}
              strokeOpacity={0.45}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
            <Path
              d={outlines.join('')}
              fill={theme.accent.ring}
              stroke={theme.accent.ring}
              strokeWidth={2 * corner}
              strokeLinejoin="round"
            />
            {hasCounts &&
              bars.map(({ middle, top, done }) => (
                <Text
                  key={middle}
                  x={middle}
                  y={top - 6}
                  textAnchor="middle"
                  fontFamily={FONTS.medium}
                  fontSize={12}
                  fill={theme.quiet}
                >
                  {done}
                </Text>
              ))}
          </Svg>
        </View>
      </Touchable>
      <View aria-hidden style={styles.axis}>
        {NUMBERED_DAYS.filter((day) => day <= days.length).map((day, index) => (
          <AppText
            key={day}
            variant="tiny"
            quiet
            centered
            style={{ width: NUMBER_WIDTH, left: (day - 0.5) * step - (index + 0.5) * NUMBER_WIDTH }}
          >
            {day}
          </AppText>
        ))}
      </View>
    </Card>
  );
};

export default DailyBars;
