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

const threeGoals = async (planner) => {
  for (const [name, title] of [
    ['Study', 'Read'],
    ['Fitness', 'Run'],
    ['Home', 'Cook'],
  ]) {
    await addTask(planner, title, { goalId: (await addGoal(planner, name)).id });
  }
};

const choose = async (page, goal, ...entries) => {
  await button(page, `Options for ${goal}`).click();
  for (const entry of entries) await button(page.getByRole('dialog'), entry).click();
};

const goalRows = (page) => button(page, /^(Study|Maths|Fitness|Home)$/);

test('goals are renamed, reordered and archived', async ({ page }) => {
  await openApp(page, '/goals', threeGoals);
  await button(page, 'Study').click();
  await expect(page.getByRole('radio')).toHaveCount(12);
  await field(page, 'Name').fill('Maths');
  await radio(page, 'Teal').click();
  await button(page, 'Save').click();

  await drag(page, page.getByTestId('drag-handle').last(), { y: -130 });
  await expect(goalRows(page)).toHaveText(['Home', 'Maths', 'Fitness']);
  await choose(page, 'Maths', 'Move down');
  await choose(page, 'Home', 'Archive');
  await expect(goalRows(page)).toHaveText(['Fitness', 'Maths', 'Home']);

  await openApp(page, '/');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Fitness', 'Maths']);
  await link(page, 'Calendar').click();
  await expect(checkbox(page, 'Cook')).toBeVisible();

  await openApp(page, '/goals');
  await choose(page, 'Home', 'Unarchive');
  await expect(goalRows(page)).toHaveText(['Home', 'Fitness', 'Maths']);
});

test("a deleted goal's tasks move to another goal or go with it, with Undo", async ({ page }) => {
  await openApp(page, '/goals', threeGoals);
  await choose(page, 'Home', 'Delete', 'Move its tasks to another goal', 'Study');
  await choose(page, 'Study', 'Delete');
  await expect(text(page, 'It holds 2 tasks.')).toBeVisible();
  await button(page, 'Delete its tasks too').click();
  await expect(text(page, 'Deleted Study')).toBeVisible();
  await button(page, 'Undo').click();
  await choose(page, 'Fitness', 'Delete', 'Delete its tasks too');
  await expect(goalRows(page)).toHaveText(['Study']);

  await openApp(page, '/');
  await expect(button(page, 'Friday, 8 January; Study, 0 of 2 done')).toBeVisible();
});

test('the theme is dark, light or the system’s, and is remembered', async ({ page }) => {
  await openApp(page);
  const root = page.locator('html');
  await expect(root).toHaveCSS('color-scheme', 'dark');
  await page.getByRole('switch', { name: 'Light theme' }).click();
  await expect(root).toHaveCSS('color-scheme', 'light');

  await openApp(page, '/settings');
  await button(page, 'Theme Light').click();
  await radio(page, 'System').click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(root).toHaveCSS('color-scheme', 'dark');
  await button(page, /^Privacy/).click();
  await expect(text(page, 'No ads, no analytics')).toBeVisible();
});
