import { setTaskDone } from '@Store/actions/tasks';

import { addGoal, addTask } from '../support/testPlanner';
import {
  button,
  checkbox,
  dialog,
  drag,
  expect,
  field,
  link,
  openApp,
  radio,
  test,
  text,
} from './support/fixtures';

const dates = (within) => within.getByRole('button', { name: /^\w+day, \d/ });

test('the month shows four rings and "+n", and turns by swipe, arrows and picker', async ({
  page,
}) => {
  await openApp(page, '/calendar', async (planner) => {
    for (const name of 'ABCDEF') {
      const { id: goalId } = await addGoal(planner, name);
      await addTask(planner, `Task ${name}`, { goalId, date: '2027-01-15' });
    }
  });
  const busyDay = button(page, /^Friday, 15 January; A/);
  await expect(busyDay.locator('path')).toHaveCount(4);
  await expect(busyDay).toContainText('+2');
  await busyDay.click();
  await expect(page.getByRole('checkbox')).toHaveCount(6);

  await button(page, 'New task').click();
  await expect(button(page, 'Date: Friday, 15 January')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'January 2027').click();
  await radio(page, 'May 2027').click();
  await button(page, 'Previous month').click();
  await drag(page, button(page, 'Saturday, 17 April'), { x: -200 });
  await expect(page).toHaveURL('/calendar?day=2027-05-01');
  await button(page, 'Back to today').click();
  await expect(button(page, 'Friday, 8 January')).toHaveAttribute('aria-pressed', 'true');
});

test('a ring glides after a tick, but never from another month’s figure', async ({ page }) => {
  await openApp(page, '/calendar?day=2027-01-01', async (planner) => {
    await addTask(planner, 'Read', { date: '2027-01-01' });
    await addTask(planner, 'Write', { date: '2026-12-01' });
  });
  const strokesOn = (date) => button(page, date).locator('path');
  await expect(checkbox(page, 'Read')).toBeVisible();
  // A chunk that came later would mount the month anew.
  await page.waitForLoadState('networkidle');
  await page.clock.pauseAt('2027-01-08T10:00Z');

  await checkbox(page, 'Read').check();
  const closing = strokesOn('Friday, 1 January; Study, 1 of 1 done');
  await expect(closing).toHaveCount(1);
  await page.clock.runFor(100);
  // Part of an arc, over its track.
  await expect(closing).toHaveCount(2);

  await button(page, 'Previous month').click();
  const empty = strokesOn('Tuesday, 1 December 2026; Study, 0 of 1 done');
  await expect(empty).toHaveCount(1);
  await expect(empty).not.toHaveAttribute('stroke-linecap');
});

test('the Super Calendar and Stats have a row for each of 25 goals', async ({ page }) => {
  await openApp(page, '/calendar?view=super', async (planner) => {
    for (let number = 1; number <= 25; number++) await addGoal(planner, `Goal ${number}`);
  });
  await expect(page.getByRole('slider')).toHaveCount(25);
  const lowRow = page.getByRole('slider', { name: 'Goal 24' });
  await drag(page, lowRow, { x: -150 });
  await expect(page).toHaveURL(/day=2027-02-01/);
  await expect(lowRow).toBeInViewport();
  await link(page, 'Stats').click();
  await expect(button(page, /^Goal \d+,/)).toHaveCount(25);
});

test('the Calendar and the date picker both follow the week start', async ({ page }) => {
  await openApp(page, '/calendar?day=2027-08-10', addGoal);
  await expect(dates(page).first()).toHaveAccessibleName('Monday, 26 July');
  await button(page, 'New task').click();
  await button(page, /^Date:/).click();
  await expect(dates(dialog(page, 'Date')).first()).toHaveAccessibleName('Monday, 26 July');
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await button(page, 'Settings').click();
  await button(page, /^Week start/).click();
  await radio(page, 'Sunday').click();
  await button(page, 'Back').click();
  await expect(dates(page).first()).toHaveAccessibleName('Sunday, 1 August');
});

test('the Super Calendar fits a small phone, and a cell opens its date and goal', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, '/', async (planner) => {
    await addTask(planner, 'Read', { date: '2027-01-31' });
    const { id: goalId } = await addGoal(planner, 'Fitness', 'green');
    await setTaskDone(planner, await addTask(planner, 'Run', { goalId, date: '2027-01-31' }), true);
  });
  await link(page, 'Calendar').click();
  await page.getByRole('tab', { name: 'Super Calendar' }).click();
  const row = page.getByRole('slider', { name: 'Fitness' });
  await expect(row).toContainText('1 of 1 ring closed');
  await expect(row).toBeInViewport({ ratio: 1 });

  await row.click({ position: { x: 330, y: 50 } });
  await expect(text(page, 'Sunday, 31 January')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Run');

  await button(page, 'Previous day').click();
  await button(page, 'New task').click();
  await expect(radio(page, 'Fitness')).toBeChecked();
  await field(page, 'Title').fill('Swim');
  await button(page, 'Save').click();
  await expect(checkbox(page, 'Swim')).toBeVisible();
  await button(page, 'Back').click();

  await row.press('End');
  await row.press('ArrowLeft');
  await expect(row).toHaveAttribute('aria-valuetext', 'Saturday, 30 January, 0 of 1 done');
  await row.press('Enter');
  await expect(checkbox(page, 'Swim')).toBeVisible();
});
