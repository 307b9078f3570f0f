import type { FC, PropsWithChildren } from 'react';
import { Text } from 'react-native';

import { deferred } from '../basics/deferred';
import DialogCard from '../overlays/DialogCard';
import type { OverlayProps } from '../overlays/Overlay';
import type * as GestureParts from './gestureParts';
import type { RollingDigitsProps } from './RollingDigits';

type Parts = typeof GestureParts;

const part =
  <Name extends keyof Parts>(name: Name) =>
  async (): Promise<{ default: Parts[Name] }> => ({
    default: (await import('./gestureParts'))[name],
  });

const Unwrapped: FC<PropsWithChildren> = ({ children }) => children;

export const StillDigits: FC<RollingDigitsProps> = ({ digits, style }) => (
  <Text allowFontScaling={false} style={style}>
    {digits}
  </Text>
);

export const RollingDigits = deferred<RollingDigitsProps>(part('RollingDigits'), StillDigits);
export const SheetCard = deferred<OverlayProps>(part('SheetCard'), undefined, DialogCard);
export const SortableList = deferred(part('SortableList'));
export const SwipeArea = deferred(part('SwipeArea'), Unwrapped);
export const SwipeRow = deferred(part('SwipeRow'), Unwrapped);
