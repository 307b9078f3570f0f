import { memo, useEffect, useRef } from 'react';
import { FlatList, Platform } from 'react-native';

import EmptyState from '@Components/basics/EmptyState';
import Loading from '@Components/basics/Loading';
import { useColumn } from '@Components/layout/useColumn';
import { SEARCH } from '@Constants/strings/search';
import type { Task } from '@Types/entities';

import type { QueryFindings } from '../hooks/useFindings';
import { useSearchStyles } from '../styles';
import ResultRow from './ResultRow';

const Results = memo(function Results({ query, tasks, isComplete }: QueryFindings) {
  const list = useRef<FlatList<Task>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const nothing = isComplete ? (
    <EmptyState icon="search" title={SEARCH.nothing} line={SEARCH.nothingLine} />
  ) : (
    <Loading />
  );
  return (
    <FlatList
      ref={list}
      data={tasks}
      renderItem={({ item }) => <ResultRow task={item} query={query} />}
      initialNumToRender={10}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      // A browser takes any scroll for a drag, the one back to the top included.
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
