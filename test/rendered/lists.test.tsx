import { fireEvent, screen } from '@testing-library/react-native';

import * as TaskFacts from '@Components/tasks/TaskFacts';

import { addGoal, addTask, openPlanner, tasksOn, titlesOn } from '../support/testPlanner';
import { fill, press, renderApp, settle } from './support/renderApp';

jest.useFakeTimers();

const LINE = 'New task in Study';

const enter = (text) => {
  fireEvent.changeText(screen.getByLabelText(LINE), text);
  fireEvent(screen.getByLabelText(LINE), 'submitEditing');
};

it('adds tasks in place, keeps what a full storage refuses, and finds them', async () => {
  const planner = await openPlanner();
  await addGoal(planner);
  await renderApp(planner);
  await press('Add to Study');
  enter('Résumé monday 7pm');
  await settle();
  expect(await tasksOn(planner, '2027-01-11')).toMatchObject([
    { title: 'Résumé', reminderAt: '2027-01-11T19:00' },
  ]);

  const full = jest.spyOn(planner.device.mmkv, 'beforeWrite').mockImplementation(() => {
    throw new Error('Full');
  });
  enter('One');
  enter('Two');
  await settle();
  full.mockRestore();
  expect(screen.getByLabelText(LINE)).toHaveDisplayValue('One');
  await press('Add task');
  await press('Not saved: Two');
  await press('Add task');
  expect(await titlesOn(planner)).toEqual(['One', 'Two']);
  enter('');
  expect(screen.queryByLabelText(LINE)).toBeNull();

  await press('Search');
  await fill('Search titles and memos', 'resume');
  await settle();
  expect(screen.getByRole('checkbox', { name: 'Résumé' })).toBeOnTheScreen();
  expect(screen.getByText('Study · Mon 11 Jan')).toBeOnTheScreen();
});

it('draws only the ticked row again', async () => {
  const drawn = jest.spyOn(TaskFacts, 'default');
  const planner = await openPlanner();
  for (const title of ['Read', 'Write', 'Call']) await addTask(planner, title);
  await renderApp(planner);
  drawn.mockClear();
  await press('Write', 'checkbox');
  expect(new Set(drawn.mock.calls.map(([{ task }]) => task.title))).toEqual(new Set(['Write']));
});
