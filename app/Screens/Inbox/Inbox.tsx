import { type FC, useMemo } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';

import AppText from '@Components/basics/AppText';
import EmptyState from '@Components/basics/EmptyState';
import Loading from '@Components/basics/Loading';
import { useTabContent } from '@Components/layout/tabMeasures';
import TabScreen from '@Components/layout/TabScreen';
import { SCREEN_NAMES } from '@Constants/strings/common';
import { INBOX, TASKS } from '@Constants/strings/tasks';
import { useIsWide } from '@Hooks/useIsWide';
import { useView } from '@Hooks/useView';
import type { Task } from '@Types/entities';
import type { TabProps } from '@Types/navigation';

import InboxRow from './Components/InboxRow';
import { useInboxStyles } from './styles';

const renderTask: ListRenderItem<Task> = ({ item }) => <InboxRow task={item} />;

const Inbox: FC<TabProps<'Inbox'>> = ({ navigation }) => {
  const styles = useInboxStyles();
  const content = useTabContent();
  const isWide = useIsWide();
  const tasks = useView((views) => views.inbox());
  const undoneFirst = useMemo(
    () => tasks && [...tasks].sort((a, b) => Number(a.done) - Number(b.done)),
    [tasks],
  );
  const count = tasks?.length ?? 0;
  const addTask = {
    label: TASKS.addTask,
    onPress: () => navigation.navigate('TaskEditor', { day: 'inbox' }),
  };

  return (
    <TabScreen
      holdsList
      title={SCREEN_NAMES.inbox}
      aside={
        count > 0 && (
          <EmptyState icon="reader-outline" title={INBOX.noneChosen} line={INBOX.noneChosenLine} />
        )
      }
    >
      <FlatList
        data={undoneFirst}
        renderItem={renderTask}
        initialNumToRender={12}
        windowSize={7}
        contentContainerStyle={content}
        ListHeaderComponent={
          isWide && count > 0 ? (
            <AppText variant="heading" style={styles.count}>
              {INBOX.count(count)}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          tasks ? (
            <EmptyState
              icon="file-tray-outline"
              title={INBOX.empty}
              line={INBOX.emptyLine}
              action={addTask}
            />
          ) : (
            <Loading />
          )
        }
      />
    </TabScreen>
  );
};

export default Inbox;
