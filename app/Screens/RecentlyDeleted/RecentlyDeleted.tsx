import type { FC } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';

import AppText from '@Components/basics/AppText';
import Button from '@Components/basics/Button';
import EmptyState from '@Components/basics/EmptyState';
import Loading from '@Components/basics/Loading';
import Notice from '@Components/basics/Notice';
import StackScreen from '@Components/layout/StackScreen';
import { useColumn } from '@Components/layout/useColumn';
import { SCREEN_NAMES } from '@Constants/strings/common';
import { DELETED } from '@Constants/strings/deleted';
import { TROUBLE } from '@Constants/strings/trouble';
import type { Deletion } from '@Store/actions/deleted';
import { keyOf } from '@Sync/record';

import DeletionRow from './Components/DeletionRow';
import { useDeletions } from './hooks/useDeletions';
import { styles } from './styles';

const renderDeletion: ListRenderItem<Deletion> = ({ item }) => <DeletionRow deletion={item} />;

const RecentlyDeleted: FC = () => {
  const column = useColumn();
  const [deletions, retry] = useDeletions();
  return (
    <StackScreen holdsList={deletions !== 'unreadable'} title={SCREEN_NAMES.recentlyDeleted}>
      {deletions === 'unreadable' ? (
        <Notice isProblem message={DELETED.unreadable}>
          <Button kind="link" label={TROUBLE.tryAgain} onPress={retry} />
        </Notice>
      ) : (
        <FlatList
          data={deletions}
          keyExtractor={({ record }) => keyOf(record)}
          renderItem={renderDeletion}
          windowSize={5}
          contentContainerStyle={[column, styles.list]}
          ListHeaderComponent={
            deletions?.length ? (
              <AppText variant="caption" quiet centered style={styles.note}>
                {DELETED.keptLine}
              </AppText>
            ) : null
          }
          ListEmptyComponent={
            deletions ? (
              <EmptyState icon="trash-outline" title={DELETED.empty} line={DELETED.keptLine} />
            ) : (
              <Loading />
            )
          }
        />
      )}
    </StackScreen>
  );
};

export default RecentlyDeleted;
