import { type KeyboardEvent, useRef, useState } from 'react';
import { type GestureResponderEvent, Platform, type PressableProps } from 'react-native';

interface CellRow {
  count: number;
  initial: number;
  /** For cells laid out in rows of this many, which the up and down arrows then step through. */
  columns?: number;
  /** A finger can't hover, so its first tap only points at a cell, and its second opens it. */
  touchPointsFirst?: boolean;
  /** The cell at a point measured from the target's top left corner. */
  cellAt(x: number, y: number): number;
  /** What a screen reader says of a cell. */
  describe(cell: number): string;
  onOpen(cell: number): void;
}

interface BrowserPointer {
  nativeEvent: { offsetX: number; offsetY: number; pointerType: string };
}

interface NearestCell {
  /** The cell that was last pointed at. */
  cell: number;
  /** The cell that the pointer or the keyboard is on, if either is. */
  pointed: number | null;
  /** For one `Touchable` whose children take no pointer events. */
  props: Omit<PressableProps, 'style' | 'children' | 'onPress'> & { onPress(): void };
}

const keySteps = (columns?: number): Record<string, number | undefined> => ({
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: columns && -columns,
  ArrowDown: columns,
  Home: -Infinity,
  End: Infinity,
});

/** Makes many cells too small to tap into one target: a tap opens the nearest, and arrow keys step. */
export const useNearestCell = ({
  count,
  initial,
  columns,
  touchPointsFirst = false,
  cellAt,
  describe,
  onOpen,
}: CellRow): NearestCell => {
  const [cell, setCell] = useState(initial);
  const [isActive, setIsActive] = useState(false);
  // A quick tap presses before the state that its touch has set is rendered.
  const latest = useRef(initial);
  const onlyPoints = useRef(false);

  const point = (index: number): void => {
    if (!Number.isNaN(index))
      setCell((latest.current = Math.max(0, Math.min(count - 1, Math.floor(index)))));
  };
  const open = (): void => onOpen(latest.current);
  const pressAt = (x: number, y: number, isTouch: boolean): void => {
    const before = latest.current;
    point(cellAt(x, y));
    onlyPoints.current = touchPointsFirst && isTouch && latest.current !== before;
  };

  const browserProps = {
    onPointerDown: ({ nativeEvent }: BrowserPointer) =>
      pressAt(nativeEvent.offsetX, nativeEvent.offsetY, nativeEvent.pointerType === 'touch'),
    onPointerMove: ({ nativeEvent }: BrowserPointer) =>
      point(cellAt(nativeEvent.offsetX, nativeEvent.offsetY)),
    onKeyDown: (event: KeyboardEvent) => {
      onlyPoints.current = false;
      const step = keySteps(columns)[event.key];
      if (step === undefined && event.key !== ' ') return;
      event.preventDefault();
      if (step === undefined) open();
      else point(latest.current + step);
    },
  };

  return {
    cell,
    pointed: isActive ? cell : null,
    props: {
      role: 'slider',
      'aria-valuemin': 1,
      'aria-valuemax': count,
      'aria-valuenow': cell + 1,
      'aria-valuetext': describe(cell),
      accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }],
      onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
        actionName === 'activate' ? open() : point(cell + (actionName === 'increment' ? 1 : -1)),
      onPress: () => {
        if (!onlyPoints.current) open();
      },
      onHoverIn: () => setIsActive(true),
      onHoverOut: () => setIsActive(false),
      onFocus: () => setIsActive(true),
      onBlur: () => setIsActive(false),
      ...(Platform.OS === 'web'
        ? browserProps
        : {
            onPressIn: ({ nativeEvent }: GestureResponderEvent) =>
              pressAt(nativeEvent.locationX, nativeEvent.locationY, true),
          }),
    },
  };
};
