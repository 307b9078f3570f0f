import { randomUUID } from 'node:crypto';

import {
  button,
  expect,
  field,
  heading,
  inDevPanel,
  openApp,
  test,
  text,
} from './support/fixtures';

const flip = (page, name) =>
  inDevPanel(page, (panel) =>
    panel
      .getByRole('group', { name: 'Cloud on this device' })
      .getByRole('switch', { name })
      .click(),
  );

const visit = async (page, row, work) => {
  await button(page, row).click();
  await work();
  await button(page, 'Back').click();
};

const nameGoal = (page, opener, name) =>
  visit(page, /^Goals/, async () => {
    await button(page, opener).click();
    await field(page, 'Name').fill(name);
    await button(page, 'Save').click();
    await expect(button(page, name)).toBeVisible();
  });

const upload = (page) => page.waitForResponse((response) => response.request().method() === 'PUT');

const expectToArrive = async (page, goal) => {
  await visit(page, /^Sync/, () => button(page, 'Sync now').click());
  await visit(page, /^Goals/, () => expect(button(page, goal)).toBeVisible());
};

test('acceptance 10: Sync', async ({ page: a, otherDevice: b }) => {
  const address = `/settings?account=${randomUUID()}`;
  await Promise.all([openApp(a, address), openApp(b, address)]);
  await Promise.all([upload(a), nameGoal(a, 'Create goal', 'Study')]);
  await expectToArrive(b, 'Study');

  await flip(a, 'Offline');
  await nameGoal(a, 'Study', 'Maths');
  await visit(a, 'Sync Cloud unavailable', () =>
    expect(text(a, 'Dev cloud · 1 change waiting')).toBeVisible(),
  );
  await Promise.all([upload(a), flip(a, 'Offline')]);
  await expectToArrive(b, 'Maths');

  await flip(b, 'Signed out');
  await button(b, 'Sync Signed out of cloud').click();
  await button(b, 'Reconnect').click();
  await expect(heading(b, 'Synced just now')).toBeVisible();
});
