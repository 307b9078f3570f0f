import { memo } from 'react';
import { FlatList, Platform } from 'react-native';

import EmptyState from '@Components/basics/EmptyState';
import Loading from '@Components/basics/Loading';
import { useColumn } from '@Components/layout/useColumn';
import { SEARCH } from '@Constants/strings/search';
import { RESULTS_ON_A_SCREEN } from '@Services/searchTasks';

import type { QueryFindings } from '../hooks/useFindings';
import { useSearchStyles } from '../styles';
import ResultRow from './ResultRow';

const Results = memo(function Results({ query, tasks, isComplete }: QueryFindings) {
  const nothing = isComplete ? (
    <EmptyState icon="search" title={SEARCH.nothing} line={SEARCH.nothingLine} />
  ) : (
    <Loading />
  );
  return (
    <FlatList
      // A new list starts at the top, and draws one screenful before the rest.
      key={query.join()}
      data={tasks}
      renderItem={({ item }) => <ResultRow task={item} query={query} />}
      initialNumToRender={RESULTS_ON_A_SCREEN}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      // A browser would take the focus away at a turn of the mouse wheel too.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={[useColumn(), useSearchStyles().results]}
      ListEmptyComponent={
        query.length > 0 ? (
          nothing
        ) : (
          <EmptyState icon="search" title={SEARCH.invitation} line={SEARCH.invitationLine} />
        )
      }
    />
  );
});

export default Results;
