import { addGoal, addTask } from '../support/testPlanner';
import {
  button,
  checkbox,
  drag,
  expect,
  field,
  link,
  openApp,
  radio,
  test,
  text,
} from './support/fixtures';

test('acceptance 4: Inbox', async ({ page }) => {
  await openApp(page, '/inbox', addGoal);
  for (const title of ['Older idea', 'Newer idea']) {
    await button(page, 'New task').click();
    await expect(radio(page, 'Inbox')).toBeChecked();
    await expect(text(page, 'A reminder needs a date')).toBeVisible();
    await field(page, 'Title').fill(title);
    await button(page, 'Save').click();
    await expect(page.getByRole('checkbox').first()).toHaveAccessibleName(title);
  }
  await link(page, 'Calendar').click();
  await expect(text(page, 'Nothing planned')).toBeVisible();
  await expect(page.getByRole('img', { name: 'done' })).toHaveCount(0);
});

test('a swipe sets a date or deletes, and never opens the task', async ({ page }) => {
  await openApp(page, '/inbox', async (planner) => {
    await addTask(planner, 'Plan', { date: null });
    await addTask(planner, 'Drop', { date: null });
  });
  // The swipes arrive after the rows, along with the actions that they uncover.
  await expect(page.getByText('Set date')).toHaveCount(2);
  await drag(page, button(page, 'Drop Study'), { x: -150 });
  await expect(checkbox(page, 'Drop')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(checkbox(page, 'Drop')).toBeVisible();

  await drag(page, button(page, 'Plan Study'), { x: 150 });
  await button(page, 'Tuesday, 12 January').click();
  await expect(checkbox(page, 'Plan')).toHaveCount(0);
  await link(page, 'Calendar').click();
  await expect(button(page, 'Tuesday, 12 January; Study, 0 of 1 done')).toBeVisible();
});
