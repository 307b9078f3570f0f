import { addGoal, addTask } from '../support/testPlanner';
import { enterWhileComposing } from './support/browser';
import {
  button,
  checkbox,
  expect,
  field,
  openApp,
  radio,
  ring,
  test,
  text,
} from './support/fixtures';

test('errors stand beside their fields, and lengths count what a person sees', async ({ page }) => {
  await openApp(page, '/edit/task');
  await field(page, 'Title').fill('   ');
  await page.getByLabel('Reminder', { exact: true }).fill('08:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Title is required',
    'Choose a goal',
    'That time is in the past',
  ]);

  await field(page, 'Title').fill('👨‍👩‍👧‍👦'.repeat(101));
  await radio(page, 'Tomorrow').click();
  await button(page, 'New goal').click();
  await field(page, 'Name').fill('<b>Family</b>');
  await field(page, 'Name').press('Enter');
  await expect(radio(page, '<b>Family</b>')).toBeChecked();
  await expect(page.getByRole('alert')).toHaveText([
    'Title can be at most 100 characters; this is 101',
  ]);

  await field(page, 'Title').fill('👨‍👩‍👧‍👦'.repeat(100));
  await button(page, 'Save').click();
  await expect(text(page, 'Added to Sat 9 Jan')).toBeVisible();
});

test('Enter during composition saves nothing, and a double tap saves once', async ({ page }) => {
  await openApp(page, '/edit/task', addGoal);
  await field(page, 'Title').focus();
  const finishComposing = await enterWhileComposing(page, '수학');
  await finishComposing('수학 숙제');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('수학 숙제');

  await button(page, 'New task').click();
  await field(page, 'Title').fill('Once');
  await button(page, 'Save').evaluate((save) => [save.click(), save.click()]);
  await expect(checkbox(page, 'Once')).toBeVisible();
  // The address follows a closing screen a moment later.
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
});

test("changes are not discarded without a question, even by the browser's back button", async ({
  page,
}) => {
  await openApp(page, '/', addGoal);
  await button(page, 'New task').click();
  await field(page, 'Title').fill('Half typed');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Half typed');
  await expect(page).toHaveURL('/edit/task');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'Nothing planned')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a task whose reminder has gone off can be edited, moved and deleted', async ({ page }) => {
  await openApp(page, '/', (planner) =>
    addTask(planner, 'Read', { reminderAt: '2027-01-08T07:00' }),
  );
  await button(page, /^Read/).click();
  await button(page, 'Edit task').click();
  await field(page, 'Memo').fill('Page 40\nand on');
  await button(page, 'Save').click();
  await expect(text(page, 'Page 40 and on')).toBeVisible();

  await button(page, 'Move').click();
  await button(page, 'Move to tomorrow').click();
  await expect(text(page, 'Tomorrow')).toBeVisible();
  await expect(ring(page, 'Reminder at 07:00')).toBeVisible();
  await button(page, 'Undo').click();

  await button(page, 'Delete task').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Nothing planned')).toBeVisible();
  await button(page, 'Undo').click();

  await button(page, /^Read/).click();
  await button(page, 'Move').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Nothing planned')).toBeVisible();
});
