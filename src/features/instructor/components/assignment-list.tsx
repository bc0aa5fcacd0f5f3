import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { EmptyView } from '@/components/state-views';
import { QueryFallback, usePullToRefresh } from '@/features/community';

import { useAssignments } from '../queries';
import { AssignmentRow } from './assignment-row';

export function AssignmentList(): ReactElement {
  const query = useAssignments();
  const refreshProps = usePullToRefresh(query);
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.assignments.length === 0) {
    return (
      <EmptyView
        title="No homework yet"
        message="Assign lessons, tests or checklists. They appear on your students’ paths."
      />
    );
  }
  return (
    <FlatList
      {...refreshProps}
      data={query.data.assignments}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingHorizontal: 16 }}
      initialNumToRender={6}
      windowSize={5}
      renderItem={({ item }) => (
        <View className="pb-2">
          <AssignmentRow assignment={item} />
        </View>
      )}
    />
  );
}
