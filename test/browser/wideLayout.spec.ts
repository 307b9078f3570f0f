import { addTask } from '../support/testPlanner';
import {
  button,
  checkbox,
  DESKTOP,
  dialog,
  expect,
  field,
  heading,
  link,
  openApp,
  PHONE,
  test,
  text,
} from './support/fixtures';

test.use({ viewport: DESKTOP });

const twoTasks = async (planner) => [
  await addTask(planner, 'Read'),
  await addTask(planner, 'Write'),
];

test('list and detail stand side by side, and a resize keeps what is half typed', async ({
  page,
}) => {
  await openApp(page, '/', twoTasks);
  const [list, pane] = [page.getByRole('main'), page.getByRole('complementary')];
  await button(list, 'Read').click();
  await button(list, 'Write').click();
  await checkbox(list, 'Write').check();
  await expect(checkbox(pane, 'Write')).toBeChecked();
  await expect(page).toHaveTitle('Write – Dayrondo');

  await button(pane, 'Edit task').click();
  await field(dialog(page, 'Edit task'), 'Memo').fill('Half typed');
  await page.setViewportSize(PHONE);
  await expect(page.getByRole('navigation')).toHaveCount(0);
  await expect(field(page, 'Memo')).toBeFocused();
  await page.setViewportSize(DESKTOP);
  await button(dialog(page, 'Edit task'), 'Save').click();
  await expect(text(pane, 'Half typed')).toBeVisible();
  await button(pane, 'Close').click();
  await expect(page).toHaveURL('/');
});

test('back and forward retrace every move in the sidebar, and close a menu', async ({ page }) => {
  const [task] = await openApp(page, '/', twoTasks);
  const moves = [
    [button(page, 'Read'), `/task/${task.id}`, 'Read'],
    [link(page, 'Inbox'), '/inbox', 'Inbox'],
    [link(page, 'Goals'), '/goals', 'Goals'],
    [link(page, 'Routines'), '/routines', 'Routines'],
    [link(page, 'Calendar'), '/calendar', 'Calendar'],
  ];
  const expectPlace = async ([, address, title]) => {
    await expect(page).toHaveTitle(`${title} – Dayrondo`);
    await expect(page).toHaveURL(address);
  };
  for (const move of moves) {
    await move[0].click();
    await expectPlace(move);
  }
  await button(page, 'Read').click({ button: 'right' });
  await expect(dialog(page, 'Read')).toBeVisible();
  for (const move of [[null, '/', 'Today'], ...moves].reverse().slice(1)) {
    await page.goBack();
    await expectPlace(move);
    await expect(dialog(page)).toHaveCount(0);
  }
  for (const move of moves) {
    await page.goForward();
    await expectPlace(move);
  }

  await openApp(page, '/stats/report/2027-01');
  await button(page, 'Close').click();
  await expect(page).toHaveURL('/stats');
});

test('back, forward and reload keep the place, and a bad address gets a friendly screen', async ({
  page,
}) => {
  const [task] = await openApp(page, '/', twoTasks);
  await link(page, 'Calendar').click();
  await button(page, 'Read').click();
  await expect(page).toHaveURL(`/task/${task.id}`);
  await page.goBack();
  await expect(page).toHaveTitle('Calendar – Dayrondo');
  await page.goBack();
  await expect(page).toHaveTitle('Today – Dayrondo');
  await page.goForward();
  await expect(page).toHaveTitle('Calendar – Dayrondo');
  await page.goForward();
  await page.reload();
  await expect(heading(page, 'Read')).toBeVisible();

  for (const address of ['/nowhere', '/day/2027-02-30', '/task/gone']) {
    await openApp(page, address);
    await expect(text(page, 'There is nothing here')).toBeVisible();
    await expect(page).toHaveURL(address);
  }
  await button(page, 'Go to Today').click();
  await expect(page).toHaveURL('/');
});
