import { type FC, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SIZE } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';

import Icon from '../basics/Icon';
import { LAYOUT } from '../basics/layoutStyles';
import { landingOf } from './landingOf';

const MAKE_ROOM = { duration: 220, dampingRatio: 0.8 };

interface Drag {
  from: number;
  to: number;
  distance: number;
}

interface SortableListProps {
  ids: readonly string[];
  gap?: number;
  /** The row must show `handle`, and offer buttons that move it too. */
  renderRow(index: number, handle: ReactNode): ReactNode;
  /** The rows stay where they were dropped until this settles. */
  onMove(from: number, to: number): Promise<unknown>;
}

interface SortableRowProps extends Pick<SortableListProps, 'renderRow'> {
  index: number;
  /** Each row's height with the gap after it. */
  steps: readonly number[];
  drag: SharedValue<Drag | null>;
  onHeight(height: number): void;
  onDrop(from: number, to: number): void;
}

const SortableRow: FC<SortableRowProps> = ({ index, steps, drag, renderRow, onHeight, onDrop }) => {
  const pan = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ translationY: distance }) =>
      drag.set({ from: index, to: landingOf(index, distance, steps), distance }),
    )
    .onEnd(({ translationY }, isComplete) =>
      scheduleOnRN(onDrop, index, isComplete ? landingOf(index, translationY, steps) : index),
    );

  const moving = useAnimatedStyle(() => {
    const now = drag.get();
    if (!now) return { zIndex: 0, transform: [{ translateY: 0 }] };
    const { from, to, distance } = now;
    if (index === from) return { zIndex: 1, transform: [{ translateY: distance }] };
    const direction = Number(index < from && index >= to) - Number(index > from && index <= to);
    const translateY = withSpring(direction * (steps[from] ?? 0), MAKE_ROOM);
    return { zIndex: 0, transform: [{ translateY }] };
  });

  const handle = (
    <GestureDetector gesture={pan}>
      <View testID="drag-handle" collapsable={false} style={[LAYOUT.center, styles.handle]}>
        <Icon name="reorder-two" size={22} color={useTheme().quiet} />
      </View>
    </GestureDetector>
  );
  return (
    <Animated.View
      style={moving}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      {renderRow(index, handle)}
    </Animated.View>
  );
};

/** Only the handle drags, so the page around the list still scrolls under a finger. */
const SortableList: FC<SortableListProps> = ({ ids, gap = 0, renderRow, onMove }) => {
  const [heights, setHeights] = useState<Record<string, number>>({});
  const drag = useSharedValue<Drag | null>(null);
  const steps = ids.map((id) => (heights[id] ?? SIZE.target) + gap);

  const drop = async (from: number, to: number): Promise<void> => {
    if (from !== to) await onMove(from, to);
    drag.set(null);
  };

  return (
    <GestureHandlerRootView style={{ gap }}>
      {ids.map((id, index) => (
        <SortableRow
          key={id}
          index={index}
          steps={steps}
          drag={drag}
          renderRow={renderRow}
          onHeight={(height) => setHeights((known) => ({ ...known, [id]: height }))}
          onDrop={drop}
        />
      ))}
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  handle: { width: SIZE.target, height: SIZE.target, cursor: 'pointer' },
});

export default SortableList;
