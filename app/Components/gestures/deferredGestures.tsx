import type { FC, PropsWithChildren } from 'react';

import { deferred } from '../basics/deferred';
import type * as GestureParts from './gestureParts';

type Parts = typeof GestureParts;

const part =
  <Name extends keyof Parts>(name: Name) =>
  async (): Promise<{ default: Parts[Name] }> => ({
    default: (await import('./gestureParts'))[name],
  });

const Unwrapped: FC<PropsWithChildren> = ({ children }) => children;

export const SheetCard = deferred(part('SheetCard'));
export const SortableList = deferred(part('SortableList'));
export const SwipeArea = deferred(part('SwipeArea'), Unwrapped);
export const SwipeRow = deferred(part('SwipeRow'), Unwrapped);
