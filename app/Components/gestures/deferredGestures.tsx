import type { FC, PropsWithChildren } from 'react';
import { Text } from 'react-native';

import { deferred, partsOf } from '../basics/deferred';
import DialogCard from '../overlays/DialogCard';
import type { OverlayProps } from '../overlays/Overlay';
import type { RollingDigitsProps } from './RollingDigits';

const part = partsOf(() => import('./gestureParts'));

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
