import { setGoalArchived } from '@Store/actions/goals';
import { setTaskDone } from '@Store/actions/tasks';
import { addSession } from '@Store/actions/timer';
import { instantOf } from '@Utils/wallClock';

import { addGoal, addTask, TODAY } from '../support/testPlanner';
import {
  button,
  checkbox,
  DESKTOP,
  expect,
  heading,
  link,
  openApp,
  PHONE,
  radio,
  ring,
  test,
  text,
} from './support/fixtures';

const slider = (page, name) => page.getByRole('slider', { name, exact: true });

/** The middle of a day's bar, in a month of 31 days. */
const atBar = async (bars, day) => ({
  position: { x: ((await bars.boundingBox()).width * (day - 0.5)) / 31, y: 40 },
});

const twoMonths = async (planner) => {
  await addGoal(planner, 'Study');
  const piano = await addGoal(planner, 'Piano', 'pink');
  const addDone = async (title, fields) => {
    const task = await addTask(planner, title, fields);
    await setTaskDone(planner, task, true);
    return task;
  };
  await addTask(planner, 'Missed', { date: '2026-12-20' });
  for (const date of ['2026-12-29', '2026-12-30', '2026-12-31', '2027-01-04']) {
    await addDone('Read', { date });
  }
  await addDone('Scales', { date: '2027-01-04', goalId: piano.id });
  await addTask(planner, 'Essay', { date: '2027-01-05' });
  const timed = await addDone('Flashcards', { date: '2027-01-07' });
  await addSession(planner, timed, { startedAt: instantOf('2027-01-07T10:00'), seconds: 4500 });
  await addTask(planner, 'Mock exam', { date: '2027-01-20' });
  await addDone('Notes', { date: TODAY });
  await setGoalArchived(planner, piano, true);
};

for (const [device, viewport] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test(`on a ${device}, Stats leads to a goal's year and to a day, and follows a tick`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openApp(page, '/stats', twoMonths);
    await expect(ring(page, 'Completion rate, 67%')).toBeVisible();
    for (const line of [
      '4 of 6 done',
      '80% of those due so far',
      'Up 5 points from December',
      '1 h 15 min on the timer',
    ]) {
      await expect(text(page, line)).toBeVisible();
    }
    await expect(button(page, 'Piano, Archived, 1 of 1 done, 100%, 0 timer minutes')).toBeVisible();
    const study = button(page, 'Study, 3 of 5 done, 60%, 75 timer minutes');
    const bars = slider(page, 'Done each day');
    const [chart, row] = [await bars.boundingBox(), await study.boundingBox()];
    expect(row.x > chart.x + chart.width).toBe(device === 'desktop');

    await study.click();
    const streak = (name) => page.getByRole('group').filter({ hasText: `${name} streak` });
    await expect(streak('Current')).toContainText('2 daysSince Thu 7 Jan');
    await expect(streak('Best')).toContainText('4 daysUntil Mon 4 Jan');
    await expect(text(page, '3 of 4 rings closed · 3 of 4 done so far')).toBeVisible();

    // With weeks from Monday, 5 January is the second cell of the second row.
    const january = slider(page, 'January 2027');
    const middle = (1.5 * (await january.boundingBox()).width) / 7;
    await january.click({ position: { x: middle, y: middle } });
    await checkbox(page, 'Essay').click();
    await page.goBack();
    await expect(streak('Best')).toContainText('7 daysAnd still going');

    await button(page, 'Previous year').click();
    const december = slider(page, 'December 2026');
    for (const key of ['End', 'ArrowUp', 'ArrowLeft', 'ArrowDown']) await december.press(key);
    await expect(december).toHaveAttribute(
      'aria-valuetext',
      'Wednesday, 30 December 2026, 1 of 1 done',
    );
    await radio(page, 'Piano').click();
    await expect(heading(page, 'Piano')).toBeVisible();
    await expect(text(page, 'No tasks this year')).toBeVisible();
    await expect(streak('Current')).toContainText('1 day');

    await button(page, 'Back').click();
    await expect(ring(page, 'Completion rate, 83%')).toBeVisible();
    await button(page, 'Next month').click();
    await expect(ring(page, 'No completion rate')).toHaveText('–');
    await expect(text(page, '1 h 15 min in January')).toBeVisible();
    await button(page, 'Previous month').click();
    await bars.hover(await atBar(bars, 4));
    await expect(button(page, 'Mon 4 Jan, 2 done')).toBeVisible();
    await bars.click(await atBar(bars, 7));
    await expect(checkbox(page, 'Flashcards')).toBeChecked();
  });
}

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('a first tap on a bar tells its count, and a second opens its day', async ({ page }) => {
    await openApp(page, '/stats', twoMonths);
    const bars = slider(page, 'Done each day');
    await bars.tap(await atBar(bars, 4));
    await expect(button(page, 'Mon 4 Jan, 2 done')).toBeVisible();
    await bars.tap(await atBar(bars, 4));
    await expect(page).toHaveURL('/day/2027-01-04');
  });
});

test('acceptance 7: Timer', async ({ page }) => {
  await openApp(page, '/stats', (planner) => addTask(planner, 'Essay'));
  await expect(button(page, 'Study, 0 of 1 done, 0%, 0 timer minutes')).toBeVisible();
  await link(page, 'Today').click();
  await text(page, 'Essay').click();
  await button(page, 'Start timer').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.fastForward('02:00');
  await button(page, 'Stop').click();
  await expect(button(page, /^Today, 09:00 2 min$/)).toBeVisible();

  await button(page, 'Back').click();
  await link(page, 'Stats').click();
  await expect(button(page, 'Study, 0 of 1 done, 0%, 2 timer minutes')).toBeVisible();
  await expect(text(page, '2 min on the timer')).toBeVisible();
});
