import type { FC } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Button from '@Components/basics/Button';
import Card from '@Components/basics/Card';
import EmptyState from '@Components/basics/EmptyState';
import Icon from '@Components/basics/Icon';
import { LAYOUT } from '@Components/basics/layoutStyles';
import StackScreen from '@Components/layout/StackScreen';
import { SCREEN_NAMES } from '@Constants/strings/common';
import { REPORT } from '@Constants/strings/report';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useTheme } from '@Contexts/ThemeProvider';
import { showToast } from '@Services/feedback';
import type { ScreenProps } from '@Types/navigation';
import { monthName } from '@Utils/dayNames';

import { useReport } from './hooks/useReport';

const Report: FC<ScreenProps<'Report'>> = ({ route }) => {
  const { month } = route.params;
  const { shell } = usePlanner().device;
  const { accent } = useTheme();
  const { result, writeAgain } = useReport(month);

  if (result && result.outcome !== 'written') {
    const hasFailed = result.outcome === 'failed';
    return (
      <StackScreen title={SCREEN_NAMES.report}>
        <View role={hasFailed ? 'alert' : 'status'} style={styles.place}>
          <EmptyState
            {...REPORT[result.outcome]}
            icon={hasFailed ? 'alert' : 'sparkles'}
            action={hasFailed ? { label: REPORT.retry, onPress: writeAgain } : undefined}
          />
        </View>
      </StackScreen>
    );
  }

  const copy = (text: string): Promise<void> =>
    shell.copyText(text).then(
      () => showToast({ message: REPORT.copied }),
      () => showToast({ message: REPORT.notCopied, isProblem: true }),
    );

  return (
    <StackScreen
      title={SCREEN_NAMES.report}
      footer={
        <>
          <Button
            grow
            kind="plain"
            icon="refresh"
            label={REPORT.regenerate}
            onPress={writeAgain}
            style={styles.button}
          />
          <Button
            grow
            icon="copy-outline"
            label={REPORT.copy}
            disabled={!result}
            onPress={() => result && copy(result.text)}
            style={styles.button}
          />
        </>
      }
    >
      <Card style={styles.card}>
        <View style={LAYOUT.row}>
          <Icon name="sparkles" color={accent.text} />
          <AppText variant="heading" headingLevel={2} style={LAYOUT.shrink}>
            {monthName(month)}
          </AppText>
        </View>
        <View aria-live="polite" style={LAYOUT.row}>
          {!result && <ActivityIndicator aria-hidden color={accent.text} />}
          <AppText selectable quiet={!result} style={LAYOUT.fill}>
            {result?.text ?? REPORT.writing}
          </AppText>
        </View>
      </Card>
      <AppText variant="caption" quiet style={styles.origin}>
        {REPORT.origin}
      </AppText>
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  place: { flexGrow: 1 },
  card: { gap: 14, padding: 18 },
  origin: { paddingHorizontal: 18, paddingTop: 4 },
  // With large text each button takes a row, so that no word is broken.
  button: { flexBasis: 'auto', minWidth: 160 },
});

export default Report;
