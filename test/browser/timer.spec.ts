import { addTask } from '../support/testPlanner';
import {
  button,
  checkbox,
  DESKTOP,
  dialog,
  expect,
  field,
  openApp,
  test,
  text,
} from './support/fixtures';

const addTasks = async (planner) => {
  await addTask(planner, 'Read');
  await addTask(planner, 'Write');
};

test('the timer leaves out a pause, survives a restart, and its session can be edited', async ({
  page,
}) => {
  await openApp(page, '/', addTasks);
  await button(page, 'Read').click();
  await button(page, 'Start timer').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.fastForward('02:00');
  await button(page, 'Pause').click();
  await expect(text(page, 'Paused · 2 min in total')).toBeVisible();
  await page.clock.fastForward('08:00:00');

  await openApp(page, '/inbox');
  await button(page, 'Resume timer').click();
  await button(page, 'Timer running: Read').click();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^02:\d\d$/);
  await button(page, 'Stop').click();
  await button(page, 'Today, 09:00 2 min').click();

  await field(page, 'Minutes').fill('-5');
  await button(page, 'Save').click();
  await expect(text(page, 'Can’t be negative')).toBeVisible();
  await field(page, 'Minutes').fill('69');
  await button(page, 'Save').click();
  await button(page, 'Today, 09:00 1 h 09 min').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No time recorded yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, '1 h 09 min in total')).toBeVisible();

  await button(page, 'Add a session').click();
  await field(page, 'Hours').fill('1');
  await field(page, 'Hours').fill('2');
  await expect(field(page, 'Start time')).toHaveValue(/^14:3/);
  await field(page, 'Start time').fill('11:00');
  await field(page, 'Minutes').fill('0');
  await button(page, 'Save').click();
  await expect(button(page, 'Today, 11:00 2 h 00 min')).toBeVisible();
});

test('every way to a session of over 12 hours asks first', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await openApp(page, '/', addTasks);
  const answer = (choice) => button(dialog(page, 'Over 12 hours'), choice).click();
  const leaveRunning = async (title) => {
    await expect(button(page, `Timer running: ${title}`)).toBeVisible();
    await page.clock.fastForward('13:00:00');
  };

  await button(page, 'Read').click();
  await button(page, 'Start timer').click();
  await leaveRunning('Read');
  await checkbox(page, 'Read').first().click();
  await answer('Shorten');
  await field(page, 'Hours').fill('14');
  await button(page, 'Save').click();
  await expect(text(page, 'The timer counted only 13 h 00 min')).toBeVisible();
  await field(page, 'Hours').fill('2');
  await button(page, 'Save').click();
  await expect(button(page, 'Read 2 h 00 min on the timer')).toBeVisible();
  await checkbox(page, 'Read').first().click();

  await button(page, 'Start timer').click();
  await button(page, 'Write').click();
  await leaveRunning('Read');
  await button(page, 'Start timer').click();
  await answer('Discard');

  await leaveRunning('Write');
  await button(page, 'Stop timer').click();
  await answer('Close');
  await button(page, 'Stop').click();
  await answer('Keep');

  await button(page, 'Add a session').click();
  await field(page, 'Hours').fill('20');
  await button(page, 'Save').click();
  await answer('Shorten');
  await field(page, 'Hours').fill('12');
  await button(page, 'Save').click();
  await answer('Keep');
  await expect(text(page, '25 h 30 min in total')).toBeVisible();
  await button(page, /^Friday, 8 January/)
    .first()
    .click();
  await expect(button(page, 'Read 2 h 00 min on the timer')).toBeVisible();
});
