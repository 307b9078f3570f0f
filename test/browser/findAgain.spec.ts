import { createDDay, deleteDDay } from '@Store/actions/dDays';
import { deleteGoalAndTasks } from '@Store/actions/goals';
import { deleteRoutine } from '@Store/actions/routines';
import { deleteTask } from '@Store/actions/tasks';
import { creation, deleteRecord } from '@Store/edits';

import { addGoal, addRoutine, addTask, TODAY } from '../support/testPlanner';
import {
  button,
  checkbox,
  DESKTOP,
  expect,
  link,
  openApp,
  PHONE,
  test,
  text,
} from './support/fixtures';

const deleteOneOfEach = async (planner) => {
  const { clock, newId } = planner.device;
  clock.set('2026-12-01T09:00');
  await deleteTask(planner, await addTask(planner, 'Too old'));
  clock.set('2026-12-29T08:00');
  const home = await addGoal(planner, 'Home', 'pink');
  await addTask(planner, 'Sweep', { goalId: home.id });
  await deleteGoalAndTasks(planner, home);
  clock.set(`${TODAY}T08:00`);
  await deleteRoutine(planner, await addRoutine(planner, 'Stretch'));
  await deleteDDay(
    planner,
    await createDDay(planner, { title: 'Exam', targetDate: '2027-01-20', pinned: true }),
  );
  const [id, at, task] = [newId(), clock.now(), await addTask(planner, 'Essay')];
  const session = { id, taskId: task.id, startedAt: at, endedAt: at + 120_000, seconds: 120 };
  await planner.repository.commit([
    creation('timerSession', { ...session, pauses: [], createdAt: at }),
  ]);
  await deleteRecord(planner, 'timerSession', id);
};

for (const [width, viewport] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test(`search and Recently deleted at ${width} width`, async ({ page: bin, context }) => {
    await bin.setViewportSize(viewport);
    await openApp(bin, '/settings/deleted', async (planner) => {
      await deleteOneOfEach(planner);
      await addTask(planner, 'Meet Zoë', { date: '2019-05-04', memo: 'At the Café Flore' });
      await addTask(planner, 'CAFE list', { date: null });
      await addRoutine(planner, '수학 숙제'.normalize('NFD'));
    });
    const page = await context.newPage();
    await page.setViewportSize(viewport);
    await openApp(page);

    await test.step('Recently deleted restores every kind of record', async () => {
      await expect(text(bin, 'Goal · 1 task')).toBeVisible();
      await expect(text(bin, '20 days left')).toBeVisible();

      await button(page, 'Essay').click({ button: 'right' });
      await button(page, 'Delete').click();
      for (const name of ['Essay', 'Home', 'Stretch', 'Exam', '2 min on the timer']) {
        await button(bin, `Restore ${name}`).press('Enter');
        await expect(button(bin, `Restore ${name}`)).toHaveCount(0);
      }
      await expect(text(bin, 'Nothing deleted')).toBeVisible();
      await bin.close();
      for (const title of ['Essay', 'Sweep', 'Stretch'])
        await expect(checkbox(page, title)).toBeVisible();
    });

    await test.step('search finds titles and memos in all history', async () => {
      // The toast covers a phone's header until it leaves.
      await page.clock.fastForward('00:10');
      await (width === 'phone' ? button : link)(page, 'Search').click();
      const box = page.getByRole('searchbox');
      await expect(box).toBeFocused();
      await page.keyboard.type('cafe');
      await expect(text(page, '2 tasks')).toBeVisible();
      await expect(text(page, 'Study · Inbox')).toBeVisible();
      await expect(text(page, 'Study · Sat 4 May 2019')).toBeVisible();

      await page.keyboard.press('ArrowDown');
      await expect(checkbox(page, 'CAFE list')).toBeFocused();
      await page.keyboard.press('ArrowUp');
      await expect(box).toBeFocused();

      await text(page, 'At the Café Flore').click();
      await expect(page).toHaveURL(/task\//);
      await page.goBack();
      await expect(button(page, 'Delete task')).toHaveCount(0);
      await checkbox(page, 'Meet Zoë').press('Enter');
      await expect(page).toHaveURL(/task\//);
      await page.goBack();
      await expect(checkbox(page, 'Meet Zoë').first()).not.toBeChecked();
      await checkbox(page, 'CAFE list').press('/');
      await expect(box).toBeFocused();
      await expect(box).toHaveValue('cafe');
      await text(page, 'CAFE list').click({ button: 'right' });
      await button(page, 'Delete').click();
      await expect(text(page, '1 task')).toBeVisible();

      await box.fill('수학');
      await expect(text(page, 'Study · Tomorrow')).toBeVisible();
      await box.fill('zebra');
      await expect(text(page, 'No tasks found')).toBeVisible();
      await box.press('Escape');
      await expect(text(page, 'Find any task')).toBeVisible();
    });
  });
}
