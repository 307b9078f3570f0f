import type { FC } from 'react';

import DialogCard from './DialogCard';
import Overlay, { type OverlayProps } from './Overlay';

/** For questions, and for anything with a text field: it stays clear of the keyboard. Open while mounted. */
const Dialog: FC<OverlayProps> = (props) => (
  <Overlay {...props}>
    <DialogCard {...props} />
  </Overlay>
);

export default Dialog;
