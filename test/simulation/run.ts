// npm run simulate -- [--histories 10000] [--from 1], or npm run simulate -- --long-use
import { parseArgs } from 'node:util';

import { runHistory } from './history';
import { liveThreeYears, moveHistory } from './longUse';

const FAILURES_SHOWN = 5;

const runHistories = async (histories, first) => {
  if (!(Number.isInteger(histories) && histories > 0 && Number.isInteger(first))) {
    throw new Error('--histories and --from take whole numbers');
  }
  const tally = {};
  let failures = 0;
  for (let done = 1; done <= histories; done++) {
    await runHistory(first + done - 1, tally).catch((error) => {
      if (++failures <= FAILURES_SHOWN) console.error(histories === 1 ? error : error.message);
    });
    if (done % 1000 === 0 || done === histories) {
      console.log(`${done} histories, ${failures} failed`);
    }
  }
  console.table(tally);
  process.exitCode = failures > 0 ? 1 : 0;
};

const runLongUse = async () => {
  await moveHistory(50_000);
  console.log('50,000 tasks arrive whole by sync and by backup.');
  console.log('Three years of three devices:');
  console.table(await liveThreeYears({ hoursPerTurn: 8, tasksPerTurn: 5 }));
};

process.env.TZ = 'UTC';
const { values } = parseArgs({
  options: {
    histories: { type: 'string', default: '10000' },
    from: { type: 'string', default: '1' },
    'long-use': { type: 'boolean' },
  },
});
void (values['long-use']
  ? runLongUse()
  : runHistories(Number(values.histories), Number(values.from)));
