import type { RefObject } from 'react';

/** Phones move the screen reader's focus themselves. */
export const useReturnFocus = (_container?: RefObject<unknown>): void => undefined;
