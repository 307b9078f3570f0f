// What a user may do, through the same actions that the screens call. Each is noted in the diary.
import { recentDeletions, restoreRecords } from '@Store/actions/deleted';
import { createGoal, editGoal } from '@Store/actions/goals';
import { createRoutine, deleteRoutine, editRoutine } from '@Store/actions/routines';
import {
  carryOver,
  createTask,
  deleteTask,
  editTask,
  moveTask,
  setTaskDone,
} from '@Store/actions/tasks';
import { startTimer, stopTimer } from '@Store/actions/timer';
import { keyOf } from '@Sync/record';
import { addDays } from '@Utils/days';

const todayOf = (planner) => planner.store.getState().today;

const edit = async ({ planner, diary }, kind, key, wanted, action) => {
  const stored = async () => (await planner.repository.read({ keys: [key] }))[0]?.record;
  const before = await stored();
  await action();
  diary.noteEdit(kind, wanted, before, await stored());
};

/** Mostly a task that someone has just touched, so that devices get in each other's way. */
const onTask = (act) => async (scene) => {
  const { planner, random, touched } = scene;
  const id = random.chance(0.7) && random.pick(touched.slice(-4));
  const task = id
    ? await planner.read((views) => views.task(id))
    : random.pick(await planner.read((views) => views.tasksOn(todayOf(planner))));
  if (!task) return;
  if (!touched.includes(task.id)) touched.push(task.id);
  await act(scene, task, (kind, wanted, action) =>
    edit(scene, kind, `task/${task.id}`, wanted, action),
  );
};

const onRoutine = (act) => async (scene) => {
  const routine = scene.random.pick(scene.planner.store.getState().routines);
  const note = (wanted, action) => edit(scene, 'edit', `routine/${routine.id}`, wanted, action);
  if (routine) await act(scene, routine, note);
};

const goalFor = async ({ planner, diary, random, newText }) => {
  const known = random.pick(planner.store.getState().goals);
  if (known) return known;
  const goal = await createGoal(planner, { name: newText(), color: 'blue' });
  diary.noteCreation(`goal/${goal.id}`);
  return goal;
};

const addTask = async (scene) => {
  const { planner, diary, random, newText, touched } = scene;
  const goalId = (await goalFor(scene)).id;
  const date = random.chance(0.9) ? todayOf(planner) : null;
  const { id } = await createTask(planner, { title: newText(), goalId, date });
  diary.noteCreation(`task/${id}`);
  touched.push(id);
};

const addRoutine = async (scene) => {
  const { planner, diary, newText } = scene;
  const { id } = await createRoutine(planner, {
    title: newText(),
    goalId: (await goalFor(scene)).id,
    repeat: 'daily',
    weekdays: [],
    startDate: todayOf(planner),
    endDate: addDays(todayOf(planner), 4),
    reminderTime: null,
  });
  diary.noteCreation(`routine/${id}`);
};

const renameGoal = async (scene) => {
  const goal = await goalFor(scene);
  const wanted = { name: scene.newText() };
  await edit(scene, 'edit', `goal/${goal.id}`, wanted, () => editGoal(scene.planner, goal, wanted));
};

const writeInTask = onTask(({ planner, random, newText }, task, note) => {
  // A routine passes its title on to its tasks, so theirs is not the user's alone.
  const wanted = { [task.routineId || random.chance(0.5) ? 'memo' : 'title']: newText() };
  return note('edit', wanted, () => editTask(planner, task, wanted));
});

const toggleTask = onTask(({ planner }, task, note) => {
  const wanted = task.done ? { done: false } : { done: true, date: task.date };
  return note('tick', wanted, () => setTaskDone(planner, task, !task.done));
});

const rescheduleTask = onTask(({ planner, random }, task, note) => {
  const date = addDays(todayOf(planner), random.below(3));
  return note('move', { date }, () => moveTask(planner, task, date));
});

const carryTask = onTask(async ({ planner }, task, note) => {
  if (task.done || !task.date) return;
  const to = addDays(task.date, 1);
  await note('carry', { date: to }, () => carryOver(planner, { tasks: [task], to }));
});

const removeTask = onTask(({ planner }, task, note) =>
  note('delete', { deletedAt: true }, () => deleteTask(planner, task)),
);

const toggleTimer = onTask(async ({ planner, diary }, task) => {
  const running = planner.views.runningSession();
  if (running) return stopTimer(planner, running);
  await startTimer(planner, task);
  diary.noteCreation(`timerSession/${planner.views.runningSession().id}`);
});

const restoreSomething = async (scene) => {
  const { planner, random } = scene;
  const record = random.pick(await recentDeletions(planner))?.record;
  if (!record) return;
  await edit(scene, 'restore', keyOf(record), { deletedAt: false }, () =>
    restoreRecords(planner, [record]),
  );
};

const renameRoutine = onRoutine(({ planner, newText }, routine, note) => {
  const wanted = { title: newText() };
  return note(wanted, () => editRoutine(planner, routine, wanted));
});

const removeRoutine = onRoutine(({ planner }, routine, note) =>
  note({ deletedAt: true }, () => deleteRoutine(planner, routine)),
);

export const USER_ACTIONS = [
  [5, addTask],
  [1.5, addRoutine],
  [1, renameGoal],
  [6, writeInTask],
  [5, toggleTask],
  [1, rescheduleTask],
  [2.5, carryTask],
  [2, removeTask],
  [1, toggleTimer],
  [1.5, restoreSomething],
  [1, renameRoutine],
  [0.5, removeRoutine],
];
