import type { FC } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import { LAYOUT } from '@Components/basics/layoutStyles';
import { YEAR } from '@Constants/strings/year';
import { useTone } from '@Contexts/ToneProvider';
import { useToday } from '@Hooks/useToday';
import type { Run, Runs } from '@Rules/runs';
import { shortDayName } from '@Utils/dayNames';

import { styles } from '../styles';

interface RunCardProps {
  title: string;
  /** Undefined while it is being counted. */
  run: Run | null | undefined;
  caption: string;
}

const RunCard: FC<RunCardProps> = ({ title, run, caption }) => {
  const tone = useTone();
  const isCounting = run === undefined;
  return (
    <Card accessible role="group" aria-busy={isCounting} style={styles.run}>
      <AppText variant="label">{title}</AppText>
      <AppText variant="title" color={tone.text}>
        {isCounting ? YEAR.unknown : YEAR.days(run?.length ?? 0)}
      </AppText>
      <AppText variant="caption" quiet>
        {isCounting ? YEAR.counting : caption}
      </AppText>
    </Card>
  );
};

const RunCards: FC<Partial<Runs>> = ({ current, best }) => {
  const today = useToday();
  const endOf = ({ last }: Run): string =>
    last === current?.last ? YEAR.stillGoing : YEAR.until(shortDayName(last, today));
  return (
    <View style={LAYOUT.wrap}>
      <RunCard
        title={YEAR.currentRun}
        run={current}
        caption={current ? YEAR.since(shortDayName(current.first, today)) : YEAR.noCurrentRun}
      />
      <RunCard title={YEAR.bestRun} run={best} caption={best ? endOf(best) : YEAR.noBestRun} />
    </View>
  );
};

export default RunCards;
