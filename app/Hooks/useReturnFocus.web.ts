import { useEffect, useState } from 'react';

/** Hands the keyboard's focus back to whatever opened this, once it closes. */
export const useReturnFocus = (): void => {
  // Read while rendering: by the time effects run, a field inside may have taken the focus.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      const isAdrift = document.activeElement === document.body;
      if (isAdrift && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );
};
