import { useIsFocused } from '@react-navigation/native';
import { type FC, useEffect, useState } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Button from '@Components/basics/Button';
import Card from '@Components/basics/Card';
import Fact from '@Components/basics/Fact';
import IconButton from '@Components/basics/IconButton';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Loading from '@Components/basics/Loading';
import Section from '@Components/basics/Section';
import MissingScreen from '@Components/layout/MissingScreen';
import StackScreen from '@Components/layout/StackScreen';
import Confirmation from '@Components/overlays/Confirmation';
import MenuItem from '@Components/overlays/MenuItem';
import TaskCheckBox from '@Components/tasks/TaskCheckBox';
import TaskFacts from '@Components/tasks/TaskFacts';
import { openTaskMenu } from '@Components/tasks/TaskMenuHost';
import TaskTitle from '@Components/tasks/TaskTitle';
import { COMMON, SCREEN_NAMES } from '@Constants/strings/common';
import { TASK_DETAIL, TASK_EDITOR, TASKS } from '@Constants/strings/tasks';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useGoal } from '@Hooks/useGoals';
import { useGoBack } from '@Hooks/useGoBack';
import { useOpenTask } from '@Hooks/useOpenTask';
import { useToday } from '@Hooks/useToday';
import { attemptWithUndo } from '@Services/feedback';
import { deleteTask } from '@Store/actions/tasks';
import type { ScreenProps } from '@Types/navigation';
import { familiarDayName } from '@Utils/dayNames';

import SessionList from './Components/SessionList';
import TimerCard from './Components/TimerCard';
import { styles } from './styles';

const TaskDetail: FC<ScreenProps<'TaskDetail'>> = ({ route, navigation }) => {
  const { taskId } = route.params;
  const planner = usePlanner();
  const today = useToday();
  const goBack = useGoBack();
  const [isConfirming, setIsConfirming] = useState(false);
  const { task, hasGone } = useOpenTask(taskId);
  const goal = useGoal(task?.goalId ?? '');

  // Only while in front: leaving would also close an editor that is open over this screen.
  const isInFront = useIsFocused();
  useEffect(() => {
    if (hasGone && isInFront) goBack();
  }, [hasGone, isInFront, goBack]);

  if (!task) return task === undefined ? <Loading /> : <MissingScreen />;

  const edit = (): void => navigation.navigate('TaskEditor', { taskId });
  const addMemo = (): void => navigation.navigate('TaskEditor', { taskId, focus: 'memo' });
  const remove = (): void => {
    setIsConfirming(false);
    void attemptWithUndo(TASKS.deleted, () => deleteTask(planner, task));
  };

  return (
    <StackScreen
      key={taskId}
      title={goal.name}
      pageTitle={task.title}
      color={goal.color}
      action={<IconButton icon="create-outline" label={SCREEN_NAMES.editTask} onPress={edit} />}
      footer={
        <>
          <Button
            grow
            kind="danger"
            label={TASK_DETAIL.deleteTask}
            onPress={() => setIsConfirming(true)}
          />
          <Button grow kind="plain" label={TASK_DETAIL.move} onPress={() => openTaskMenu(task)} />
        </>
      }
    >
      <View style={styles.heading}>
        <TaskCheckBox task={task} />
        <View style={styles.words}>
          <TaskTitle selectable task={task} variant="heading" headingLevel={2} />
          <View style={LAYOUT.wrap}>
            <Fact
              icon={task.date ? 'calendar-outline' : 'file-tray-outline'}
              text={task.date ? familiarDayName(task.date, today) : SCREEN_NAMES.inbox}
            />
            <TaskFacts task={task} />
          </View>
        </View>
      </View>
      <TimerCard task={task} goal={goal} />
      <Section title={TASK_EDITOR.memo}>
        {task.memo ? (
          <Card style={styles.memo}>
            <AppText selectable>{task.memo}</AppText>
          </Card>
        ) : (
          <MenuItem icon="add" title={TASK_DETAIL.addMemo} onPress={addMemo} />
        )}
      </Section>
      <SessionList task={task} />
      {isConfirming && (
        <Confirmation
          title={TASK_DETAIL.deleteQuestion}
          body={TASK_DETAIL.deleteBody(task.title)}
          confirmLabel={COMMON.delete}
          onConfirm={remove}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </StackScreen>
  );
};

export default TaskDetail;
