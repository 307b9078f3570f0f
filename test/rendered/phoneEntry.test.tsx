// One phone, from a start with no screen to the open app. Each test goes on from the one before.
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry, Linking, Platform } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '@Constants/theme';
import { TODAY_LINK } from '@Constants/widget';
import { createDDay } from '@Store/actions/dDays';
import { instantOf } from '@Utils/wallClock';

import { NEW_TASK_LINK } from '../../platform/phone/appIds';
import { addTask, openPlanner } from '../support/testPlanner';
import { native } from './support/nativeModules';
import { press, settle } from './support/renderApp';

jest.useFakeTimers({ now: instantOf('2027-01-08T17:00') });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const registered = (spy, name) => spy.mock.calls.findLast(([key]) => key === name)[1]();

const checkbox = (name) => screen.getByRole('checkbox', { name });

const openApp = async () => {
  const Root = registered(registerComponent, 'main');
  render(<Root />);
  await settle();
  await settle();
};

beforeAll(async () => {
  const planner = await openPlanner({ mmkv: native.mmkv });
  await addTask(planner, 'Call', { reminderAt: '2027-01-08T18:00' });
  for (const title of 'ABCDEFGHI') await addTask(planner, title);
  await addTask(planner, 'Pack', { date: '2027-01-09' });
  await createDDay(planner, { title: 'Exam', targetDate: '2027-01-20', pinned: true });
  planner.close();
  jest.requireActual('../../index');
});

if (Platform.OS === 'android') {
  describe('the Android widget, with the app closed', () => {
    const small = { widgetName: 'Today', widgetId: 1, width: 160, height: 190 };
    const medium = { ...small, widgetId: 2, width: 340 };
    native.androidWidgets.push(small, medium);

    const send = async (widgetAction, { clickAction, clickActionData } = {}) => {
      const click = { clickAction, clickActionData: JSON.stringify(clickActionData) };
      const task = registered(registerHeadlessTask, 'RNWidgetBackgroundTask');
      await task({ ...small, widgetAction, ...click });
    };
    const flat = (node) => [node.props, ...(node.children ?? []).flatMap(flat)];
    const parts = ({ widgetId }, mode = 'light') =>
      flat(native.androidDrawings.get(widgetId)[mode]);
    const words = (widget) =>
      parts(widget)
        .flatMap(({ text }) => text ?? [])
        .join('|');
    const boxOf = (title) =>
      parts(small).find((part) => part.accessibilityLabel === `Mark done: ${title}`);

    it('draws both sizes in both themes, and opens Today', async () => {
      await send('WIDGET_ADDED');
      expect(words(small)).toBe('Fri 8 Jan|D-12|Call|A|B|C|0/10|+6 more');
      expect(words(medium)).toBe('Fri 8 Jan|D-12 Exam|Call|A|B|C|D|E|F|G|0/10|+2 more');
      for (const [mode, theme] of Object.entries({ light: LIGHT_THEME, dark: DARK_THEME })) {
        expect(parts(small, mode)[0]).toMatchObject({
          backgroundColor: theme.background,
          clickAction: 'OPEN_URI',
          clickActionData: { uri: TODAY_LINK },
        });
        const { borderColor } = parts(small, mode).find((part) => part.borderWidth);
        expect(borderColor.top).toBe(theme.goals.blue.ring);
      }
    });

    it('ticks a task and cancels its reminder', async () => {
      expect(native.notifications.size).toBe(1);
      await send('WIDGET_CLICK', boxOf('Call'));
      expect(words(small)).toBe('Fri 8 Jan|D-12|A|B|C|D|1/10|+5 more');
      expect(native.notifications.size).toBe(0);
    });

    it('is woken for each new day', async () => {
      const wake = async () => {
        jest.setSystemTime(native.redrawAt.mock.lastCall[1]);
        await send('WIDGET_UPDATE');
      };
      expect(native.redrawAt).toHaveBeenLastCalledWith('Today', instantOf('2027-01-09T00:00'));
      await wake();
      expect(words(small)).toBe('Sat 9 Jan|D-11|Pack|0/1');
      await send('WIDGET_CLICK', boxOf('Pack'));
      expect(words(small)).toContain('All done');
      await wake();
      expect(words(small)).toContain('Sun 10 Jan|D-10|Nothing planned');
      jest.setSystemTime(instantOf('2027-01-08T17:30'));
      await settle(60_000);
    });
  });
} else {
  it('shares the snapshot with the iOS widget, which queues a check-off', async () => {
    await openApp();
    expect([native.notifications.size, native.reloadIosWidget.mock.calls.length]).toEqual([1, 1]);
    const { days } = JSON.parse(native.appGroups.get('group.app.dayrondo/snapshot'));
    const [{ id: taskId, title, copy }] = days[0].tasks;
    expect([days.length, title]).toEqual([31, 'Call']);
    const queue = [{ id: 'tap', taskId, copy, tappedAt: Date.now() }];
    native.appGroups.set('group.app.dayrondo/checkOffs', JSON.stringify(queue));
  });
}

it('starts on Today, with the widget’s tick, and says how to add the widget', async () => {
  await openApp();
  expect(native.hideSplash).toHaveBeenCalled();
  expect(checkbox('Call')).toBeChecked();
  expect(checkbox('A')).not.toBeChecked();
  expect(native.notifications.size).toBe(0);

  await press('Settings');
  await press(/Widget/);
  expect(screen.getByText(Platform.OS === 'ios' ? /Add Widget/ : /Tap Widgets/)).toBeOnTheScreen();
});

it('opens on a new task from the shortcut’s link, and goes back to today from the widget’s', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(NEW_TASK_LINK);
  await openApp();
  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  await press('Back');

  for (const cover of [undefined, 'Settings']) {
    await press(/^Saturday, 9 January/);
    expect(checkbox('Pack')).toBeOnTheScreen();
    if (cover) await press(cover);
    const [, follow] = Linking.addEventListener.mock.lastCall;
    act(() => follow({ url: TODAY_LINK }));
    await settle();
    expect(checkbox('Call')).toBeOnTheScreen();
  }
});
