import { addTask } from '../support/testPlanner';
import {
  button,
  checkbox,
  DESKTOP,
  dialog,
  expect,
  field,
  link,
  openApp,
  radio,
  ring,
  test,
} from './support/fixtures';

test.use({ viewport: DESKTOP });

const tabTo = async (page, control) => {
  for (let presses = 0; presses < 60; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error('Tab never reached the control');
};

test('the main path works by keyboard alone', async ({ page }) => {
  const { keyboard } = page;
  await openApp(page);
  await tabTo(page, button(page, 'Create goal'));
  await expect(button(page, 'Create goal')).toHaveCSS('outline-width', '2px');
  await expect(button(page, 'Create goal')).toHaveCSS('box-shadow', /4px inset/);
  await keyboard.press('Enter');
  await expect(field(page, 'Name')).toBeFocused();
  await keyboard.type('Study\n');
  await expect(page).toHaveURL('/');

  await keyboard.press('n');
  await expect(field(page, 'Title')).toBeFocused();
  await keyboard.type('Notes 2/3 next?\n');
  await expect(page).toHaveURL('/');
  await keyboard.press('ArrowDown');
  await expect(checkbox(page, 'Notes 2/3 next?')).toBeFocused();
  await keyboard.press('Space');
  await tabTo(page, link(page, 'Calendar'));
  await keyboard.press('Enter');
  await expect(page).toHaveTitle('Calendar – Dayrondo');
  await expect(ring(page, 'Study, 1 of 1 done').first()).toBeVisible();
});

test('shortcuts turn pages, undo and list themselves', async ({ page }) => {
  await openApp(page, '/', (planner) => addTask(planner, 'Old', { date: '2027-01-07' }));
  const steps = [
    ['ArrowRight', '/day/2027-01-09'],
    ['Shift+ArrowRight', '/day/2027-02-01'],
    ['2', '/calendar'],
    ['ArrowLeft', '/calendar?day=2026-12-01'],
    ['3', '/inbox'],
    ['4', '/stats'],
    ['ArrowLeft', '/stats?month=2026-12'],
    ['/', '/search'],
    ['Escape', '/stats?month=2026-12'],
    ['1', '/day/2027-02-01'],
    ['t', '/'],
  ];
  for (const [key, address] of steps) {
    await page.keyboard.press(key);
    await expect(page).toHaveURL(address);
  }

  await button(page, /^Move unfinished/).click();
  await expect(checkbox(page, 'Old')).toBeVisible();
  await page.keyboard.press('ControlOrMeta+z');
  await expect(button(page, '1 unfinished from earlier')).toBeVisible();

  await page.keyboard.press('?');
  await expect(dialog(page, 'Keyboard shortcuts')).toBeVisible();
  await page.keyboard.press('2');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL('/');
});

test('a dialog holds the focus and gives it back, and controls answer a hover', async ({
  page,
}) => {
  await openApp(page, '/', (planner) => addTask(planner, 'Read'));
  await button(page, 'Read').hover();
  await expect(button(page, 'Read')).toHaveCSS('box-shadow', /inset/);

  await button(page, 'New task').press('Enter');
  const editor = dialog(page, 'New task');
  await field(editor, 'Title').fill('Half typed');
  await tabTo(page, button(editor, 'Save'));
  await page.keyboard.press('Tab');
  await expect(button(editor, 'Close')).toBeFocused();

  await radio(editor, 'Tomorrow').press('Space');
  await button(editor, 'Date: Saturday, 9 January').press('Enter');
  await expect(dialog(page, 'Date')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(editor, /^Date:/)).toBeFocused();

  await page.keyboard.press('Escape');
  await button(page, 'Discard').press('Enter');
  await expect(button(page, 'New task')).toBeFocused();
});
