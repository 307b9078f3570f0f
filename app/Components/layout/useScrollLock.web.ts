import { useCallback, useEffect, useRef } from 'react';

/**
 * A browser ignores `scrollEnabled` once a finger is down. It can only be refused each move, by a
 * listener that was there before the touch began.
 */
export const useScrollLock = (): [isDisabled: boolean, setLocked: (isLocked: boolean) => void] => {
  const locked = useRef(false);
  useEffect(() => {
    const refuse = (event: TouchEvent): void => {
      if (locked.current && event.cancelable) event.preventDefault();
    };
    document.addEventListener('touchmove', refuse, { passive: false, capture: true });
    return () => document.removeEventListener('touchmove', refuse, { capture: true });
  }, []);
  const setLocked = useCallback((isLocked: boolean) => {
    locked.current = isLocked;
  }, []);
  return [false, setLocked];
};
