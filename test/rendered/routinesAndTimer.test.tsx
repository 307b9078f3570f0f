import DateTimePicker from '@react-native-community/datetimepicker';
import androidTimeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MINUTE_MS } from '@Constants/durations';
import { wallTimeAt } from '@Utils/wallClock';

import { addGoal, openPlanner } from '../support/testPlanner';
import { fill, press, renderApp, settle } from './support/renderApp';

jest.useFakeTimers();

const pickTime = async (name, hour, minute) => {
  const date = new Date(2020, 0, 15, hour, minute);
  androidTimeDialog.open.mockResolvedValue({
    action: 'timeSetAction',
    hour,
    minute,
    timestamp: date.getTime(),
    utcOffset: 0,
  });
  await press(name);
  if (Platform.OS === 'android') return;
  const wheel = screen
    .UNSAFE_getByType(DateTimePicker)
    .find(({ type }) => typeof type === 'string');
  fireEvent(wheel, 'change', { nativeEvent: { timestamp: date.getTime() } });
  await press('Done');
};

it('sets up a D-Day and a routine, and times the task that its reminder opens', async () => {
  const planner = await openPlanner();
  const { notifier, clock } = planner.device;
  notifier.setPermission('undecided');
  await addGoal(planner);
  await renderApp(planner);
  await press('Settings');
  expect(screen.getByText('Not allowed yet')).toBeOnTheScreen();

  await press(/^D-Days/);
  await press('New D-Day');
  await fill('Title', 'Exam');
  await press(/^Target date/);
  await press('Wednesday, 20 January');
  await press('Save');
  expect(screen.getByText('D-12')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Pin Exam' })).toBeChecked();
  await press('Back');

  await press(/^Routines/);
  await press('New routine');
  await fill('Title', 'Stretch');
  await press('Chosen weekdays', 'radio');
  await press('Friday', 'checkbox');
  await pickTime('Reminder: No reminder', 18, 30);
  await press('Save');
  expect(screen.getByText('Every Friday')).toBeOnTheScreen();
  const [first] = await notifier.pending();
  expect(wallTimeAt(first.at)).toBe('2027-01-08T18:30');

  act(() => notifier.tap(first.taskId));
  await press('Start timer');
  act(() => clock.advance(2 * MINUTE_MS));
  await settle();
  expect(screen.getByRole('timer', { name: '02:00' })).toBeOnTheScreen();
  await press('Stop');
  await press(/^Today, 09:00/);
  await pickTime(/^Start time:/, 7, 15);
  await fill('Minutes', '45');
  await press('Save');
  expect(screen.getByText('Today, 07:15')).toBeOnTheScreen();
  expect(screen.getByText('45 min in total')).toBeOnTheScreen();
});
