import { addGoal, addRoutine, addTask } from '../support/testPlanner';
import {
  button,
  checkbox,
  dialog,
  drag,
  expect,
  field,
  link,
  openApp,
  ring,
  test,
  text,
} from './support/fixtures';

const YESTERDAY = { date: '2027-01-07' };

test('acceptance 1: First launch', async ({ page }) => {
  await openApp(page);
  await expect(text(page, 'No goals yet – create your first goal')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await link(page, 'Inbox').click();
  await expect(text(page, 'Inbox is empty')).toBeVisible();
  await link(page, 'Calendar').click();
  await expect(button(page, 'Friday, 8 January')).toBeVisible();
  await expect(page.getByRole('img', { name: 'done' })).toHaveCount(0);
});

test('acceptance 2: Closed ring', async ({ page }) => {
  await openApp(page);
  await button(page, 'Create goal').click();
  await field(page, 'Name').fill('Study');
  await button(page, 'Save').click();
  for (const title of ['Read', 'Write']) {
    await button(page, 'New task').click();
    await field(page, 'Title').fill(title);
    await button(page, 'Save').click();
  }

  const arcShare = (name) =>
    ring(page, name)
      .locator('path')
      .last()
      .evaluate((arc) => arc.getTotalLength() / (Math.PI * arc.getBBox().height));

  await checkbox(page, 'Read').check();
  await link(page, 'Calendar').click();
  await expect(page).toHaveURL('/calendar');
  await expect.poll(() => arcShare('Study, 1 of 2 done')).toBeCloseTo(0.5, 2);
  await checkbox(page, 'Write').check();
  await expect.poll(() => arcShare('Study, 2 of 2 done')).toBeCloseTo(1, 2);

  await page.reload();
  await expect(button(page, 'Friday, 8 January; Study, 2 of 2 done')).toBeVisible();
});

test('acceptance 3: Carry-over', async ({ page }) => {
  await openApp(page, '/', async (planner) => {
    await addTask(planner, 'Read', YESTERDAY);
    await addTask(planner, 'Write', YESTERDAY);
  });
  await button(page, 'Move unfinished to tomorrow 2 tasks to today, Fri 8').click();
  await expect(button(page, 'Friday, 8 January; Study, 0 of 2 done')).toBeVisible();
  await expect(checkbox(page, 'Read')).toBeVisible();
  await expect(button(page, /unfinished from earlier/)).toHaveCount(0);
});

test('carry-over takes all to tomorrow when today has undone tasks too', async ({ page }) => {
  await openApp(page, '/', async (planner) => {
    planner.device.clock.set('2027-01-07T09:00');
    await addRoutine(planner, 'Run', { endDate: '2027-01-07' });
    await addTask(planner, 'Read', { reminderAt: '2027-01-08T18:00' });
  });
  await button(page, '1 unfinished from earlier').click();
  await expect(checkbox(page, 'Run')).toBeVisible();

  await button(page, 'Move unfinished to tomorrow 2 tasks to Sat 9').click();
  await expect(text(page, 'Nothing planned')).toBeVisible();
  await expect(button(page, 'Saturday, 9 January; Study, 0 of 2 done')).toBeVisible();
  await button(page, 'Undo').click();

  await button(page, 'Move to today 1 task to Fri 8').click();
  await expect(text(page, 'from Thu 7 Jan')).toBeVisible();

  await button(page, 'Day menu').click();
  await button(page, 'Move unfinished to tomorrow 2 tasks to Sat 9').click();
  await button(page, /^Saturday, 9 January; Study/).click();
  await expect(page).toHaveURL('/day/2027-01-09');
  await expect(ring(page, 'Reminder at 18:00')).toBeVisible();
});

test('the strip reaches any week, and Today follows the clock past midnight', async ({ page }) => {
  await openApp(page, '/day/2027-03-02', addGoal);
  await expect(text(page, 'Tuesday, 2 March')).toBeVisible();
  await button(page, 'Previous week').click();
  await expect(page).toHaveURL('/day/2027-02-23');

  await button(page, /^In 46 days/).click();
  const picker = dialog(page, 'Go to a date');
  await button(picker, 'February 2027').click();
  await button(picker, 'Previous year').click();
  await picker.getByRole('radio', { name: 'June 2026' }).click();
  await button(picker, 'Wednesday, 10 June 2026').click();
  await drag(page, button(page, 'Saturday, 13 June 2026'), { x: -200 });
  await expect(page).toHaveURL('/day/2026-06-17');

  await button(page, 'Back to today').click();
  await expect(page).toHaveURL('/');
  await page.clock.fastForward('15:01:00');
  await expect(button(page, 'Today Saturday, 9 January')).toBeVisible();

  await button(page, 'Sunday, 10 January').click();
  await page.clock.fastForward('48:00:00');
  await expect(button(page, 'Today Monday, 11 January')).toBeVisible();
});
