import { isOverlayOpen } from '@Components/overlays/Overlay';
import { undoLast } from '@Services/feedback';
import type { Planner } from '@Store/planner';
import type { Unsubscribe } from '@Types/subscription';

import { navigationRef } from '../moves';
import { frameOf } from '../screens';
import { focusTask, wrapFocus } from './focusMoves';
import { shortcutFor } from './shortcuts';

const screenInFront = (): string => navigationRef.getRootState()?.routes.at(-1)?.name ?? 'Tabs';

export const listenToKeyboard = (planner: Planner, showList: () => void): Unsubscribe => {
  let escape: KeyboardEvent | null = null;

  const actionFor = (event: KeyboardEvent): (() => unknown) | undefined => {
    const isTyping = (event.target as Element).matches('input, textarea');
    const frame = frameOf(screenInFront());
    if (isTyping || isOverlayOpen() || frame === 'dialog' || frame === 'alone') return undefined;
    if (event.defaultPrevented || event.altKey) return undefined;
    if (event.ctrlKey || event.metaKey) {
      return event.key.toLowerCase() === 'z' && !event.shiftKey ? undoLast : undefined;
    }
    return event.key === '?' ? showList : shortcutFor(event, planner.store.getState().today);
  };

  const runShortcut = (event: KeyboardEvent): void => {
    const action = actionFor(event);
    if (action && action() !== false) event.preventDefault();
  };

  // Text fields keep their keys from bubbling, so these are caught on the way down.
  const catchInFields = (event: KeyboardEvent): void => {
    if (isOverlayOpen() || event.isComposing) return;
    if (event.key === 'Escape' && !event.repeat) escape = event;
    if (event.key === 'Tab' && wrapFocus(event.shiftKey)) event.preventDefault();
    const isSearching = (event.target as Element).matches('[role=searchbox]');
    if (event.key === 'ArrowDown' && isSearching && focusTask(1)) event.preventDefault();
  };

  // On release, as overlays do: on the press, it would close the very question that it raises.
  const closeOnEscape = ({ key }: KeyboardEvent): void => {
    if (key !== 'Escape' || !escape) return;
    const screen = screenInFront();
    if (!escape.defaultPrevented && screen !== 'Tabs' && frameOf(screen) !== 'alone')
      navigationRef.goBack();
    escape = null;
  };

  const listening = new AbortController();
  const { signal } = listening;
  document.addEventListener('keydown', catchInFields, { signal, capture: true });
  document.addEventListener('keydown', runShortcut, { signal });
  document.addEventListener('keyup', closeOnEscape, { signal });
  return () => listening.abort();
};
