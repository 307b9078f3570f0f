import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE } from '@Constants/theme';
import { useEased } from '@Hooks/useEased';
import type { Task } from '@Types/entities';

import { RowTools, useListParts } from '../deferredListParts';
import TaskRow from '../TaskRow';
import { type RowList, useDragState } from './dragState';
import RowBacking from './RowBacking';
import { useAttention } from './useAttention';

interface MovableRowProps {
  task: Task;
  list: RowList;
  hasRoomForTools: boolean;
}

const MovableRow = memo(function MovableRow({ task, list, hasRoomForTools }: MovableRowProps) {
  const { id } = task;
  const { isAttended, wasReached, props } = useAttention();
  const isLifted = useDragState(({ liftedId }) => liftedId === id);
  const shift = useDragState(({ shifts }) => shifts[id]);
  const eased = useEased(isLifted ? 0 : (shift ?? 0));
  const register = useCallback(
    (view: View | null) => void (view ? list.views.set(id, view) : list.views.delete(id)),
    [list, id],
  );

  return (
    <View
      ref={register}
      collapsable={false}
      testID={isLifted ? 'lifted-row' : undefined}
      {...props}
      onStartShouldSetResponderCapture={(event) => {
        useListParts.getState().parts?.notePress(list, task, event);
        return false;
      }}
      style={[
        (hasRoomForTools || isAttended) && styles.roomy,
        isLifted && styles.lifted,
        shift !== undefined && { transform: [{ translateY: isLifted ? shift : eased }] },
      ]}
    >
      {isLifted && <RowBacking />}
      <TaskRow task={task} menu="onCard" />
      {wasReached && <RowTools task={task} isShown={isAttended} hasRoom={hasRoomForTools} />}
    </View>
  );
});

const styles = StyleSheet.create({
  roomy: { paddingRight: SIZE.target },
  lifted: { zIndex: 1 },
});

export default MovableRow;
