import { deleteDB } from 'idb';
import { type FC, useState } from 'react';
import { View } from 'react-native';

import Chip from '@Components/basics/Chip';
import { LAYOUT } from '@Components/basics/layoutStyles';
import ProgressBar from '@Components/basics/ProgressBar';
import Section from '@Components/basics/Section';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useToday } from '@Hooks/useToday';
import { attempt } from '@Services/feedback';
import { arrival, commitEach } from '@Store/edits';
import type { StampedRecord } from '@Types/records';

import { databaseName } from '../identity';
import { believableMonth } from '../samples/believableMonth';
import { longHistory } from '../samples/longHistory';

// Forgetting the account too keeps the stand-in cloud from bringing everything back.
const startOver = async (): Promise<void> => {
  if (!confirm('Erase every record of this device?')) return;
  localStorage.clear();
  await deleteDB(databaseName);
  location.assign('/');
};

const SampleSection: FC = () => {
  const planner = usePlanner();
  const today = useToday();
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);

  const load = async (records: StampedRecord[]): Promise<void> => {
    setProgress({ done: 0, total: records.length });
    await attempt(() =>
      commitEach(planner, records, arrival, (done, total) => setProgress({ done, total })),
    );
    setProgress(null);
  };

  return (
    <Section title="Sample data">
      {progress ? (
        <ProgressBar label="Adding sample data" {...progress} />
      ) : (
        <View style={LAYOUT.wrap}>
          <Chip label="A month" onPress={() => load(believableMonth(today))} />
          <Chip label="5,000 tasks" onPress={() => load(longHistory({ today, tasks: 5000 }))} />
          <Chip label="50,000 tasks" onPress={() => load(longHistory({ today, tasks: 50_000 }))} />
          <Chip label="Start over" onPress={startOver} />
        </View>
      )}
    </Section>
  );
};

export default SampleSection;
