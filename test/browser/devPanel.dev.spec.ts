import { button, checkbox, expect, inDevPanel, openApp, test, text } from './support/fixtures';

test('the dev app starts empty, loads a sample and moves its clock', async ({ page }) => {
  await openApp(page);
  await expect(text(page, 'No goals yet – create your first goal')).toBeVisible();
  await inDevPanel(page, (panel) => button(panel, 'A month').click());
  await expect(checkbox(page, 'Run 5 km')).toBeChecked();
  await inDevPanel(page, (panel) => button(panel, '+1 day').click());
  await expect(button(page, 'Today Saturday, 9 January')).toBeVisible();
});
