import { type FC, type MouseEvent, type PropsWithChildren, useRef } from 'react';

const DRAG_DISTANCE = 10;

/** A mouse drag ends in a click on whatever is under the pointer. This swallows that click. */
const ClickGuard: FC<PropsWithChildren> = ({ children }) => {
  const start = useRef({ x: 0, y: 0 });
  const noteStart = ({ clientX, clientY }: MouseEvent): void => {
    start.current = { x: clientX, y: clientY };
  };
  const swallowAfterDrag = (event: MouseEvent): void => {
    const moved = Math.hypot(event.clientX - start.current.x, event.clientY - start.current.y);
    const isFromPointer = event.detail > 0;
    if (isFromPointer && moved > DRAG_DISTANCE) event.stopPropagation();
  };
  return (
    <div
      style={{ display: 'contents' }}
      onPointerDownCapture={noteStart}
      onClickCapture={swallowAfterDrag}
    >
      {children}
    </div>
  );
};

export default ClickGuard;
