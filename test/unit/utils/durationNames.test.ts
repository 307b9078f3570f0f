import { durationName, stopwatchName } from '@Utils/durationNames';

it.each([
  [0, '0 min', '00:00'],
  [40, '40 s', '00:40'],
  [119, '2 min', '01:59'],
  [3590, '1 h 00 min', '59:50'],
  [4140, '1 h 09 min', '1:09:00'],
  [78_000, '21 h 40 min', '21:40:00'],
])('names %i seconds', (seconds, inWords, onStopwatch) => {
  expect([durationName(seconds), stopwatchName(seconds)]).toEqual([inWords, onStopwatch]);
});
