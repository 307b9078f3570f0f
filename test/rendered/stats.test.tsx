import { fireEvent, screen } from '@testing-library/react-native';

import { setTaskDone } from '@Store/actions/tasks';

import { addTask, openPlanner } from '../support/testPlanner';
import { press, renderApp, settle } from './support/renderApp';

jest.useFakeTimers();

const tapCorner = async (label) => {
  const cells = await screen.findByLabelText(label);
  fireEvent(cells, 'pressIn', { nativeEvent: { locationX: 1, locationY: 1 } });
  fireEvent.press(cells);
  await settle();
};

it('goes from the month’s figures to its report, a goal’s year and a day', async () => {
  const planner = await openPlanner();
  await setTaskDone(planner, await addTask(planner, 'Read', { date: '2027-01-01' }), true);
  planner.device.aiReport.behave('answer');
  await renderApp(planner);
  await press('Stats', 'tab');
  await tapCorner('Done each day');
  expect(screen.getByRole('button', { name: 'Fri 1 Jan, 1 done' })).toBeOnTheScreen();

  await press('AI report');
  await screen.findByText(/you finished 1 of 1 tasks/);
  await press('Copy');
  expect(planner.device.shell.clipboard).toContain('you finished 1 of 1 tasks');
  await press('Back');

  await press('Study, 1 of 1 done, 100%, 0 timer minutes');
  expect(await screen.findByText('Since Fri 1 Jan')).toBeOnTheScreen();
  await tapCorner('January 2027');
  expect(await screen.findByRole('checkbox', { name: 'Read' })).toBeChecked();
});
