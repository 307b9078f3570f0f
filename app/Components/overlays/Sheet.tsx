import type { FC } from 'react';

import { useIsWide } from '@Hooks/useIsWide';

import { SheetCard } from '../gestures/deferredGestures';
import DialogCard from './DialogCard';
import Overlay, { type OverlayProps } from './Overlay';

/**
 * For choices: a bottom sheet on a phone, a dialog on a wide window. Open while mounted. For a
 * second step change its content, since iOS can't open one overlay while another closes.
 */
const Sheet: FC<OverlayProps> = (props) => (
  <Overlay {...props}>{useIsWide() ? <DialogCard {...props} /> : <SheetCard {...props} />}</Overlay>
);

export default Sheet;
