import { type RefObject, useEffect, useState } from 'react';

const focus = (element: unknown): void => {
  if (element instanceof HTMLElement) element.focus({ preventScroll: true });
};

/** Brings the keyboard's focus into the container, and hands it back to the opener on closing. */
export const useReturnFocus = (container?: RefObject<unknown>): void => {
  // Read while rendering: by the time effects run, a field inside may have taken the focus.
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    const inside = container?.current;
    if (inside instanceof Node && !inside.contains(document.activeElement)) focus(inside);
    return () => {
      if (document.activeElement === document.body) focus(opener);
    };
  }, [opener, container]);
};
