const reachable = (selector: string, within: ParentNode = document): HTMLElement[] =>
  [...within.querySelectorAll<HTMLElement>(selector)].filter(
    (element) => element.offsetParent && !element.closest('[inert]'),
  );

/** Goes to the checkbox of the task below or above, or up to a search field. False when there is none. */
export const focusTask = (direction: 1 | -1): boolean => {
  const focused = document.activeElement ?? document.body;
  const boxes = reachable('[role=checkbox], [role=searchbox]');
  const own = boxes.findIndex((box) => box.parentElement?.contains(focused));
  const next = own < 0 && direction > 0 ? boxes[0] : boxes[own + direction];
  next?.focus();
  return Boolean(next);
};

export const focusSearchField = (): void => reachable('[role=searchbox]')[0]?.focus();

/** Makes Tab go round inside an editor's dialog. False when the browser's own move will do. */
export const wrapFocus = (isBackwards: boolean): boolean => {
  const dialog = reachable('[role=dialog]').pop();
  if (!dialog) return false;
  const stops = reachable('input, textarea, [tabindex="0"]', dialog);
  if (isBackwards) stops.reverse();
  const position = stops.indexOf(document.activeElement as HTMLElement);
  if (position >= 0 && position < stops.length - 1) return false;
  stops[0]?.focus();
  return true;
};
