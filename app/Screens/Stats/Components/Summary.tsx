import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import Icon from '@Components/basics/Icon';
import { LAYOUT } from '@Components/basics/layoutStyles';
import RingStack from '@Components/rings/RingStack';
import { COMMON } from '@Constants/strings/common';
import { STATS } from '@Constants/strings/stats';
import { useTheme } from '@Contexts/ThemeProvider';
import type { MonthStats } from '@Rules/stats';
import { firstDayOf, spellDay } from '@Utils/days';
import { durationName } from '@Utils/durationNames';

import { styles } from '../styles';

interface SummaryProps {
  stats: MonthStats;
  isRoomy: boolean;
}

const Summary: FC<SummaryProps> = ({ stats, isRoomy }) => {
  const { accent } = useTheme();
  const { done, total, rate, rateSoFar, rateChange, seconds, before } = stats;
  const monthBefore = spellDay(firstDayOf(before.month), 'MMMM');
  const headline = isRoomy ? 'title' : 'strong';
  const detail = isRoomy ? 'label' : 'caption';
  const ring = { key: 'rate', tone: accent, fraction: total > 0 ? done / total : 0 };

  return (
    <Card style={[styles.summary, isRoomy && styles.roomySummary]}>
      <View accessible role="img" aria-label={STATS.rateName(rate)}>
        <RingStack rings={[ring]} size={isRoomy ? 148 : 104} stroke={isRoomy ? 15 : 11} />
        <View style={[StyleSheet.absoluteFill, LAYOUT.center]}>
          {/* Large already, and it has to stay within the ring. */}
          <AppText variant="title" allowFontScaling={false} style={{ fontSize: isRoomy ? 36 : 26 }}>
            {STATS.percent(rate)}
          </AppText>
        </View>
      </View>
      <View style={styles.facts}>
        <View>
          <AppText variant={headline}>
            {total > 0 ? COMMON.progress(done, total) : STATS.noTasks}
          </AppText>
          {stats.isCurrent && rateSoFar !== null && (
            <AppText variant={detail} quiet>
              {STATS.dueSoFar(rateSoFar)}
            </AppText>
          )}
          {rateChange !== null && (
            <View style={styles.trend}>
              <AppText variant={detail} quiet style={LAYOUT.shrink}>
                {STATS.change(rateChange, monthBefore)}
              </AppText>
              {rateChange !== 0 && (
                <Icon
                  name={rateChange > 0 ? 'trending-up' : 'trending-down'}
                  size={16}
                  color={accent.text}
                />
              )}
            </View>
          )}
        </View>
        <View>
          <AppText variant={detail} quiet>
            <AppText variant={headline}>{durationName(seconds)}</AppText> {STATS.onTimer}
          </AppText>
          {before.seconds > 0 && (
            <AppText variant={detail} quiet>
              {STATS.timeBefore(durationName(before.seconds), monthBefore)}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
};

export default Summary;
