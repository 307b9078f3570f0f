import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON } from '@Constants/strings/common';
import { useTheme } from '@Contexts/ThemeProvider';
import type { Task } from '@Types/entities';

import Icon from '../../basics/Icon';
import IconButton from '../../basics/IconButton';
import { openTaskMenu } from '../TaskMenuHost';
import { DRAG_HANDLERS } from './rowDrag';

interface RowToolsProps {
  task: Task;
  /** While hidden the button stays in the page, so that its menu can hand the focus back. */
  isShown: boolean;
  /** The grip stands beside the card, where a narrow window has no room. */
  hasRoom: boolean;
}

const RowTools: FC<RowToolsProps> = ({ task, isShown, hasRoom }) => {
  const { quiet } = useTheme();
  const hidden = !isShown && styles.hidden;
  return (
    <>
      {hasRoom && (
        <View
          {...DRAG_HANDLERS}
          testID="task-grip"
          onStartShouldSetResponder={() => true}
          style={[styles.side, styles.grip, hidden]}
        >
          <Icon name="reorder-two" size={15} color={quiet} />
        </View>
      )}
      <View style={[styles.side, styles.end, hidden]}>
        <IconButton
          icon="ellipsis-horizontal"
          size={19}
          color={quiet}
          label={COMMON.optionsFor(task.title)}
          onPress={() => openTaskMenu(task, 'onCard')}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  side: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  grip: { left: -19, width: 19, cursor: 'pointer' },
  end: { right: 0 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

export default RowTools;
