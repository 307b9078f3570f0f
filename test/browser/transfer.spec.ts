import Papa from 'papaparse';

import { addGoal, addTask } from '../support/testPlanner';
import { chooseFile, download } from './support/files';
import {
  button,
  checkbox,
  DESKTOP,
  expect,
  heading,
  openApp,
  PHONE,
  radio,
  test,
  text,
} from './support/fixtures';

const COLUMNS = ['Date', 'Goal', 'Task', 'Done', 'Done at', 'Timer minutes', 'Memo'];

const rowsOf = ({ contents }) => Papa.parse(contents, { skipEmptyLines: true }).data;

test('acceptance 11: Export', async ({ page }) => {
  await openApp(page, '/settings/export', async (planner) => {
    await addGoal(planner, '수학 📚');
    await addTask(planner, 'Read "A", B', { memo: 'One\nTwo' });
    for (const title of ['=1+1', 'Three', 'Four', 'Five']) await addTask(planner, title);
    await addTask(planner, 'Idea', { date: null });
    await addTask(planner, 'Later', { date: '2027-02-01' });
  });
  const file = await download(page, 'Export');
  const [header, ...rows] = rowsOf(file);
  expect(file.name).toBe('tasks_2027-01-01_2027-01-31.csv');
  expect(header).toEqual(COLUMNS);
  expect(rows.map((row) => row[2])).toEqual(['Read "A", B', "'=1+1", 'Three', 'Four', 'Five']);
  expect(rows[0]).toEqual(['2027-01-08', '수학 📚', 'Read "A", B', 'No', '', '0', 'One\nTwo']);

  await radio(page, 'Last month').click();
  await button(page, 'Export').click();
  await expect(text(page, 'Nothing to export')).toBeVisible();

  await radio(page, 'Everything').click();
  await checkbox(page, /^Include the Inbox/).check();
  expect(rowsOf(await download(page, 'Export'))).toHaveLength(8);
});

test('a backup moves everything to a new device, and can bring back deletions', async ({
  page,
  otherDevice,
}) => {
  const task = await openApp(page, '/settings', (planner) => addTask(planner, 'Read'));
  const backup = await download(page, /^Save backup/);

  await openApp(otherDevice, '/settings/restore');
  await chooseFile(otherDevice, { ...backup, contents: backup.contents.slice(0, -40) });
  await expect(otherDevice.getByRole('alert')).toContainText('cut short');
  await chooseFile(otherDevice, backup);
  await expect(heading(otherDevice, '1 goal, 1 task')).toBeVisible();
  await button(otherDevice, 'Restore').click();
  await expect(text(otherDevice, 'Backup restored')).toBeVisible();

  await openApp(otherDevice, `/task/${task.id}`);
  await button(otherDevice, 'Delete task').click();
  await button(otherDevice, 'Delete').click();
  await expect(text(otherDevice, 'Nothing planned')).toBeVisible();
  await openApp(otherDevice, '/settings/restore');
  await chooseFile(otherDevice, backup);
  await checkbox(otherDevice, /^Bring back what was deleted/).check();
  await button(otherDevice, 'Restore').click();
  await expect(text(otherDevice, 'Backup restored')).toBeVisible();
  await button(otherDevice, 'Go to Today').click();
  await expect(otherDevice.getByRole('checkbox')).toHaveAccessibleName('Read');
});

for (const viewport of [PHONE, DESKTOP]) {
  test(`an import asks, previews, applies and is undone at ${viewport.width} wide`, async ({
    page,
  }) => {
    const contents =
      'My tasks\n\nDATE;goal;Task;Done\n08/01/2027;Study;Read;x\n08/01/2027;Study;;\n';
    const preview = async () => {
      await chooseFile(page, { name: 'tasks.csv', contents });
      await button(page, '8 January 2027').click();
    };
    const apply = async () => {
      await expect(heading(page, '1 row skipped')).toBeVisible();
      await button(page, 'Import').click();
      await expect(text(page, 'Imported 1 task')).toBeVisible();
    };
    await page.setViewportSize(viewport);
    await openApp(page, '/settings/import');
    await chooseFile(page, { name: 'old.csv', contents: [0x44, 0xe9, 0x2c] });
    await expect(page.getByRole('alert')).toContainText('UTF-8');

    await preview();
    await apply();
    await button(page, 'Undo').click();
    await expect(text(page, 'The import was undone')).toBeVisible();
    await preview();
    await apply();
    await preview();
    await expect(heading(page, 'Nothing new to import')).toBeVisible();
    await openApp(page, '/');
    await expect(checkbox(page, 'Read')).toBeChecked();
  });
}
