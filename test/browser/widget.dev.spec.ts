import { addGoal, addTask } from '../support/testPlanner';
import {
  button,
  checkbox,
  expect,
  field,
  inDevPanel,
  openApp,
  test,
  text,
} from './support/fixtures';

const widget = (panel, size) => panel.getByRole('group', { name: `${size} widget` });

test('acceptance 6: D-Day', async ({ page }) => {
  await openApp(page, '/', addGoal);
  await button(page, 'Settings').click();
  await button(page, /^D-Days/).click();
  await button(page, 'New D-Day').first().click();
  await field(page, 'Title').fill('Final exam');
  await button(page, /^Target date/).click();
  await button(page, 'Wednesday, 20 January').click();
  await button(page, 'Save').click();
  await expect(field(page, 'Title')).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await expect(button(page, 'D-12 Final exam')).toBeVisible();
  await inDevPanel(page, async (panel) => {
    await expect(text(widget(panel, 'Small'), 'D-12')).toBeVisible();
    await expect(text(widget(panel, 'Medium'), 'D-12 Final exam')).toBeVisible();
    await expect(widget(panel, 'Small')).toContainText('Nothing planned');
  });
});

test('acceptance 9: Widget', async ({ page }) => {
  await openApp(page, '/', async (planner) => {
    for (const title of ['Read', 'Write', 'Run']) await addTask(planner, title);
  });
  await inDevPanel(page, async (panel) => {
    await expect(checkbox(widget(panel, 'Small'))).toHaveCount(3);
    await checkbox(widget(panel, 'Small'), 'Write').click();
    await expect(checkbox(widget(panel, 'Small'))).toHaveCount(2);
    await expect(checkbox(widget(panel, 'Medium'))).toHaveCount(2);
  });
  await expect(checkbox(page, 'Write')).toBeChecked();

  await checkbox(page, 'Write').click();
  await inDevPanel(page, (panel) => expect(checkbox(widget(panel, 'Small'))).toHaveCount(3));
});
