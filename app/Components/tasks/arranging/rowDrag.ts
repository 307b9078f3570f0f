// A mouse drags a row at once. A finger holds it first, so that a swipe still scrolls the page.
// This uses plain responder props, which a list already on show can gain without being remounted.
import type { GestureResponderEvent, ViewProps } from 'react-native';

import { SIZE } from '@Constants/theme';
import type { Span } from '@Contexts/ScrollerContext';
import type { Task } from '@Types/entities';

import { landingOf } from '../../gestures/landingOf';
import { spanOf } from '../../layout/spanOf';
import { openTaskMenu } from '../TaskMenuHost';
import { cardTasksOf, moveOnCard } from './cardOrder';
import { AT_REST, type RowList, useDragState } from './dragState';

const DRAG_DISTANCE = 10;
/** Within this distance of the page's edge a drag scrolls it, faster the nearer it comes. */
const EDGE = 48;
const EDGE_SPEED = 0.3;

interface Press {
  list: RowList;
  task: Task;
  isMouse: boolean;
  startY: number;
  y: number;
  hasMoved: boolean;
  /** Set while the row is lifted. Ends the drag and gives the position that it reached. */
  putDown?: () => number;
}

let press: Press | undefined;

const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));

const edgePull = (y: number, { top, bottom }: Span): number =>
  EDGE_SPEED * (clamp(y - bottom + EDGE, 0, EDGE) - clamp(top + EDGE - y, 0, EDGE));

const lift = (lifted: Press): void => {
  const { planner, scroller, views } = lifted.list;
  const liftedId = lifted.task.id;
  const ids = cardTasksOf(planner, lifted.task).map(({ id }) => id);
  const from = ids.indexOf(liftedId);
  if (lifted.putDown || from < 0 || ids.length < 2) return;

  const steps: number[] = ids.map(() => SIZE.target);
  ids.forEach((id, index) => {
    void spanOf(views.get(id)).then(({ top, bottom }) => (steps[index] = bottom - top));
  });
  let page: Span | undefined;
  void scroller?.clearSpan().then((span) => (page = span));
  const origin = lifted.startY + (scroller?.offset() ?? 0);

  const follow = (): number => {
    const wanted = lifted.y + (scroller?.offset() ?? 0) - origin;
    const [least, most] = [-sum(steps.slice(0, from)), sum(steps.slice(from + 1))];
    const distance = clamp(wanted, least, most);
    const pull = page && lifted.hasMoved ? edgePull(lifted.y, page) : 0;
    if (pull !== 0 && distance !== (pull < 0 ? least : most)) scroller?.scrollBy(pull);

    const to = landingOf(from, distance, steps);
    const before = useDragState.getState().shifts;
    if (before[liftedId] === distance) return to;
    const shifts: Record<string, number> = {};
    ids.forEach((id, index) => {
      const direction = Number(index < from && index >= to) - Number(index > from && index <= to);
      if (direction !== 0 || id in before) shifts[id] = direction * (steps[from] ?? 0);
    });
    useDragState.setState({ liftedId, shifts: { ...shifts, [liftedId]: distance } });
    return to;
  };

  let frame = 0;
  const eachFrame = (): void => {
    // A row that a sync takes away reports no release.
    if (!views.has(liftedId)) return void release(false);
    follow();
    frame = requestAnimationFrame(eachFrame);
  };
  lifted.putDown = () => {
    cancelAnimationFrame(frame);
    scroller?.setLocked(false);
    return follow();
  };
  scroller?.setLocked(true);
  eachFrame();
};

const release = async (isDropped: boolean): Promise<void> => {
  const ended = press;
  press = undefined;
  if (!ended?.putDown) return;
  const to = ended.putDown();
  if (isDropped && ended.hasMoved) await moveOnCard(ended.list.planner, ended.task, to);
  else if (isDropped) openTaskMenu(ended.task, 'onCard');
  useDragState.setState(AT_REST);
};

const noteMove = ({ nativeEvent }: GestureResponderEvent): void => {
  if (!press) return;
  press.y = nativeEvent.pageY;
  press.hasMoved ||= Math.abs(press.y - press.startY) > DRAG_DISTANCE;
};

const forgetClick = (): void => {
  if (press?.isMouse && !press.putDown) press = undefined;
};

export const notePress = (list: RowList, task: Task, event: GestureResponderEvent): void => {
  if (press?.putDown) return;
  const { nativeEvent } = event;
  const isMouse = 'type' in nativeEvent && nativeEvent.type === 'mousedown';
  press = { list, task, isMouse, startY: nativeEvent.pageY, y: nativeEvent.pageY, hasMoved: false };
};

/** True when a finger holds a row that can move. Its menu then opens if it is let go unmoved. */
export const liftHeldRow = (): boolean => {
  if (press && !press.isMouse) lift(press);
  return Boolean(press?.putDown);
};

/** For the view around the rows. */
export const DRAG_HANDLERS: ViewProps = {
  onMoveShouldSetResponderCapture: (event) => {
    noteMove(event);
    return Boolean(press?.isMouse ? press.hasMoved : press?.putDown);
  },
  onResponderGrant: () => {
    if (press) lift(press);
    // Keeps Android's scroll view from taking the touch.
    return true;
  },
  onResponderMove: noteMove,
  onResponderTerminationRequest: () => false,
  onResponderRelease: () => void release(true),
  onResponderTerminate: () => void release(false),
  // A finger that never moves leaves the row's own button as the responder.
  onTouchEnd: (event) => {
    if (press?.putDown && event.cancelable) event.preventDefault();
    void release(true);
  },
  onTouchCancel: () => void release(false),
  onPointerUp: forgetClick,
  onPointerLeave: forgetClick,
};
