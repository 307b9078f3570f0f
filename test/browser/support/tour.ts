import { deleteTask } from '@Store/actions/tasks';
import { startTimer } from '@Store/actions/timer';

import { addTask, tasksOn } from '../../support/testPlanner';

/** Adds a running timer and a deleted task, and gives the address of every screen. */
export const prepareTour = async (planner) => {
  const [task] = await tasksOn(planner);
  await startTimer(planner, task);
  await deleteTask(planner, await addTask(planner, task.title));
  const { goals, routines, dDays } = planner.store.getState();
  return [
    ...['/', '/calendar', '/calendar?view=super', '/inbox', '/stats', '/search', '/nowhere'],
    ...[`/task/${task.id}`, `/edit/task/${task.id}`, `/day/${task.date}/goal/${task.goalId}`],
    ...[
      '/goals',
      `/edit/goal/${goals[0].id}`,
      `/stats/goal/${goals[0].id}`,
      '/stats/report/2027-01',
    ],
    ...['/routines', `/edit/routine/${routines[0].id}`, '/d-days', `/edit/d-day/${dDays[0].id}`],
    ...['', '/sync', '/export', '/restore', '/import', '/deleted', '/privacy'].map(
      (page) => `/settings${page}`,
    ),
    '/widget',
  ];
};

/** A long day is drawn a few rows at a time, with up to two frames between. */
const untilDrawnInFull = async () => {
  const rows = () => document.querySelectorAll('[role=checkbox]').length;
  let stillFrames = 0;
  while (stillFrames < 3) {
    const before = rows();
    await new Promise((resolve) => requestAnimationFrame(resolve));
    stillFrames = rows() === before ? stillFrames + 1 : 0;
  }
};

/** Goes to an address as the back button would, which is much quicker than a reload. */
export const visit = async (page, address) => {
  await page.evaluate(async (path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, address);
  await page.waitForFunction(() => {
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter((one) => one.checkVisibility());
    const scenes = shown('[role=main], [role=complementary], [role=dialog]');
    return (
      scenes.every((scene) => scene.innerText) &&
      shown('[aria-busy=true], [aria-label=Loading]').length === 0
    );
  });
  await page.evaluate(untilDrawnInFull);
};
