import { screen } from '@testing-library/react-native';

import { addTask, openPlanner, relaunch, titlesOn } from '../support/testPlanner';
import { fill, press, renderApp } from './support/renderApp';

jest.useFakeTimers();

it('plans a day, closes its ring and finds it after a restart', async () => {
  const planner = await openPlanner();
  await renderApp(planner);
  expect(screen.getByText('No goals yet – create your first goal')).toBeOnTheScreen();
  await press('Create goal');
  await fill('Name', 'Study');
  await press('Save');

  for (const title of ['Read', 'Write']) {
    await press('New task');
    await fill('Title', title);
    await press('Save');
  }
  await press('Read', 'checkbox');
  expect(screen.getByRole('img', { name: 'Study, 1 of 2 done' })).toBeOnTheScreen();
  await press('Write', 'checkbox');
  expect(planner.device.shell.celebrations).toBe(1);

  screen.unmount();
  await renderApp(await relaunch(planner));
  await press('Calendar', 'tab');
  expect(screen.getByText('January 2027')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Friday, 8 January; Study, 2 of 2 done' }),
  ).toBeSelected();
});

it('carries a task over, and gives an Inbox task a date', async () => {
  const planner = await openPlanner();
  await addTask(planner, 'Old', { date: '2027-01-07' });
  await addTask(planner, 'Idea', { date: null });
  await renderApp(planner);
  await press(/Move unfinished to tomorrow/);
  expect(screen.getByRole('checkbox', { name: 'Old' })).not.toBeChecked();

  await press('Inbox', 'tab');
  await press('Options for Idea');
  await press('Set date');
  await press('Wednesday, 20 January');
  expect(screen.getByText('Inbox is empty')).toBeOnTheScreen();
  expect(await titlesOn(planner, '2027-01-20')).toEqual(['Idea']);
});

it('asks before discarding, and keeps the text when the storage is full', async () => {
  const planner = await openPlanner();
  await addTask(planner, 'Read');
  await renderApp(planner);
  await press('New task');
  await fill('Title', 'Essay');
  await press('Back');
  await press('Keep editing');

  jest.spyOn(planner.device.mmkv, 'beforeWrite').mockImplementationOnce(() => {
    throw new Error('Full');
  });
  await press('Save');
  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Essay');
  await press('Save');
  expect(await titlesOn(planner)).toEqual(['Read', 'Essay']);
});

it('shows a way back from a screen that fails to render', async () => {
  const planner = await openPlanner();
  await addTask(planner, 'Read');
  await renderApp(planner);
  jest.spyOn(planner.views, 'inbox').mockImplementation(() => {
    throw new Error('Broken');
  });
  const logged = jest.spyOn(console, 'error').mockImplementation();
  await press('Inbox', 'tab');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await press('Go to Today');
  expect(screen.getByRole('checkbox', { name: 'Read' })).toBeOnTheScreen();
  logged.mockRestore();
});
