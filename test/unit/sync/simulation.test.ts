import { runHistory } from '../../simulation/history';
import { liveThreeYears } from '../../simulation/longUse';
import { seeded } from '../../support/seeded';

const PATIENCE_MS = 120_000;

it(
  'ends 60 random histories with what the users did on every device',
  async () => {
    const { seed, numRuns } = seeded(60);
    const tally = {};
    for (let run = 0; run < numRuns; run++) await runHistory(seed + run, tally);
    expect(Object.keys(tally)).toEqual(
      expect.arrayContaining(['45-day absences', 'clones', 'crashes', 'files removed', 'wipes']),
    );
  },
  PATIENCE_MS,
);

it(
  'never has 200 files in three years of daily use',
  async () => {
    const { mostFiles } = await liveThreeYears({ hoursPerTurn: 24, tasksPerTurn: 1 });
    expect(mostFiles).toBeLessThan(200);
  },
  PATIENCE_MS,
);
