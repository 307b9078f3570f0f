import { type FC, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { usePlanner } from '@Contexts/PlannerProvider';
import { useScroller } from '@Contexts/ScrollerContext';
import { useIsWide } from '@Hooks/useIsWide';
import type { Task } from '@Types/entities';

import ClickGuard from '../../gestures/ClickGuard';
import { useListParts } from '../deferredListParts';
import type { RowList } from './dragState';
import MovableRow from './MovableRow';

/** One goal's tasks on one day, which the user can drag into another order. */
const MovableRows: FC<{ tasks: readonly Task[] }> = ({ tasks }) => {
  const planner = usePlanner();
  const scroller = useScroller();
  const isDesk = useIsWide() && Platform.OS === 'web';
  const handlers = useListParts(({ parts }) => parts?.DRAG_HANDLERS);
  const list = useMemo(
    (): RowList => ({ planner, scroller, views: new Map() }),
    [planner, scroller],
  );
  return (
    <ClickGuard>
      <View {...handlers} collapsable={false} style={styles.rows}>
        {tasks.map((task) => (
          <MovableRow key={task.id} task={task} list={list} hasRoomForTools={isDesk} />
        ))}
      </View>
    </ClickGuard>
  );
};

const styles = StyleSheet.create({ rows: { zIndex: 1, userSelect: 'none' } });

export default MovableRows;
