import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import type { Schemas } from '@/api/schemas';
import { GradientBanner } from '@/components/gradient-banner';
import { Mascot } from '@/components/mascot';
import { SearchField } from '@/components/search-field';
import { SectionLabel } from '@/components/section-label';
import { EmptyView } from '@/components/state-views';
import { QueryFallback, usePullToRefresh } from '@/features/community';
import { formatCount } from '@/utils/format';

import { isSlipping } from '../labels';
import { useRoster } from '../queries';
import { StudentRow } from './student-row';

const MIN_SEARCHABLE_COUNT = 9;

function RosterBanner({ students }: { students: Schemas['RosterStudent'][] }): ReactElement {
  const slippingCount = students.filter(isSlipping).length;
  const activeCount = students.filter(
    ({ recentActiveDates }) => recentActiveDates.length > 0,
  ).length;
  return (
    <GradientBanner
      tone="violet"
      overline={formatCount(students.length, 'student')}
      title={slippingCount > 0 ? `${slippingCount} slipping` : 'All on track'}
      subtitle={`${activeCount} active in the last 7 days`}
      illustration={<Mascot pose={slippingCount > 0 ? 'thinking' : 'celebrate'} size={104} />}
    />
  );
}

export function StudentList(): ReactElement {
  const query = useRoster();
  const refreshProps = usePullToRefresh(query);
  const [searchText, setSearchText] = useState('');
  if (!query.data) return <QueryFallback query={query} />;

  const { students } = query.data;
  if (students.length === 0) {
    return (
      <EmptyView
        pose="wave"
        title="Add your first student"
        message="Ask for their 6-character code, then follow their progress and assign homework."
      />
    );
  }

  const matches = students.filter(({ displayName }) =>
    displayName.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  const onTrackIndex = matches.findIndex((student) => !isSlipping(student));
  return (
    <FlatList
      {...refreshProps}
      data={matches}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
      initialNumToRender={5}
      windowSize={5}
      ListHeaderComponent={
        <View className="gap-3">
          <RosterBanner students={students} />
          {students.length >= MIN_SEARCHABLE_COUNT && (
            <SearchField label="Search students" value={searchText} onChangeText={setSearchText} />
          )}
        </View>
      }
      ListEmptyComponent={<EmptyView pose="thinking" title="No student has that name" />}
      renderItem={({ item, index }) => (
        <View className="gap-2 pt-2">
          {(index === 0 || index === onTrackIndex) && (
            <SectionLabel title={isSlipping(item) ? 'Slipping' : 'On track'} />
          )}
          <StudentRow student={item} />
        </View>
      )}
    />
  );
}
